import type { EpochMs } from '@copriti/core/time';
import type { Grid } from './grid';

export interface RadarFrame {
  time: EpochMs;
  width: number;
  height: number;
  /** Row-major rain rates of 1 km pixels. NaN is unknown, never dry. */
  ratesMmH: Float32Array;
}

export interface Observation {
  /** The number of nowcast steps between this observation and the newest one. */
  ageSteps: number;
  grid: Grid;
}

/** Vectors in radar pixels: `x` points east and `y` south. */
export interface VectorField {
  x: Grid;
  y: Grid;
}
