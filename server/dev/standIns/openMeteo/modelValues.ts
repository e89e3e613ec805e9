import { WET_MIN_PRECIP_MM } from '../../../src/forecast/blend/precipitation';
import type { ScenarioWeather } from './scenarioWeather';

/** The number of wet models that keeps the median at `precipMm` and comes closest to `precipProb`. */
function getWetModelCount({ precipMm, precipProb }: ScenarioWeather, modelCount: number): number {
  const proportionalCount = Math.round((precipProb / 100) * modelCount);
  const majorityCount = Math.floor(modelCount / 2) + 1;
  return precipMm > 0
    ? Math.max(proportionalCount, majorityCount)
    : Math.min(proportionalCount, modelCount - majorityCount);
}

/**
 * One model's row, by Open-Meteo variable name, such that blending all `modelCount` rows gives the scenario's
 * values back. Sums and maxima describe `precedingHour`, as upstream's do.
 */
export function getModelValues(
  hour: ScenarioWeather,
  precedingHour: ScenarioWeather,
  modelIndex: number,
  modelCount: number,
): Record<string, number | null> {
  // Evenly spaced values have a mean pair difference of (modelCount + 1) / 3 steps.
  const tempOffsetC = ((modelIndex - (modelCount - 1) / 2) * hour.spread * 3) / (modelCount + 1);
  const wetModelCount = getWetModelCount(precedingHour, modelCount);
  const instantCode = hour.weatherCode < 51 ? hour.weatherCode : 3;
  return {
    temperature_2m: hour.tempC + tempOffsetC,
    apparent_temperature: hour.feelsC + tempOffsetC,
    precipitation: modelIndex < wetModelCount ? Math.max(precedingHour.precipMm, WET_MIN_PRECIP_MM) : 0,
    precipitation_probability: Math.min(
      Math.max(2 * precedingHour.precipProb - (100 * wetModelCount) / modelCount, 0),
      100,
    ),
    cloud_cover: Math.round(hour.cloudPct),
    wind_speed_10m: hour.windKmh,
    wind_gusts_10m: precedingHour.gustKmh,
    wind_direction_10m: hour.windDirDeg,
    weather_code: precedingHour.weatherCode >= 51 ? precedingHour.weatherCode : instantCode,
    snowfall: 0,
    snow_depth: hour.snowDepthM,
  };
}
