import { isStormCode } from '@copriti/core/forecast';
import { collectValues, type ModelHour, type ModelValues } from '../modelHours';
import { WET_MIN_PRECIP_MM } from './precipitation';

export const STORM_CODE = 95;
export const FOG_CODE = 45;

const MIN_FOG_MODEL_SHARE = 0.4;

function reportsStorm({ weatherCode }: ModelValues): boolean {
  return weatherCode !== undefined && isStormCode(weatherCode);
}

function reportsStormOrRain(values: ModelValues): boolean {
  return reportsStorm(values) || (values.precipMm ?? 0) >= WET_MIN_PRECIP_MM;
}

/**
 * Some models never emit a storm code, so a vote would hide storms. One model's storm stands when another has
 * a storm or rain in `nearbyHours`, or when no other model reaches that far.
 */
export function hasSupportedStorm(hour: ModelHour, nearbyHours: readonly ModelHour[]): boolean {
  return hour.models.filter(reportsStorm).some(({ model }) => {
    const otherValues = nearbyHours
      .flatMap(({ models }) => models)
      .filter((values) => values.model !== model && values.precipMm !== undefined);
    return otherValues.length === 0 || otherValues.some(reportsStormOrRain);
  });
}

export function hasFogConsensus(models: readonly ModelValues[]): boolean {
  const codes = collectValues(models, 'weatherCode');
  const fogCount = codes.filter((code) => code === 45 || code === 48).length;
  return fogCount > 0 && fogCount >= codes.length * MIN_FOG_MODEL_SHARE;
}

export function getCloudCode(cloudPct: number): number {
  if (cloudPct >= 80) return 3;
  if (cloudPct >= 50) return 2;
  if (cloudPct >= 20) return 1;
  return 0;
}

function getSnowCode(snowfallCm: number): number {
  if (snowfallCm >= 2) return 75;
  if (snowfallCm >= 0.7) return 73;
  return 71;
}

function getRainCode(precipMm: number): number {
  if (precipMm >= 7.5) return 65;
  if (precipMm >= 2.5) return 63;
  if (precipMm >= 0.5) return 61;
  return 51;
}

interface BlendedSky {
  precipMm: number;
  snowfallCm: number;
  cloudPct: number;
  hasStorm: boolean;
  hasFog: boolean;
}

/** The WMO code of the blended values, so that the icon agrees with the numbers. */
export function deriveWeatherCode({ precipMm, snowfallCm, cloudPct, hasStorm, hasFog }: BlendedSky): number {
  if (hasStorm) return STORM_CODE;
  if (snowfallCm > 0) return getSnowCode(snowfallCm);
  if (precipMm >= WET_MIN_PRECIP_MM) return getRainCode(precipMm);
  if (hasFog) return FOG_CODE;
  return getCloudCode(cloudPct);
}
