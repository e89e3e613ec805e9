import { DAY_MS, HOUR_MS, MINUTE_MS } from '@copriti/core/time';
import { expect, it, vi } from 'vitest';
import { createForecastFeature } from '../../src/forecast/forecastFeature';
import { startTestServer } from '../support/testServer';

const BOLOGNA_PATH = '/forecast?lat=44.4938&lon=11.3388&elevationM=54';

it.each([
  [59, 1],
  [60, 2],
])('after %i minutes has made %i upstream requests', async (minutes, requestCount) => {
  const { client, clock, standIns } = await startTestServer();
  await client.get(BOLOGNA_PATH);
  clock.advanceTime(minutes * MINUTE_MS);
  await client.get(BOLOGNA_PATH);
  expect(standIns.listRequestUrls('openMeteo')).toHaveLength(requestCount);
});

it("stays fresh for 6 hours once half of the day's quota is spent", async () => {
  const { client, clock, standIns } = await startTestServer({
    environment: { FORECAST_WEIGHT_PER_DAY: '11' },
  });
  await client.get(BOLOGNA_PATH);
  clock.advanceTime(5 * HOUR_MS);
  await client.get(BOLOGNA_PATH).expect(200);
  expect(standIns.listRequestUrls('openMeteo')).toHaveLength(1);
});

it('shares one entry between points of one cell', async () => {
  const { client, standIns } = await startTestServer();
  await client.get(BOLOGNA_PATH);
  await client.get('/forecast?lat=44.505&lon=11.345&elevationM=54');
  expect(standIns.listRequestUrls('openMeteo')).toHaveLength(1);
});

it('makes one upstream request for 100 concurrent requests', async () => {
  const { client, standIns } = await startTestServer();
  await Promise.all(Array.from({ length: 100 }, () => client.get(BOLOGNA_PATH).expect(200)));
  expect(standIns.listRequestUrls('openMeteo')).toHaveLength(1);
});

it('shares its entries with another replica', async () => {
  const { client, startReplica, standIns } = await startTestServer();
  await client.get(BOLOGNA_PATH);
  await (await startReplica()).client.get(BOLOGNA_PATH).expect(200);
  expect(standIns.listRequestUrls('openMeteo')).toHaveLength(1);
});

it.each(['unavailable', 'rateLimited', 'truncate', 'stall'] as const)(
  'serves the last forecast with its fetchedAt when upstream is %s',
  async (fault) => {
    const { client, clock, standIns } = await startTestServer();
    const { body: firstForecast } = await client.get(BOLOGNA_PATH);
    clock.advanceTime(2 * HOUR_MS);
    standIns.setFault('openMeteo', fault);
    expect((await client.get(BOLOGNA_PATH).expect(200)).body.fetchedAt).toBe(firstForecast.fetchedAt);
  },
);

it.each([
  { cause: 'upstream is down', fault: 'unavailable', environment: {} },
  { cause: 'the quota is low', fault: 'none', environment: { FORECAST_WEIGHT_PER_DAY: '11' } },
] as const)('serves a stale forecast again without a query while $cause', async ({ fault, environment }) => {
  const { client, clock, database, standIns } = await startTestServer({ environment });
  await client.get(BOLOGNA_PATH);
  clock.advanceTime(2 * HOUR_MS);
  standIns.setFault('openMeteo', fault);
  await client.get(BOLOGNA_PATH);
  const selectFrom = vi.spyOn(database, 'selectFrom');
  await client.get(BOLOGNA_PATH).expect(200);
  expect(selectFrom).not.toHaveBeenCalled();
});

it('retries a failed refresh after a minute', async () => {
  const { client, clock, standIns } = await startTestServer();
  await client.get(BOLOGNA_PATH);
  clock.advanceTime(2 * HOUR_MS);
  standIns.setFault('openMeteo', 'unavailable');
  await client.get(BOLOGNA_PATH);
  standIns.setFault('openMeteo', 'none');
  clock.advanceTime(MINUTE_MS);
  expect(Date.parse((await client.get(BOLOGNA_PATH)).body.fetchedAt)).toBe(clock.getTime());
});

it("serves a user while the quota refuses a job's refresh of the same cell", async () => {
  const { context } = await startTestServer({ environment: { FORECAST_WEIGHT_PER_DAY: '6' } });
  const { getForecast } = createForecastFeature(context).forecastService;
  const results = await Promise.allSettled([
    getForecast(44.5, 11.34, 54, { kind: 'job' }),
    getForecast(44.5, 11.34, 54, { kind: 'user', clientKey: 'client' }),
  ]);
  expect(results.map((result) => result.status)).toEqual(['rejected', 'fulfilled']);
});

it('answers 503 when upstream is down and nothing is cached', async () => {
  const { client } = await startTestServer({ scenario: { faults: { openMeteo: 'unavailable' } } });
  expect((await client.get(BOLOGNA_PATH)).status).toBe(503);
});

it.each(['{"hours":1}', '{"hours":['])('refetches a stored entry with the body %s', async (body) => {
  const { client, database, startReplica } = await startTestServer();
  await client.get(BOLOGNA_PATH);
  await database.updateTable('forecastCache').set({ body }).execute();
  expect((await (await startReplica()).client.get(BOLOGNA_PATH)).body.days).toHaveLength(7);
});

it('prunes entries older than 7 days', async () => {
  const { client, clock, database, runJobs } = await startTestServer();
  await client.get(BOLOGNA_PATH);
  clock.advanceTime(7 * DAY_MS + 1);
  await runJobs();
  expect(await database.selectFrom('forecastCache').select('cacheKey').execute()).toEqual([]);
});
