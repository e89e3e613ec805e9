import { type EpochMs, getRomeHour } from '../time';

const QUIET_START_HOUR = 22;
const QUIET_END_HOUR = 7;

/** Whether a push sent at `now` arrives without sound. */
export function isQuietTime(now: EpochMs): boolean {
  const hourOfDay = getRomeHour(now);
  return hourOfDay >= QUIET_START_HOUR || hourOfDay < QUIET_END_HOUR;
}
