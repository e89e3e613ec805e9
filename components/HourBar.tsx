import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import type { ColorName } from '@/theme';
import { Text } from './Text';

const LABEL_WIDTH = 40;

/** One segment per hour. Decorative: the text beside it says the same. */
export function HourBar({ segmentColors }: { segmentColors: readonly ColorName[] }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.bar}>
      {segmentColors.map((color, index) => (
        <View key={index} style={[styles.segment, { backgroundColor: colors[color] }]} />
      ))}
    </View>
  );
}

/** The scale under an `HourBar` whose first segment starts at `startHour` and whose last ends at `endHour`. */
export function HourBarAxis({ startHour, endHour }: { startHour: number; endHour: number }): ReactNode {
  const middleHour = Math.floor((startHour + endHour) / 2);
  const middlePercent = (100 * (middleHour - startHour)) / (endHour - startHour);
  return (
    <View aria-hidden style={styles.axis}>
      <Text variant="caption" color="textSecondary">
        {startHour % 24}
      </Text>
      <Text
        variant="caption"
        color="textSecondary"
        align="center"
        style={[styles.middleLabel, { left: `${middlePercent}%` }]}
      >
        {middleHour % 24}
      </Text>
      <Text variant="caption" color="textSecondary">
        {endHour % 24}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2 },
  segment: { flex: 1, height: 12, borderRadius: 4 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  middleLabel: { position: 'absolute', width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2 },
});
