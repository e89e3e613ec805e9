import type { AlertPeriod } from '@copriti/core/alerts';
import {
  type CalendarDate,
  type EpochMs,
  getRomeDate,
  HOUR_MS,
  listDates,
  toEpochMs,
} from '@copriti/core/time';

/** MeteoAlarm's days end at midnight UTC, up to this long into the next Europe/Rome date. */
const MAX_UTC_OFFSET_MS = 2 * HOUR_MS;

/** The dates that `alert` concerns from `now` on; at least its last one. */
export function listAlertDates({ validFrom, validTo }: AlertPeriod, now: EpochMs): CalendarDate[] {
  const startTime = toEpochMs(validFrom);
  const lastTime = Math.max(startTime, toEpochMs(validTo) - MAX_UTC_OFFSET_MS);
  const firstTime = Math.min(Math.max(startTime, now), lastTime);
  return listDates(getRomeDate(firstTime), getRomeDate(lastTime));
}
