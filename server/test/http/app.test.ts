import { MINUTE_MS } from '@copriti/core/time';
import { expect, it } from 'vitest';
import { startTestServer } from '../support/testServer';

it('answers an unknown route with a 404 problem', async () => {
  const { client } = await startTestServer();
  expect((await client.get('/unknown')).body).toEqual({
    title: 'Not Found',
    status: 404,
    detail: 'No route for GET /unknown',
  });
});

it('answers malformed JSON with 400', async () => {
  const { client } = await startTestServer();
  expect((await client.post('/forecast/summaries').type('json').send('{"points":')).status).toBe(400);
});

it('answers 429 with Retry-After above the request limit', async () => {
  const { client } = await startTestServer({ environment: { CLIENT_REQUESTS_PER_MINUTE: '1' } });
  await client.get('/health');
  expect(await client.get('/health')).toMatchObject({
    status: 429,
    headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
  });
});

it('reports the age of each source and job', async () => {
  const { client, clock, runJobs } = await startTestServer();
  await client.get('/forecast?lat=44.5&lon=11.34&elevationM=54');
  await runJobs();
  clock.advanceTime(MINUTE_MS);
  expect((await client.get('/health')).body).toMatchObject({
    database: 'up',
    sourceAgeSeconds: { forecast: 60 },
    jobAgeSeconds: { pruneForecastCache: 60 },
  });
});
