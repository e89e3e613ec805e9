import { expect, it } from 'vitest';
import { ORANGE_STORM, startAlertServer } from '../alerts/alertServer';
import { BOLOGNA } from '../support/subscriptionFactory';
import { runWithShortTimeouts, UPSTREAM_FAULTS } from '../support/upstreamFaults';

const PUSH_TOKEN = 'private-token';
const EMAIL = 'private@example.org';
/** Also matches Bologna's position when it is rounded to a forecast cell. */
const PERSONAL_DATA_PATTERN = /private-token|@example\.org|44\.[45]|11\.3/;

it.each(['none', ...UPSTREAM_FAULTS] as const)(
  'logs no token, e-mail address or position with the fault %s on every upstream',
  async (fault) => {
    const server = await startAlertServer({ bulletin: [ORANGE_STORM] });
    const { client, logLines, standIns } = server;
    for (const name of ['openMeteo', 'radar', 'bulletin', 'meteoalarm', 'pushRelay', 'smtp']) {
      standIns.setFault(name, fault);
    }
    await runWithShortTimeouts(async () => {
      for (const path of ['/forecast', '/nowcast', '/alerts']) await client.get(path).query(BOLOGNA);
      await client.post('/forecast/summaries').send({ points: [BOLOGNA] });
      await client.post('/feedback').send({ type: 'idea', message: `Scrivimi a ${EMAIL}`, email: EMAIL });
      await server.putSubscription({ pushToken: PUSH_TOKEN, rainSoon: true });
      await server.runJobs();
    });
    expect(logLines.join('')).not.toMatch(PERSONAL_DATA_PATTERN);
  },
);

it('logs nothing from an unknown path or a malformed body', async () => {
  const { client, logLines } = await startAlertServer({});
  await client.delete(`/subscription/${PUSH_TOKEN}`).expect(404);
  await client.post('/feedback').type('json').send(`{"email":${EMAIL}}`).expect(400);
  expect(logLines.join('')).not.toMatch(PERSONAL_DATA_PATTERN);
});

it('logs the code of a MySQL error instead of the value that it quotes', async () => {
  const { context, database, logLines } = await startAlertServer({});
  const row = { cacheKey: 'forecast:44.5:11.34:54', fetchedAt: new Date(), body: '' };
  const insertion = database.insertInto('forecastCache').values([row, row]).execute();
  await insertion.catch((error) => context.logger.error({ err: error }, 'job failed'));
  expect(JSON.parse(logLines.at(-1)!).err.message).toBe('ER_DUP_ENTRY');
});
