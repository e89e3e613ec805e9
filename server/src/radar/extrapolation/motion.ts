import { advectGrid, createVectorField, traceUpstream } from './advection';
import { addFlowConstraints, createFlowEquations, solveFlowEquations } from './flowEquations';
import { downsampleGrid, type Grid, mapGrid, resizeShape } from './grid';
import type { Observation, VectorField } from './types';

const MOTION_CELL_SIZE_KM = 8;
/** Coarse levels capture large displacements, and fine levels refine them. */
const PYRAMID_CELL_SIZES_KM = [16, 8, 4, 2];
const ITERATIONS_PER_LEVEL = 2;
/** Each window's solution is the prior of the next, so dry areas take the motion of the nearest rain. */
const WINDOWS = [
  { sigmaKm: 200, priorWeight: 1e-5 },
  { sigmaKm: 40, priorWeight: 0.003 },
  { sigmaKm: 16, priorWeight: 0.1 },
];
/** Tracking log(1 + rate / scale) keeps intense cores from outweighing the rest of the rain. */
const INTENSITY_SCALE_MM_H = 0.3;

function refineMotion(motion: VectorField, images: Observation[]): VectorField {
  const equations = createFlowEquations(motion.x);
  for (let index = 1; index < images.length; index++) {
    const earlier = images[index - 1]!;
    const later = images[index]!;
    const stepCount = earlier.ageSteps - later.ageSteps;
    const advected = advectGrid(earlier.grid, traceUpstream(motion, stepCount));
    addFlowConstraints(equations, motion, advected, later.grid, stepCount);
  }
  return WINDOWS.reduce(
    (prior, { sigmaKm, priorWeight }) => solveFlowEquations(equations, sigmaKm, prior, priorWeight),
    motion,
  );
}

/** The velocity of the rain in pixels per step, by pyramidal Lucas-Kanade over consecutive `observations`. */
export function estimateMotion(observations: Observation[]): VectorField {
  const intensities = observations.map(({ ageSteps, grid }) => ({
    ageSteps,
    grid: mapGrid(grid, (rate) => Math.log1p(rate / INTENSITY_SCALE_MM_H)),
  }));
  let motion = createVectorField(resizeShape(observations[0]!.grid, MOTION_CELL_SIZE_KM));
  for (const cellSize of PYRAMID_CELL_SIZES_KM) {
    const images = intensities.map(({ ageSteps, grid }) => ({
      ageSteps,
      grid: downsampleGrid(grid, cellSize),
    }));
    for (let iteration = 0; iteration < ITERATIONS_PER_LEVEL; iteration++)
      motion = refineMotion(motion, images);
  }
  return motion;
}

/** The mean speed of `motion` in pixels per step, weighted by `weights`; 0 when all weights are 0. */
export function getMeanSpeed(motion: VectorField, weights: Grid): number {
  let speedSum = 0;
  let weightSum = 0;
  downsampleGrid(weights, MOTION_CELL_SIZE_KM).values.forEach((weight, index) => {
    speedSum += weight * Math.hypot(motion.x.values[index]!, motion.y.values[index]!);
    weightSum += weight;
  });
  return weightSum > 0 ? speedSum / weightSum : 0;
}
