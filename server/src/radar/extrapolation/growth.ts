import { advectGrid, traceUpstream } from './advection';
import { createGrid, type Grid, mapGrid } from './grid';
import { clampValue } from './interpolation';
import { smoothGrid } from './smoothing';
import type { Observation, VectorField } from './types';

/** Single showers change within minutes, and whole systems more steadily: each has its own trend. */
const LOCAL_TREND = { frameLag: 1, sigmaKm: 4, weight: 0.45 };
const REGIONAL_TREND = { frameLag: 2, sigmaKm: 24, weight: 1 };
/** Bounds the effect of a sudden change, such as a radar site that resumes reporting. */
const MAX_GROWTH_PER_STEP = 0.15;
/** The fraction of the growth that persists from one step to the next. */
const GROWTH_PERSISTENCE = 0.88;

/** The change per step that `motion` does not explain; 0 where either observation is unknown. */
function measureTrend(
  observations: Observation[],
  motion: VectorField,
  { frameLag, sigmaKm, weight }: typeof LOCAL_TREND,
): Grid {
  const newest = observations.at(-1)!;
  const earlier = observations.at(-1 - frameLag) ?? observations[0]!;
  const advected = advectGrid(mapGrid(earlier.grid, Math.sqrt), traceUpstream(motion, earlier.ageSteps));
  const change = mapGrid(newest.grid, (rate, index) => {
    const difference = Math.sqrt(rate) - advected.values[index]!;
    return Number.isNaN(difference) ? 0 : (weight * difference) / earlier.ageSteps;
  });
  return smoothGrid(change, sigmaKm);
}

/** The expected change of the square root of the rate in the next step. Decay is negative. */
export function estimateGrowth(observations: Observation[], motion: VectorField): Grid {
  const local = measureTrend(observations, motion, LOCAL_TREND);
  const regional = measureTrend(observations, motion, REGIONAL_TREND);
  return mapGrid(local, (growth, index) =>
    clampValue(growth + regional.values[index]!, -MAX_GROWTH_PER_STEP, MAX_GROWTH_PER_STEP),
  );
}

/** Adds the part of `growth` that remains at `step` (from 1) to `rootRates`. */
export function applyGrowth(rootRates: Grid, growth: Grid, step: number): Grid {
  const weight = GROWTH_PERSISTENCE ** (step - 1);
  const result = createGrid(rootRates);
  for (let index = 0; index < result.values.length; index++) {
    const rootRate = rootRates.values[index]! + weight * growth.values[index]!;
    if (rootRate > 0) result.values[index] = rootRate;
  }
  return result;
}
