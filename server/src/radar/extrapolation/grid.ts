/** A row-major raster. Cell (0, 0) covers the radar pixels from (0, 0) to (`cellSize` - 1, `cellSize` - 1). */
export interface Grid {
  width: number;
  height: number;
  /** The side of a cell in radar pixels. */
  cellSize: number;
  values: Float32Array;
}

export type GridShape = Omit<Grid, 'values'>;

export function createGrid(
  { width, height, cellSize }: GridShape,
  values: Float32Array = new Float32Array(width * height),
): Grid {
  return { width, height, cellSize, values };
}

/** The callback makes this several times slower than a loop, so per-step code on large grids uses loops. */
export function mapGrid(grid: Grid, getValue: (value: number, index: number) => number): Grid {
  const result = createGrid(grid);
  for (let index = 0; index < grid.values.length; index++) {
    result.values[index] = getValue(grid.values[index]!, index);
  }
  return result;
}

/** The shape that covers the area of `shape` with cells of `cellSize` pixels. */
export function resizeShape(shape: GridShape, cellSize: number): GridShape {
  const scale = shape.cellSize / cellSize;
  return { width: Math.ceil(shape.width * scale), height: Math.ceil(shape.height * scale), cellSize };
}

/** The pixel coordinate of the centre of the column or row `index`. */
export function getCellCentre(shape: GridShape, index: number): number {
  return (index + 0.5) * shape.cellSize;
}

/** Averages the known values of each cell of `cellSize` pixels; NaN where none is known. */
export function downsampleGrid(grid: Grid, cellSize: number): Grid {
  const result = createGrid(resizeShape(grid, cellSize));
  const factor = cellSize / grid.cellSize;
  const counts = new Uint16Array(result.values.length);
  for (let row = 0; row < grid.height; row++) {
    const rowOffset = Math.floor(row / factor) * result.width;
    for (let column = 0; column < grid.width; column++) {
      const value = grid.values[row * grid.width + column]!;
      if (Number.isNaN(value)) continue;
      const index = rowOffset + Math.floor(column / factor);
      result.values[index]! += value;
      counts[index]!++;
    }
  }
  for (let index = 0; index < counts.length; index++) result.values[index]! /= counts[index]!;
  return result;
}
