import { getCellCentre, type Grid, mapGrid } from './grid';
import { sampleGrid } from './interpolation';
import { smoothGrid } from './smoothing';
import type { VectorField } from './types';

const FILL_SIGMA_KM = 10;
/** The covered fraction of the neighbourhood two sigmas (20 km) beyond a straight edge of the coverage. */
export const MIN_COVERED_FRACTION = 0.02;

/** For each cell, the fraction of its neighbourhood in which `rates` is known. */
export function measureCoverage(rates: Grid): Grid {
  return smoothGrid(
    mapGrid(rates, (rate) => (Number.isNaN(rate) ? 0 : 1)),
    FILL_SIGMA_KM,
  );
}

/** Replaces NaN with the mean of the known neighbours, because rain continues past the edge of the coverage. */
export function fillUnknownRates(rates: Grid, coverage: Grid): Grid {
  const knownSums = smoothGrid(
    mapGrid(rates, (rate) => (Number.isNaN(rate) ? 0 : rate)),
    FILL_SIGMA_KM,
  );
  return mapGrid(rates, (rate, index) =>
    Number.isNaN(rate)
      ? Math.max(knownSums.values[index]!, 0) / Math.max(coverage.values[index]!, MIN_COVERED_FRACTION)
      : rate,
  );
}

/** The `coverage` at the origin of each cell's air; 0 when the origin is over two sigmas outside the grid. */
export function getUpstreamCoverage(coverage: Grid, offsets: VectorField): Grid {
  const { width, height, cellSize } = coverage;
  const shape = offsets.x;
  return mapGrid(offsets.x, (offsetX, index) => {
    const x = (getCellCentre(shape, index % shape.width) + offsetX) / cellSize;
    const y = (getCellCentre(shape, Math.floor(index / shape.width)) + offsets.y.values[index]!) / cellSize;
    const distanceOutsideKm = Math.max(-x, -y, x - width, y - height) * cellSize;
    return distanceOutsideKm > 2 * FILL_SIGMA_KM ? 0 : sampleGrid(coverage, x - 0.5, y - 0.5);
  });
}
