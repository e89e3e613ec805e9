// The whole chain: radar stand-in, worker thread, jobs, MySQL and relay stand-in.
import { MINUTE_MS } from '@copriti/core/time';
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

it('pushes for rain in 20 minutes', async () => {
  const { standIns } = await startScenario('rain-soon');
  expect(standIns.listPushes()).toMatchObject([
    {
      token: 'Bologna',
      title: 'Pioggia a Bologna tra 20 minuti',
      body: 'Ritira i panni, tesoro. Dura un’oretta.',
    },
  ]);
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
