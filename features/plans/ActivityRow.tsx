import {
  type ActivityConditions,
  type ActivityKey,
  evaluatePlan,
  getPlannableRange,
  isNightActivity,
  type PlanResult,
} from '@copriti/core/activities';
import { type CalendarDate, getRomeClockTime } from '@copriti/core/time';
import { useRouter } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { useFormatHourRange } from '../today/useFormatHourRange';
import { ActivityIcon } from './ActivityIcon';
import { VerdictLabel } from './VerdictLabel';
import { getPlanRoute } from './planRoute';
import { useDayNames } from './useDayNames';

interface ActivityRowProps {
  activityKey: ActivityKey;
  placeId: string;
  /** Without it, the row judges the first plannable date and opens the whole week. */
  date: CalendarDate | undefined;
  conditions: ActivityConditions;
}

export function ActivityRow({ activityKey, placeId, date, conditions }: ActivityRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useDayNames();
  const formatHourRange = useFormatHourRange();
  const router = useRouter();
  const result = useMemo(() => {
    const fromDate = date ?? getPlannableRange(activityKey, conditions.now).fromDate;
    return evaluatePlan(activityKey, { fromDate, toDate: fromDate }, conditions);
  }, [activityKey, date, conditions]);

  function describeResult({ bestDay: { bestHours }, nextDate, reason }: PlanResult): string | undefined {
    if (bestHours && isNightActivity(activityKey)) {
      return t(date ? 'plans.row.from' : 'plans.row.tonightFrom', {
        time: getRomeClockTime(bestHours.start),
      });
    }
    if (bestHours) return formatHourRange(bestHours);
    if (nextDate) return t('plans.row.betterOn', { day: formatDay(nextDate) });
    return reason ? t(`plans.reasons.${reason}`) : undefined;
  }

  const verdict = result?.bestDay.verdict;
  return (
    <ListRow
      title={t(`plans.activities.${activityKey}`)}
      subtitle={result ? describeResult(result) : t('plans.row.unknown')}
      leading={<ActivityIcon activityKey={activityKey} />}
      trailing={verdict && <VerdictLabel verdict={verdict} isInRow />}
      valueLabel={verdict && t(`plans.verdicts.${verdict}`)}
      onPress={() => router.navigate(getPlanRoute({ activityKey, placeId, fromDate: date, toDate: date }))}
    />
  );
}
