import { DAY_MS } from '@copriti/core/time';
import { expect, it } from 'vitest';
import { createSubscriptionRepository } from '../../src/notifications/subscriptions/subscriptionRepository';
import { toSubscriptionRow } from '../../src/notifications/subscriptions/subscriptionRow';
import { BOLOGNA, createSubscription } from '../support/subscriptionFactory';
import { startTestServer } from '../support/testServer';

async function startServer(environment = {}) {
  const server = await startTestServer({ environment });
  return {
    ...server,
    putSubscription: (overrides = {}) =>
      server.client.put('/subscription').send(createSubscription(overrides)),
    listRows: () => server.database.selectFrom('subscriptions').selectAll().orderBy('id').execute(),
  };
}

it('replaces everything that is stored for a token', async () => {
  const { putSubscription, listRows } = await startServer();
  await putSubscription({ outingPlace: BOLOGNA }).expect(204);
  await putSubscription({ language: 'de', morningTime: '06:30', snowPlace: BOLOGNA }).expect(204);
  expect(await listRows()).toMatchObject([
    { language: 'de', morningTime: '06:30', primaryPlace: BOLOGNA, outingPlace: null, snowPlace: BOLOGNA },
  ]);
});

it('rounds the position of a device to 0.01°', async () => {
  const { putSubscription, listRows } = await startServer();
  await putSubscription({ primaryPlace: { ...BOLOGNA, id: 'current', kind: 'current' } });
  expect(await listRows()).toMatchObject([{ primaryPlace: { lat: 44.49, lon: 11.34 } }]);
});

it('stores a place name with quotes and emoji unchanged', async () => {
  const { putSubscription, listRows } = await startServer();
  const primaryPlace = { ...BOLOGNA, name: `Ca' "nonna" \\ 🏡` };
  await putSubscription({ primaryPlace });
  expect(await listRows()).toMatchObject([{ primaryPlace }]);
});

it('distinguishes tokens by case', async () => {
  const { putSubscription, listRows } = await startServer();
  await putSubscription({ pushToken: 'aB' });
  await putSubscription({ pushToken: 'Ab' });
  expect(await listRows()).toHaveLength(2);
});

it('keeps the subscription when previousPushToken equals pushToken', async () => {
  const { putSubscription, listRows } = await startServer();
  await putSubscription({ previousPushToken: 'token-1' });
  expect(await listRows()).toHaveLength(1);
});

it('stores one row for concurrent requests with one token', async () => {
  const { putSubscription, listRows } = await startServer();
  await Promise.all(Array.from({ length: 8 }, () => putSubscription().expect(204)));
  expect(await listRows()).toHaveLength(1);
});

it.each([
  ['pushToken', { pushToken: 'tökén' }],
  ['pushToken', { pushToken: 'x'.repeat(4097) }],
  ['morningTime', { morningTime: '25:00' }],
  ['primaryPlace.lat', { primaryPlace: { ...BOLOGNA, lat: 60 } }],
  ['primaryPlace.name', { primaryPlace: { ...BOLOGNA, name: '\ud83c' } }],
])('answers 400 and names an invalid %s', async (fieldName, overrides) => {
  const { putSubscription } = await startServer();
  const { body } = await putSubscription(overrides);
  expect(body).toMatchObject({ status: 400, detail: expect.stringContaining(fieldName) });
});

it('limits new subscriptions per client, but not updates', async () => {
  const { putSubscription } = await startServer({ CLIENT_SUBSCRIPTIONS_PER_HOUR: '1' });
  await putSubscription();
  expect((await putSubscription({ pushToken: 'token-2' })).status).toBe(429);
  expect((await putSubscription({ language: 'en' })).status).toBe(204);
});

it('erases only the given token', async () => {
  const { client, putSubscription, listRows } = await startServer();
  await putSubscription();
  await putSubscription({ pushToken: 'token-2' });
  await client.delete('/subscription').send({ pushToken: 'token-1' }).expect(204);
  expect(await listRows()).toMatchObject([{ pushToken: 'token-2' }]);
});

it('prunes a subscription that was not renewed for 270 days', async () => {
  const { clock, runJobs, putSubscription, listRows } = await startServer();
  await putSubscription();
  clock.advanceTime(2 * DAY_MS);
  await putSubscription({ pushToken: 'token-2' });
  clock.advanceTime(269 * DAY_MS);
  await runJobs();
  expect(await listRows()).toMatchObject([{ pushToken: 'token-2' }]);
});

it('accepts subscriptions without a relay and logs once that pushes are off', async () => {
  const { runJobs, putSubscription, logLines } = await startServer({ PUSH_RELAY_URL: '' });
  await putSubscription().expect(204);
  await runJobs();
  expect(logLines.filter((line) => line.includes('push notifications are off'))).toHaveLength(1);
});

it('iterates over the matching subscribers in pages', async () => {
  const { database } = await startServer();
  const rows = Array.from({ length: 5002 }, (_, index) =>
    toSubscriptionRow(createSubscription({ pushToken: `token-${index}`, alerts: index > 0 }), 0),
  );
  await database.insertInto('subscriptions').values(rows).execute();
  const pages = createSubscriptionRepository(database).iterateSubscribers((where) =>
    where('alerts', '=', true),
  );
  const pageSizes = [];
  for await (const page of pages) pageSizes.push(page.length);
  expect(pageSizes).toEqual([5000, 1]);
});
