import { FORECAST_DAY_COUNT } from '../forecast';
import { addDays, type CalendarDate, type EpochMs, getRomeDate, getRomeHour, listDates } from '../time';

/** From this hour, a two-hour drive leaves too little of the day. */
const LATE_DEPARTURE_HOUR = 15;

/** The dates that the user can choose, from today. */
export function listTripDates(now: EpochMs): CalendarDate[] {
  const today = getRomeDate(now);
  return listDates(today, addDays(today, FORECAST_DAY_COUNT - 1));
}

/** The earliest date that the app proposes. */
export function getDefaultTripDate(now: EpochMs): CalendarDate {
  return addDays(getRomeDate(now), getRomeHour(now) < LATE_DEPARTURE_HOUR ? 0 : 1);
}
