import { NOWCAST_STEP_MS } from '@copriti/core/nowcast';
import { downsampleGrid, type Grid } from '../../../src/radar/extrapolation/grid';
import type { RadarFrame } from '../../../src/radar/extrapolation/types';

const WIDTH = 203;
const HEIGHT = 157;
export const NEWEST_TIME = Date.parse('2027-04-15T06:00:00Z');

/** The rate at a pixel, `step` steps after the newest frame. */
type RateFunction = (x: number, y: number, step: number) => number;

export function createRainCell({
  x = 60,
  y = 80,
  velocityX = 0,
  velocityY = 0,
  radius = 15,
  peakRate = 8,
} = {}): RateFunction {
  return (column, row, step) => {
    const distance = Math.hypot(column - x - velocityX * step, row - y - velocityY * step);
    return distance < radius ? peakRate * Math.cos((Math.PI / 2) * (distance / radius)) ** 2 : 0;
  };
}

export function createFrames(getRate: RateFunction, steps = [-3, -2, -1, 0]): RadarFrame[] {
  return steps.map((step) => ({
    time: NEWEST_TIME + step * NOWCAST_STEP_MS,
    width: WIDTH,
    height: HEIGHT,
    ratesMmH: Float32Array.from({ length: WIDTH * HEIGHT }, (_, index) =>
      getRate(index % WIDTH, Math.floor(index / WIDTH), step),
    ),
  }));
}

/** The distance in pixels from the rate-weighted centroid of `frame` to (`x`, `y`). */
export function getCentroidError(frame: RadarFrame, x: number, y: number) {
  let [rateSum, xSum, ySum] = [0, 0, 0];
  frame.ratesMmH.forEach((rate, index) => {
    if (Number.isNaN(rate)) return;
    rateSum += rate;
    xSum += rate * (index % WIDTH);
    ySum += rate * Math.floor(index / WIDTH);
  });
  return Math.hypot(xSum / rateSum - x, ySum / rateSum - y);
}

export function createObservations(getRate: RateFunction, steps = [-2, -1, 0]) {
  return createFrames(getRate, steps).map(({ time, width, height, ratesMmH }) => ({
    ageSteps: (NEWEST_TIME - time) / NOWCAST_STEP_MS,
    grid: downsampleGrid({ width, height, cellSize: 1, values: ratesMmH }, 2),
  }));
}

/** The value of the cell that contains the pixel (`x`, `y`). */
export function getCellValue({ width, cellSize, values }: Grid, x: number, y: number) {
  return values[Math.floor(y / cellSize) * width + Math.floor(x / cellSize)]!;
}

export function getPixelRates(frames: RadarFrame[], x: number, y: number) {
  return frames.map((frame) => frame.ratesMmH[y * WIDTH + x]!);
}
