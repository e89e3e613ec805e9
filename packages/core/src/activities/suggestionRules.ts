import { isDryHour } from '../advice';
import { type Hour, isHazardousHour, isHeatHour, isSnowCode } from '../forecast';
import type { Place } from '../places';
import { type CalendarDate, getWeekdayIndex } from '../time';
import type { ActivityKey } from './activities';
import { isNearCoast } from './coast';

const HIKING_MIN_ELEVATION_M = 400;
const SKIING_MIN_ELEVATION_M = 1200;
const WEEKEND_INDEXES = [6, 0];

interface SuggestionRules {
  /** 1 is January. The default is the whole year. */
  months?: number[];
  /** An outing requires sunshine, and takes precedence at the weekend. */
  outing?: 'weekend' | 'anyDay';
  /** Only a brief activity is suggested on an unsettled day. */
  isBrief?: boolean;
  isStrenuous?: boolean;
  fitsPlace?: (place: Place) => boolean;
}

const SUGGESTION_RULES: Record<ActivityKey, SuggestionRules> = {
  dogWalk: { isBrief: true },
  walk: { isBrief: true },
  running: { isBrief: true, isStrenuous: true },
  cycling: { months: [3, 4, 5, 6, 7, 8, 9, 10], isStrenuous: true },
  laundry: {},
  playground: {},
  gardening: { months: [3, 4, 5, 6, 9, 10], isStrenuous: true },
  sunset: {},
  stargazing: {},
  dayTrip: { outing: 'weekend' },
  picnic: { outing: 'weekend', months: [4, 5, 6, 9] },
  hiking: {
    outing: 'anyDay',
    months: [5, 6, 7, 8, 9, 10],
    isStrenuous: true,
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

export function isWeekend(date: CalendarDate): boolean {
  return WEEKEND_INDEXES.includes(getWeekdayIndex(date));
}

export function isOuting(activityKey: ActivityKey): boolean {
  return SUGGESTION_RULES[activityKey].outing !== undefined;
}

export function isSettledDay(wakingHours: readonly Hour[]): boolean {
  return wakingHours.every((hour) => isDryHour(hour) && !isHazardousHour(hour));
}

function isUnfitForExertion(hour: Hour): boolean {
  return isHeatHour(hour) || isHazardousHour(hour) || isSnowCode(hour.weatherCode);
}

/** Looks at the whole day, so that a suggestion does not contradict the grandmother's sentence about it. */
export function isSuggestible(
  activityKey: ActivityKey,
  place: Place,
  date: CalendarDate,
  wakingHours: readonly Hour[],
): boolean {
  const { months, outing, isBrief, isStrenuous, fitsPlace } = SUGGESTION_RULES[activityKey];
  if (months && !months.includes(new Date(date).getUTCMonth() + 1)) return false;
  if (outing === 'weekend' && !isWeekend(date)) return false;
  if (!isBrief && !isSettledDay(wakingHours)) return false;
  if (isStrenuous && wakingHours.some(isUnfitForExertion)) return false;
  return fitsPlace?.(place) ?? true;
}
