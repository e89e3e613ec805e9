import { NOWCAST_STEP_MS } from '@copriti/core/nowcast';
import { advectGrid, createVectorField, traceUpstream } from './advection';
import { getSmoothingSigma, toCalibratedRates } from './calibration';
import { fillUnknownRates, getUpstreamCoverage, measureCoverage } from './coverage';
import { downsampleGrid, type Grid, mapGrid } from './grid';
import { applyGrowth, estimateGrowth } from './growth';
import { estimateMotion, getMeanSpeed } from './motion';
import { createOutputRates } from './outputRates';
import { smoothGrid } from './smoothing';
import type { RadarFrame } from './types';

export type { RadarFrame } from './types';

const MAX_INPUT_FRAME_COUNT = 3;
/** Finer detail is not predictable, and a quarter of the cells take a quarter of the time. */
const WORKING_CELL_SIZE_KM = 2;

function validateFrames(frames: RadarFrame[]): void {
  if (frames.length < 2) throw new RangeError(`frames must have at least 2 elements, got ${frames.length}`);
  const { width, height } = frames[0]!;
  frames.forEach((frame, index) => {
    if (frame.width !== width || frame.height !== height || frame.ratesMmH.length !== width * height) {
      throw new RangeError(`frames[${index}] must have ${width} x ${height} pixels`);
    }
    if (index > 0 && frame.time <= frames[index - 1]!.time) {
      throw new RangeError(`frames[${index}].time must be greater than frames[${index - 1}].time`);
    }
  });
}

function toGrid({ width, height, ratesMmH }: RadarFrame): Grid {
  return { width, height, cellSize: 1, values: ratesMmH };
}

/**
 * Extrapolates `frames` (ascending, at least two, gaps allowed) to `stepCount` frames, the first of them
 * `NOWCAST_STEP_MS` after the newest input frame. Only the newest `MAX_INPUT_FRAME_COUNT` frames are used.
 */
export function computeNowcast(frames: RadarFrame[], stepCount: number): RadarFrame[] {
  validateFrames(frames);
  const newest = frames.at(-1)!;
  const observations = frames.slice(-MAX_INPUT_FRAME_COUNT).map((frame) => ({
    ageSteps: (newest.time - frame.time) / NOWCAST_STEP_MS,
    grid: downsampleGrid(toGrid(frame), WORKING_CELL_SIZE_KM),
  }));
  const newestRates = observations.at(-1)!.grid;
  const coverage = measureCoverage(newestRates);
  // The field evolves as the square root of the rate, so that smoothing spreads an intense core less.
  let rootRates = mapGrid(fillUnknownRates(newestRates, coverage), Math.sqrt);

  const motion = estimateMotion(observations);
  const speed = getMeanSpeed(motion, rootRates);
  const growth = estimateGrowth(observations, motion);
  const stepOffsets = traceUpstream(motion, 1);
  let totalOffsets = createVectorField(motion.x);
  let output = toGrid(newest);

  const forecast: RadarFrame[] = [];
  for (let step = 1; step <= stepCount; step++) {
    const advected = advectGrid(applyGrowth(rootRates, growth, step), stepOffsets);
    // One box pass is enough: the passes of successive steps converge to a Gaussian.
    rootRates = smoothGrid(advected, getSmoothingSigma(speed, step), 1);
    totalOffsets = traceUpstream(motion, 1, totalOffsets);
    const upstreamCoverage = getUpstreamCoverage(coverage, totalOffsets);
    output = createOutputRates(toCalibratedRates(rootRates, step), upstreamCoverage, output);
    const { width, height, values: ratesMmH } = output;
    forecast.push({ time: newest.time + step * NOWCAST_STEP_MS, width, height, ratesMmH });
  }
  return forecast;
}
