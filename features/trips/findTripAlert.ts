import { type Alert, findSevereAlert } from '@copriti/core/alerts';
import { type CalendarDate, getRomeInstant } from '@copriti/core/time';

const DEPARTURE_TIME = '09:00';
const RETURN_TIME = '19:00';

/** The highest orange or red alert that is valid during a trip on `date`. */
export function findTripAlert(alerts: readonly Alert[], date: CalendarDate): Alert | undefined {
  return findSevereAlert(alerts, getRomeInstant(date, DEPARTURE_TIME), getRomeInstant(date, RETURN_TIME));
}
