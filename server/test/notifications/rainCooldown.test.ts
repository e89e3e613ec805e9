import { expect, it } from 'vitest';
import { runJob } from '../support/runJob';
import { BOLOGNA } from '../support/subscriptionFactory';
import { startRainServer } from './rainServer';

const MODENA = { ...BOLOGNA, id: '036023', name: 'Modena', lat: 44.65, lon: 10.93 };

/** Rain is 20 minutes away at 10:00, 11:00 and 13:00. */
async function startSubscribedServer() {
  const server = await startRainServer(['10', '11', '13'].map((hour) => [`${hour}:20`, `${hour}:45`, 3]));
  await server.putSubscription();
  return server;
}

it.each([
  ['12:59', 1],
  ['13:00', 2],
])('with triggers at 10:00 and %s, sends %i', async (clockTime, expectedCount) => {
  const { runJobsAt, listPushes } = await startSubscribedServer();
  await runJobsAt('10:00');
  await runJobsAt(clockTime);
  expect(listPushes()).toHaveLength(expectedCount);
});

it('keeps one cooldown for each place', async () => {
  const { putSubscription, runJobsAt, listPushes } = await startSubscribedServer();
  for (const primaryPlace of [BOLOGNA, MODENA, BOLOGNA]) {
    await putSubscription({ primaryPlace });
    await runJobsAt('10:00');
  }
  expect(listPushes()).toMatchObject([{ data: { placeId: BOLOGNA.id } }, { data: { placeId: MODENA.id } }]);
});

it('treats follow me as one place', async () => {
  const { putSubscription, runJobsAt, listPushes } = await startSubscribedServer();
  for (const town of [BOLOGNA, MODENA]) {
    await putSubscription({ primaryPlace: { ...town, id: 'current', kind: 'current' } });
    await runJobsAt('10:00');
  }
  expect(listPushes()).toHaveLength(1);
});

it('passes the cooldown to a new token and erases the old one', async () => {
  const { putSubscription, runJobsAt, setTime, listPushes, database } = await startSubscribedServer();
  await runJobsAt('10:00');
  setTime('10:30');
  await putSubscription({ pushToken: 'token-2', previousPushToken: 'token-1' });
  await runJobsAt('11:00');
  expect(listPushes()).toHaveLength(1);
  expect(await database.selectFrom('subscriptions').select('pushToken').execute()).toEqual([
    { pushToken: 'token-2' },
  ]);
});

it('sends each device one push with two replicas', async () => {
  const { putSubscription, createReplica, listPushes } = await startSubscribedServer();
  const tokens = Array.from({ length: 20 }, (_, index) => `token-${index}`);
  for (const pushToken of tokens) await putSubscription({ pushToken });
  const replicas = [createReplica(), createReplica()];
  for (const clockTime of ['10:00', '10:05'])
    await Promise.all(replicas.map((replica) => replica.runJobsAt(clockTime)));
  expect(
    listPushes()
      .map((push) => push.token)
      .toSorted(),
  ).toEqual(tokens.toSorted());
});

it('sends no second push after a restart', async () => {
  const { runJobsAt, createReplica, listPushes } = await startSubscribedServer();
  await runJobsAt('10:00');
  await createReplica().runJobsAt('10:05');
  expect(listPushes()).toHaveLength(1);
});

it('sends a push that was enqueued before a restart', async () => {
  const { jobs, setTime, createReplica, listPushes } = await startSubscribedServer();
  setTime('10:00');
  await runJob(jobs.find((job) => job.name === 'checkRadarRain')!);
  await createReplica().runJobsAt('10:01');
  expect(listPushes()).toMatchObject([{ title: 'Pioggia a Bologna tra 20 minuti' }]);
});

it.each([
  { outcome: 'sends one push with the current minutes', times: ['10:10', '10:12'], expectedMinutes: [10] },
  { outcome: 'sends nothing once it rains', times: ['10:20'], expectedMinutes: [] },
  { outcome: 'has not used up the cooldown', times: ['11:00'], expectedMinutes: [20] },
])('$outcome when the relay recovers from an outage', async ({ times, expectedMinutes }) => {
  const { standIns, runJobsAt, listPushes } = await startSubscribedServer();
  standIns.setFault('pushRelay', 'unavailable');
  await runJobsAt('10:00');
  standIns.setFault('pushRelay', 'none');
  for (const clockTime of times) await runJobsAt(clockTime);
  expect(listPushes().map((push) => push.title)).toEqual(
    expectedMinutes.map((minuteCount) => `Pioggia a Bologna tra ${minuteCount} minuti`),
  );
});
