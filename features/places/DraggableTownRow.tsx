import type { Place } from '@copriti/core/places';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { Icon } from '@/components/Icon';
import { playHaptic } from '@/components/playHaptic';
import { useTheme } from '@/contexts/ThemeContext';
import { SPACING } from '@/theme';
import { TownWeatherRow } from './TownWeatherRow';

/** Screen readers skip the handle: edit mode has move buttons instead. */
export function DraggableTownRow({ town, isDraggable }: { town: Place; isDraggable: boolean }): ReactNode {
  const { colors } = useTheme();
  const drag = useReorderableDrag();
  if (!isDraggable) return <TownWeatherRow town={town} />;

  function startDrag(): void {
    playHaptic();
    drag();
  }

  const handle = (
    <Pressable testID="drag-handle" aria-hidden tabIndex={-1} onPressIn={startDrag} style={styles.handle}>
      <Icon name="drag-horizontal-variant" color="textSecondary" />
    </Pressable>
  );
  return (
    <View style={{ backgroundColor: colors.background }}>
      <TownWeatherRow town={town} accessory={handle} onLongPress={startDrag} />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: { padding: SPACING.md, margin: -SPACING.md },
});
