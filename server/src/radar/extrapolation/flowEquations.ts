import { createGrid, getCellCentre, type Grid, type GridShape } from './grid';
import { smoothGrid } from './smoothing';
import type { VectorField } from './types';

/** The Lucas-Kanade normal equations of each cell: [xx xy; xy yy] × velocity = [xt; yt]. */
type FlowEquations = Record<'xx' | 'xy' | 'yy' | 'xt' | 'yt', Grid>;

/** An intensity difference of this size halves a pixel's weight: it indicates growth or clutter, not motion. */
const RESIDUAL_SCALE = 0.5;

export function createFlowEquations(shape: GridShape): FlowEquations {
  return {
    xx: createGrid(shape),
    xy: createGrid(shape),
    yy: createGrid(shape),
    xt: createGrid(shape),
    yt: createGrid(shape),
  };
}

/** Adds an image pair, `stepCount` steps apart. `advected` is the earlier image, moved by `motion`. */
export function addFlowConstraints(
  equations: FlowEquations,
  motion: VectorField,
  advected: Grid,
  later: Grid,
  stepCount: number,
): void {
  const { width, height, values: after } = later;
  const before = advected.values;
  const { cellSize, width: cellsPerRow } = motion.x;
  for (let row = 1; row < height - 1; row++) {
    const cellRowOffset = Math.floor(getCellCentre(later, row) / cellSize) * cellsPerRow;
    for (let column = 1; column < width - 1; column++) {
      const index = row * width + column;
      const gradientX = (after[index + 1]! - after[index - 1]! + before[index + 1]! - before[index - 1]!) / 4;
      const gradientY =
        (after[index + width]! - after[index - width]! + before[index + width]! - before[index - width]!) / 4;
      const residual = after[index]! - before[index]!;
      if ((gradientX === 0 && gradientY === 0) || Number.isNaN(gradientX + gradientY + residual)) continue;

      const cell = cellRowOffset + Math.floor(getCellCentre(later, column) / cellSize);
      const weight = 1 / (1 + (residual / RESIDUAL_SCALE) ** 2);
      const target =
        gradientX * motion.x.values[cell]! +
        gradientY * motion.y.values[cell]! -
        (residual * later.cellSize) / stepCount;
      equations.xx.values[cell]! += weight * gradientX * gradientX;
      equations.xy.values[cell]! += weight * gradientX * gradientY;
      equations.yy.values[cell]! += weight * gradientY * gradientY;
      equations.xt.values[cell]! += weight * gradientX * target;
      equations.yt.values[cell]! += weight * gradientY * target;
    }
  }
}

/** Solves `equations` over a Gaussian window of `sigma` pixels. A window without rain keeps `prior`. */
export function solveFlowEquations(
  equations: FlowEquations,
  sigma: number,
  prior: VectorField,
  priorWeight: number,
): VectorField {
  const sumWindow = (grid: Grid): Float32Array => smoothGrid(grid, sigma).values;
  const sums = {
    xx: sumWindow(equations.xx),
    xy: sumWindow(equations.xy),
    yy: sumWindow(equations.yy),
    xt: sumWindow(equations.xt),
    yt: sumWindow(equations.yt),
  };
  const motion = { x: createGrid(prior.x), y: createGrid(prior.y) };
  for (let cell = 0; cell < sums.xx.length; cell++) {
    const xx = sums.xx[cell]! + priorWeight;
    const xy = sums.xy[cell]!;
    const yy = sums.yy[cell]! + priorWeight;
    const xt = sums.xt[cell]! + priorWeight * prior.x.values[cell]!;
    const yt = sums.yt[cell]! + priorWeight * prior.y.values[cell]!;
    const determinant = xx * yy - xy * xy;
    motion.x.values[cell] = (yy * xt - xy * yt) / determinant;
    motion.y.values[cell] = (xx * yt - xy * xt) / determinant;
  }
  return motion;
}
