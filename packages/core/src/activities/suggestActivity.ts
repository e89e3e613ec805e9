import type { HourRun } from '../forecast';
import { getCyclicItem } from '../locale';
import type { Place } from '../places';
import { getVariantIndex } from '../sentences';
import { type CalendarDate, getRomeDate, getWeekdayIndex, HOUR_MS, toEpochMs } from '../time';
import { ACTIVITIES, ACTIVITY_KEYS, type ActivityKey } from './activities';
import { isNearCoast } from './coast';
import { evaluateDay } from './evaluatePlan';
import { isTown } from './isTown';
import { CLEAR_DAY_CLOUD_LIMIT_PCT } from './scoreHour';
import type { ActivityConditions } from './types';

const HIKING_MIN_ELEVATION_M = 400;
const SKIING_MIN_ELEVATION_M = 1200;
/** Today's sunset and stars are suggested only this long before they start. */
const EVENING_MAX_LEAD_MS = 4 * HOUR_MS;
const WEEKEND_INDEXES = [6, 0];

interface SuggestionRules {
  /** 1 is January. The default is the whole year. */
  months?: number[];
  /** An outing requires sunshine, and takes precedence at the weekend. */
  outing?: 'weekend' | 'anyDay';
  fitsPlace?: (place: Place) => boolean;
}

const SUGGESTION_RULES: Record<ActivityKey, SuggestionRules> = {
  dogWalk: {},
  walk: {},
  running: {},
  cycling: { months: [3, 4, 5, 6, 7, 8, 9, 10] },
  laundry: {},
  playground: {},
  gardening: { months: [3, 4, 5, 6, 9, 10] },
  sunset: {},
  stargazing: {},
  dayTrip: { outing: 'weekend' },
  picnic: { outing: 'weekend', months: [4, 5, 6, 9] },
  hiking: {
    outing: 'anyDay',
    months: [5, 6, 7, 8, 9, 10],
    fitsPlace: (place) => place.elevationM >= HIKING_MIN_ELEVATION_M,
  },
  motorbike: { outing: 'weekend', months: [5, 6, 9] },
  beach: { outing: 'anyDay', months: [6, 7, 8, 9], fitsPlace: isNearCoast },
  skiing: {
    outing: 'anyDay',
    months: [12, 1, 2, 3],
    fitsPlace: (place) => place.elevationM >= SKIING_MIN_ELEVATION_M,
  },
};

export interface ActivitySuggestion {
  activityKey: ActivityKey;
  bestHours: HourRun;
}

function isWeekend(date: CalendarDate): boolean {
  return WEEKEND_INDEXES.includes(getWeekdayIndex(date));
}

function fitsPlaceAndDate(activityKey: ActivityKey, place: Place, date: CalendarDate): boolean {
  const rules = SUGGESTION_RULES[activityKey];
  if (rules.outing === 'weekend' && !isWeekend(date)) return false;
  return (
    (rules.months?.includes(new Date(date).getUTCMonth() + 1) ?? true) && (rules.fitsPlace?.(place) ?? true)
  );
}

function isOuting({ activityKey }: ActivitySuggestion): boolean {
  return SUGGESTION_RULES[activityKey].outing !== undefined;
}

function isSunny({ bestHours }: ActivitySuggestion): boolean {
  return bestHours.hours.every((hour) => hour.cloudPct < CLEAR_DAY_CLOUD_LIMIT_PCT);
}

function findCandidate(
  activityKey: ActivityKey,
  date: CalendarDate,
  conditions: ActivityConditions,
): ActivitySuggestion | null {
  const day = evaluateDay(activityKey, date, conditions);
  if (day?.verdict !== 'good' || !day.bestHours || getRomeDate(day.bestHours.start) !== date) return null;

  const candidate = { activityKey, bestHours: day.bestHours };
  const isPremature =
    ['sunset', 'night'].includes(ACTIVITIES[activityKey].window) &&
    date === getRomeDate(conditions.now) &&
    toEpochMs(day.bestHours.start) - conditions.now > EVENING_MAX_LEAD_MS;
  return isPremature || (isOuting(candidate) && !isSunny(candidate)) ? null : candidate;
}

/** One activity with a good verdict that suits the town and the date. The choice rotates from day to day. */
export function suggestActivity(
  place: Place,
  date: CalendarDate,
  conditions: ActivityConditions,
): ActivitySuggestion | null {
  // The rules for a mountain site are stricter than these.
  if (!isTown(place)) return null;

  const candidates = ACTIVITY_KEYS.filter((activityKey) =>
    fitsPlaceAndDate(activityKey, place, date),
  ).flatMap((activityKey) => findCandidate(activityKey, date, conditions) ?? []);
  if (candidates.length === 0) return null;

  const outings = isWeekend(date) ? candidates.filter(isOuting) : [];
  return getCyclicItem(outings.length > 0 ? outings : candidates, getVariantIndex(date, place.id));
}
