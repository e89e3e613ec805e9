import { getAdviceDate, WAKING_END_HOUR, WAKING_START_HOUR } from '../advice';
import { findDay, type Forecast, FORECAST_DAY_COUNT, getHoursBetween, type Hour } from '../forecast';
import {
  addDays,
  type CalendarDate,
  type EpochMs,
  getRomeDate,
  getRomeInstant,
  HOUR_MS,
  MINUTE_MS,
  toEpochMs,
} from '../time';
import { type ActivityKey, type ActivityRules, isNightActivity, type TimeWindow } from './activities';
import type { DateRange } from './types';

const HOURS_PER_DAY = 24;
const TWILIGHT_MS = HOUR_MS;
const SUNSET_LEAD_MS = 15 * MINUTE_MS;

/** The clock hours within which each window lies. `endHour` is exclusive, and above 24 on the next date. */
export const WINDOW_BOUNDS: Record<TimeWindow, { startHour: number; endHour: number }> = {
  waking: { startHour: WAKING_START_HOUR, endHour: WAKING_END_HOUR },
  day: { startHour: WAKING_START_HOUR, endHour: 21 },
  sunset: { startHour: 16, endHour: 22 },
  night: { startHour: 17, endHour: HOURS_PER_DAY + 3 },
};

function getBoundInstant(date: CalendarDate, boundHour: number): EpochMs {
  const clockTime = `${String(boundHour % HOURS_PER_DAY).padStart(2, '0')}:00`;
  return getRomeInstant(addDays(date, Math.floor(boundHour / HOURS_PER_DAY)), clockTime);
}

function hasRequiredLight(hour: Hour, rules: ActivityRules, forecast: Forecast): boolean {
  if (rules.window === 'day') return hour.isDay;
  if (rules.window !== 'sunset' && !rules.needsDark) return true;

  const day = findDay(forecast, getRomeDate(hour.time));
  if (!day) return false;
  const start = toEpochMs(hour.time);
  const end = start + HOUR_MS;
  const sunset = toEpochMs(day.sunset);
  return rules.needsDark
    ? start >= sunset + TWILIGHT_MS || end <= toEpochMs(day.sunrise) - TWILIGHT_MS
    : start < sunset && end > sunset - SUNSET_LEAD_MS;
}

/** The hours in which the activity can take place on `date`, whatever the weather. */
export function getWindowHours(rules: ActivityRules, forecast: Forecast, date: CalendarDate): Hour[] {
  const { startHour, endHour } = WINDOW_BOUNDS[rules.window];
  return getHoursBetween(
    forecast.hours,
    getBoundInstant(date, startHour),
    getBoundInstant(date, endHour),
  ).filter((hour) => hasRequiredLight(hour, rules, forecast));
}

/** Today to day 7. It starts tomorrow from 22:00, except that a night in progress keeps the date of its evening. */
export function getPlannableRange(activityKey: ActivityKey, now: EpochMs): DateRange {
  const today = getRomeDate(now);
  const toDate = addDays(today, FORECAST_DAY_COUNT - 1);
  if (!isNightActivity(activityKey)) return { fromDate: getAdviceDate(now), toDate };

  const yesterday = addDays(today, -1);
  return {
    fromDate: now < getBoundInstant(yesterday, WINDOW_BOUNDS.night.endHour) ? yesterday : today,
    toDate,
  };
}
