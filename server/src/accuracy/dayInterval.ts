import { addDays, type CalendarDate, type EpochMs, getRomeInstant, HOUR_MS } from '@copriti/core/time';

interface DayInterval {
  start: EpochMs;
  /** Exclusive. */
  end: EpochMs;
  /** 23 or 25 on the date of a DST change. */
  hourCount: number;
}

export function getDayInterval(date: CalendarDate): DayInterval {
  const start = getRomeInstant(date, '00:00');
  const end = getRomeInstant(addDays(date, 1), '00:00');
  return { start, end, hourCount: (end - start) / HOUR_MS };
}
