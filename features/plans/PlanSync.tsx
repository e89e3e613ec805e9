import { evaluatePlan } from '@copriti/core/activities';
import type { Place } from '@copriti/core/places';
import { type ReactNode, useEffect } from 'react';
import { useNow } from '@/contexts/NowContext';
import { useAlerts } from '../alerts/useAlerts';
import { useForecast } from '../forecast/useForecast';
import { usePushPermission } from '../notifications/usePushPermission';
import { usePlace } from '../places/usePlace';
import { getPlanOutcome } from './planOutcome';
import { getRemainingRange, hasPlanEnded } from './planRange';
import { type Plan, updatePlanOutcome } from './planRepository';
import { getReminderTime } from './reminderTime';
import { usePlanMutation, usePlans } from './usePlans';
import { useReminders } from './useReminders';

interface WatcherProps {
  plan: Plan;
  canNotify: boolean;
}

function OutcomeWatcher({ plan, place, canNotify }: WatcherProps & { place: Place }): ReactNode {
  const now = useNow();
  const forecast = useForecast(place).entry?.data;
  const alerts = useAlerts(place);
  const updateOutcome = usePlanMutation(updatePlanOutcome);

  const result =
    forecast && evaluatePlan(plan.activityKey, getRemainingRange(plan, now), { forecast, now, alerts });
  const { verdict, bestStart } = result ? getPlanOutcome(result) : plan;
  const reminderAt = plan.reminder && canNotify ? getReminderTime(bestStart, plan.reminderAt, now) : null;

  useEffect(() => {
    if (verdict === plan.verdict && bestStart === plan.bestStart && reminderAt === plan.reminderAt) return;
    updateOutcome({ id: plan.id, verdict, bestStart, reminderAt });
  }, [plan, verdict, bestStart, reminderAt, updateOutcome]);
  return null;
}

function PlanWatcher(props: WatcherProps): ReactNode {
  const place = usePlace(props.plan.placeId);
  return place && <OutcomeWatcher {...props} place={place} />;
}

/** Keeps each saved plan's verdict and reminder in step with its forecast, whichever screen is open. */
export function PlanSync(): ReactNode {
  const now = useNow();
  const plans = usePlans();
  const permission = usePushPermission();
  useReminders(plans);
  if (!plans || !permission) return null;

  return plans
    .filter((plan) => !hasPlanEnded(plan, now))
    .map((plan) => <PlanWatcher key={plan.id} plan={plan} canNotify={permission === 'granted'} />);
}
