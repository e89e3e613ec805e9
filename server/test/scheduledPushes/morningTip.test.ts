import { DAY_MS, HOUR_MS, MINUTE_MS } from '@copriti/core/time';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { readScenario } from '../../dev/scenario';
import type { Subscription } from '../../src/notifications/subscriptions/subscriptionSchema';
import { BOLOGNA, createSubscription } from '../support/subscriptionFactory';
import { startTestServer } from '../support/testServer';

async function startWithSubscriber(startTime: string, overrides: Partial<Subscription> = {}) {
  const server = await startTestServer({ scenario: { startTime } });
  const putSubscription = (changes: Partial<Subscription>) =>
    server.client
      .put('/subscription')
      .send(createSubscription({ rainSoon: false, morningTip: true, ...changes }))
      .expect(204);
  await putSubscription(overrides);

  async function runJobsAfter(durationMs: number) {
    server.clock.advanceTime(durationMs);
    await server.runJobs();
    return server.standIns.listPushes();
  }
  return { ...server, putSubscription, runJobsAfter };
}

it.each([
  ['06:59', 0],
  ['07:00', 1],
  ['07:59', 1],
  ['08:01', 0],
])('a first run at %s sends %i tips that are due at 07:00', async (startTime, pushCount) => {
  const { runJobsAfter } = await startWithSubscriber(startTime);
  expect(await runJobsAfter(0)).toHaveLength(pushCount);
});

it("words the tip in each user's language", async () => {
  const { putSubscription, runJobsAfter } = await startWithSubscriber('07:00');
  await putSubscription({ pushToken: 'token-2', language: 'de' });
  expect((await runJobsAfter(0)).map((push) => push.title).sort()).toEqual([
    'Bologna heute: kein Schirm, Pulli',
    'Bologna oggi: niente ombrello, golfino',
  ]);
});

it('sends nothing with the toggle off', async () => {
  const { runJobsAfter } = await startWithSubscriber('07:00', { morningTip: false });
  expect(await runJobsAfter(0)).toEqual([]);
});

it('sends one tip from two replicas', async () => {
  const { runJobs, startReplica, standIns } = await startWithSubscriber('07:00');
  const replica = await startReplica();
  await Promise.all([runJobs(), replica.runJobs()]);
  expect(standIns.listPushes()).toHaveLength(1);
});

it('sends no second tip after a restart', async () => {
  const { runJobs, startReplica, standIns } = await startWithSubscriber('07:00');
  await runJobs();
  await (await startReplica()).runJobs();
  expect(standIns.listPushes()).toHaveLength(1);
});

it('sends no second tip when morningTime moves later on the same date', async () => {
  const { putSubscription, runJobsAfter } = await startWithSubscriber('07:00');
  await runJobsAfter(0);
  await putSubscription({ morningTime: '12:00' });
  expect(await runJobsAfter(5 * HOUR_MS)).toHaveLength(1);
});

it('sends another tip on the next date', async () => {
  const { runJobsAfter } = await startWithSubscriber('07:00');
  await runJobsAfter(0);
  expect(await runJobsAfter(DAY_MS)).toHaveLength(2);
});

it('sends a tip set for 06:00 with sound', async () => {
  const { runJobsAfter } = await startWithSubscriber('06:00', { morningTime: '06:00' });
  expect(await runJobsAfter(0)).toMatchObject([{ isSilent: false }]);
});

it('makes one forecast request for the users of one place', async () => {
  const { putSubscription, runJobsAfter, standIns } = await startWithSubscriber('06:30');
  await putSubscription({ pushToken: 'token-2', morningTime: '07:15' });
  await runJobsAfter(0);
  await runJobsAfter(45 * MINUTE_MS);
  expect(standIns.listRequestUrls('openMeteo')).toHaveLength(1);
});

it('uses the prefetched forecast when upstream is down at the due time', async () => {
  const { runJobsAfter, standIns } = await startWithSubscriber('06:30');
  await runJobsAfter(0);
  standIns.setFault('openMeteo', 'unavailable');
  expect(await runJobsAfter(30 * MINUTE_MS)).toHaveLength(1);
});

it('sends no tip from a forecast that is a day old', async () => {
  const { runJobsAfter, standIns } = await startWithSubscriber('07:00');
  await runJobsAfter(0);
  standIns.setFault('openMeteo', 'unavailable');
  expect(await runJobsAfter(DAY_MS)).toHaveLength(1);
});

it('leads the tip with an orange alert', async () => {
  const scenario = { ...readScenario('orange-alert'), startTime: '07:00' };
  const { client, runJobs, standIns } = await startTestServer({ scenario });
  await client.put('/subscription').send(createSubscription({ rainSoon: false, morningTip: true }));
  await runJobs();
  expect(standIns.listPushes()).toMatchObject([{ body: expect.stringMatching(/^[^.!]*allerta arancione/i) }]);
});

it('sends the other tips when the text for one place cannot be rendered', async () => {
  const { database, putSubscription, runJobsAfter } = await startWithSubscriber('07:00');
  await sql`UPDATE subscriptions SET language = 'xx'`.execute(database);
  await putSubscription({ pushToken: 'token-2', primaryPlace: { ...BOLOGNA, name: 'Casa' } });
  expect(await runJobsAfter(0)).toMatchObject([{ token: 'token-2' }]);
});
