import type { IsoInstant } from '../time';
import type { Day, Hour } from './types';

/** The most points that one summaries request may hold. */
export const MAX_SUMMARY_POINT_COUNT = 150;

export type SummaryHour = Pick<Hour, 'time' | 'tempC' | 'weatherCode' | 'isDay'>;

export interface SummaryDay extends Omit<Day, 'sunrise' | 'sunset' | 'spread' | 'modelCount'> {
  daytimeCloudPct: number;
  daytimeMinC: number;
  /** `null` when unknown. */
  previousDaySnowfallCm: number | null;
}

/** A light forecast from fewer models, for screens that compare many places. */
export interface ForecastSummary {
  fetchedAt: IsoInstant;
  /** 24 hours from `fetchedAt`. */
  hours: SummaryHour[];
  /** 8 days from the date of `fetchedAt`. */
  days: SummaryDay[];
}
