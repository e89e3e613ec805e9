import { findHour, type Hour } from '../../forecast';
import { type EpochMs, getRomeHour, HOUR_MS } from '../../time';
import { AFTERNOON_START_HOUR, EVENING_START_HOUR, WAKING_END_HOUR } from '../wakingHours';

/** Earlier than the waking hours, so that an early morning tip does not get a bedtime sentence. */
const MORNING_START_HOUR = 5;

export type DayPeriod = 'morning' | 'afternoon' | 'evening' | 'night';

export function getDayPeriod(hours: readonly Hour[], now: EpochMs): DayPeriod {
  const hourOfDay = getRomeHour(now);
  if (hourOfDay < MORNING_START_HOUR || hourOfDay >= WAKING_END_HOUR) return 'night';
  if (hourOfDay < AFTERNOON_START_HOUR) return 'morning';
  // In winter the evening starts with the hour of sunset.
  return hourOfDay < EVENING_START_HOUR && findHour(hours, now + HOUR_MS)?.isDay ? 'afternoon' : 'evening';
}
