import {
  createForecast,
  createOuting,
  getTestTime,
  HOUR_PRESETS,
  type HourSpan,
  removeHour,
} from '../testing';
import { getRomeClockTime } from '../time';
import { getWindLevel } from './ridgeWind';

const { storm } = HOUR_PRESETS;

describe('storm onset', () => {
  it.each([
    [94, null],
    [95, getTestTime('14:00')],
    [99, getTestTime('14:00')],
  ])('for code %d is %s', (weatherCode, expected) => {
    expect(createOuting('08:00', [[14, 15, { weatherCode }]]).stormOnset).toBe(expected);
  });

  it.each([
    ['01:00', 3],
    ['10:00', 9],
  ])('at %s is not hidden by a storm at hour %d', (clockTime, hourOfDay) => {
    const outing = createOuting(clockTime, [
      [hourOfDay, hourOfDay, storm],
      [14, 14, storm],
    ]);
    expect(outing.stormOnset).toBe(getTestTime('14:00'));
  });

  it('ignores a storm on the next day', () => {
    expect(createOuting('08:00', [[24, 40, storm]]).stormOnset).toBeNull();
  });
});

describe('return time', () => {
  it.each<[string, HourSpan[]]>([
    ['18:55', []],
    ['13:00', [[14, 14, storm]]],
    ['18:00', [[19, 19, storm]]],
    ['18:55', [[20, 20, storm]]],
  ])('is %s with %j', (expected, spans) => {
    expect(getRomeClockTime(createOuting('08:00', spans).returnTime)).toBe(expected);
  });
});

describe('ridge wind', () => {
  it.each([
    [19, 'light'],
    [20, 'moderate'],
    [59.9, 'strong'],
    [60, 'dangerous'],
  ])('of %d km/h is %s', (gustKmh, expected) => {
    expect(getWindLevel(gustKmh)).toBe(expected);
  });

  it('is the strongest gust of the daylight that is left', () => {
    const outing = createOuting('10:00', [
      [0, 23, { gustKmh: 90 }],
      [10, 19, { gustKmh: 30 }],
    ]);
    expect(outing.maxGustKmh).toBe(30);
  });
});

describe('view', () => {
  it.each([
    [39, true],
    [40, false],
  ])('with %d%% cloud at midday has isLikely %s', (cloudPct, isLikely) => {
    expect(createOuting('08:00', [[12, 12, { cloudPct }]]).view).toEqual({ isLikely, cloudPct });
  });

  it('is unknown without the midday hour', () => {
    const forecast = removeHour(createForecast(), getTestTime('12:00'));
    expect(createOuting('08:00', [], { forecast }).view).toBeNull();
  });
});
