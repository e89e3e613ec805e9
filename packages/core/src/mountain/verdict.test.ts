import type { AlertLevel } from '../alerts';
import {
  createAlert,
  createForecast,
  createForecastFromSpans,
  createLocale,
  createOuting,
  findCatalogProblems,
  getTestTime,
  HOUR_PRESETS,
  type HourSpan,
  removeHour,
  TEST_DATE,
} from '../testing';
import { addDays } from '../time';
import { OUTING_CATALOG } from './catalog';
import { getOuting, renderOutingSentence } from './getOuting';

const { storm, rain, snow, fog, heat } = HOUR_PRESETS;
const STORM_AT_14: HourSpan = [14, 14, storm];

describe('verdict', () => {
  it.each<[string, string, string, HourSpan[]]>([
    ['good', 'goodWithView', '08:00', []],
    ['good', 'goodWithoutView', '08:00', [[12, 12, { cloudPct: 40 }]]],
    ['fair', 'storm', '11:00', [STORM_AT_14]],
    ['no', 'stormTooClose', '11:01', [STORM_AT_14]],
    ['no', 'stormTooClose', '12:59', [STORM_AT_14]],
    ['no', 'stormDescendNow', '13:00', [STORM_AT_14]],
    ['no', 'stormDescendNow', '14:30', [STORM_AT_14]],
    ['good', 'goodWithView', '16:55', []],
    ['no', 'sunsetTooClose', '16:56', []],
    ['no', 'sunsetDescendNow', '18:55', []],
    ['no', 'dark', '19:55', []],
    ['good', 'goodWithView', '08:00', [[12, 12, { gustKmh: 39 }]]],
    ['fair', 'strongWind', '08:00', [[12, 12, { gustKmh: 40 }]]],
    ['fair', 'strongWind', '08:00', [[12, 12, { gustKmh: 59 }]]],
    ['no', 'dangerousWind', '08:00', [[12, 12, { gustKmh: 60 }]]],
    ['fair', 'rain', '08:00', [[8, 12, rain]]],
    ['no', 'persistentRain', '08:00', [[8, 13, rain]]],
    ['fair', 'snow', '08:00', [[8, 12, snow]]],
    ['no', 'persistentSnow', '08:00', [[8, 13, snow]]],
    ['fair', 'icyTrail', '08:00', [[2, 2, snow]]],
    ['fair', 'snowyTrail', '08:00', [[0, 23, { snowDepthM: 0.4 }]]],
    ['fair', 'unknownTrail', '08:00', [[0, 23, { snowDepthM: null }]]],
    ['fair', 'fog', '08:00', [[9, 9, fog]]],
    ['good', 'goodWithView', '08:00', [[9, 9, { feelsC: -14.9 }]]],
    ['fair', 'severeCold', '08:00', [[9, 9, { feelsC: -15 }]]],
    ['fair', 'heat', '08:00', [[13, 13, heat]]],
  ])('is %s (%s) at %s with %j', (verdict, sentenceKey, clockTime, spans) => {
    expect(createOuting(clockTime, spans)).toMatchObject({ verdict, sentenceKey });
  });

  it('counts the time left on a later date from its sunrise', () => {
    const outing = createOuting('08:00', [[33, 33, storm]], { date: addDays(TEST_DATE, 1) });
    expect(outing.sentenceKey).toBe('stormTooClose');
  });

  it.each<[AlertLevel, string]>([
    ['yellow', 'fair'],
    ['orange', 'no'],
    ['red', 'no'],
  ])('with a %s alert is %s', (level, expected) => {
    expect(createOuting('08:00', [], { alerts: [createAlert({ level })] }).verdict).toBe(expected);
  });

  it('ignores an alert for another date', () => {
    expect(createOuting('08:00', [], { alerts: [createAlert()], date: addDays(TEST_DATE, 1) }).verdict).toBe(
      'good',
    );
  });

  it('is not good when alerts could not be checked', () => {
    const outing = createOuting('08:00', [], { areAlertsChecked: false });
    expect(outing).toMatchObject({ verdict: 'fair', sentenceKey: 'uncheckedAlerts' });
  });

  it.each([
    ['08:00', 'good'],
    ['08:01', 'unknown'],
  ])('at %s, from a forecast of 20:00 the day before, is %s', (clockTime, expected) => {
    const forecast = createForecast({ fetchedAt: getTestTime('20:00', -1) });
    expect(createOuting(clockTime, [], { forecast }).verdict).toBe(expected);
  });

  it('is not good when the models disagree', () => {
    const forecast = createForecast({ overrideDay: () => ({ spread: 3.1 }) });
    expect(createOuting('08:00', [], { forecast }).sentenceKey).toBe('lowReliability');
  });

  it('is unknown when a daylight hour is absent', () => {
    const forecast = removeHour(createForecast(), getTestTime('19:00'));
    expect(createOuting('08:00', [], { forecast }).verdict).toBe('unknown');
  });

  it('stays no for dangerous wind when a daylight hour is absent', () => {
    const forecast = removeHour(createForecastFromSpans([[9, 9, { gustKmh: 80 }]]), getTestTime('14:00'));
    expect(createOuting('08:00', [], { forecast }).verdict).toBe('no');
  });

  it.each([-1, 7])('is absent for day index %d', (dayIndex) => {
    const input = { placeId: 'peak', forecast: createForecast(), alerts: [], areAlertsChecked: true };
    expect(getOuting({ ...input, date: addDays(TEST_DATE, dayIndex), now: getTestTime('08:00') })).toBeNull();
  });
});

describe('sentence', () => {
  it('has the same keys and parameters in every language', () => {
    expect(findCatalogProblems(OUTING_CATALOG)).toEqual([]);
  });

  it('stays in the selected language when a dialect is set', () => {
    const locale = createLocale({ language: 'en', dialectCode: 'roma' });
    expect(renderOutingSentence(createOuting('13:30', [STORM_AT_14]), locale)).toBe(
      'Thunderstorm from two. If you’re up there, go down now, away from ridges and cables.',
    );
  });
});
