import type { ModelVariable } from '../modelHours';

const SURFACE_VARIABLE_NAMES: Record<Exclude<ModelVariable, 'ridgeWindKmh'>, string> = {
  tempC: 'temperature_2m',
  feelsC: 'apparent_temperature',
  precipMm: 'precipitation',
  precipProb: 'precipitation_probability',
  cloudPct: 'cloud_cover',
  windKmh: 'wind_speed_10m',
  gustKmh: 'wind_gusts_10m',
  windDirDeg: 'wind_direction_10m',
  weatherCode: 'weather_code',
  snowfallCm: 'snowfall',
  snowDepthM: 'snow_depth',
};

/** In the standard atmosphere, 850, 800, 700 and 600 hPa lie at 1,460, 1,950, 3,010 and 4,210 m. */
function getNearestPressureLevelHpa(elevationM: number): number {
  if (elevationM < 1700) return 850;
  if (elevationM < 2480) return 800;
  if (elevationM < 3610) return 700;
  return 600;
}

export function getVariableName(variable: ModelVariable, elevationM: number): string {
  if (variable === 'ridgeWindKmh') return `wind_speed_${getNearestPressureLevelHpa(elevationM)}hPa`;
  return SURFACE_VARIABLE_NAMES[variable];
}
