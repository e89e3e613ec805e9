import { getReliability } from '@copriti/core/advice';
import type { Day } from '@copriti/core/forecast';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useNow } from '@/contexts/NowContext';
import { useTheme } from '@/contexts/ThemeContext';
import { SPACING } from '@/theme';
import { DaySummary, useDescribeDay } from './DaySummary';
import { ReliabilityBadge } from './ReliabilityBadge';

interface WeekRowProps extends PropsWithChildren {
  day: Day;
  days: readonly Day[];
  sentence: string;
  onPress: () => void;
}

/** `children` share the last line with the reliability badge. */
export function WeekRow({ day, days, sentence, onPress, children }: WeekRowProps): ReactNode {
  const { colors } = useTheme();
  const describeDay = useDescribeDay();
  const now = useNow();
  return (
    <View testID="week-row" style={[styles.row, { borderColor: colors.divider }]}>
      <Touchable aria-label={`${describeDay(day)}. ${sentence}`} onPress={onPress} style={styles.summary}>
        <DaySummary day={day} days={days} />
        <Text>{sentence}</Text>
      </Touchable>
      <View style={styles.badges}>
        <ReliabilityBadge reliability={getReliability(day, now)} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1 },
  summary: { paddingTop: SPACING.sm },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginTop: -10,
  },
});
