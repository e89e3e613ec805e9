import { createGrid, getCellCentre, type Grid, type GridShape, sampleGrid } from './grid';
import type { VectorField } from './types';

export function createVectorField(shape: GridShape): VectorField {
  return { x: createGrid(shape), y: createGrid(shape) };
}

/** Extends each backward trajectory in `offsets` (from a cell to the origin of its air) by `stepCount` steps. */
export function traceUpstream(
  motion: VectorField,
  stepCount: number,
  offsets: VectorField = createVectorField(motion.x),
): VectorField {
  const shape = motion.x;
  const result = createVectorField(shape);
  for (let row = 0; row < shape.height; row++) {
    for (let column = 0; column < shape.width; column++) {
      const index = row * shape.width + column;
      const offsetX = offsets.x.values[index]!;
      const offsetY = offsets.y.values[index]!;
      const x = getCellCentre(shape, column) + offsetX;
      const y = getCellCentre(shape, row) + offsetY;
      result.x.values[index] = offsetX - stepCount * sampleGrid(motion.x, x, y);
      result.y.values[index] = offsetY - stepCount * sampleGrid(motion.y, x, y);
    }
  }
  return result;
}

/** Semi-Lagrangian advection: each cell takes the value at its upstream offset, or NaN if that is outside `grid`. */
export function advectGrid(grid: Grid, offsets: VectorField): Grid {
  const { width, height, cellSize } = grid;
  const result = createGrid(grid);
  for (let row = 0; row < height; row++) {
    const y = getCellCentre(grid, row);
    for (let column = 0; column < width; column++) {
      const x = getCellCentre(grid, column);
      const sourceX = x + sampleGrid(offsets.x, x, y);
      const sourceY = y + sampleGrid(offsets.y, x, y);
      const isInside =
        sourceX >= 0 && sourceY >= 0 && sourceX <= width * cellSize && sourceY <= height * cellSize;
      result.values[row * width + column] = isInside ? sampleGrid(grid, sourceX, sourceY) : NaN;
    }
  }
  return result;
}
