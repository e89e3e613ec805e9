import { getWakingHours } from '../advice';
import { findSevereAlert } from '../alerts';
import { getCyclicItem } from '../collections';
import { getUpcomingDays, getUpcomingHours, type Hour, type HourRun } from '../forecast';
import { isTown, type Place } from '../places';
import { getVariantIndex } from '../sentences';
import { addDays, type CalendarDate, getRomeDate, getRomeInstant, HOUR_MS, toEpochMs } from '../time';
import { ACTIVITIES, ACTIVITY_KEYS, type ActivityKey } from './activities';
import { evaluateDay } from './evaluateDay';
import { CLEAR_DAY_CLOUD_LIMIT_PCT } from './scoreHour';
import { isOuting, isSettledDay, isSuggestible, isWeekend } from './suggestionRules';
import type { ActivityConditions } from './types';

/** Today's sunset and stars are suggested only this long before they start. */
const EVENING_MAX_LEAD_MS = 4 * HOUR_MS;

export interface ActivitySuggestion {
  activityKey: ActivityKey;
  date: CalendarDate;
  bestHours: HourRun;
}

function getRemainingHours(date: CalendarDate, { forecast, now }: ActivityConditions): Hour[] {
  return getUpcomingHours(getWakingHours(forecast.hours, date), now);
}

function hasSevereAlert(date: CalendarDate, { alerts = [], now }: ActivityConditions): boolean {
  const start = Math.max(now, getRomeInstant(date, '00:00'));
  return findSevereAlert(alerts, start, getRomeInstant(addDays(date, 1), '00:00')) !== undefined;
}

function findCandidate(
  activityKey: ActivityKey,
  date: CalendarDate,
  conditions: ActivityConditions,
): ActivitySuggestion | null {
  const { verdict, bestHours } = evaluateDay(activityKey, date, conditions) ?? {};
  if (verdict !== 'good' || !bestHours || getRomeDate(bestHours.start) !== date) return null;

  const isPremature =
    ['sunset', 'night'].includes(ACTIVITIES[activityKey].window) &&
    date === getRomeDate(conditions.now) &&
    toEpochMs(bestHours.start) - conditions.now > EVENING_MAX_LEAD_MS;
  const isSunny = bestHours.hours.every((hour) => hour.cloudPct < CLEAR_DAY_CLOUD_LIMIT_PCT);
  return isPremature || (isOuting(activityKey) && !isSunny) ? null : { activityKey, date, bestHours };
}

/** One of `activityKeys` with a good verdict that suits the town and the date. The choice rotates daily. */
export function suggestActivity(
  place: Place,
  date: CalendarDate,
  conditions: ActivityConditions,
  activityKeys: readonly ActivityKey[] = ACTIVITY_KEYS,
): ActivitySuggestion | null {
  if (!isTown(place) || hasSevereAlert(date, conditions)) return null;

  const remainingHours = getRemainingHours(date, conditions);
  const candidates = activityKeys
    .filter((activityKey) => isSuggestible(activityKey, place, date, remainingHours))
    .flatMap((activityKey) => findCandidate(activityKey, date, conditions) ?? []);
  if (candidates.length === 0) return null;

  const outings = candidates.filter(({ activityKey }) => isWeekend(date) && isOuting(activityKey));
  return getCyclicItem(outings.length > 0 ? outings : candidates, getVariantIndex(date, place.id));
}

/** A suggestion for each upcoming settled day that has one, never the same twice in a row. */
export function listWeekSuggestions(place: Place, conditions: ActivityConditions): ActivitySuggestion[] {
  const suggestions: ActivitySuggestion[] = [];
  for (const { date } of getUpcomingDays(conditions.forecast, conditions.now)) {
    if (!isSettledDay(getRemainingHours(date, conditions))) continue;
    const activityKeys = ACTIVITY_KEYS.filter(
      (activityKey) => activityKey !== suggestions.at(-1)?.activityKey,
    );
    const suggestion = suggestActivity(place, date, conditions, activityKeys);
    if (suggestion) suggestions.push(suggestion);
  }
  return suggestions;
}
