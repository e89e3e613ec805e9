import type { AlertPeriod } from '../alerts';
import type { Day, Forecast, Hour } from '../forecast';
import type { Sentence } from '../sentences';
import type { CalendarDate, EpochMs } from '../time';
import type { OutingSentenceKey } from './catalog';
import type { Trail } from './trail';

export interface OutingInput {
  placeId: string;
  /** Requested at the site's elevation. */
  forecast: Forecast;
  date: CalendarDate;
  now: EpochMs;
  alerts: readonly AlertPeriod[];
  /** `false` when an alert source failed, which rules out a `good` verdict. */
  areAlertsChecked: boolean;
}

export interface OutingConditions {
  day: Day;
  /** Sunrise or `now`, whichever is later. */
  start: EpochMs;
  /** From the hour of `start` until sunset; after sunset, the current hour. Never empty. */
  hours: Hour[];
  /** `false` when the forecast lacks one of `hours`, which could hold a storm or a stronger gust. */
  isComplete: boolean;
  stormOnset: EpochMs | null;
  dangerousWindOnset: EpochMs | null;
  returnTime: EpochMs;
  returnReason: 'storm' | 'sunset';
  maxGustKmh: number;
  minTempC: number;
  maxTempC: number;
  minFeelsC: number;
  trail: Trail;
  /** `null` when the forecast lacks the midday hour. */
  view: { isLikely: boolean; cloudPct: number } | null;
}

export type OutingVerdict = 'good' | 'fair' | 'no' | 'unknown';

export interface Outing extends OutingConditions, Sentence<OutingSentenceKey> {
  verdict: OutingVerdict;
}
