import { HOUR_MS, toIsoInstant } from '@copriti/core/time';
import { expect, it } from 'vitest';
import { readScenario } from '../../dev/scenario';
import { startTestServer } from '../support/testServer';

const BOLOGNA = { lat: 44.49, lon: 11.34, elevationM: 54 };
const PALERMO = { lat: 38.12, lon: 13.36, elevationM: 14 };

it('returns the summaries in the order of points', async () => {
  const { client } = await startTestServer({ scenario: readScenario('summer-heat') });
  const { body } = await client.post('/forecast/summaries').send({ points: [PALERMO, BOLOGNA] });
  expect(body.summaries[0].days[0].maxC).toBeGreaterThan(body.summaries[1].days[0].maxC);
});

it('summarises the daytime cloud and the rain of a day', async () => {
  const { client } = await startTestServer({ scenario: readScenario('afternoon-rain') });
  const { body } = await client.post('/forecast/summaries').send({ points: [BOLOGNA] });
  expect(body.summaries[0].days[0]).toMatchObject({ daytimeCloudPct: 63, precipProbMax: 60, precipSumMm: 1 });
});

it('requests only the uncached points, each once', async () => {
  const { client, standIns } = await startTestServer();
  await client.post('/forecast/summaries').send({ points: [BOLOGNA] });
  await client.post('/forecast/summaries').send({ points: [BOLOGNA, PALERMO, PALERMO] });
  expect(standIns.listRequestUrls('openMeteo')[1]).toContain('latitude=38.12&');
});

it('returns null for an uncached point while upstream is down', async () => {
  const { client, standIns } = await startTestServer();
  await client.post('/forecast/summaries').send({ points: [BOLOGNA] });
  standIns.setFault('openMeteo', 'unavailable');
  const { body } = await client.post('/forecast/summaries').send({ points: [BOLOGNA, PALERMO] });
  expect(body.summaries).toEqual([expect.objectContaining({ days: expect.any(Array) }), null]);
});

it('rejects 151 points', async () => {
  const { client } = await startTestServer();
  const { body } = await client.post('/forecast/summaries').send({ points: Array(151).fill(BOLOGNA) });
  expect(body).toMatchObject({ status: 400, detail: expect.stringMatching(/^points: /) });
});

it('answers a repeated request with the refreshed summaries', async () => {
  const { client, clock } = await startTestServer();
  const postPoint = () => client.post('/forecast/summaries').send({ points: [BOLOGNA] });
  await postPoint();
  clock.advanceTime(6 * HOUR_MS);
  expect((await postPoint()).body.summaries).toMatchObject([{ fetchedAt: toIsoInstant(clock.getTime()) }]);
});

it("gives today yesterday's snowfall", async () => {
  const yesterday = { minC: -5, maxC: -1, periods: [{ from: 10, to: 20, precipMm: 1 }] };
  const { client } = await startTestServer({ scenario: { forecast: { yesterday } } });
  const { body } = await client.post('/forecast/summaries').send({ points: [BOLOGNA] });
  expect(body.summaries[0].days[0]).toMatchObject({ snowfallSumCm: 0, previousDaySnowfallCm: 7 });
});
