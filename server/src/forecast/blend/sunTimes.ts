import type { Coordinates } from '@copriti/core/places';
import {
  type CalendarDate,
  type EpochMs,
  getRomeInstant,
  HOUR_MS,
  type IsoInstant,
} from '@copriti/core/time';
import { getPosition, getTimes } from 'suncalc';

export function getSunTimes(
  date: CalendarDate,
  { lat, lon }: Coordinates,
): { sunrise: IsoInstant; sunset: IsoInstant } {
  const { sunrise, sunset } = getTimes(new Date(getRomeInstant(date, '12:00')), lat, lon);
  if (!sunrise || !sunset) throw new RangeError(`lat is inside a polar circle on ${date}`);
  return { sunrise: sunrise.toISOString(), sunset: sunset.toISOString() };
}

/** Whether the sun is up in the middle of the hour that starts at `time`. */
export function isDaylightHour(time: EpochMs, { lat, lon }: Coordinates): boolean {
  return getPosition(new Date(time + HOUR_MS / 2), lat, lon).altitude > 0;
}
