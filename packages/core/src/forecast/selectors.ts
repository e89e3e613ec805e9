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

/** The hours that start at or after `start` and before `end`. */
export function getHoursBetween(hours: readonly Hour[], start: EpochMs, end: EpochMs): Hour[] {
  return hours.filter((hour) => {
    const time = toEpochMs(hour.time);
    return time >= start && time < end;
  });
}

export function getHoursOfDate(hours: readonly Hour[], date: CalendarDate): Hour[] {
  return getHoursBetween(hours, getRomeInstant(date, '00:00'), getRomeInstant(addDays(date, 1), '00:00'));
}

/** The hour that contains `now` and all later ones. */
export function getUpcomingHours(hours: readonly Hour[], now: EpochMs): Hour[] {
  return getHoursBetween(hours, floorInstant(now, HOUR_MS), Infinity);
}

/** The hour that contains `time`. */
export function findHour<T extends Pick<Hour, 'time'>>(hours: readonly T[], time: EpochMs): T | undefined {
  const start = floorInstant(time, HOUR_MS);
  return hours.find((hour) => toEpochMs(hour.time) === start);
}

/** Today and all later days. A cached forecast can start before today. */
export function getUpcomingDays(forecast: Forecast, now: EpochMs): Day[] {
  const today = getRomeDate(now);
  return forecast.days.filter((day) => day.date >= today);
}

export function findDay(forecast: Forecast, date: CalendarDate): Day | undefined {
  return forecast.days.find((day) => day.date === date);
}
