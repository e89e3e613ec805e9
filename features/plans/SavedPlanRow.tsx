import { getMonthName } from '@copriti/core/locale';
import { getRomeClockTime, getRomeDate, toEpochMs } from '@copriti/core/time';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { useNow } from '@/contexts/NowContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsLargeText } from '@/contexts/useFontScale';
import { useSettings } from '@/contexts/useSettings';
import { usePlace } from '../places/usePlace';
import { getPlaceLabel } from '../places/userPlaces';
import { ActivityIcon } from './ActivityIcon';
import { VerdictLabel } from './VerdictLabel';
import { getRemainingRange, hasPlanEnded } from './planRange';
import type { Plan } from './planRepository';
import { getPlanRoute } from './planRoute';
import { useDayNames } from './useDayNames';
import { useDeletePlanAction } from './useDeletePlanAction';

function useScheduleText(plan: Plan): string {
  const { t } = useTranslation();
  const { formatDay } = useDayNames();
  const { language } = useSettings();
  const now = useNow();
  const { bestStart, toDate } = plan;

  if (hasPlanEnded(plan, now)) {
    return t('plans.saved.endedOn', {
      day: new Date(toDate).getUTCDate(),
      month: getMonthName(toDate, language),
    });
  }
  if (bestStart)
    return t('plans.dayAndTime', {
      day: formatDay(getRomeDate(bestStart)),
      time: getRomeClockTime(bestStart),
    });
  return [...new Set([getRemainingRange(plan, now).fromDate, toDate])].map(formatDay).join(' – ');
}

export function SavedPlanRow({ plan }: { plan: Plan }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const router = useRouter();
  const now = useNow();
  const isLargeText = useIsLargeText();
  const place = usePlace(plan.placeId);
  const scheduleText = useScheduleText(plan);
  const getDeleteAction = useDeletePlanAction();
  const isActive = !hasPlanEnded(plan, now);
  const summary = place ? `${getPlaceLabel(place)} · ${scheduleText}` : scheduleText;
  const hasPendingReminder = plan.reminderAt !== null && toEpochMs(plan.reminderAt) > now;

  return (
    <View style={styles.row}>
      <View style={styles.link}>
        <ListRow
          title={t(`plans.activities.${plan.activityKey}`)}
          subtitle={hasPendingReminder ? `${summary}\n${t('plans.saved.withReminder')}` : summary}
          leading={
            !isLargeText && (
              <ActivityIcon activityKey={plan.activityKey} color={isActive ? 'text' : 'textSecondary'} />
            )
          }
          trailing={isActive && <VerdictLabel verdict={plan.verdict} isInRow />}
          valueLabel={isActive ? t(`plans.verdicts.${plan.verdict}`) : undefined}
          onPress={() => router.navigate(getPlanRoute(plan))}
        />
      </View>
      <View style={[styles.action, { borderColor: colors.divider }]}>
        <IconButton {...getDeleteAction(plan)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  link: { flex: 1 },
  action: { justifyContent: 'center', borderBottomWidth: 1 },
});
