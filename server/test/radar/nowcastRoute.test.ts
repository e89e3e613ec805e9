import { findImminentRain } from '@copriti/core/nowcast';
import { MINUTE_MS } from '@copriti/core/time';
import { expect, it } from 'vitest';
import { readScenario } from '../../dev/scenario';
import { startTestServer } from '../support/testServer';

const BOLOGNA_QUERY = 'lat=44.4938&lon=11.3388&elevationM=54';
const BOLOGNA_PATH = `/nowcast?${BOLOGNA_QUERY}`;

async function startScenario(name: string) {
  const server = await startTestServer({ scenario: readScenario(name) });
  await server.runJobs();
  return server;
}

it('reports approaching rain from the radar', async () => {
  const { client } = await startScenario('rain-soon');
  const { body } = await client.get(BOLOGNA_PATH);
  expect(body).toMatchObject({
    source: 'radar',
    observedAt: '2027-04-15T05:50:00.000Z',
    isRaining: false,
    rainStartsAt: '2027-04-15T06:20:00.000Z',
  });
  expect(body.steps).toHaveLength(25);
});

it('uses the radar until its newest frame is over 20 minutes old', async () => {
  const { client, clock } = await startScenario('rain-now');
  clock.advanceTime(10 * MINUTE_MS);
  expect((await client.get(BOLOGNA_PATH)).body).toMatchObject({ source: 'radar', isRaining: true });
  clock.advanceTime(1);
  expect((await client.get(BOLOGNA_PATH)).body.source).toBe('model');
});

it('uses the forecast only where the radar has no coverage', async () => {
  const { client } = await startScenario('default');
  expect((await client.get(BOLOGNA_PATH)).body).toMatchObject({ source: 'radar', rainStartsAt: null });
  expect((await client.get('/nowcast?lat=37.8&lon=12.44')).body.source).toBe('model');
});

it('spreads the hourly forecast over the steps during a radar outage', async () => {
  const { client } = await startScenario('radar-outage');
  const { body } = await client.get(BOLOGNA_PATH);
  expect(body).toMatchObject({ source: 'model', isRaining: false, rainStartsAt: '2027-04-15T07:00:00.000Z' });
  expect(findImminentRain(body.steps, '2027-04-15T06:40:00.000Z')).toMatchObject({ intensity: 'moderate' });
});

it('shares the cached forecast of GET /forecast', async () => {
  const { client, standIns } = await startTestServer();
  await client.get(`/forecast?${BOLOGNA_QUERY}`);
  await client.get(BOLOGNA_PATH).expect(200);
  expect(standIns.listRequestUrls('openMeteo')).toHaveLength(1);
});

it('answers 503 without radar and forecast', async () => {
  const { client } = await startScenario('forecast-outage');
  expect((await client.get(BOLOGNA_PATH)).status).toBe(503);
});

it('answers 400 and names a missing parameter', async () => {
  const { client } = await startTestServer();
  const { body } = await client.get('/nowcast?lat=44.5');
  expect(body).toMatchObject({ status: 400, detail: expect.stringContaining('lon') });
});
