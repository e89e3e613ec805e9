import { HOUR_MS, MINUTE_MS } from '@copriti/core/time';
import { describe, expect, it, vi } from 'vitest';
import { createAlertsFeature } from '../../src/alerts/alertsFeature';
import { createAlertPushJob } from '../../src/notifications/alerts/alertPushJob';
import { createOutbox } from '../../src/notifications/outbox/outbox';
import { createSubscriptionRepository } from '../../src/notifications/subscriptions/subscriptionRepository';
import { runJob } from '../support/runJob';
import { BOLOGNA } from '../support/subscriptionFactory';
import { ORANGE_STORM, startAlertServer, YELLOW_WIND } from './alertServer';

const FOLLOW_ME_IN_BOLOGNA = { ...BOLOGNA, id: 'current', kind: 'current' } as const;
const FOLLOW_ME_IN_ROMA = { ...FOLLOW_ME_IN_BOLOGNA, name: 'Roma', lat: 41.89, lon: 12.48 };

/** A server with one subscription in Bologna, after the first check. */
async function startSubscribedServer(...options: Parameters<typeof startAlertServer>) {
  const server = await startAlertServer(...options);
  await server.putSubscription();
  await server.runJobs();
  return {
    ...server,
    listTitles: () => server.listPushes().map((push) => push.title),
    async runJobsAfter(durationMs: number) {
      server.clock.advanceTime(durationMs);
      await server.runJobs();
    },
  };
}

it('pushes an alert that was issued before the device subscribed', async () => {
  const { listPushes } = await startSubscribedServer({ bulletin: [ORANGE_STORM] });
  expect(listPushes()).toMatchObject([
    {
      title: 'Allerta arancione a Bologna',
      body: 'Temporali, giovedì dalle 00:00 alle 23:59.\nFonte: Protezione Civile.',
      data: { kind: 'alert', placeId: BOLOGNA.id },
    },
  ]);
});

it('skips a device with alerts off', async () => {
  const { listPushes, putSubscription, runJobs } = await startAlertServer({ bulletin: [ORANGE_STORM] });
  await putSubscription({ alerts: false });
  await runJobs();
  expect(listPushes()).toEqual([]);
});

it('pushes when a device moves into an alert', async () => {
  const { clock, listPushes, putSubscription, runJobs } = await startAlertServer({
    bulletin: [ORANGE_STORM],
  });
  await putSubscription({ primaryPlace: FOLLOW_ME_IN_ROMA });
  await runJobs();
  expect(listPushes()).toEqual([]);

  clock.advanceTime(HOUR_MS);
  await putSubscription({ primaryPlace: FOLLOW_ME_IN_BOLOGNA });
  await runJobs();
  expect(listPushes()).toMatchObject([{ data: { placeId: 'current' } }]);
});

it("sends one push for a bulletin's risks and days, and one for the regional warnings", async () => {
  const { listTitles } = await startSubscribedServer({
    bulletin: [
      { ...ORANGE_STORM, phenomenon: 'flood', level: 'yellow' },
      ORANGE_STORM,
      { ...ORANGE_STORM, dayOffset: 1 },
    ],
    warnings: [YELLOW_WIND, { ...YELLOW_WIND, phenomenon: 'fog' }],
  });
  expect(listTitles().sort()).toEqual(['Allerta arancione a Bologna', 'Avviso giallo a Bologna']);
});

it('sends two pushes for an orange alert that is reissued and then turns red', async () => {
  const { listTitles, runJobsAfter } = await startSubscribedServer({
    bulletin: [ORANGE_STORM],
    updates: [
      { time: '09:00', bulletin: [{ ...ORANGE_STORM, from: '09:00' }] },
      { time: '10:00', bulletin: [{ ...ORANGE_STORM, level: 'red' }] },
    ],
  });
  await runJobsAfter(HOUR_MS);
  await runJobsAfter(HOUR_MS);
  expect(listTitles()).toEqual(['Allerta arancione a Bologna', 'Allerta rossa a Bologna']);
});

describe('after a push for two risks', () => {
  const bulletin = [ORANGE_STORM, { ...ORANGE_STORM, phenomenon: 'flood' as const }];

  it.each([
    ['lowers the level', [{ ...ORANGE_STORM, level: 'yellow' as const }], []],
    ['drops a risk', [ORANGE_STORM], []],
    [
      'adds a risk',
      [...bulletin, { ...ORANGE_STORM, phenomenon: 'landslide' as const }],
      ['Frane e allagamenti, giovedì'],
    ],
    ['adds a day', [...bulletin, { ...ORANGE_STORM, dayOffset: 1 }], ['Temporali, venerdì']],
  ])('announces only what is new when an update %s', async (_description, update, expectedSubjects) => {
    const { listPushes, runJobsAfter } = await startSubscribedServer({
      bulletin,
      updates: [{ time: '09:00', bulletin: update }],
    });
    await runJobsAfter(HOUR_MS);
    const [, ...laterBodies] = listPushes().map((push) => push.body);
    expect(laterBodies).toEqual(
      expectedSubjects.map((subject) => `${subject} dalle 00:00 alle 23:59.\nFonte: Protezione Civile.`),
    );
  });
});

it("does not repeat tomorrow's alert when its day starts", async () => {
  const { clock, listPushes, putSubscription, runJobs } = await startSubscribedServer({
    bulletin: [ORANGE_STORM, { ...ORANGE_STORM, dayOffset: 1 }],
  });
  clock.advanceTime(30 * HOUR_MS);
  await putSubscription();
  await runJobs();
  expect(listPushes()).toHaveLength(1);
});

it.each([
  ['follow me is turned on in the same town', { primaryPlace: FOLLOW_ME_IN_BOLOGNA }],
  ['the token changes', { pushToken: 'token-2', previousPushToken: 'token-1' }],
])('sends no second push when %s', async (_description, overrides) => {
  const { listPushes, putSubscription, runJobs } = await startSubscribedServer({ bulletin: [ORANGE_STORM] });
  await putSubscription(overrides);
  await runJobs();
  expect(listPushes()).toHaveLength(1);
});

it('sends one push from two replicas', async () => {
  const { listPushes, putSubscription, runJobs, startReplica } = await startAlertServer({
    bulletin: [ORANGE_STORM],
  });
  const replica = await startReplica();
  await replica.runJobs();
  await putSubscription();
  await Promise.all([runJobs(), replica.runJobs()]);
  expect(listPushes()).toHaveLength(1);
});

it('announces a remaining alert after its shared push expired unsent', async () => {
  const bulletin = [
    { ...ORANGE_STORM, to: '09:00' },
    { ...ORANGE_STORM, phenomenon: 'flood' as const, level: 'yellow' as const },
  ];
  const { listTitles, runJobsAfter, standIns } = await startSubscribedServer(
    { bulletin },
    { pushRelay: 'unavailable' },
  );
  standIns.setFault('pushRelay', 'none');
  await runJobsAfter(HOUR_MS);
  expect(listTitles()).toEqual(['Allerta gialla a Bologna']);
});

it.each([
  ['orange', true],
  ['red', false],
] as const)('sends a push for level %s at night with isSilent %s', async (level, isSilent) => {
  const { listPushes, runJobsAfter } = await startSubscribedServer({
    updates: [{ time: '23:00', bulletin: [{ ...ORANGE_STORM, level }] }],
  });
  await runJobsAfter(15 * HOUR_MS);
  expect(listPushes()).toMatchObject([{ isSilent }]);
});

it('resolves a shared place once, and not again while nothing changes', async () => {
  const { clock, context, putSubscription } = await startAlertServer({ bulletin: [ORANGE_STORM] });
  for (const pushToken of ['token-1', 'token-2']) await putSubscription({ pushToken });
  const { alertService, jobs = [] } = createAlertsFeature(context);
  const pushJob = createAlertPushJob({
    ...context,
    alertService,
    subscriptionRepository: createSubscriptionRepository(context.database),
    outbox: createOutbox(context),
  });
  const resolveArea = vi.spyOn(alertService, 'resolveArea');

  clock.advanceTime(MINUTE_MS);
  for (const job of [...jobs, pushJob, pushJob]) await runJob(job);
  expect(resolveArea).toHaveBeenCalledOnce();
});
