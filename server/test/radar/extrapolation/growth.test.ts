import { describe, expect, it } from 'vitest';
import { estimateGrowth } from '../../../src/radar/extrapolation/growth';
import { estimateMotion } from '../../../src/radar/extrapolation/motion';
import type { Observation } from '../../../src/radar/extrapolation/types';
import { createObservations, createRainCell, getCellValue } from './syntheticFields';

const getCellRate = createRainCell({ velocityX: 4 });

function getCentreGrowth(observations: Observation[]) {
  return getCellValue(estimateGrowth(observations, estimateMotion(observations)), 60, 80);
}

function createChangingCell(factorPerStep: number) {
  return createObservations((x, y, step) => getCellRate(x, y, step) * factorPerStep ** step);
}

describe('estimateGrowth', () => {
  it('is zero for a cell that only moves', () => {
    expect(getCentreGrowth(createChangingCell(1))).toBeCloseTo(0);
  });

  it('is positive for a cell that intensifies', () => {
    expect(getCentreGrowth(createChangingCell(1.2))).toBeGreaterThan(0.05);
  });

  it('is negative for a cell that weakens', () => {
    expect(getCentreGrowth(createChangingCell(0.8))).toBeLessThan(-0.05);
  });

  it('is zero where the earlier frames have no coverage', () => {
    const observations = createObservations((x, y, step) => (step < 0 ? NaN : getCellRate(x, y, step)));
    expect(getCentreGrowth(observations)).toBe(0);
  });
});
