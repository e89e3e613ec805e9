import { MINUTE_MS } from '@copriti/core/time';
import { expect, it } from 'vitest';
import { createHistorySeeder } from '../../dev/accuracy/createHistorySeeder';
import { scenarioSchema } from '../../dev/scenario';
import { startTestServer } from '../support/testServer';

async function startServer() {
  const server = await startTestServer();
  return { ...server, seedHistory: createHistorySeeder(scenarioSchema.parse({}), server.context) };
}

it('says that there is no data yet', async () => {
  const { client } = await startServer();
  const { text } = await client
    .get('/accuracy?lang=en')
    .expect(200)
    .expect('Content-Type', 'text/html; charset=utf-8');
  expect(text).toContain('Nothing to show yet');
  expect(text).not.toContain('<table');
});

it('shows the figures of /accuracy.json', async () => {
  const { client, seedHistory } = await startServer();
  await seedHistory();
  const { summary } = (await client.get('/accuracy.json')).body;
  const { text } = await client.get('/accuracy?lang=en');
  expect(text).toContain(
    `I got the umbrella right ${Math.round(summary.umbrellaCorrectPct)} times out of 100`,
  );
  expect(text).toContain(`${summary.sampleCount} forecasts over 30 days`);
  expect(text).toContain('ItaliaMeteo: no forecast this far ahead.');
  expect(text).not.toMatch(/undefined|NaN/);
});

it.each([
  { query: '', acceptLanguage: '*', expected: 'it' },
  { query: '', acceptLanguage: 'it-IT,it;q=0.9,en;q=0.8', expected: 'it' },
  { query: '', acceptLanguage: 'en-GB,it;q=0.5', expected: 'en' },
  { query: '', acceptLanguage: 'de-DE', expected: 'en' },
  { query: '?lang=it', acceptLanguage: 'en', expected: 'it' },
  { query: '?lang=<b>', acceptLanguage: 'it', expected: 'it' },
])('selects $expected for $query and $acceptLanguage', async ({ query, acceptLanguage, expected }) => {
  const { client } = await startServer();
  const response = await client.get(`/accuracy${query}`).set('Accept-Language', acceptLanguage);
  expect(response.text).toContain(`<html lang="${expected}">`);
  expect(response.headers.vary).toBe('Accept-Language, Accept-Encoding');
});

it('serves every resource of the page itself, and allows no script', async () => {
  const { client } = await startServer();
  const { text, headers } = await client.get('/accuracy');
  expect(headers['content-security-policy']).toContain("script-src 'none'");
  const resourcePaths = [...text.matchAll(/<(?:link|img)[^>]* (?:href|src)="(.+?)"/g)].map(
    (match) => match[1]!,
  );
  expect(resourcePaths).toContain('/accuracy/static/public-sans.woff2');
  for (const resourcePath of resourcePaths) await client.get(resourcePath).expect(200);
});

it('caches the page for 10 minutes', async () => {
  const { client, clock, seedHistory } = await startServer();
  const etag = (await client.get('/accuracy')).headers.etag!;
  await seedHistory();
  await client.get('/accuracy').set('If-None-Match', etag).expect(304);
  clock.advanceTime(10 * MINUTE_MS);
  await client.get('/accuracy').set('If-None-Match', etag).expect(200);
});
