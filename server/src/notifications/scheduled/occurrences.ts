import {
  type CalendarDate,
  type ClockTime,
  type EpochMs,
  getRomeDate,
  getRomeInstant,
  getWeekdayIndex,
  listDates,
} from '@copriti/core/time';

export interface Occurrence {
  date: CalendarDate;
  sendTime: ClockTime;
  dueAt: EpochMs;
}

/** `start` is exclusive and `end` inclusive. */
export interface TimeRange {
  start: EpochMs;
  end: EpochMs;
}

/** Each of `sendTimes` occurs exactly once per date, also when the clocks skip or repeat it. */
export function listOccurrences(
  sendTimes: readonly ClockTime[],
  weekdayIndex: number | undefined,
  { start, end }: TimeRange,
): Occurrence[] {
  return listDates(getRomeDate(start), getRomeDate(end))
    .filter((date) => weekdayIndex === undefined || getWeekdayIndex(date) === weekdayIndex)
    .flatMap((date) =>
      sendTimes.map((sendTime) => ({ date, sendTime, dueAt: getRomeInstant(date, sendTime) })),
    )
    .filter(({ dueAt }) => dueAt > start && dueAt <= end);
}
