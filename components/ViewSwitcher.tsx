import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_PADDING, SPACING } from '@/theme';
import { type Choice, ChoiceRow } from './Choices';

interface ViewSwitcherProps {
  views: readonly Choice<string>[];
  selectedView: string;
}

/** The row under a tab's title. It sets the route's `view` parameter. */
export function ViewSwitcher({ views, selectedView }: ViewSwitcherProps): ReactNode {
  const router = useRouter();
  return (
    <View style={styles.row}>
      <ChoiceRow
        choices={views}
        selectedValue={selectedView}
        onSelect={(view) => router.setParams({ view })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.sm },
});
