import type { SubscribedPlace } from '@copriti/core/notifications';
import { MINUTE_MS } from '@copriti/core/time';
import { expect, it } from 'vitest';
import { createSubscription } from '../support/subscriptionFactory';
import { startTestServer } from '../support/testServer';

const CAMPIGLIO: SubscribedPlace = {
  id: 'ski-madonna-di-campiglio',
  kind: 'skiArea',
  name: 'Madonna di Campiglio',
  lat: 46.23,
  lon: 10.84,
  elevationM: 2050,
};

/** Below freezing, the blend turns 14.3 mm into 10 cm of snow, and 14.2 mm into 9.9 cm. */
async function runAfterSnowfall({
  startTime = '07:00',
  precipMm = 14.3,
  hourOfDay = 6,
  freshSnow = true,
} = {}) {
  const periods = [{ from: hourOfDay, to: hourOfDay + 1, precipMm }];
  const server = await startTestServer({
    scenario: { startTime, forecast: { days: [{ minC: -8, maxC: -2, periods }] } },
  });
  await server.client
    .put('/subscription')
    .send(createSubscription({ rainSoon: false, freshSnow, snowPlace: CAMPIGLIO }))
    .expect(204);
  await server.runJobs();
  return server;
}

it('sends 10 cm at 07:00, with the ski area as its target', async () => {
  const { standIns } = await runAfterSnowfall();
  expect(standIns.listPushes()).toMatchObject([
    {
      title: 'Madonna di Campiglio: 10 cm di neve fresca',
      data: { kind: 'freshSnow', placeId: CAMPIGLIO.id },
    },
  ]);
});

it.each([
  { precipMm: 14.2 },
  { hourOfDay: 7 },
  { startTime: '06:59' },
  { startTime: '08:01' },
  { freshSnow: false },
])('sends nothing with %j', async (options) => {
  const { standIns } = await runAfterSnowfall(options);
  expect(standIns.listPushes()).toEqual([]);
});

it('sends one push per date', async () => {
  const { clock, runJobs, standIns } = await runAfterSnowfall();
  clock.advanceTime(10 * MINUTE_MS);
  await runJobs();
  expect(standIns.listPushes()).toHaveLength(1);
});

it("requests the forecast at the ski area's elevation", async () => {
  const { standIns } = await runAfterSnowfall();
  expect(standIns.listRequestUrls('openMeteo')).toContainEqual(expect.stringContaining('&elevation=2050&'));
});
