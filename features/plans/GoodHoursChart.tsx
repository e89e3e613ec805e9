import {
  ACTIVITIES,
  type ActivityDay,
  type PlanResult,
  type ScoredHour,
  WINDOW_BOUNDS,
} from '@copriti/core/activities';
import { type CalendarDate, getRomeDate, getRomeHour } from '@copriti/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HourBar, HourBarAxis } from '@/components/HourBar';
import { Icon } from '@/components/Icon';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { useNow } from '@/contexts/NowContext';
import { useFontScale } from '@/contexts/useFontScale';
import { useFormatters } from '@/contexts/useFormatters';
import { type ColorName, SPACING } from '@/theme';
import { useFormatHourRange } from '../today/useFormatHourRange';

const DAY_COLUMN_WIDTH = 56;
const STATUS_COLORS = {
  good: 'success',
  wet: 'rain',
  dangerous: 'danger',
  unsuitable: 'divider',
  unavailable: 'surface',
} satisfies Record<string, ColorName>;
const LEGEND_STATUSES = ['good', 'unsuitable', 'wet', 'dangerous'] as const;

function getHourStatus(scoredHour: ScoredHour | undefined): keyof typeof STATUS_COLORS {
  if (!scoredHour || scoredHour.failures.includes('past')) return 'unavailable';
  const { failures } = scoredHour;
  if (failures.length === 0) return 'good';
  if (failures.includes('alert') || failures.includes('storm')) return 'dangerous';
  return failures.includes('rain') || failures.includes('snowfall') ? 'wet' : 'unsuitable';
}

export function GoodHoursChart({
  result: { activityKey, days, bestDay },
}: {
  result: PlanResult;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDayName } = useFormatters();
  const formatHourRange = useFormatHourRange();
  const today = getRomeDate(useNow());
  const dayColumnWidth = DAY_COLUMN_WIDTH * useFontScale('body');
  const { startHour, endHour } = WINDOW_BOUNDS[ACTIVITIES[activityKey].window];
  const hoursOfDay = Array.from({ length: endHour - startHour }, (_, index) => (startHour + index) % 24);
  const usedStatuses = days.flatMap((day) => day.scoredHours.map(getHourStatus));

  function getSegmentColors({ scoredHours }: ActivityDay): ColorName[] {
    return hoursOfDay.map(
      (hourOfDay) =>
        STATUS_COLORS[getHourStatus(scoredHours.find(({ hour }) => getRomeHour(hour.time) === hourOfDay))],
    );
  }

  /** After midnight, the night in progress has yesterday's weekday, which is also that of day 7. */
  function formatRowName(date: CalendarDate, length: 'short' | 'long'): string {
    return date < today ? t('common.now') : formatDayName(date, length);
  }

  function describeDay({ date, passingRuns }: ActivityDay): string {
    const ranges = passingRuns.map(formatHourRange).join(', ');
    return `${formatRowName(date, 'long')}: ${ranges || t('plans.chart.none')}`;
  }

  return (
    <View style={styles.chart}>
      <SectionLabel label={t('plans.chart.title')} />
      {days.map((day) => (
        <View key={day.date} accessible aria-label={describeDay(day)} style={styles.row}>
          <Text isEmphasized={day === bestDay && day.verdict !== 'no'} style={{ width: dayColumnWidth }}>
            {formatRowName(day.date, 'short')}
          </Text>
          <View style={styles.bar}>
            <HourBar segmentColors={getSegmentColors(day)} />
          </View>
        </View>
      ))}
      <View style={[styles.axis, { marginLeft: dayColumnWidth }]}>
        <HourBarAxis startHour={startHour} endHour={endHour} />
      </View>
      <View aria-hidden style={styles.legend}>
        {LEGEND_STATUSES.filter((status) => usedStatuses.includes(status)).map((status) => (
          <Text key={status} variant="caption" color="textSecondary">
            <Icon name="square-rounded" size={13} color={STATUS_COLORS[status]} />{' '}
            {t(`plans.chart.legend.${status}`)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  bar: { flex: 1 },
  axis: { marginTop: -SPACING.sm },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
});
