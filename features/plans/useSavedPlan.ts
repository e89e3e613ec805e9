import type { ActivityKey, DateRange } from '@copriti/core/activities';
import { useNow } from '@/contexts/NowContext';
import { getRemainingRange, hasPlanEnded } from './planRange';
import type { Plan } from './planRepository';
import { usePlans } from './usePlans';

/** The saved plan whose remaining days are exactly `range`. */
export function useSavedPlan(
  activityKey: ActivityKey,
  placeId: string | undefined,
  range: DateRange,
): Plan | undefined {
  const now = useNow();
  return usePlans()?.find((plan) => {
    if (plan.activityKey !== activityKey || plan.placeId !== placeId || hasPlanEnded(plan, now)) return false;
    const { fromDate, toDate } = getRemainingRange(plan, now);
    return fromDate === range.fromDate && toDate === range.toDate;
  });
}
