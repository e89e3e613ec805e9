import { findImminentRainInSeries } from '@copriti/core/nowcast';
import { MINUTE_MS } from '@copriti/core/time';
import { describe, expect, it } from 'vitest';
import { computeNowcast, type RadarFrame } from '../../../src/radar/extrapolation/computeNowcast';
import {
  createFrames,
  createRainCell,
  getCentroidError,
  getPixelRates,
  NEWEST_TIME,
} from './syntheticFields';

function getPeakRate(frame: RadarFrame) {
  return frame.ratesMmH.reduce((peak, rate) => (rate > peak ? rate : peak), 0);
}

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

  it('announces a band of rain 20 minutes before it arrives', () => {
    const frames = createFrames((x, _, step) => (Math.abs(x - 60 - 4 * step) <= 20 ? 4 : 0));
    const ratesMmH = getPixelRates([frames.at(-1)!, ...computeNowcast(frames, 24)], 95, 80);
    const rain = findImminentRainInSeries({ startTime: NEWEST_TIME, ratesMmH }, NEWEST_TIME);
    expect(rain).toMatchObject({ minutesUntilStart: 20, intensity: 'moderate' });
    // The band passes in 51 minutes, and smoothing widens it.
    expect(rain?.durationMinutes).toBeOneOf([50, 55, 60, 65]);
  });

  it('lowers the peak of a moving cell as the lead time grows', () => {
    const peaks = computeNowcast(createFrames(createRainCell({ velocityX: 4 })), 24).map(getPeakRate);
    expect(peaks[11]).toBeLessThan(peaks[0]!);
    expect(peaks[23]).toBeLessThan(peaks[11]!);
  });

  it('ends the rain of a decaying cell', () => {
    const frames = createFrames((x, y, step) => createRainCell({ peakRate: 0.5 - step })(x, y, step));
    expect(getPeakRate(computeNowcast(frames, 12)[11]!)).toBe(0);
  });

  it('bounds the growth of rain that appears between two frames', () => {
    const frames = createFrames((x, _, step) => (step === 0 && x > 50 ? 10 : 0));
    expect(Math.max(...computeNowcast(frames, 28).map(getPeakRate))).toBeLessThan(25);
  });

  it('keeps a dry field dry', () => {
    const forecast = computeNowcast(
      createFrames(() => 0),
      28,
    );
    expect(new Set(forecast[27]!.ratesMmH)).toEqual(new Set([0]));
  });

  it('keeps widespread drizzle', () => {
    const forecast = computeNowcast(
      createFrames(() => 0.15),
      6,
    );
    expect(forecast.every((frame) => frame.ratesMmH.every((rate) => rate >= 0.15 && rate < 0.3))).toBe(true);
  });

  it('keeps a pixel without coverage unknown, without affecting the pixels downstream', () => {
    const getCellRate = createRainCell({ velocityX: 4 });
    const frames = createFrames((x, y, step) => (x === 60 && y === 80 ? NaN : getCellRate(x, y, step)));
    const forecast = computeNowcast(frames, 2);
    expect(getPixelRates(forecast, 60, 80)).toEqual([NaN, NaN]);
    expect(getPixelRates(forecast, 64, 80)[0]).toBeGreaterThan(6);
  });

  it('continues rain that enters the coverage, and later reports it as unknown', () => {
    const getCellRate = createRainCell({ x: 70, velocityX: 4, radius: 40 });
    const frames = createFrames((x, y, step) => (x < 60 ? NaN : getCellRate(x, y, step)));
    const rates = getPixelRates(computeNowcast(frames, 12), 62, 80);
    expect(rates[1]).toBeGreaterThan(4);
    expect(rates[11]).toBeNaN();
  });

  it('reports air from far outside the grid as unknown', () => {
    const rates = getPixelRates(computeNowcast(createFrames(createRainCell({ velocityX: 4 })), 12), 10, 80);
    expect([rates[0], rates[11]]).toEqual([0, NaN]);
  });

  it('does not modify its input', () => {
    const frames = createFrames(createRainCell({ velocityX: 4 }), [-1, 0]);
    const expected = structuredClone(frames);
    computeNowcast(frames, 2);
    expect(frames).toEqual(expected);
  });

  it('rejects frames that are not in ascending order', () => {
    expect(() => computeNowcast(createFrames(createRainCell(), [0, 0]), 1)).toThrow('frames[1].time');
  });

  it('rejects frames of different sizes', () => {
    const [first, second] = createFrames(createRainCell());
    expect(() => computeNowcast([first!, { ...second!, width: 10 }], 1)).toThrow('frames[1] must have');
  });

  it('rejects a single frame', () => {
    expect(() => computeNowcast(createFrames(createRainCell(), [0]), 1)).toThrow('at least 2');
  });
});
