import { expect, it } from 'vitest';
import { BOLOGNA } from '../support/subscriptionFactory';
import { type RatePeriod, startRainServer } from './rainServer';

const RAIN: RatePeriod = ['08:20', '09:20', 3];
const FROST = { scenario: { forecast: { days: [{ minC: -5, maxC: -1 }] } } };

async function listPushesAt(clockTime: string, periods: RatePeriod[], subscription = {}) {
  const { putSubscription, runJobsAt, listPushes } = await startRainServer(periods);
  await putSubscription(subscription);
  await runJobsAt(clockTime);
  return listPushes();
}

it('counts the minutes from now, not from the time of the frame', async () => {
  expect(await listPushesAt('08:02', [RAIN])).toMatchObject([{ title: 'Pioggia a Bologna tra 18 minuti' }]);
});

it("uses the subscription's language and the town of a follow-me position", async () => {
  const primaryPlace = { ...BOLOGNA, id: 'current', kind: 'current' };
  expect(await listPushesAt('08:00', [RAIN], { language: 'en', primaryPlace })).toMatchObject([
    { title: 'Rain in Bologna in 20 minutes', data: { kind: 'rainSoon', placeId: 'current' } },
  ]);
});

it.each([
  [0.2, 0],
  [0.4, 1],
])('with %f mm/h for the next 30 minutes, sends %i', async (rateMmH, expectedCount) => {
  expect(await listPushesAt('08:00', [['08:05', '10:00', rateMmH]])).toHaveLength(expectedCount);
});

it('sends nothing while it is raining at 0.1 mm/h', async () => {
  expect(await listPushesAt('08:00', [['08:00', '08:20', 0.1], RAIN])).toEqual([]);
});

it('sends nothing when rain soon is off, although a neighbour has it on', async () => {
  const { putSubscription, runJobsAt, listPushes } = await startRainServer([RAIN]);
  await putSubscription({ rainSoon: false });
  await putSubscription({ pushToken: 'token-2' });
  await runJobsAt('08:00');
  expect(listPushes()).toMatchObject([{ token: 'token-2' }]);
});

it('sends a push at 03:00 without sound', async () => {
  expect(await listPushesAt('03:00', [['03:20', '04:00', 3]])).toMatchObject([{ isSilent: true }]);
});

it('sends nothing at 12:58 and one push at 13:30 for rain at 13:57', async () => {
  const { putSubscription, runJobsAt, listPushes } = await startRainServer([['13:57', '15:00', 3]]);
  await putSubscription();
  await runJobsAt('12:58');
  expect(listPushes()).toEqual([]);
  await runJobsAt('13:30');
  expect(listPushes()).toHaveLength(1);
});

it('expires the push when the rain is due', async () => {
  const { putSubscription, runJobsAt, database } = await startRainServer([RAIN]);
  await putSubscription();
  await runJobsAt('08:00');
  expect(await database.selectFrom('pushOutbox').select('expiresAt').execute()).toEqual([
    { expiresAt: new Date('2027-04-15T08:20:00+02:00') },
  ]);
});

it('says snow when the cached forecast is below freezing', async () => {
  const { client, putSubscription, runJobsAt, listPushes } = await startRainServer([RAIN], FROST);
  await client.get('/forecast').query(BOLOGNA);
  await putSubscription();
  await runJobsAt('08:00');
  expect(listPushes()).toMatchObject([{ title: 'Neve a Bologna tra 20 minuti' }]);
});

it('says snow from a summary when no forecast is cached', async () => {
  const { putSubscription, runJobsAt, listPushes } = await startRainServer([RAIN], FROST);
  await putSubscription();
  await runJobsAt('08:00');
  expect(listPushes()).toMatchObject([{ title: 'Neve a Bologna tra 20 minuti' }]);
});

it('spends no quota on a place with a cached forecast', async () => {
  const { client, putSubscription, runJobsAt, standIns } = await startRainServer([RAIN]);
  await client.get('/forecast').query(BOLOGNA);
  await putSubscription();
  await runJobsAt('08:00');
  expect(standIns.listRequestUrls('openMeteo')).toHaveLength(1);
});

it.each(['unavailable', 'stall'] as const)(
  'sends the push during the forecast fault %s',
  async (openMeteo) => {
    const scenario = { faults: { openMeteo } };
    const { putSubscription, runJobsAt, listPushes } = await startRainServer([RAIN], { scenario });
    await putSubscription();
    await runJobsAt('08:00');
    expect(listPushes()).toHaveLength(1);
  },
);

it.each(['{"hours":[', '{"fetchedAt":1,"hours":[null]}'])(
  'sends the push despite the cache row %s',
  async (body) => {
    const { client, database, putSubscription, runJobsAt, listPushes } = await startRainServer([RAIN]);
    await client.get('/forecast').query(BOLOGNA);
    await database.updateTable('forecastCache').set({ body }).execute();
    await putSubscription();
    await runJobsAt('08:00');
    expect(listPushes()).toHaveLength(1);
  },
);
