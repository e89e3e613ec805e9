import { DAY_MS, HOUR_MS, MINUTE_MS } from '@copriti/core/time';
import { expect, it } from 'vitest';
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

it('answers 503 when upstream is down and nothing is cached', async () => {
  const { client } = await startTestServer({ scenario: { faults: { openMeteo: 'unavailable' } } });
  expect((await client.get(BOLOGNA_PATH)).status).toBe(503);
});

it('refetches a stored entry that does not match the schema', async () => {
  const { client, database, startReplica } = await startTestServer();
  await client.get(BOLOGNA_PATH);
  await database.updateTable('forecastCache').set({ body: '{"hours":1}' }).execute();
  expect((await (await startReplica()).client.get(BOLOGNA_PATH)).body.days).toHaveLength(7);
});

it('prunes entries older than 7 days', async () => {
  const { client, clock, database, runJobs } = await startTestServer();
  await client.get(BOLOGNA_PATH);
  clock.advanceTime(7 * DAY_MS + 1);
  await runJobs();
  expect(await database.selectFrom('forecastCache').select('cacheKey').execute()).toEqual([]);
});
