import type { CalendarDate, IsoInstant } from '../time';

export const FORECAST_DAY_COUNT = 7;

export interface Hour {
  /** The start of the hour that the values describe. */
  time: IsoInstant;
  tempC: number;
  feelsC: number;
  precipMm: number;
  precipProb: number;
  cloudPct: number;
  windKmh: number;
  gustKmh: number;
  /** The direction that the wind blows from. */
  windDirDeg: number;
  /** A WMO weather interpretation code. */
  weatherCode: number;
  snowfallCm: number;
  /** `null` when unknown. */
  snowDepthM: number | null;
  isDay: boolean;
}

export interface Day {
  date: CalendarDate;
  minC: number;
  maxC: number;
  precipSumMm: number;
  precipProbMax: number;
  sunrise: IsoInstant;
  sunset: IsoInstant;
  snowfallSumCm: number;
  weatherCodeDom: number;
  /** Model disagreement in °C; `null` with fewer than two models. */
  spread: number | null;
  modelCount: number;
}

export interface Forecast {
  /** When the server received the data from upstream. */
  fetchedAt: IsoInstant;
  /** Ascending: up to 48 hours before today, then 7 whole days. An hour that no model covers is absent. */
  hours: Hour[];
  /** Ascending, from the day on which the server answered. */
  days: Day[];
}

export type Reliability = 'high' | 'medium' | 'low';
