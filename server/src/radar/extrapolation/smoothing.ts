import { createGrid, type Grid } from './grid';

/** A box of 2 × `radius` + 1 cells, extended on both sides by a cell of fractional weight. */
interface BoxKernel {
  radius: number;
  innerWeight: number;
  edgeWeight: number;
}

const GAUSSIAN_PASS_COUNT = 3;

function createBoxKernel(variance: number): BoxKernel {
  const radius = Math.floor((Math.sqrt(12 * variance + 1) - 1) / 2);
  const size = 2 * radius + 1;
  const edgeFraction =
    (size * (variance - (radius * (radius + 1)) / 3)) / (2 * ((radius + 1) ** 2 - variance));
  const innerWeight = 1 / (size + 2 * edgeFraction);
  return { radius, innerWeight, edgeWeight: edgeFraction * innerWeight };
}

/** Convolves each row of `source` and writes it as a column of `target`, so two calls filter both axes. */
function filterAndTranspose(
  source: Float32Array,
  target: Float32Array,
  width: number,
  kernel: BoxKernel,
): void {
  const { radius, innerWeight, edgeWeight } = kernel;
  const height = source.length / width;
  const size = 2 * radius + 1;
  const paddedRow = new Float32Array(width + size + 1);
  for (let row = 0; row < height; row++) {
    const rowValues = source.subarray(row * width, (row + 1) * width);
    paddedRow.fill(rowValues[0]!, 0, radius + 1).fill(rowValues[width - 1]!, radius + 1 + width);
    paddedRow.set(rowValues, radius + 1);
    let innerSum = 0;
    for (let index = 1; index <= size; index++) innerSum += paddedRow[index]!;
    for (let column = 0; column < width; column++) {
      const rightEdge = paddedRow[column + size + 1]!;
      target[column * height + row] = innerSum * innerWeight + (paddedRow[column]! + rightEdge) * edgeWeight;
      innerSum += rightEdge - paddedRow[column + 1]!;
    }
  }
}

/**
 * Approximates a Gaussian filter of `sigma` pixels by repeated box filters, in a time independent of `sigma`.
 * Border values extend outwards. `grid` must not contain NaN.
 */
export function smoothGrid(grid: Grid, sigma: number, passCount = GAUSSIAN_PASS_COUNT): Grid {
  const kernel = createBoxKernel((sigma / grid.cellSize) ** 2 / passCount);
  const result = createGrid(grid, grid.values.slice());
  const transposed = new Float32Array(grid.values.length);
  for (let pass = 0; pass < passCount; pass++) {
    filterAndTranspose(result.values, transposed, grid.width, kernel);
    filterAndTranspose(transposed, result.values, grid.height, kernel);
  }
  return result;
}
