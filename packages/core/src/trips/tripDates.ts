import { listForecastDates } from '../forecast';
import { addDays, type CalendarDate, type EpochMs, getRomeDate, getRomeHour } from '../time';

/** From this hour, a two-hour drive leaves too little of the day. */
const LATE_DEPARTURE_HOUR = 15;
/** From this hour, today's sunny score describes hours that are over on arrival. */
const LAST_DEPARTURE_HOUR = 18;

/** The dates that the user can choose. */
export function listTripDates(now: EpochMs): CalendarDate[] {
  return listForecastDates(now).slice(getRomeHour(now) < LAST_DEPARTURE_HOUR ? 0 : 1);
}

/** The earliest date that the app proposes. */
export function getDefaultTripDate(now: EpochMs): CalendarDate {
  return addDays(getRomeDate(now), getRomeHour(now) < LATE_DEPARTURE_HOUR ? 0 : 1);
}
