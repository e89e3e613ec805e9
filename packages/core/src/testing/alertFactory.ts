import type { Alert, AlertReport } from '../alerts';
import { toIsoInstant } from '../time';
import { getTestTime } from './forecastFactory';

/** An orange thunderstorm alert for Bologna on `TEST_DATE`, from 06:00 to 18:00. */
export function createAlert(overrides: Partial<Alert> = {}): Alert {
  const fields: Omit<Alert, 'id'> = {
    areaCode: 'Emil-C2',
    areaName: 'Collina bolognese',
    level: 'orange',
    phenomenon: 'storm',
    validFrom: toIsoInstant(getTestTime('06:00')),
    validTo: toIsoInstant(getTestTime('18:00')),
    issuedAt: toIsoInstant(getTestTime('05:30')),
    text: 'Testo ufficiale',
    englishText: null,
    note: null,
    source: 'dpc',
    ...overrides,
  };
  return { id: [fields.source, fields.phenomenon, fields.level, fields.validFrom].join(':'), ...fields };
}

/** A report in which both sources are current. */
export function createAlertReport(alerts: Alert[] = []): AlertReport {
  const state = { isCurrent: true, checkedAt: toIsoInstant(getTestTime('08:00')) };
  return { areaCode: 'Emil-C2', alerts, sources: { dpc: state, meteoalarm: state } };
}
