import {
  type EpochMs,
  HOUR_MS,
  type IsoInstant,
  MINUTE_MS,
  toEpochMs,
  toIsoInstant,
} from '@copriti/core/time';

const REMINDER_LEAD_MS = HOUR_MS;
/** `now` can lag by a minute, and a notification cannot be scheduled in the past. */
const MIN_DELAY_MS = 2 * MINUTE_MS;

/** An hour before `bestStart`. A reminder that is already due keeps its time, so a plan reminds only once. */
export function getReminderTime(
  bestStart: IsoInstant | null,
  previousTime: IsoInstant | null,
  now: EpochMs,
): IsoInstant | null {
  if (previousTime && toEpochMs(previousTime) <= now) return previousTime;
  if (!bestStart) return null;

  const time = toEpochMs(bestStart) - REMINDER_LEAD_MS;
  if (time > now) return toIsoInstant(time);
  // When `bestStart` moves to less than an hour away, a pending reminder is brought forward, not lost.
  return previousTime && toIsoInstant(Math.min(toEpochMs(previousTime), now + MIN_DELAY_MS));
}
