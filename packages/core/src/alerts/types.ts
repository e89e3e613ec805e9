import type { IsoInstant } from '../time';

/** In ascending order of severity. */
export const ALERT_LEVELS = ['yellow', 'orange', 'red'] as const;
export type AlertLevel = (typeof ALERT_LEVELS)[number];

export const ALERT_PHENOMENA = [
  'flood',
  'landslide',
  'storm',
  'rain',
  'wind',
  'snow',
  'heat',
  'cold',
  'fog',
  'coastal',
  'fire',
  'avalanche',
] as const;
export type AlertPhenomenon = (typeof ALERT_PHENOMENA)[number];

export const ALERT_SOURCES = ['dpc', 'meteoalarm'] as const;
export type AlertSource = (typeof ALERT_SOURCES)[number];

export interface Alert {
  id: string;
  areaCode: string;
  level: AlertLevel;
  phenomenon: AlertPhenomenon;
  validFrom: IsoInstant;
  validTo: IsoInstant;
  /** The issuer's text, unchanged. */
  text: string;
  source: AlertSource;
}

/** The fields of an alert that the advice and activity rules read. */
export type AlertPeriod = Pick<Alert, 'level' | 'phenomenon' | 'validFrom' | 'validTo'>;
