import { isWakingHour } from '@copriti/core/advice';
import { type CalendarDate, getRomeDate, getRomeHour, HOUR_MS } from '@copriti/core/time';
import { getDayInterval } from '../dayInterval';
import type { DayWeather } from '../types';
import type { MetarReport } from './metarClient';

const MAX_MISSING_HOUR_COUNT = 4;

/** Two consecutive hours without a report could hide the minimum, the maximum or a shower. */
function hasEnoughReports(dayReports: readonly MetarReport[], date: CalendarDate): boolean {
  const { start, hourCount } = getDayInterval(date);
  const missingHourIndexes = new Set(Array(hourCount).keys());
  for (const { time, tempC } of dayReports) {
    if (tempC !== null) missingHourIndexes.delete(Math.floor((time - start) / HOUR_MS));
  }
  return (
    missingHourIndexes.size <= MAX_MISSING_HOUR_COUNT &&
    ![...missingHourIndexes].some((index) => missingHourIndexes.has(index + 1))
  );
}

/** The observed weather of `date`; `null` when `reports` cover too little of it. */
export function summarizeReports(reports: readonly MetarReport[], date: CalendarDate): DayWeather | null {
  const dayReports = reports.filter((report) => getRomeDate(report.time) === date);
  if (!hasEnoughReports(dayReports, date)) return null;

  const temperatures = dayReports.flatMap((report) => report.tempC ?? []);
  return {
    minC: Math.min(...temperatures),
    maxC: Math.max(...temperatures),
    isWet: dayReports.some((report) => report.hasPrecipitation && isWakingHour(getRomeHour(report.time))),
  };
}
