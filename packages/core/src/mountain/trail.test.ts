import {
  createForecastFromSpans,
  createOuting,
  getTestTime,
  HOUR_PRESETS,
  type HourSpan,
  removeHour,
  TEST_DATE,
} from '../testing';
import { addDays } from '../time';
import { getTrailCondition } from './trail';

const { rain } = HOUR_PRESETS;
const FROST: HourSpan = [4, 4, { tempC: -0.1 }];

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
