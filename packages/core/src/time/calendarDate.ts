import { DAY_MS } from './durations';

/** A Europe/Rome calendar date in `YYYY-MM-DD` format. */
export type CalendarDate = string;

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Negative when `toDate` precedes `fromDate`. */
export function countDaysBetween(fromDate: CalendarDate, toDate: CalendarDate): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

/** Both bounds are inclusive. */
export function listDates(fromDate: CalendarDate, toDate: CalendarDate): CalendarDate[] {
  return Array.from({ length: countDaysBetween(fromDate, toDate) + 1 }, (_, index) =>
    addDays(fromDate, index),
  );
}

/** 0 is Sunday, as in `Date.prototype.getDay`. */
export function getWeekdayIndex(date: CalendarDate): number {
  return new Date(date).getUTCDay();
}
