import { findMaxBy } from '../collections';
import { type CalendarDate, listDates } from '../time';
import { ACTIVITIES, type ActivityKey } from './activities';
import { evaluateDay } from './evaluateDay';
import {
  type ActivityConditions,
  type ActivityDay,
  type ActivityVerdict,
  type DateRange,
  type FailureReason,
  type PlanResult,
  WEATHER_FAILURES,
} from './types';

const VERDICT_RANKS: Record<ActivityVerdict, number> = { no: 0, fair: 1, good: 2 };
const MARGIN_HOUR_COUNT = 2;

/** Whether a good day would stay good if its bad weather came somewhat earlier or later. */
function hasMargin(activityKey: ActivityKey, { verdict, passingRuns, scoredHours }: ActivityDay): boolean {
  if (verdict !== 'good') return false;
  return (
    passingRuns.some((run) => run.hours.length >= ACTIVITIES[activityKey].minDryHours + MARGIN_HOUR_COUNT) ||
    scoredHours.flatMap(({ failures }) => failures).every((failure) => failure === 'past')
  );
}

/** The earliest day with the best verdict. A good day with a margin ranks above one without. */
function findBestDay(activityKey: ActivityKey, days: readonly ActivityDay[]): ActivityDay | undefined {
  return findMaxBy(days, (day) => VERDICT_RANKS[day.verdict] + Number(hasMargin(activityKey, day)));
}

/** The rule that fails most hours, or `past` when the weather fails none. */
function findMainFailure(days: readonly ActivityDay[]): FailureReason {
  const failures = days.flatMap((day) => day.scoredHours).flatMap((scoredHour) => scoredHour.failures);
  const mainFailure = findMaxBy(
    WEATHER_FAILURES.filter((failure) => failures.includes(failure)),
    (candidate) => failures.filter((failure) => failure === candidate).length,
  );
  return mainFailure ?? 'past';
}

/** `null` when the forecast covers no day of the range. */
export function evaluatePlan(
  activityKey: ActivityKey,
  { fromDate, toDate }: DateRange,
  conditions: ActivityConditions,
): PlanResult | null {
  const evaluateDates = (dates: CalendarDate[]): ActivityDay[] =>
    dates.flatMap((date) => evaluateDay(activityKey, date, conditions) ?? []);

  const days = evaluateDates(listDates(fromDate, toDate));
  const bestDay = findBestDay(activityKey, days);
  if (!bestDay) return null;

  const result = { activityKey, days, bestDay, reason: null, nextDate: null };
  if (bestDay.verdict === 'good') return result;
  if (bestDay.verdict === 'fair') return { ...result, reason: findMainFailure([bestDay]) };

  const laterDates = conditions.forecast.days.map((day) => day.date).filter((date) => date > toDate);
  const usableDays = evaluateDates(laterDates).filter((day) => day.verdict !== 'no');
  const nextDay = findBestDay(activityKey, usableDays);
  return { ...result, reason: findMainFailure(days), nextDate: nextDay?.date ?? null };
}
