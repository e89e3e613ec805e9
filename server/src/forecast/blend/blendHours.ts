import type { Hour } from '@copriti/core/forecast';
import type { Coordinates } from '@copriti/core/places';
import { toIsoInstant } from '@copriti/core/time';
import { collectValues, type ModelHour, type ModelValues, type ModelVariable } from '../modelHours';
import { blendPrecipProb, blendSnowDepthM, deriveSnowfallCm } from './precipitation';
import { getMeanDirection, getMedian, roundToDecimals } from './statistics';
import { isDaylightHour } from './sunTimes';
import { deriveWeatherCode, hasFogConsensus, hasSupportedStorm } from './weatherCode';

type WindValues = Pick<Hour, 'windKmh' | 'gustKmh' | 'windDirDeg'>;

/** The part of an hour that `SKY_VARIABLES` determine. */
export type SkyHour = Omit<Hour, keyof WindValues | 'feelsC' | 'snowDepthM'>;

function blendValue(
  models: readonly ModelValues[],
  variable: ModelVariable,
  decimalCount: number,
): number | undefined {
  const median = getMedian(collectValues(models, variable));
  return median === undefined ? undefined : roundToDecimals(median, decimalCount);
}

function blendSky(
  hour: ModelHour,
  nearbyHours: readonly ModelHour[],
  coordinates: Coordinates,
): SkyHour | undefined {
  const { time, models } = hour;
  const tempC = blendValue(models, 'tempC', 1);
  const medianPrecipMm = blendValue(models, 'precipMm', 1);
  const cloudPct = blendValue(models, 'cloudPct', 0);
  if (tempC === undefined || medianPrecipMm === undefined || cloudPct === undefined) return undefined;

  const precipMm = Math.max(medianPrecipMm, 0);
  const snowfallCm = deriveSnowfallCm(models, precipMm, tempC);
  const hasStorm = hasSupportedStorm(hour, nearbyHours);
  return {
    time: toIsoInstant(time),
    tempC,
    precipMm,
    precipProb: blendPrecipProb(models, precipMm, hasStorm),
    cloudPct,
    weatherCode: deriveWeatherCode({
      precipMm,
      snowfallCm,
      cloudPct,
      hasStorm,
      hasFog: hasFogConsensus(models),
    }),
    snowfallCm,
    isDay: isDaylightHour(time, coordinates),
  };
}

function blendWind(models: readonly ModelValues[]): WindValues | undefined {
  const windKmh = blendValue(models, 'windKmh', 0);
  const surfaceGustKmh = blendValue(models, 'gustKmh', 0);
  const windDirDeg = getMeanDirection(collectValues(models, 'windDirDeg'));
  if (windKmh === undefined || surfaceGustKmh === undefined || windDirDeg === undefined) return undefined;

  // Upstream does not correct wind for elevation, so a high site also takes the free-air wind at its height.
  const ridgeWindKmh = blendValue(models, 'ridgeWindKmh', 0) ?? surfaceGustKmh;
  return { windKmh, gustKmh: Math.max(windKmh, surfaceGustKmh, ridgeWindKmh), windDirDeg };
}

function getNearbyHours(modelHours: readonly ModelHour[], index: number): ModelHour[] {
  return modelHours.slice(Math.max(index - 1, 0), index + 2);
}

/** An hour for which no model has one of the required values is omitted. */
export function blendSkyHours(modelHours: readonly ModelHour[], coordinates: Coordinates): SkyHour[] {
  return modelHours.flatMap(
    (hour, index) => blendSky(hour, getNearbyHours(modelHours, index), coordinates) ?? [],
  );
}

/** An hour for which no model has one of the required values is omitted. */
export function blendHours(modelHours: readonly ModelHour[], coordinates: Coordinates): Hour[] {
  return modelHours.flatMap((hour, index) => {
    const sky = blendSky(hour, getNearbyHours(modelHours, index), coordinates);
    const wind = blendWind(hour.models);
    const feelsC = blendValue(hour.models, 'feelsC', 1);
    if (!sky || !wind || feelsC === undefined) return [];
    return { ...sky, ...wind, feelsC, snowDepthM: blendSnowDepthM(hour.models) };
  });
}
