import { evaluatePlan, renderPlanSentence } from '@copriti/core/activities';
import type { Place } from '@copriti/core/places';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { FailureState } from '@/components/FailureState';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { StaleDataNotice } from '@/components/StaleDataNotice';
import { Text } from '@/components/Text';
import { useNow } from '@/contexts/NowContext';
import { useIsLargeText } from '@/contexts/useFontScale';
import { useSettings } from '@/contexts/useSettings';
import { ForecastFooter } from '../forecast/ForecastFooter';
import { DateRangeAlertBanner } from './DateRangeAlertBanner';
import { GoodHoursChart } from './GoodHoursChart';
import { PlanActions } from './PlanActions';
import { PlanControls } from './PlanControls';
import { PlanHeadline, PlanHeadlineSkeleton } from './PlanHeadline';
import { getRemainingRange, hasPlanEnded, type PlanRequest } from './planRange';
import { useActivityConditions } from './useActivityConditions';
import { useDayNames } from './useDayNames';
import { useDeletePlanAction } from './useDeletePlanAction';
import { useFixedPlaceId } from './useFixedPlaceId';
import { useSavedPlan } from './useSavedPlan';

export function PlanResultScreen({ request, place }: { request: PlanRequest; place: Place }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useDayNames();
  const router = useRouter();
  const settings = useSettings();
  const now = useNow();
  const isLargeText = useIsLargeText();
  const getDeleteAction = useDeletePlanAction();
  const { forecastQuery, conditions } = useActivityConditions(place);

  const { activityKey } = request;
  const range = getRemainingRange(request, now);
  const fixedPlaceId = useFixedPlaceId(place);
  const plan = useSavedPlan(activityKey, fixedPlaceId, range);
  const result = conditions && evaluatePlan(activityKey, range, conditions);
  const screenProps = {
    title: t(`plans.activities.${activityKey}`),
    trailingAction: plan && getDeleteAction(plan),
  };
  // An open chooser stays mounted when the forecast arrives, given this key and the same `isRefreshable`.
  const controls = <PlanControls key="controls" activityKey={activityKey} place={place} range={range} />;

  if (!result) {
    const failure = forecastQuery.failure ?? (conditions && 'error');
    return (
      <Screen {...screenProps} hasBackButton>
        <ScrollContent isRefreshable>
          {!failure && <PlanHeadlineSkeleton />}
          {controls}
          {failure && <FailureState failure={failure} onRetry={forecastQuery.refresh} />}
        </ScrollContent>
      </Screen>
    );
  }

  const { bestDay, nextDate } = result;
  const headlineRange = bestDay.bestHours ? { fromDate: bestDay.date, toDate: bestDay.date } : range;
  const actions = fixedPlaceId && (
    <PlanActions savedPlan={plan} placeId={fixedPlaceId} range={range} result={result} />
  );
  return (
    <Screen {...screenProps} hasBackButton footer={!isLargeText && actions}>
      <ScrollContent isRefreshable>
        <StaleDataNotice query={forecastQuery} />
        <DateRangeAlertBanner place={place} range={headlineRange} />
        {hasPlanEnded(request, now) && <Notice icon="history" message={t('plans.result.ended')} />}
        <PlanHeadline result={result} />
        <Text testID="plan-sentence" variant="headline">
          {renderPlanSentence(result, conditions, settings)}
        </Text>
        {nextDate && (
          <Button
            label={t('plans.result.showDay', { day: formatDay(nextDate) })}
            onPress={() => router.setParams({ fromDate: nextDate, toDate: nextDate })}
          />
        )}
        {controls}
        <GoodHoursChart result={result} />
        {isLargeText && actions}
        <ForecastFooter fetchedAt={conditions.forecast.fetchedAt} />
      </ScrollContent>
    </Screen>
  );
}
