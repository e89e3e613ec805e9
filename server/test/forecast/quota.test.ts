import { MINUTE_MS, SECOND_MS } from '@copriti/core/time';
import { expect, it } from 'vitest';
import { SKY_VARIABLES } from '../../src/forecast/modelHours';
import { createModelSource } from '../../src/forecast/quota/modelSource';
import { createQuotaRepository } from '../../src/forecast/quota/quotaRepository';
import { startTestServer } from '../support/testServer';

function getForecastPath(elevationM: number) {
  return `/forecast?lat=44.5&lon=11.34&elevationM=${elevationM}`;
}

function createRequest(elevationM: number) {
  return { points: [{ lat: 44.5, lon: 11.34, elevationM }], models: ['ecmwf_ifs'], variables: SKY_VARIABLES };
}

it('counts the weight that another replica spent', async () => {
  const { client, startReplica } = await startTestServer({
    environment: { FORECAST_WEIGHT_PER_MINUTE: '10' },
  });
  await client.get(getForecastPath(1)).expect(200);
  expect((await (await startReplica()).client.get(getForecastPath(2))).status).toBe(503);
});

it('allows requests again in the next window', async () => {
  const { client, clock } = await startTestServer({ environment: { FORECAST_WEIGHT_PER_MINUTE: '10' } });
  await client.get(getForecastPath(1));
  clock.advanceTime(MINUTE_MS);
  expect((await client.get(getForecastPath(2))).status).toBe(200);
});

it.each([
  [119, 503],
  [120, 200],
])('%i seconds after a Retry-After of 120 answers %i', async (seconds, status) => {
  const { client, clock, standIns } = await startTestServer({
    scenario: { faults: { openMeteo: 'rateLimited' } },
  });
  await client.get(getForecastPath(1));
  standIns.setFault('openMeteo', 'none');
  clock.advanceTime(seconds * SECOND_MS);
  expect((await client.get(getForecastPath(1))).status).toBe(status);
});

it('keeps a block when a concurrent request fails with a shorter one', async () => {
  const { client, clock, database } = await startTestServer();
  const { blockUntil } = createQuotaRepository(database);
  await blockUntil(clock.getTime() + MINUTE_MS);
  await blockUntil(clock.getTime());
  expect((await client.get(getForecastPath(1))).status).toBe(503);
});

it('answers 429 to a client whose cache misses exceed its allowance', async () => {
  const { client } = await startTestServer({ environment: { CLIENT_FORECAST_WEIGHT_PER_DAY: '10' } });
  await client.get(getForecastPath(1));
  expect((await client.get(getForecastPath(2))).status).toBe(429);
});

it('keeps a separate allowance for each client behind a trusted proxy', async () => {
  const { client } = await startTestServer({
    environment: { CLIENT_FORECAST_WEIGHT_PER_DAY: '10', TRUSTED_PROXY_COUNT: '1' },
  });
  await client.get(getForecastPath(1)).set('X-Forwarded-For', '192.0.2.1');
  expect((await client.get(getForecastPath(2)).set('X-Forwarded-For', '192.0.2.2')).status).toBe(200);
});

it('does not charge a client for a failed upstream request', async () => {
  const { client, clock, standIns } = await startTestServer({
    scenario: { faults: { openMeteo: 'unavailable' } },
    environment: { CLIENT_FORECAST_WEIGHT_PER_DAY: '10' },
  });
  await client.get(getForecastPath(1));
  standIns.setFault('openMeteo', 'none');
  clock.advanceTime(MINUTE_MS);
  expect((await client.get(getForecastPath(1))).status).toBe(200);
});

it("sends a user's request before a job's that was queued earlier", async () => {
  const { context, standIns } = await startTestServer();
  const modelSource = createModelSource(context);
  await Promise.all([
    modelSource.fetchModelHours(createRequest(1), { kind: 'job' }),
    modelSource.fetchModelHours(createRequest(2), { kind: 'job' }),
    modelSource.fetchModelHours(createRequest(3), { kind: 'user', clientKey: 'client' }),
  ]);
  const elevations = standIns
    .listRequestUrls('openMeteo')
    .map((url) => new URL(url).searchParams.get('elevation'));
  expect(elevations).toEqual(['1', '3', '2']);
});

it('refuses background requests beyond 40% of the quota', async () => {
  const { context } = await startTestServer({ environment: { FORECAST_WEIGHT_PER_DAY: '4' } });
  const modelSource = createModelSource(context);
  await modelSource.fetchModelHours(createRequest(1), { kind: 'background' });
  await expect(modelSource.fetchModelHours(createRequest(2), { kind: 'background' })).rejects.toThrow(
    'quota',
  );
});
