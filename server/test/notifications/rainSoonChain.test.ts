// The whole chain: radar stand-in, worker thread, jobs, MySQL and relay stand-in.
import { findImminentRain } from '@copriti/core/nowcast';
import { HOUR_MS, MINUTE_MS } from '@copriti/core/time';
import { expect, it } from 'vitest';
import { readScenario } from '../../dev/scenario';
import { BOLOGNA, createSubscription } from '../support/subscriptionFactory';
import { startTestServer } from '../support/testServer';

const ROMA = { ...BOLOGNA, id: '058091', name: 'Roma', lat: 41.89, lon: 12.48 };

async function startScenario(name: string) {
  const server = await startTestServer({ scenario: readScenario(name) });
  for (const primaryPlace of [BOLOGNA, ROMA]) {
    await server.client
      .put('/subscription')
      .send(createSubscription({ pushToken: primaryPlace.name, primaryPlace }));
  }
  await server.runJobs();
  return server;
}

it('pushes for rain in 20 minutes, and not for a second trigger within 3 hours', async () => {
  const { client, clock, runJobs, standIns } = await startScenario('rain-soon');
  const expectedPushes = [
    {
      token: 'Bologna',
      title: 'Pioggia a Bologna tra 20 minuti',
      body: 'Ritira i panni, tesoro. Dura un’oretta.',
    },
  ];
  expect(standIns.listPushes()).toMatchObject(expectedPushes);

  clock.advanceTime(2 * HOUR_MS);
  await runJobs();
  const { body } = await client.get('/nowcast').query(BOLOGNA);
  expect(findImminentRain(body.steps, clock.getTime())).toMatchObject({ minutesUntilStart: 20 });
  expect(standIns.listPushes()).toMatchObject(expectedPushes);
});

it('pushes from the forecast during a radar outage', async () => {
  const { clock, runJobs, standIns } = await startScenario('radar-outage');
  clock.advanceTime(40 * MINUTE_MS);
  await runJobs();
  expect(standIns.listPushes()).toMatchObject([
    { title: 'Pioggia in arrivo a Bologna' },
    { title: 'Pioggia in arrivo a Roma' },
  ]);
});
