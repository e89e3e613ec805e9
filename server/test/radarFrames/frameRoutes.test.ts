import { MINUTE_MS } from '@copriti/core/time';
import { expect, it } from 'vitest';
import { readScenario } from '../../dev/scenario';
import { createFrameRepository } from '../../src/radarFrames/frameRepository';
import { radarFramesSchema } from '../../src/radarFrames/frameSchema';
import { startTestServer } from '../support/testServer';

async function startServerWithFrame() {
  const server = await startTestServer();
  const time = server.clock.getTime();
  await createFrameRepository(server.database).insertFrames([
    { observedAt: time, time, image: Buffer.of(1) },
  ]);
  return server;
}

it('serves the observed hour and the next 2 hours from a replica that rendered none', async () => {
  const { runJobs, startReplica } = await startTestServer({ scenario: readScenario('rain-soon') });
  await runJobs();
  const { client } = await startReplica();

  const { observedAt, frames } = radarFramesSchema.parse((await client.get('/radar/frames')).body);
  expect(observedAt).toBe('2027-04-15T05:50:00.000Z');
  expect([frames[0], frames[12], frames[13], frames.at(-1)]).toMatchObject([
    { time: '2027-04-15T04:50:00.000Z', kind: 'observed' },
    { time: '2027-04-15T05:50:00.000Z', kind: 'observed' },
    { time: '2027-04-15T05:55:00.000Z', kind: 'forecast' },
    { time: '2027-04-15T08:00:00.000Z', kind: 'forecast' },
  ]);
});

it('marks an image as immutable and readable from any origin', async () => {
  const { client } = await startServerWithFrame();
  const { frames } = radarFramesSchema.parse((await client.get('/radar/frames')).body);
  expect((await client.get(frames[0]!.url)).headers).toMatchObject({
    'content-type': 'image/png',
    'cache-control': 'public, max-age=86400, immutable',
    'cross-origin-resource-policy': 'cross-origin',
  });
});

it('answers 503 once the newest frame is over 20 minutes old', async () => {
  const { client, clock } = await startServerWithFrame();
  clock.advanceTime(20 * MINUTE_MS);
  expect((await client.get('/radar/frames')).status).toBe(200);
  clock.advanceTime(1);
  expect((await client.get('/radar/frames')).status).toBe(503);
});

it('answers 503 during a radar outage', async () => {
  const { client, runJobs } = await startTestServer({ scenario: readScenario('radar-outage') });
  await runJobs();
  expect((await client.get('/radar/frames')).status).toBe(503);
});

it.each([
  { imageHash: 'a'.repeat(32), status: 404 },
  { imageHash: 'latest', status: 400 },
])('answers $status for the imageHash $imageHash', async ({ imageHash, status }) => {
  const { client } = await startTestServer();
  expect((await client.get(`/radar/frames/${imageHash}.png`)).body).toMatchObject({
    status,
    detail: expect.stringContaining('imageHash'),
  });
});
