import {
  findDay,
  findHour,
  type Forecast,
  getHoursBetween,
  getHoursOfDate,
  getUpcomingHours,
  type Hour,
  isGaleHour,
  isStormHour,
} from '../forecast';
import { type CalendarDate, type EpochMs, floorInstant, getRomeInstant, HOUR_MS, toEpochMs } from '../time';
import { getTrail } from './trail';
import type { OutingConditions } from './types';

export const RETURN_MARGIN_MS = HOUR_MS;
const VIEW_BELOW_CLOUD_PCT = 40;

function findOnset(hours: readonly Hour[], predicate: (hour: Hour) => boolean): EpochMs | null {
  const hour = hours.find(predicate);
  return hour ? toEpochMs(hour.time) : null;
}

/** `null` when `date` is past, or `forecast` has none of its remaining daylight hours. */
export function getOutingConditions(
  forecast: Forecast,
  date: CalendarDate,
  now: EpochMs,
): OutingConditions | null {
  const day = findDay(forecast, date);
  if (!day) return null;

  const sunset = toEpochMs(day.sunset);
  const start = Math.max(toEpochMs(day.sunrise), now);
  const startHour = floorInstant(start, HOUR_MS);
  const end = Math.max(sunset, startHour + HOUR_MS);
  const remainingHours = getUpcomingHours(getHoursOfDate(forecast.hours, date), start);
  const hours = getHoursBetween(remainingHours, startHour, end);
  if (hours.length === 0) return null;

  const stormOnset = findOnset(remainingHours, isStormHour);
  const isStormFirst = stormOnset !== null && stormOnset < sunset;
  const middayHour = findHour(forecast.hours, getRomeInstant(date, '12:00'));
  return {
    day,
    start,
    hours,
    isComplete: hours.length === Math.ceil((end - startHour) / HOUR_MS),
    stormOnset,
    dangerousWindOnset: findOnset(hours, isGaleHour),
    returnTime: (isStormFirst ? stormOnset : sunset) - RETURN_MARGIN_MS,
    returnReason: isStormFirst ? 'storm' : 'sunset',
    maxGustKmh: Math.max(...hours.map((hour) => hour.gustKmh)),
    minTempC: Math.min(...hours.map((hour) => hour.tempC)),
    maxTempC: Math.max(...hours.map((hour) => hour.tempC)),
    minFeelsC: Math.min(...hours.map((hour) => hour.feelsC)),
    trail: getTrail(forecast.hours, day, startHour),
    view: middayHour
      ? { isLikely: middayHour.cloudPct < VIEW_BELOW_CLOUD_PCT, cloudPct: middayHour.cloudPct }
      : null,
  };
}
