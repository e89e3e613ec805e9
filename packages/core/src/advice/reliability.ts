import type { Day, Reliability } from '../forecast';
import { countDaysBetween, type EpochMs, getRomeDate } from '../time';

const HIGH_BELOW_SPREAD_C = 1.5;
const LOW_ABOVE_SPREAD_C = 3;
/** Today is day 1. */
const HIGH_MAX_DAY_NUMBER = 5;

export function getReliability({ date, spread }: Day, now: EpochMs): Reliability {
  if (spread === null || spread > LOW_ABOVE_SPREAD_C) return 'low';
  // The index in `Forecast.days` is not the day number, since a cached forecast can start before today.
  const dayNumber = countDaysBetween(getRomeDate(now), date) + 1;
  return spread < HIGH_BELOW_SPREAD_C && dayNumber <= HIGH_MAX_DAY_NUMBER ? 'high' : 'medium';
}
