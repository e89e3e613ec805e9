import type { Reliability } from '@copriti/core/forecast';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';

const BAR_HEIGHTS = [7, 10, 13];
const FILLED_BAR_COUNTS: Record<Reliability, number> = { low: 1, medium: 2, high: 3 };

export function ReliabilityIcon({ reliability }: { reliability: Reliability }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.icon}>
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          style={[
            styles.bar,
            {
              height,
              backgroundColor: index < FILLED_BAR_COUNTS[reliability] ? colors.text : colors.divider,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 3.5, borderRadius: 1 },
});
