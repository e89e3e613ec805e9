import { NOWCAST_STEP_MS } from '@copriti/core/nowcast';
import { advectGrid, createVectorField, traceUpstream } from './advection';
import { createGrid } from './grid';
import { estimateMotion } from './motion';
import type { RadarFrame } from './types';

export type { RadarFrame } from './types';

const MAX_INPUT_FRAME_COUNT = 4;

/**
 * Extrapolates `frames` (ascending, at least two, gaps allowed) to `stepCount` frames, the first of them
 * `NOWCAST_STEP_MS` after the newest input frame.
 */
export function computeNowcast(frames: RadarFrame[], stepCount: number): RadarFrame[] {
  if (frames.length < 2) throw new RangeError(`frames must have at least 2 elements, got ${frames.length}`);
  const { time, width, height } = frames.at(-1)!;
  const observations = frames.slice(-MAX_INPUT_FRAME_COUNT).map((frame) => ({
    ageSteps: (time - frame.time) / NOWCAST_STEP_MS,
    grid: createGrid({ width, height, cellSize: 1 }, frame.ratesMmH),
  }));
  const motion = estimateMotion(observations);
  let offsets = createVectorField(motion.x);
  return Array.from({ length: stepCount }, (_, index) => {
    offsets = traceUpstream(motion, 1, offsets);
    const ratesMmH = advectGrid(observations.at(-1)!.grid, offsets).values;
    return { time: time + (index + 1) * NOWCAST_STEP_MS, width, height, ratesMmH };
  });
}
