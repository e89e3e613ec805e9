import fc from 'fast-check';
import { getTestTime } from '../testing';
import { MINUTE_MS, toIsoInstant } from '../time';
import { findImminentRain, findImminentRainInSeries, findRainPeriod, isRainingNow } from './imminentRain';
import { NOWCAST_STEP_MS } from './types';

const startTime = getTestTime('08:00');

function createSteps(rates: (number | null)[]) {
  return rates.map((rateMmH, index) => ({
    time: toIsoInstant(startTime + index * NOWCAST_STEP_MS),
    rateMmH,
  }));
}

function getIsoTime(clockTime: string) {
  return toIsoInstant(getTestTime(clockTime));
}

describe('isRainingNow', () => {
  it.each([
    [0.1, true],
    [0.09, false],
    [null, false],
  ])('for a rate of %s mm/h returns %s', (rate, expected) => {
    expect(isRainingNow(createSteps([rate, 5]), startTime)).toBe(expected);
  });

  it('reads the last step at or before now', () => {
    expect(isRainingNow(createSteps([0, 0, 1, 0]), getTestTime('08:14'))).toBe(true);
  });

  it('returns false after the last step', () => {
    expect(isRainingNow(createSteps([1, 1]), getTestTime('08:10'))).toBe(false);
  });
});

describe('findImminentRain', () => {
  it('gives the start, duration and intensity of rain in 20 minutes', () => {
    expect(findImminentRain(createSteps([0, 0, 0, 0, 1, 3, 1, 0, 0]), startTime)).toEqual({
      minutesUntilStart: 20,
      durationMinutes: 15,
      intensity: 'moderate',
    });
  });

  it('returns null for 0.2 mm/h over 30 minutes, which is 0.1 mm', () => {
    expect(findImminentRain(createSteps([0, 0.2, 0.2, 0.2, 0.2, 0.2, 0.2]), startTime)).toBeNull();
  });

  it('accepts exactly 0.2 mm from float32 rates', () => {
    const series = { startTime, ratesMmH: Float32Array.of(0, 0.7, 0.7, 0.7, 0.3) };
    expect(findImminentRainInSeries(series, startTime)?.minutesUntilStart).toBe(5);
  });

  it('counts the 30 minutes from now, not from the first step', () => {
    const steps = createSteps([0, 0, 0, 0, 0, 0, 0, 0, 5, 5]);
    expect(findImminentRain(steps, getTestTime('08:09'))).toBeNull();
    expect(findImminentRain(steps, getTestTime('08:12'))?.minutesUntilStart).toBe(28);
  });

  it('ignores rain that has already ended', () => {
    expect(findImminentRain(createSteps([9, 9, 0, 0, 0]), getTestTime('08:10'))).toBeNull();
  });

  it('gives 0 minutes and the remaining duration while it is raining', () => {
    expect(findImminentRain(createSteps([9, 0.1, 0.1, 0, 0]), getTestTime('08:07'))).toEqual({
      minutesUntilStart: 0,
      durationMinutes: 8,
      intensity: 'light',
    });
  });

  it('gives at least 1 minute until the first wet step', () => {
    expect(findImminentRain(createSteps([0, 5]), startTime + NOWCAST_STEP_MS - 1)?.minutesUntilStart).toBe(1);
  });

  it('skips a trace that precedes the rain', () => {
    expect(findImminentRain(createSteps([0, 0.1, 0, 0, 8, 8]), startTime)).toMatchObject({
      minutesUntilStart: 20,
      intensity: 'heavy',
    });
  });

  it('starts at the most intense of several traces that reach 0.2 mm together', () => {
    const steps = createSteps([0, 1, 0, 0, 1.5, 0, 0, 0, 0, 9, 9]);
    expect(findImminentRain(steps, startTime)?.minutesUntilStart).toBe(20);
  });

  it('has no duration when unknown steps follow the rain', () => {
    expect(findImminentRain(createSteps([0, 3, 3, null, null]), startTime)?.durationMinutes).toBeNull();
  });

  it('returns null without steps', () => {
    expect(findImminentRain([], startTime)).toBeNull();
  });
});

describe('findRainPeriod', () => {
  it('finds rain that starts after more than 30 minutes', () => {
    expect(findRainPeriod(createSteps([0, 0, 0, 0, 0, 0, 0, 0, 2, 2, 0]), startTime)).toEqual({
      start: getIsoTime('08:40'),
      end: getIsoTime('08:50'),
    });
  });

  it('continues across one dry step but not across two', () => {
    expect(findRainPeriod(createSteps([0, 2, 0, 2, 0, 0, 2]), startTime)?.end).toBe(getIsoTime('08:20'));
  });

  it('has no end when the last step is wet', () => {
    expect(findRainPeriod(createSteps([0, 2, 2]), startTime)?.end).toBeNull();
  });

  it('returns null for a trace', () => {
    expect(findRainPeriod(createSteps([0, 0.3, 0.3, 0]), startTime)).toBeNull();
  });

  it('has the start and end of the imminent rain whenever there is one', () => {
    const rates = fc.array(fc.constantFrom(0, 0, 0, 0.05, 0.1, 1.3, 5, null), {
      minLength: 8,
      maxLength: 24,
    });
    const property = fc.property(rates.map(createSteps), (steps) => {
      const rain = findImminentRain(steps, startTime);
      fc.pre(rain !== null);
      const rainStartTime = startTime + rain.minutesUntilStart * MINUTE_MS;
      expect(findRainPeriod(steps, startTime)).toEqual({
        start: toIsoInstant(rainStartTime),
        end:
          rain.durationMinutes === null
            ? null
            : toIsoInstant(rainStartTime + rain.durationMinutes * MINUTE_MS),
      });
    });
    fc.assert(property, { seed: 1 });
  });
});
