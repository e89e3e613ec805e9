import { findHour, type Forecast, getHoursOfDate } from '@copriti/core/forecast';
import { getTestTime } from '@copriti/core/testing';
import { MINUTE_MS, toIsoInstant } from '@copriti/core/time';
import { expect, it } from 'vitest';
import { readScenario } from '../../dev/scenario';
import { forecastSchema } from '../../src/forecast/forecastSchema';
import { startTestServer } from '../support/testServer';

const BOLOGNA_PATH = '/forecast?lat=44.4938&lon=11.3388&elevationM=54';

async function getForecast({ client }: Awaited<ReturnType<typeof startTestServer>>): Promise<Forecast> {
  return forecastSchema.parse((await client.get(BOLOGNA_PATH).expect(200)).body);
}

it('returns 48 past hours and 7 whole days', async () => {
  const { hours } = await getForecast(await startTestServer());
  expect([hours[0]?.time, hours.length]).toEqual([toIsoInstant(getTestTime('00:00', -2)), 48 + 7 * 24]);
});

it("returns the scenario's rain at the hour that the user sees", async () => {
  const { hours } = await getForecast(await startTestServer({ scenario: readScenario('afternoon-rain') }));
  expect(findHour(hours, getTestTime('15:00'))).toMatchObject({ precipProb: 60, precipMm: 1 });
});

it.each([
  ['2027-03-25', '2027-03-28', 23],
  ['2027-10-28', '2027-10-31', 25],
])('in the week from %s, gives %s %i hours', async (date, transitionDate, hourCount) => {
  const { hours, days } = await getForecast(await startTestServer({ scenario: { date } }));
  expect(new Set(days.map((day) => day.date)).size).toBe(7);
  expect(getHoursOfDate(hours, transitionDate)).toHaveLength(hourCount);
});

it('starts 7 days from the new date when a cached forecast is served after midnight', async () => {
  const server = await startTestServer({ scenario: { startTime: '23:50' } });
  const { fetchedAt } = await getForecast(server);
  server.clock.advanceTime(20 * MINUTE_MS);
  const forecast = await getForecast(server);
  expect([forecast.fetchedAt, forecast.days[0]?.date, forecast.days.length]).toEqual([
    fetchedAt,
    '2027-04-16',
    7,
  ]);
});

it('requests the rounded coordinates at the exact elevation', async () => {
  const { client, standIns } = await startTestServer();
  await client.get('/forecast?lat=42.4694&lon=13.5656&elevationM=2912');
  expect(standIns.listRequestUrls('openMeteo')[0]).toContain(
    'latitude=42.46&longitude=13.56&elevation=2912&',
  );
});

it('answers 304 to a matching ETag', async () => {
  const { client } = await startTestServer();
  const { headers } = await client.get(BOLOGNA_PATH);
  expect((await client.get(BOLOGNA_PATH).set('If-None-Match', headers.etag!)).status).toBe(304);
});

it.each([
  ['lat=51.5&lon=11&elevationM=10', 'lat'],
  ['lat=44&lon=-0.1&elevationM=10', 'lon'],
  ['lat=44&lon=11', 'elevationM'],
  ['lat=44&lon=11&elevationM=', 'elevationM'],
  ['lat=44&lat=45&lon=11&elevationM=10', 'lat'],
])('answers %s with a 400 that names %s', async (query, parameter) => {
  const { client } = await startTestServer();
  const response = await client
    .get(`/forecast?${query}`)
    .expect('Content-Type', /application\/problem\+json/);
  expect(response.body).toMatchObject({ status: 400, detail: expect.stringMatching(`^${parameter}: `) });
});

it('logs no coordinates when upstream fails', async () => {
  const { client, logLines } = await startTestServer({ scenario: { faults: { openMeteo: 'truncate' } } });
  await client.get(BOLOGNA_PATH);
  expect(logLines.join()).toContain('cache refresh failed');
  expect(logLines.join()).not.toMatch(/44\.[45]|11\.3/);
});
