import type { Hour } from '../forecast';
import {
  createAlert,
  createForecastFromSpans,
  createLocale,
  findCatalogProblems,
  getTestTime,
  type HourSpan,
  removeHour,
  TEST_DATE,
} from '../testing';
import { countDaysBetween, toIsoInstant } from '../time';
import { SNOW_CATALOG } from './catalog';
import { renderSnowSentence } from './renderSnowSentence';
import type { SkiDayInput } from './skiDay';
import { getSnowReport } from './snowReport';

const ENGLISH = createLocale({ language: 'en' });

const createWeekSpan = (overrides: Partial<Hour>): HourSpan => [-48, 167, overrides];
const createDaySpan = (dayIndex: number, overrides: Partial<Hour>): HourSpan => [
  dayIndex * 24,
  dayIndex * 24 + 23,
  overrides,
];

/** At 08:00 in a cloudy week with 1 m of snow, apart from `spans`. */
function createReport(spans: HourSpan[] = [], overrides: Partial<SkiDayInput> = {}) {
  const forecast = createForecastFromSpans([createWeekSpan({ snowDepthM: 1, cloudPct: 80 }), ...spans]);
  return getSnowReport({ forecast, now: getTestTime('08:00'), alerts: [], ...overrides });
}

function findBestDayIndex(spans: HourSpan[], overrides?: Partial<SkiDayInput>) {
  const { bestDay } = createReport(spans, overrides);
  return bestDay && countDaysBetween(TEST_DATE, bestDay.day.date);
}

describe('ski day', () => {
  it.each([
    [{ snowDepthM: 0.3 }, 'thinSnow'],
    [{ snowDepthM: 0.31 }, null],
    [{ snowDepthM: null }, 'unknown'],
    [{ gustKmh: 59 }, null],
    [{ gustKmh: 60 }, 'dangerousWind'],
    [{ weatherCode: 95 }, 'storm'],
  ])('with %j has exclusion %s', (overrides, expected) => {
    expect(createReport([createDaySpan(0, overrides)]).skiDays[0]?.exclusion).toBe(expected);
  });

  it.each([
    [4.9, -1, false],
    [5, -1, true],
    [5, -24, true],
    [5, -25, false],
    [5, 0, false],
  ])('after %d cm at hour %d has hasFreshSnow %s', (snowfallCm, hourIndex, expected) => {
    expect(createReport([[hourIndex, hourIndex, { snowfallCm }]]).skiDays[0]?.hasFreshSnow).toBe(expected);
  });

  it.each([
    [{ cloudPct: 39, windKmh: 29 }, true],
    [{ cloudPct: 40, windKmh: 29 }, false],
    [{ cloudPct: 39, windKmh: 30 }, false],
  ])('with %j has isSunnyAndCalm %s', (overrides, expected) => {
    expect(createReport([createDaySpan(0, overrides)]).skiDays[0]?.isSunnyAndCalm).toBe(expected);
  });
});

describe('best ski day', () => {
  it('has the highest score, even with more cloud', () => {
    const spans = [
      createDaySpan(1, { cloudPct: 0 }),
      createDaySpan(3, { snowfallCm: 1 }),
      createDaySpan(4, { cloudPct: 30 }),
    ];
    expect(findBestDayIndex(spans)).toBe(4);
  });

  it('has the least cloud among equal scores', () => {
    expect(findBestDayIndex([createDaySpan(1, { cloudPct: 20 }), createDaySpan(3, { cloudPct: 10 })])).toBe(
      3,
    );
  });

  it.each([
    ['13:00', 0],
    ['13:01', 1],
  ])('among equal days at %s is day index %d', (clockTime, expected) => {
    expect(findBestDayIndex([], { now: getTestTime(clockTime) })).toBe(expected);
  });

  it('is not a day with an orange alert', () => {
    const validFrom = toIsoInstant(getTestTime('00:00'));
    const validTo = toIsoInstant(getTestTime('00:00', 2));
    expect(findBestDayIndex([], { alerts: [createAlert({ validFrom, validTo })] })).toBe(2);
  });

  it.each([
    [{ gustKmh: 60 }, 'noSuitableDay'],
    [{ snowDepthM: null }, 'unknownDepth'],
    [{ snowDepthM: 0.3 }, 'thinSnow'],
    [{ snowDepthM: 0, snowfallCm: 0.1 }, 'thinSnow'],
    [{ snowDepthM: 0 }, 'noSnow'],
  ])('is absent in a week with %j: %s', (overrides, noSkiReason) => {
    expect(createReport([createWeekSpan(overrides)])).toMatchObject({ bestDay: undefined, noSkiReason });
  });

  it('is absent in an old forecast', () => {
    const report = createReport([], { now: getTestTime('20:01') });
    expect(report).toMatchObject({ bestDay: undefined, noSkiReason: 'oldForecast' });
  });
});

describe('fresh snow', () => {
  it('sums the 24 hours before the current one', () => {
    expect(createReport([createWeekSpan({ snowfallCm: 1 }), [8, 8, { snowfallCm: 9 }]]).freshSnowCm).toBe(24);
  });

  it('is unknown when one of those hours is absent', () => {
    const forecast = removeHour(createForecastFromSpans([]), getTestTime('03:00'));
    expect(createReport([], { forecast }).freshSnowCm).toBeNull();
  });
});

describe('sentence', () => {
  const bareReport = createReport([createWeekSpan({ snowDepthM: 0 })]);

  it('has the same keys and parameters in every language', () => {
    expect(findCatalogProblems(SNOW_CATALOG)).toEqual([]);
  });

  it.each([
    [0, 'Today is sunny'],
    [2, 'Saturday is sunny'],
  ])('names the best day among several areas, day index %d', (dayIndex, expected) => {
    const reports = [bareReport, createReport(), createReport([createDaySpan(dayIndex, { cloudPct: 0 })])];
    expect(renderSnowSentence(reports, getTestTime('08:00'), ENGLISH)).toContain(expected);
  });

  it('names the earlier day when two areas tie', () => {
    const reports = [2, 1].map((dayIndex) => createReport([createDaySpan(dayIndex, { cloudPct: 0 })]));
    expect(renderSnowSentence(reports, getTestTime('08:00'), ENGLISH)).toContain('Friday');
  });

  it('does not deny snow while the depth of one area is unknown', () => {
    const reports = [bareReport, createReport([createWeekSpan({ snowDepthM: null })])];
    expect(renderSnowSentence(reports, getTestTime('08:00'), ENGLISH)).toContain('I don’t know');
  });
});
