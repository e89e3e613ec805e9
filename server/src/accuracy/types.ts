import type { Reliability } from '@copriti/core/forecast';
import type { CalendarDate } from '@copriti/core/time';

export const LEAD_DAYS = [1, 2, 3] as const;
export type LeadDays = (typeof LEAD_DAYS)[number];

export const BLEND_SOURCE = 'blend';
export const BASELINE_SOURCE = 'baseline';
/** From the issue date to the day that the baseline repeats: the last whole day known at that time. */
export const BASELINE_DAY_OFFSET = -1;

export interface DayWeather {
  minC: number;
  maxC: number;
  /** In a forecast, the umbrella answer; in an observation, precipitation during the waking hours. */
  isWet: boolean;
}

export interface StationDay {
  stationId: string;
  date: CalendarDate;
}

export interface DayForecast extends StationDay, DayWeather {
  /** The number of days from the date of `issuedAt` to `date`. */
  leadDays: LeadDays;
  /** `BLEND_SOURCE` or a model's Open-Meteo name. */
  source: string;
  issuedAt: Date;
  /** `null` for a single model. */
  reliability: Reliability | null;
}

export interface DayObservation extends StationDay {
  /** `null` when the station sent too few reports. */
  weather: DayWeather | null;
}
