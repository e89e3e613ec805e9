import { addDays, type CalendarDate, type EpochMs, getRomeDate, listDates } from '../time';
import { FORECAST_DAY_COUNT } from './types';

/** Today to day 7. */
export function listForecastDates(now: EpochMs): CalendarDate[] {
  const today = getRomeDate(now);
  return listDates(today, addDays(today, FORECAST_DAY_COUNT - 1));
}
