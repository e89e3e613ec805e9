import { describe, expect, it } from 'vitest';
import { advectGrid, traceUpstream } from '../../../src/radar/extrapolation/advection';
import { createGrid, downsampleGrid } from '../../../src/radar/extrapolation/grid';
import { createRowReader } from '../../../src/radar/extrapolation/interpolation';
import { createOutputRates } from '../../../src/radar/extrapolation/outputRates';
import { smoothGrid } from '../../../src/radar/extrapolation/smoothing';

function createRow(values: number[], cellSize = 1) {
  return createGrid({ width: values.length, height: 1, cellSize }, Float32Array.from(values));
}

describe('downsampleGrid', () => {
  it('averages only the known values', () => {
    expect([...downsampleGrid(createRow([1, 3, NaN, 4, NaN, NaN, 5]), 2).values]).toEqual([2, 4, NaN, 5]);
  });
});

describe('createRowReader', () => {
  it('interpolates between cell centres', () => {
    const readRow = createRowReader(createRow([0, 4], 2), { width: 4, height: 2, cellSize: 1 });
    expect([...readRow(1)]).toEqual([0, 1, 3, 4]);
  });
});

describe('advectGrid', () => {
  it('moves values by a fractional distance', () => {
    const motion = { x: createRow([0.75], 8), y: createRow([0], 8) };
    const advected = advectGrid(createRow([0, 4, 0, 0, 0]), traceUpstream(motion, 2));
    expect([...advected.values]).toEqual([0, 0, 2, 2, 0]);
  });
});

describe('smoothGrid', () => {
  it.each([0, 0.5, 2, 5])('spreads an impulse to a standard deviation of %s', (sigma) => {
    const impulse = createRow(Array.from({ length: 61 }, (_, index) => Number(index === 30)));
    const variance = smoothGrid(impulse, sigma).values.reduce(
      (sum, value, index) => sum + value * (index - 30) ** 2,
      0,
    );
    expect(Math.sqrt(variance)).toBeCloseTo(sigma);
  });

  it('keeps a constant grid constant up to its border', () => {
    expect([...smoothGrid(createRow([2, 2, 2]), 10).values]).toEqual([2, 2, 2]);
  });
});

describe('createOutputRates', () => {
  it.each([
    { previousRate: 0, rate: 0.5, expected: 0 },
    { previousRate: 0, rate: 1, expected: 1 },
    { previousRate: 1, rate: 0.5, expected: 0.5 },
    { previousRate: 1, rate: 0.25, expected: 0 },
  ])(
    'gives $expected for $rate mm/h beside heavy rain, after $previousRate',
    ({ previousRate, rate, expected }) => {
      const output = createOutputRates(
        createRow([rate, 20]),
        createRow([1], 8),
        createRow([previousRate, 20]),
      );
      expect(output.values[0]).toBe(expected);
    },
  );
});
