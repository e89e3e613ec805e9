import type { ForecastPoint } from '@copriti/core/places';
import type { EpochMs } from '@copriti/core/time';

export const SKY_VARIABLES = ['tempC', 'precipMm', 'precipProb', 'cloudPct', 'weatherCode'] as const;
const SURFACE_VARIABLES = [
  ...SKY_VARIABLES,
  'feelsC',
  'windKmh',
  'gustKmh',
  'windDirDeg',
  'snowfallCm',
  'snowDepthM',
] as const;

const RIDGE_WIND_MIN_ELEVATION_M = 1500;

/** `ridgeWindKmh` is the wind at the pressure level nearest to the site's elevation. */
export type ModelVariable = (typeof SURFACE_VARIABLES)[number] | 'ridgeWindKmh';

/** One model's values for one hour. A value that the model lacks is absent. */
export interface ModelValues extends Partial<Record<ModelVariable, number>> {
  model: string;
}

/** Every model's values for the hour that starts at `time`. */
export interface ModelHour {
  time: EpochMs;
  models: ModelValues[];
}

export interface ModelRequest {
  points: ForecastPoint[];
  models: readonly string[];
  variables: readonly ModelVariable[];
}

export function listForecastVariables(elevationM: number): readonly ModelVariable[] {
  return elevationM >= RIDGE_WIND_MIN_ELEVATION_M
    ? [...SURFACE_VARIABLES, 'ridgeWindKmh']
    : SURFACE_VARIABLES;
}

/** The values of `variable` from the models that have one. */
export function collectValues(models: readonly ModelValues[], variable: ModelVariable): number[] {
  return models.map((values) => values[variable]).filter((value) => value !== undefined);
}
