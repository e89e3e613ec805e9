import { addDays, listDates } from '@copriti/core/time';
import { expect, it } from 'vitest';
import { createAccuracyRepository } from '../../src/accuracy/accuracyRepository';
import { accuracyReportSchema } from '../../src/accuracy/report/reportSchema';
import type { DayForecast, DayWeather } from '../../src/accuracy/types';
import { startTestServer } from '../support/testServer';

const TODAY = '2027-04-15';
const MILD_WEATHER = { minC: 10, maxC: 20, isWet: false };

function createForecast(daysAgo: number, overrides: Partial<DayForecast> = {}): DayForecast {
  return {
    stationId: 'LIPE',
    date: addDays(TODAY, -daysAgo),
    leadDays: 1,
    source: 'blend',
    issuedAt: new Date(0),
    reliability: null,
    ...MILD_WEATHER,
    ...overrides,
  };
}

/** Every past day is observed as mild, except as `weatherByDaysAgo` says. */
async function getReport(
  forecasts: DayForecast[],
  weatherByDaysAgo: Record<number, Partial<DayWeather> | null> = {},
) {
  const { client, database } = await startTestServer({ scenario: { date: TODAY } });
  const repository = createAccuracyRepository(database);
  await repository.saveForecasts(forecasts);
  await repository.saveObservations(
    listDates(addDays(TODAY, -40), TODAY)
      .toReversed()
      .map((date, daysAgo) => {
        const overrides = weatherByDaysAgo[daysAgo];
        return {
          stationId: 'LIPE',
          date,
          weather: overrides === null ? null : { ...MILD_WEATHER, ...overrides },
        };
      }),
  );
  return accuracyReportSchema.parse((await client.get('/accuracy.json')).body);
}

it('averages absolute errors, so that opposite errors do not cancel', async () => {
  const { summary } = await getReport([
    createForecast(1, { minC: 11, maxC: 23 }),
    createForecast(2, { minC: 8, maxC: 19 }),
  ]);
  expect(summary).toMatchObject({ sampleCount: 2, minErrorC: 1.5, maxErrorC: 2 });
});

it('counts correct umbrella answers, misses and false alarms', async () => {
  const forecasts = [true, false, true, true, false].map((isWet, index) =>
    createForecast(index + 1, { isWet }),
  );
  const { summary } = await getReport(forecasts, { 1: { isWet: true }, 2: { isWet: true } });
  expect(summary).toMatchObject({ umbrellaCorrectPct: 40, wetCount: 2, missCount: 1, falseAlarmCount: 2 });
});

it('covers the 30 days before today', async () => {
  const { summary } = await getReport([0, 1, 30, 31].map((daysAgo) => createForecast(daysAgo)));
  expect(summary).toMatchObject({ dayCount: 2, fromDate: '2027-03-16', toDate: '2027-04-14' });
});

it('gives the baseline the last whole day before the issue date', async () => {
  const { comparisons } = await getReport([createForecast(30, { leadDays: 3 })], { 34: { maxC: 25 } });
  expect(comparisons[2]?.sources[1]).toMatchObject({ source: 'baseline', score: { maxErrorC: 5 } });
});

it('scores all sources on the days that they share', async () => {
  const { comparisons, summary } = await getReport([
    ...[1, 2, 3, 4].flatMap((daysAgo) => [
      createForecast(daysAgo),
      createForecast(daysAgo, { source: 'ecmwf_ifs' }),
    ]),
    createForecast(5, { maxC: 30 }),
  ]);
  const score = { sampleCount: 4, maxErrorC: 0 };
  expect(comparisons[0]?.sources).toMatchObject([
    { source: 'blend', score },
    { source: 'ecmwf_ifs', score },
    { source: 'baseline', score },
  ]);
  expect(summary).toMatchObject({ sampleCount: 5, maxErrorC: 2 });
});

it('omits a source that covers under 80% of the samples', async () => {
  const { comparisons } = await getReport([
    createForecast(1),
    createForecast(2),
    createForecast(2, { source: 'ecmwf_ifs' }),
  ]);
  expect(comparisons[0]).toMatchObject({
    sources: [{ source: 'blend', score: { sampleCount: 2 } }, { source: 'baseline' }],
    omittedSources: [{ source: 'ecmwf_ifs', sampleCount: 1 }],
  });
});

it('leaves out and counts a day with too few reports', async () => {
  const { summary, stations } = await getReport(
    [createForecast(1), createForecast(2), createForecast(2, { leadDays: 2 })],
    { 2: null },
  );
  expect(summary?.sampleCount).toBe(1);
  expect(stations).toMatchObject([
    { id: 'LIPE', observedDayCount: 1, excludedDayCount: 1, pendingDayCount: 0 },
  ]);
});

it('lists only the days that have a baseline', async () => {
  const { days } = await getReport([createForecast(1), createForecast(2)], { 4: null });
  expect(days.map(({ date }) => date)).toEqual(['2027-04-14']);
});

it('splits the blend by reliability', async () => {
  const { reliabilities } = await getReport([
    createForecast(1, { reliability: 'high', maxC: 21 }),
    createForecast(1, { reliability: 'low', maxC: 24, leadDays: 3 }),
  ]);
  expect(reliabilities).toMatchObject([
    { reliability: 'high', score: { maxErrorC: 1 } },
    { reliability: 'medium', score: null },
    { reliability: 'low', score: { maxErrorC: 4 } },
  ]);
});
