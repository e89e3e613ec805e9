import { createGrid, type Grid, type GridShape } from './grid';
import { createRowReader, sampleGrid } from './interpolation';
import type { VectorField } from './types';

export function createVectorField(shape: GridShape): VectorField {
  return { x: createGrid(shape), y: createGrid(shape) };
}

/** Extends `offsets`, the vectors from each cell to the origin of its air, by `stepCount` steps. */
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
      const sourceColumn = column + offsetX / shape.cellSize;
      const sourceRow = row + offsetY / shape.cellSize;
      result.x.values[index] = offsetX - stepCount * sampleGrid(motion.x, sourceColumn, sourceRow);
      result.y.values[index] = offsetY - stepCount * sampleGrid(motion.y, sourceColumn, sourceRow);
    }
  }
  return result;
}

/** Semi-Lagrangian advection: each cell takes the value at its upstream offset, clamped to `grid`. */
export function advectGrid(grid: Grid, offsets: VectorField): Grid {
  const { width, height, cellSize, values } = grid;
  const result = new Float32Array(values.length);
  const readOffsetsX = createRowReader(offsets.x, grid);
  const readOffsetsY = createRowReader(offsets.y, grid);
  const cellsPerPixel = 1 / cellSize;
  for (let row = 0; row < height; row++) {
    const offsetsX = readOffsetsX(row);
    const offsetsY = readOffsetsY(row);
    for (let column = 0; column < width; column++) {
      const sourceColumn = column + offsetsX[column]! * cellsPerPixel;
      const sourceRow = row + offsetsY[column]! * cellsPerPixel;
      result[row * width + column] = sampleGrid(grid, sourceColumn, sourceRow);
    }
  }
  return createGrid(grid, result);
}
