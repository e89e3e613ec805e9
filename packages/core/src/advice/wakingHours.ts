import { getHoursOfDate, getUpcomingHours, type Hour } from '../forecast';
import { addDays, type CalendarDate, type EpochMs, getRomeDate, getRomeHour } from '../time';

export const WAKING_START_HOUR = 7;
/** Exclusive: the last waking hour starts at 21:00. */
export const WAKING_END_HOUR = 22;
export const AFTERNOON_START_HOUR = 12;
export const EVENING_START_HOUR = 18;

export function isWakingHour(hourOfDay: number): boolean {
  return hourOfDay >= WAKING_START_HOUR && hourOfDay < WAKING_END_HOUR;
}

export function getWakingHours(hours: readonly Hour[], date: CalendarDate): Hour[] {
  return getHoursOfDate(hours, date).filter((hour) => isWakingHour(getRomeHour(hour.time)));
}

/** Today, or tomorrow once today's waking hours are over. */
export function getAdviceDate(now: EpochMs): CalendarDate {
  return addDays(getRomeDate(now), getRomeHour(now) >= WAKING_END_HOUR ? 1 : 0);
}

/** The waking hours of the advice date from the current one on; `null` when any of them is absent. */
export function getAdviceHours(hours: readonly Hour[], now: EpochMs): Hour[] | null {
  const firstHourOfDay = isWakingHour(getRomeHour(now)) ? getRomeHour(now) : WAKING_START_HOUR;
  const adviceHours = getUpcomingHours(getWakingHours(hours, getAdviceDate(now)), now);
  return adviceHours.length === WAKING_END_HOUR - firstHourOfDay ? adviceHours : null;
}
