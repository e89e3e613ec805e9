import {
  addDays,
  type CalendarDate,
  type EpochMs,
  floorInstant,
  getRomeDate,
  getRomeInstant,
  HOUR_MS,
  toEpochMs,
} from '../time';
import type { Day, Forecast, Hour } from './types';

/**
 * The index of the first hour that starts at or after `time`. The search is binary, since the rules select
 * hours hundreds of times per render and each comparison parses a date.
 */
function findStartIndex(hours: readonly Pick<Hour, 'time'>[], time: EpochMs): number {
  let low = 0;
  let high = hours.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const hour = hours[middle];
    if (hour && toEpochMs(hour.time) < time) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The hours that start at or after `start` and before `end`. `hours` must be ascending. */
export function getHoursBetween(hours: readonly Hour[], start: EpochMs, end: EpochMs): Hour[] {
  return hours.slice(findStartIndex(hours, start), findStartIndex(hours, end));
}

export function getHoursOfDate(hours: readonly Hour[], date: CalendarDate): Hour[] {
  return getHoursBetween(hours, getRomeInstant(date, '00:00'), getRomeInstant(addDays(date, 1), '00:00'));
}

/** The hour that contains `now` and all later ones. */
export function getUpcomingHours(hours: readonly Hour[], now: EpochMs): Hour[] {
  return getHoursBetween(hours, floorInstant(now, HOUR_MS), Infinity);
}

/** The hour that contains `time`. `hours` must be ascending. */
export function findHour<T extends Pick<Hour, 'time'>>(hours: readonly T[], time: EpochMs): T | undefined {
  const start = floorInstant(time, HOUR_MS);
  const hour = hours[findStartIndex(hours, start)];
  return hour && toEpochMs(hour.time) === start ? hour : undefined;
}

/** Today and all later days. A cached forecast can start before today. */
export function getUpcomingDays(forecast: Forecast, now: EpochMs): Day[] {
  const today = getRomeDate(now);
  return forecast.days.filter((day) => day.date >= today);
}

export function findDay(forecast: Forecast, date: CalendarDate): Day | undefined {
  return forecast.days.find((day) => day.date === date);
}
