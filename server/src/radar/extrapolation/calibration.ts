import { createGrid, type Grid } from './grid';

const UNCERTAINTY_TIME_CONSTANT_STEPS = 3;
const SMOOTHING_KM_PER_SQUARED_SPEED = 0.19;
const MAX_SMOOTHING_KM = 3;
const LIGHT_RAIN_GAIN = 0.85;
const LIGHT_RAIN_MAX_RATE_MM_H = 1;

/** Rises from 0 at the observation towards 1, so the first forecast frames resemble the observed one. */
function getUncertainty(step: number): number {
  return 1 - Math.exp(-step / UNCERTAINTY_TIME_CONSTANT_STEPS);
}

/** The smoothing to add at `step`. The position error grows with `speed`, which is in km per step. */
export function getSmoothingSigma(speed: number, step: number): number {
  return Math.min(SMOOTHING_KM_PER_SQUARED_SPEED * speed ** 2, MAX_SMOOTHING_KM) * getUncertainty(step);
}

/** Squares `rootRates`. Smoothing a square root lowers the mean rate, which the gain compensates. */
export function toCalibratedRates(rootRates: Grid, step: number): Grid {
  const gain = LIGHT_RAIN_GAIN * getUncertainty(step);
  const result = createGrid(rootRates);
  for (let index = 0; index < result.values.length; index++) {
    const rootRate = rootRates.values[index]!;
    const rate = rootRate * rootRate;
    result.values[index] = rate + gain * Math.min(rate, LIGHT_RAIN_MAX_RATE_MM_H);
  }
  return result;
}
