import { HOUR_MS, MINUTE_MS } from '@copriti/core/time';
import { expect, it, vi } from 'vitest';
import { createDeliveryJob } from '../../src/notifications/outbox/deliveryJob';
import { createDeliveryRepository, LEASE_MS } from '../../src/notifications/outbox/deliveryRepository';
import { createOutbox, type Push } from '../../src/notifications/outbox/outbox';
import { createSubscriptionRepository } from '../../src/notifications/subscriptions/subscriptionRepository';
import { createSubscription } from '../support/subscriptionFactory';
import { startTestServer } from '../support/testServer';
import { runWithShortTimeouts, UPSTREAM_FAULTS } from '../support/upstreamFaults';

async function startServer({ startTime = '08:00', pushToken = 'token-1' } = {}) {
  const server = await startTestServer({ scenario: { startTime } });
  await server.client.put('/subscription').send(createSubscription({ pushToken, rainSoon: false }));
  const { id } = await server.database.selectFrom('subscriptions').select('id').executeTakeFirstOrThrow();
  const outbox = createOutbox(server.context);
  const createPush = (overrides: Partial<Push> = {}): Push => ({
    subscriptionId: id,
    title: 'Title',
    body: 'Body',
    data: { kind: 'morningTip', placeId: '037006' },
    deduplicationKey: 'key',
    deduplicationMs: 2 * HOUR_MS,
    expiresAt: server.clock.getTime() + HOUR_MS,
    ...overrides,
  });
  return {
    ...server,
    outbox,
    createPush,
    listPushes: server.standIns.listPushes,
    enqueuePush: (overrides: Partial<Push> = {}) => outbox.enqueuePushes([createPush(overrides)]),
    claimPushes: () => createDeliveryRepository(server.database).claimPushes(server.clock.getTime()),
  };
}

it('delivers the text and the data to the token', async () => {
  const { enqueuePush, runJobs, listPushes } = await startServer();
  await enqueuePush();
  await runJobs();
  const data = { kind: 'morningTip', placeId: '037006' };
  expect(listPushes()).toEqual([
    { id: 1, token: 'token-1', title: 'Title', body: 'Body', data, isSilent: false },
  ]);
});

it.each([
  [119, 1],
  [120, 2],
])('with a key reused after %i of 120 minutes, delivers %i', async (minuteCount, expectedCount) => {
  const { enqueuePush, runJobs, listPushes, clock, outbox } = await startServer();
  await enqueuePush();
  await runJobs();
  clock.advanceTime(minuteCount * MINUTE_MS);
  await outbox.releaseExpiredKeys();
  await enqueuePush();
  await runJobs();
  expect(listPushes()).toHaveLength(expectedCount);
});

it.each([
  [59, 1],
  [60, 0],
])(
  'with the relay down for %i of 60 minutes until expiry, delivers %i',
  async (minuteCount, expectedCount) => {
    const { enqueuePush, runJobs, listPushes, clock, standIns } = await startServer();
    standIns.setFault('pushRelay', 'unavailable');
    await enqueuePush();
    await runJobs();
    standIns.setFault('pushRelay', 'none');
    clock.advanceTime(minuteCount * MINUTE_MS);
    await runJobs();
    expect(listPushes()).toHaveLength(expectedCount);
  },
);

it.each([
  ['21:59', false, false],
  ['22:00', false, true],
  ['06:59', false, true],
  ['07:00', false, false],
  ['03:00', true, false],
])('at %s with isAudibleAtNight %s, sets isSilent to %s', async (startTime, isAudibleAtNight, isSilent) => {
  const { enqueuePush, runJobs, listPushes } = await startServer({ startTime });
  await enqueuePush({ isAudibleAtNight });
  await runJobs();
  expect(listPushes()).toMatchObject([{ isSilent }]);
});

it.each(UPSTREAM_FAULTS)('sends a push again after the relay fault %s', async (fault) => {
  const { enqueuePush, runJobs, listPushes, clock, standIns } = await startServer();
  standIns.setFault('pushRelay', fault);
  await enqueuePush();
  await runWithShortTimeouts(runJobs);
  const unconfirmedCount = listPushes().length;
  standIns.setFault('pushRelay', 'none');
  clock.advanceTime(MINUTE_MS);
  await runJobs();
  expect(listPushes().length).toBeGreaterThan(unconfirmedCount);
});

it('claims no further batch once the server is stopping', async () => {
  const { context, createPush, database, outbox } = await startServer();
  await outbox.enqueuePushes(
    Array.from({ length: 501 }, (_, index) => createPush({ deduplicationKey: `key-${index}` })),
  );
  const stopController = new AbortController();
  const sendMessages = vi.fn(async () => {
    stopController.abort();
    return [];
  });
  const job = createDeliveryJob(context, createSubscriptionRepository(database), { sendMessages });
  await job.run(stopController.signal);
  expect(sendMessages).toHaveBeenCalledOnce();
});

it('delivers a push that a killed server had claimed, once its lease ends', async () => {
  const { enqueuePush, claimPushes, runJobs, listPushes, clock } = await startServer();
  await enqueuePush();
  await claimPushes();
  await runJobs();
  expect(listPushes()).toEqual([]);
  clock.advanceTime(LEASE_MS);
  await runJobs();
  expect(listPushes()).toHaveLength(1);
});

it('keeps the key of a push that expires while it is being sent', async () => {
  const { enqueuePush, claimPushes, outbox, clock } = await startServer();
  await enqueuePush({ expiresAt: clock.getTime() + 1 });
  await claimPushes();
  clock.advanceTime(2);
  await outbox.releaseExpiredKeys();
  await enqueuePush();
  expect(await claimPushes()).toEqual([]);
});

it('claims an urgent push ahead of a backlog', async () => {
  const { outbox, createPush, enqueuePush, claimPushes, clock } = await startServer();
  await outbox.enqueuePushes(
    Array.from({ length: 600 }, (_, index) => createPush({ deduplicationKey: `${index}` })),
  );
  await enqueuePush({ title: 'Urgent', sendBefore: clock.getTime() + MINUTE_MS });
  expect((await claimPushes()).map((push) => push.title)).toContain('Urgent');
});

it('delivers each of 1,500 pushes once with three replicas', async () => {
  const server = await startServer();
  const replicas = [server, await server.startReplica(), await server.startReplica()];
  const titles = Array.from({ length: 1500 }, (_, index) => `push ${index}`);
  const pushes = titles.map((title) => server.createPush({ title, deduplicationKey: title }));
  await Promise.all(replicas.map((replica) => server.outbox.enqueuePushes(pushes).then(replica.runJobs)));
  expect(
    server
      .listPushes()
      .map((push) => push.title)
      .toSorted(),
  ).toEqual(titles.toSorted());
});

it('erases a subscription whose token is unregistered, without logging the token', async () => {
  const { enqueuePush, runJobs, database, logLines } = await startServer({ pushToken: 'invalid-token' });
  await enqueuePush();
  await runJobs();
  expect(await database.selectFrom('subscriptions').select('id').execute()).toEqual([]);
  expect(logLines.join()).not.toContain('invalid-token');
});

it('keeps no push of an erased subscription', async () => {
  const { enqueuePush, client, database } = await startServer();
  await enqueuePush({ deduplicationKey: 'before' });
  await client.delete('/subscription').send({ pushToken: 'token-1' });
  await enqueuePush({ deduplicationKey: 'after' });
  expect(await database.selectFrom('pushOutbox').select('id').execute()).toEqual([]);
});

it('drops an unsent push whose kind is turned off', async () => {
  const { enqueuePush, client, runJobs, listPushes } = await startServer();
  for (const kind of ['alert', 'morningTip'] as const) {
    await enqueuePush({ deduplicationKey: kind, data: { kind, placeId: '037006' } });
  }
  await client.put('/subscription').send(createSubscription({ alerts: true, morningTip: false }));
  await runJobs();
  expect(listPushes()).toMatchObject([{ data: { kind: 'alert' } }]);
});
