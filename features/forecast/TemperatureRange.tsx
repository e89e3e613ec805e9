import type { Day } from '@copriti/core/forecast';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { useTheme } from '@/contexts/ThemeContext';
import { useFontScale } from '@/contexts/useFontScale';
import { useFormatters } from '@/contexts/useFormatters';
import { SPACING } from '@/theme';

const LABEL_WIDTH = 38;
const BAR_HEIGHT = 5;

interface TemperatureRangeProps {
  day: Day;
  /** The days that share the bar's scale. */
  days: readonly Day[];
}

export function TemperatureRange({ day, days }: TemperatureRangeProps): ReactNode {
  const { colors } = useTheme();
  const { formatTemperature } = useFormatters();
  const labelStyle = { minWidth: LABEL_WIDTH * useFontScale('body') };
  const scaleMinC = Math.min(...days.map(({ minC }) => minC));
  const scaleMaxC = Math.max(...days.map(({ maxC }) => maxC));

  return (
    <View style={styles.range}>
      <Text color="textSecondary" align="right" style={labelStyle}>
        {formatTemperature(day.minC)}
      </Text>
      <View style={[styles.track, { backgroundColor: colors.divider }]}>
        <View style={{ flexGrow: day.minC - scaleMinC }} />
        <View style={[styles.bar, { flexGrow: day.maxC - day.minC, backgroundColor: colors.text }]} />
        <View style={{ flexGrow: scaleMaxC - day.maxC }} />
      </View>
      <Text style={labelStyle}>{formatTemperature(day.maxC)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  range: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  track: { flexGrow: 1, minWidth: 48, flexDirection: 'row', height: BAR_HEIGHT, borderRadius: BAR_HEIGHT },
  bar: { minWidth: BAR_HEIGHT, borderRadius: BAR_HEIGHT },
});
