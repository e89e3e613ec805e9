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
  /** A civil protection zone such as `Emil-C2`, or a MeteoAlarm region such as `IT008`. */
  areaCode: string;
  areaName: string;
  level: AlertLevel;
  phenomenon: AlertPhenomenon;
  validFrom: IsoInstant;
  validTo: IsoInstant;
  issuedAt: IsoInstant;
  /** The issuer's Italian text, unchanged. */
  text: string;
  /** The issuer's own English version of `text`. */
  englishText: string | null;
  /** The bulletin's remarks for the whole country, unchanged. */
  note: string | null;
  source: AlertSource;
}

/** The fields of an alert that the advice and activity rules read. */
export type AlertPeriod = Pick<Alert, 'source' | 'level' | 'phenomenon' | 'validFrom' | 'validTo'>;

export interface AlertSourceState {
  /** When false, the absence of alerts from this source means unknown. */
  isCurrent: boolean;
  /** The last successful check. */
  checkedAt: IsoInstant | null;
}

export interface AlertReport {
  /** The civil protection zone of the requested point. */
  areaCode: string | null;
  alerts: Alert[];
  sources: Record<AlertSource, AlertSourceState>;
}
