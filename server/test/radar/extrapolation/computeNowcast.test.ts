import { MINUTE_MS } from '@copriti/core/time';
import { describe, expect, it } from 'vitest';
import { computeNowcast } from '../../../src/radar/extrapolation/computeNowcast';
import { createFrames, createRainCell, getCentroidError, NEWEST_TIME } from './syntheticFields';

describe('computeNowcast', () => {
  it('returns stepCount frames at 5-minute intervals after the newest frame', () => {
    const forecast = computeNowcast(createFrames(createRainCell()), 3);
    expect(forecast.map((frame) => (frame.time - NEWEST_TIME) / MINUTE_MS)).toEqual([5, 10, 15]);
  });

  it.each([
    ['consecutive frames', [-3, -2, -1, 0]],
    ['two frames', [-1, 0]],
    ['frames with gaps', [-5, -3, 0]],
  ])('continues the motion of a cell from %s', (_, steps) => {
    const forecast = computeNowcast(createFrames(createRainCell({ velocityX: 5, velocityY: -2 }), steps), 12);
    expect(getCentroidError(forecast[11]!, 120, 56)).toBeLessThan(2);
  });

  it('rejects a single frame', () => {
    expect(() => computeNowcast(createFrames(createRainCell(), [0]), 1)).toThrow('at least 2');
  });
});
