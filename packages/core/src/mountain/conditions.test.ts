import { createForecast, getTestTime, TEST_DATE } from '../testing';
import { createForecastFromSpans, HOUR_PRESETS, type HourSpan } from '../testing/adviceFactory';
import { createOuting, removeHour } from '../testing/outingFactory';
import { addDays, getRomeClockTime, getRomeHour } from '../time';
import { getPackingList } from './packingList';
import { getWindLevel } from './ridgeWind';
import { getTimeline, type TimelineStatus } from './timeline';
import { getTrailCondition } from './trail';
import type { Outing } from './types';

const { storm, rain } = HOUR_PRESETS;
const FROST: HourSpan = [4, 4, { tempC: -0.1 }];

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

describe('trail at 08:00', () => {
  it.each<[string, HourSpan[]]>([
    ['dry', [FROST]],
    ['icy', [FROST, [-40, -40, { precipMm: 0.1 }]]],
    ['dry', [FROST, [-41, -41, { precipMm: 0.1 }]]],
    ['dry', [[4, 4, { tempC: 0, precipMm: 0.1 }]]],
    ['dry', [[8, 8, { snowDepthM: 0.05 }]]],
    ['snowy', [[8, 8, { snowDepthM: 0.06 }]]],
    ['dry', [[-12, 7, { precipMm: 0.1 }]]],
    ['wet', [[-16, -16, { precipMm: 2.1 }]]],
    ['dry', [[-17, -17, { precipMm: 2.1 }]]],
    ['snowy', [[0, 8, { precipMm: 1, snowDepthM: 1 }]]],
    ['icy', [[0, 8, { precipMm: 1, snowDepthM: 1 }], FROST]],
    ['unknown', [[8, 8, { snowDepthM: null }]]],
  ])('is %s with %j', (expected, spans) => {
    expect(getTrailCondition(createOuting('08:00', spans).trail)).toBe(expected);
  });

  it.each<[string, HourSpan[], number]>([
    ['unknown', [], 0],
    ['dry', [], -1],
    ['unknown', [FROST], -1],
    ['wet', [[5, 7, rain]], 0],
  ])('is %s with %j when 03:00 of day index %d is absent', (expected, spans, dayIndex) => {
    const forecast = removeHour(createForecastFromSpans(spans), getTestTime('03:00', dayIndex));
    expect(getTrailCondition(createOuting('08:00', [], { forecast }).trail)).toBe(expected);
  });

  it('counts back from the sunrise of a later date', () => {
    const outing = createOuting('08:00', [[20, 22, rain]], { date: addDays(TEST_DATE, 1) });
    expect(getTrailCondition(outing.trail)).toBe('wet');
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

describe('packing list', () => {
  it('is short on a mild, clear day', () => {
    expect(getPackingList(createOuting('08:00'))).toEqual(['windJacket', 'sunscreen', 'sunglasses', 'water']);
  });

  it('covers every trail hazard that matches', () => {
    const outing = createOuting('08:00', [[0, 8, { precipMm: 1, snowDepthM: 1 }], FROST]);
    expect(getPackingList(outing)).toEqual(
      expect.arrayContaining(['crampons', 'gaiters', 'waterproofBoots']),
    );
  });

  it.each([
    ['fleece', { feelsC: 12.9 }, { feelsC: 13 }],
    ['glovesAndHat', { feelsC: 5.9 }, { feelsC: 6 }],
    ['sunHat', { feelsC: 20 }, { feelsC: 19.9 }],
    ['rainCape', { precipProb: 40, precipMm: 0.2 }, { precipProb: 39, precipMm: 0.2 }],
    ['sunscreen', { weatherCode: 2 }, { weatherCode: 3 }],
    ['gaiters', { snowDepthM: null }, { snowDepthM: 0 }],
  ])('has %s with %j but not with %j', (item, matching, other) => {
    expect(getPackingList(createOuting('08:00', [[8, 19, matching]]))).toContain(item);
    expect(getPackingList(createOuting('08:00', [[8, 19, other]]))).not.toContain(item);
  });

  it('has a headlamp with under 10 hours of daylight left', () => {
    expect(getPackingList(createOuting('09:55'))).not.toContain('headlamp');
    expect(getPackingList(createOuting('09:56'))).toContain('headlamp');
  });
});

describe('timeline', () => {
  function listHours(outing: Outing, status: TimelineStatus) {
    return getTimeline(outing)
      .filter((hour) => hour.status === status)
      .map((hour) => getRomeHour(hour.time));
  }

  it.each<[TimelineStatus, number[]]>([
    ['suitable', [8, 10, 11, 12]],
    ['wet', [9]],
    ['margin', [13]],
    ['dangerous', [14, 15]],
    ['unavailable', [6, 7, 16, 17, 18, 19]],
  ])('of a storm day marks as %s the hours %j', (status, expected) => {
    const outing = createOuting('08:00', [
      [9, 9, rain],
      [14, 15, storm],
    ]);
    expect(listHours(outing, status)).toEqual(expected);
  });

  it('has no suitable hour on a day with dangerous wind', () => {
    expect(listHours(createOuting('08:00', [[12, 12, { gustKmh: 60 }]]), 'suitable')).toEqual([]);
  });

  it('has no suitable hour in an old forecast', () => {
    const forecast = createForecast({ fetchedAt: getTestTime('08:00', -1) });
    expect(listHours(createOuting('08:00', [], { forecast }), 'suitable')).toEqual([]);
  });
});
