import { type ActivityKey, type DateRange, getPlannableRange } from '@copriti/core/activities';
import type { CalendarDate, EpochMs } from '@copriti/core/time';

/** What the user asks about. A missing date is that end of the plannable range. */
export interface PlanRequest extends Partial<DateRange> {
  activityKey: ActivityKey;
}

export function hasPlanEnded({ activityKey, toDate }: PlanRequest, now: EpochMs): boolean {
  return toDate !== undefined && toDate < getPlannableRange(activityKey, now).fromDate;
}

function clampDate(date: CalendarDate, minDate: CalendarDate, maxDate: CalendarDate): CalendarDate {
  if (date < minDate) return minDate;
  return date > maxDate ? maxDate : date;
}

/** The plannable part of the requested dates, or the whole plannable range once they have passed. */
export function getRemainingRange(request: PlanRequest, now: EpochMs): DateRange {
  const limits = getPlannableRange(request.activityKey, now);
  if (hasPlanEnded(request, now)) return limits;
  const fromDate = clampDate(request.fromDate ?? limits.fromDate, limits.fromDate, limits.toDate);
  return { fromDate, toDate: clampDate(request.toDate ?? limits.toDate, fromDate, limits.toDate) };
}
