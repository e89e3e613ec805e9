import { MINUTE_MS } from '@copriti/core/time';
import { expect, it } from 'vitest';
import { BOLOGNA } from '../support/subscriptionFactory';
import { type RatePeriod, startRainServer } from './rainServer';

const NO_COVERAGE: RatePeriod = ['00:00', '24:00', NaN];
const scenario = { forecast: { days: [{ periods: [{ from: 9, to: 10, precipProb: 80, precipMm: 3 }] }] } };

async function startSubscribedServer(periods = [NO_COVERAGE]) {
  const server = await startRainServer(periods, { scenario });
  await server.putSubscription();
  return server;
}

it('sends one push without a minute count', async () => {
  const { runJobsAt, listPushes } = await startSubscribedServer();
  await runJobsAt('08:20');
  expect(listPushes()).toEqual([]);
  await runJobsAt('08:40');
  await runJobsAt('08:45');
  expect(listPushes()).toMatchObject([{ title: 'Pioggia in arrivo a Bologna' }]);
});

it.each(['checkRadarRain', 'checkModelRain'])('runs %s at least every 5 minutes', async (jobName) => {
  const { jobs } = await startRainServer([]);
  expect(jobs.find(({ name }) => name === jobName)?.intervalMs).toBeLessThanOrEqual(5 * MINUTE_MS);
});

it('ignores the forecast where the radar is dry', async () => {
  const { runJobsAt, listPushes } = await startSubscribedServer([]);
  await runJobsAt('08:40');
  expect(listPushes()).toEqual([]);
});

it('requests one forecast in 6 hours', async () => {
  const { runJobsAt, standIns } = await startSubscribedServer();
  for (const clockTime of ['01:00', '03:00', '06:59']) await runJobsAt(clockTime);
  expect(standIns.listRequestUrls('openMeteo')).toHaveLength(1);
});

it('sends nothing from a forecast that is 6 hours old', async () => {
  const { runJobsAt, standIns, listPushes } = await startSubscribedServer();
  await runJobsAt('02:40');
  standIns.setFault('openMeteo', 'unavailable');
  await runJobsAt('08:40');
  expect(listPushes()).toEqual([]);
});

/** Ten uncached places would need more than the day's whole quota. */
async function startServerWithSmallQuota() {
  const server = await startRainServer([NO_COVERAGE], {
    scenario,
    environment: { FORECAST_WEIGHT_PER_DAY: '30' },
  });
  for (let elevationM = 0; elevationM < 10; elevationM++) {
    await server.putSubscription({
      pushToken: `other-${elevationM}`,
      primaryPlace: { ...BOLOGNA, elevationM },
    });
  }
  return server;
}

it("leaves quota for users' requests", async () => {
  const { client, runJobsAt } = await startServerWithSmallQuota();
  await runJobsAt('08:40');
  expect((await client.get('/forecast').query(BOLOGNA)).status).toBe(200);
});

it('checks a cached place after the quota has refused another', async () => {
  const { client, putSubscription, runJobsAt, listPushes } = await startServerWithSmallQuota();
  await client.get('/forecast').query(BOLOGNA);
  await putSubscription();
  await runJobsAt('08:40');
  expect(listPushes().map((push) => push.token)).toEqual(['other-0', 'token-1']);
});
