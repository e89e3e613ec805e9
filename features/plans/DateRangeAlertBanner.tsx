import type { DateRange } from '@copriti/core/activities';
import { isAlertValidBetween } from '@copriti/core/alerts';
import type { Place } from '@copriti/core/places';
import { addDays, getRomeInstant } from '@copriti/core/time';
import type { ReactNode } from 'react';
import { AlertBanner } from '../alerts/AlertBanner';
import { AlertCheckNotice } from '../alerts/AlertCheckNotice';
import { useAlertCheck } from '../alerts/useAlerts';

/** Omits the banner when no alert is valid in `range`, so that today's is not read as Saturday's. */
export function DateRangeAlertBanner({ place, range }: { place: Place; range: DateRange }): ReactNode {
  const { alerts, status } = useAlertCheck(place);
  const start = getRomeInstant(range.fromDate, '00:00');
  const end = getRomeInstant(addDays(range.toDate, 1), '00:00');
  const hasAlert = alerts.some((alert) => isAlertValidBetween(alert, start, end));
  return hasAlert ? <AlertBanner place={place} /> : <AlertCheckNotice status={status} />;
}
