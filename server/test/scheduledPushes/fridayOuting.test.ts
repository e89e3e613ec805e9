import { DAY_MS, MINUTE_MS } from '@copriti/core/time';
import { expect, it } from 'vitest';
import type { Subscription } from '../../src/notifications/subscriptions/subscriptionSchema';
import { createSubscription } from '../support/subscriptionFactory';
import { startTestServer } from '../support/testServer';

const FRIDAY_EVENING = { date: '2027-04-16', startTime: '18:00' };
const MODENA = {
  id: '036023',
  kind: 'municipality',
  name: 'Modena',
  lat: 44.65,
  lon: 10.93,
  elevationM: 34,
} as const;
const PEAK = {
  id: 'peak-corno-grande',
  kind: 'peak',
  name: 'Corno Grande',
  lat: 42.47,
  lon: 13.57,
  elevationM: 2912,
} as const;

async function runOutingJobs(scenario: object = {}, overrides: Partial<Subscription> = {}) {
  const server = await startTestServer({ scenario: { ...FRIDAY_EVENING, ...scenario } });
  const subscription = createSubscription({
    language: 'en',
    rainSoon: false,
    fridayOuting: true,
    outingPlace: MODENA,
    ...overrides,
  });
  await server.client.put('/subscription').send(subscription).expect(204);
  await server.runJobs();
  return { ...server, listPushes: server.standIns.listPushes };
}

it("sends Saturday's verdict for outingPlace on Friday at 18:00", async () => {
  const { listPushes } = await runOutingJobs();
  expect(listPushes()).toMatchObject([
    {
      title: 'Saturday is on: Modena',
      data: { kind: 'fridayOuting', placeId: MODENA.id, date: '2027-04-17' },
    },
  ]);
  expect(listPushes()[0]?.body).not.toContain('alerts');
});

it.each([{ startTime: '17:59' }, { startTime: '19:01' }, { date: '2027-04-15' }, { date: '2027-04-17' }])(
  'sends nothing with %j',
  async (scenario) => {
    expect((await runOutingJobs(scenario)).listPushes()).toEqual([]);
  },
);

it('sends nothing with the toggle off', async () => {
  expect((await runOutingJobs({}, { fridayOuting: false })).listPushes()).toEqual([]);
});

it.each([
  [10 * MINUTE_MS, 1],
  [7 * DAY_MS, 2],
])('after another run %i ms later has sent %i pushes', async (elapsedMs, pushCount) => {
  const { clock, runJobs, listPushes } = await runOutingJobs();
  clock.advanceTime(elapsedMs);
  await runJobs();
  expect(listPushes()).toHaveLength(pushCount);
});

it('says no to a wet Saturday after a dry Friday', async () => {
  const wetDay = { periods: [{ from: 0, to: 24, precipProb: 80, precipMm: 2 }] };
  const { listPushes } = await runOutingJobs({ forecast: { days: [{}, wetDay, {}] } });
  expect(listPushes()).toMatchObject([{ title: 'Not this Saturday: Modena' }]);
});

it('gives the storm onset for a mountain site', async () => {
  const stormDay = { periods: [{ from: 14, to: 16, precipProb: 80, precipMm: 5, weatherCode: 95 }] };
  const { listPushes } = await runOutingJobs({ forecast: { days: [{}, stormDay] } }, { outingPlace: PEAK });
  expect(listPushes()[0]?.body).toMatch(/^Thunder.* two\./);
});
