import { RAINING_MIN_RATE_MM_H } from '@copriti/core/nowcast';
import { MIN_COVERED_FRACTION } from './coverage';
import { createGrid, downsampleGrid, type Grid, mapGrid } from './grid';
import { createRowReader } from './interpolation';
import { smoothGrid } from './smoothing';

const CUTOFF_WINDOW_KM = 8;
/** Below 1, so that uniform drizzle exceeds its own cutoff. */
const CUTOFF_FRACTION_OF_MEAN = 0.95;
const MAX_CUTOFF_RATE_MM_H = 0.7;
/** Hysteresis: the full cutoff would report current light rain as dry, and so trigger a push. */
const WET_CUTOFF_FACTOR = 0.5;

/**
 * The rate from which a dry pixel becomes wet. It follows the local mean, so it removes the weak values
 * that smoothing spreads around a shower.
 */
function getCutoffRates(rates: Grid): Grid {
  const localMeans = smoothGrid(downsampleGrid(rates, CUTOFF_WINDOW_KM), CUTOFF_WINDOW_KM, 1);
  return mapGrid(localMeans, (mean) => Math.min(CUTOFF_FRACTION_OF_MEAN * mean, MAX_CUTOFF_RATE_MM_H));
}

/** Replaces each previous rate in `output` with the next one. */
function updateRow(
  output: Float32Array,
  rates: Float32Array,
  cutoffs: Float32Array,
  coverage: Float32Array,
): void {
  for (let column = 0; column < output.length; column++) {
    const previousRate = output[column]!;
    if (Number.isNaN(previousRate) || coverage[column]! < MIN_COVERED_FRACTION) {
      output[column] = NaN;
      continue;
    }
    const rate = rates[column]!;
    const cutoff = cutoffs[column]! * (previousRate >= RAINING_MIN_RATE_MM_H ? WET_CUTOFF_FACTOR : 1);
    output[column] = rate >= RAINING_MIN_RATE_MM_H && rate >= cutoff ? rate : 0;
  }
}

/**
 * Upsamples `rates` to the frame that follows `previous`. A pixel is unknown if it was unknown in `previous`
 * or if its air comes from too far outside the coverage.
 */
export function createOutputRates(rates: Grid, upstreamCoverage: Grid, previous: Grid): Grid {
  const { width, height } = previous;
  const readRates = createRowReader(rates, previous);
  const readCutoffs = createRowReader(getCutoffRates(rates), previous);
  const readCoverage = createRowReader(upstreamCoverage, previous);
  const values = previous.values.slice();
  for (let row = 0; row < height; row++) {
    updateRow(
      values.subarray(row * width, (row + 1) * width),
      readRates(row),
      readCutoffs(row),
      readCoverage(row),
    );
  }
  return createGrid(previous, values);
}
