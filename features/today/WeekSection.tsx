import { type Forecast, getUpcomingDays } from '@copriti/core/forecast';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionLabel } from '@/components/SectionLabel';
import { useNow } from '@/contexts/NowContext';
import { useTheme } from '@/contexts/ThemeContext';
import { TOUCH_TARGET_SIZE } from '@/theme';
import { DaySummary, useDescribeDay } from '../forecast/DaySummary';

export function WeekSection({ forecast }: { forecast: Forecast }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const describeDay = useDescribeDay();
  const days = getUpcomingDays(forecast, useNow());
  return (
    <View>
      <SectionLabel label={t('today.week.title')} />
      {days.map((day) => (
        <View
          key={day.date}
          accessible
          aria-label={describeDay(day)}
          style={[styles.row, { borderColor: colors.divider }]}
        >
          <DaySummary day={day} days={days} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', borderBottomWidth: 1 },
});
