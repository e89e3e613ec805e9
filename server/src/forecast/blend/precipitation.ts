import { collectValues, type ModelValues } from '../modelHours';
import { getMean, getMedian, roundToDecimals } from './statistics';

export const WET_MIN_PRECIP_MM = 0.1;

// A median of 0 mm means that rain is less likely than not.
const DRY_MAX_PRECIP_PROB = 45;
// Keeps a storm hour out of every dry window.
const STORM_MIN_PRECIP_PROB = 30;

const CERTAIN_SNOW_MAX_TEMP_C = 0.5;
const POSSIBLE_SNOW_MAX_TEMP_C = 2;
const SNOW_CM_PER_PRECIP_MM = 0.7;
const MAX_PLAUSIBLE_SNOW_DEPTH_M = 10;

/** The mean of the share of wet models and the probability that some of the models supply. */
export function blendPrecipProb(models: readonly ModelValues[], precipMm: number, hasStorm: boolean): number {
  const amounts = collectValues(models, 'precipMm');
  const wetSharePct = (100 * amounts.filter((amount) => amount >= WET_MIN_PRECIP_MM).length) / amounts.length;
  const suppliedPct = getMean(collectValues(models, 'precipProb')) ?? wetSharePct;
  const precipProb = Math.round((wetSharePct + suppliedPct) / 2);

  const minimum = hasStorm ? STORM_MIN_PRECIP_PROB : 0;
  const maximum = precipMm >= WET_MIN_PRECIP_MM ? 100 : DRY_MAX_PRECIP_PROB;
  return Math.min(Math.max(precipProb, minimum), maximum);
}

/** Upstream never turns rain into snow for a site above its grid cell, so the corrected `tempC` decides. */
export function deriveSnowfallCm(models: readonly ModelValues[], precipMm: number, tempC: number): number {
  const modelsReportSnow = (getMedian(collectValues(models, 'snowfallCm')) ?? 0) > 0;
  const maxTempC = modelsReportSnow ? POSSIBLE_SNOW_MAX_TEMP_C : CERTAIN_SNOW_MAX_TEMP_C;
  return tempC <= maxTempC ? roundToDecimals(precipMm * SNOW_CM_PER_PRECIP_MM, 1) : 0;
}

/** Glacier cells report their ice as tens of metres of snow; such values are ignored. */
export function blendSnowDepthM(models: readonly ModelValues[]): number | null {
  const depthM = getMedian(
    collectValues(models, 'snowDepthM').filter((value) => value <= MAX_PLAUSIBLE_SNOW_DEPTH_M),
  );
  return depthM === undefined ? null : roundToDecimals(Math.max(depthM, 0), 2);
}
