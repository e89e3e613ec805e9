import { getCellCentre, type Grid, type GridShape } from './grid';

export function clampValue(value: number, min: number, max: number): number {
  if (value < min) return min;
  return value > max ? max : value;
}

/** Bilinear interpolation at a fractional `column` and `row`, which are clamped to the grid. */
export function sampleGrid({ width, height, values }: Grid, column: number, row: number): number {
  const x = clampValue(column, 0, width - 1);
  const y = clampValue(row, 0, height - 1);
  const left = x | 0;
  const top = y | 0;
  const rightOffset = left < width - 1 ? 1 : 0;
  const topIndex = top * width + left;
  const bottomIndex = top < height - 1 ? topIndex + width : topIndex;
  const topLeft = values[topIndex]!;
  const bottomLeft = values[bottomIndex]!;
  const topValue = topLeft + (values[topIndex + rightOffset]! - topLeft) * (x - left);
  const bottomValue = bottomLeft + (values[bottomIndex + rightOffset]! - bottomLeft) * (x - left);
  return topValue + (bottomValue - topValue) * (y - top);
}

/**
 * Upsamples `grid` to `shape` one row at a time, which avoids a full-size copy.
 * The returned function reuses one array for all rows.
 */
export function createRowReader(grid: Grid, shape: GridShape): (row: number) => Float32Array {
  const getSourcePosition = (index: number): number =>
    Math.max(getCellCentre(shape, index) / grid.cellSize - 0.5, 0);
  const sourceColumns = Float32Array.from({ length: shape.width }, (_, column) => getSourcePosition(column));
  const sourceRow = new Float32Array(grid.width + 1);
  const result = new Float32Array(shape.width);
  return (row) => {
    sampleRow(grid, getSourcePosition(row), sourceRow);
    interpolateRow(sourceRow, sourceColumns, result);
    return result;
  };
}

function sampleRow(grid: Grid, row: number, result: Float32Array): void {
  for (let column = 0; column < result.length; column++) result[column] = sampleGrid(grid, column, row);
}

function interpolateRow(values: Float32Array, positions: Float32Array, result: Float32Array): void {
  for (let index = 0; index < positions.length; index++) {
    const position = positions[index]!;
    const left = position | 0;
    result[index] = values[left]! + (values[left + 1]! - values[left]!) * (position - left);
  }
}
