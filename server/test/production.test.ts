// The built files in a process of their own, on the real clock.
import { getRomeDate, systemClock } from '@copriti/core/time';
import sharp from 'sharp';
import supertest from 'supertest';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { dropDevDatabase, getDevDatabaseUrl, openDevDatabase } from '../dev/devDatabase';
import { listenOnLoopback } from '../dev/listenOnLoopback';
import { prepareProductionBuild, type ServerProcess, startServerProcess } from '../dev/productionServer';
import { scenarioSchema } from '../dev/scenario';
import { type StandIns, startStandIns } from '../dev/standIns/startStandIns';
import { IMAGE_SIZE } from '../src/radarFrames/imageProjection';
import { BOLOGNA, createSubscription } from './support/subscriptionFactory';

const DATABASE_URL = getDevDatabaseUrl(`test_production_${process.pid}`);
const POLL_OPTIONS = { timeout: 50_000, interval: 250 };
const TOMORROW_STORM = { zoneCode: 'Emil-C2', phenomenon: 'storm', level: 'orange', dayOffset: 1 };

let standIns: StandIns;
let server: ServerProcess;
let client: ReturnType<typeof supertest>;

function startScenarioStandIns(sections: object) {
  const scenario = scenarioSchema.parse({ date: getRomeDate(Date.now()), ...sections });
  return startStandIns({ scenario, clock: systemClock });
}

async function getBody(path: string) {
  return (await client.get(path).query(BOLOGNA)).body;
}

beforeAll(async () => {
  await prepareProductionBuild(DATABASE_URL);
  standIns = await startScenarioStandIns({ radar: {}, alerts: { bulletin: [TOMORROW_STORM] } });
  server = await startServerProcess({ ...standIns.environment, DATABASE_URL });
  client = supertest(server.url);
  await client.put('/subscription').send(createSubscription({ alerts: true }));
  await client.post('/feedback').send({ type: 'idea', message: 'Vorrei vedere i pollini.' });
});

afterAll(async () => {
  standIns?.close();
  await server?.stopProcess();
  await dropDevDatabase(DATABASE_URL);
});

it.each(['/forecast', '/alerts', '/accuracy', '/accuracy.json', '/accuracy/static/page.css', '/health'])(
  'serves %s',
  async (path) => {
    expect((await client.get(path).query(BOLOGNA)).status).toBe(200);
  },
);

it('serves /forecast/summaries', async () => {
  expect((await client.post('/forecast/summaries').send({ points: [BOLOGNA] })).status).toBe(200);
});

it("serves the nowcast worker's output", async () => {
  await expect.poll(() => getBody('/nowcast'), POLL_OPTIONS).toMatchObject({ source: 'radar' });
});

it("serves the render worker's output", async () => {
  await expect.poll(() => getBody('/radar/frames'), POLL_OPTIONS).toHaveProperty('frames');
  const { frames } = await getBody('/radar/frames');
  const image = await getBody(frames.at(-1).url);
  expect(await sharp(image).metadata()).toMatchObject({ format: 'png', ...IMAGE_SIZE });
});

it('pushes an alert to the subscription', async () => {
  await expect.poll(standIns.listPushes, POLL_OPTIONS).toMatchObject([{ data: { kind: 'alert' } }]);
});

it('forwards the feedback', async () => {
  await expect.poll(standIns.listMails, POLL_OPTIONS).toHaveLength(1);
});

it('serves DELETE /subscription', async () => {
  expect((await client.delete('/subscription').send({ pushToken: 'token-2' })).status).toBe(204);
});

// The download's own timeout is 60 seconds.
it('exits with code 0 on SIGTERM while a download stalls', { timeout: 45_000 }, async () => {
  const stalledStandIns = await startScenarioStandIns({ faults: { bulletin: 'stall' } });
  onTestFinished(stalledStandIns.close);
  const environment = { ...stalledStandIns.environment, DATABASE_URL, PUSH_RELAY_URL: '', SMTP_URL: '' };
  const { stopProcess } = await startServerProcess(environment);
  expect(await stopProcess()).toBe(0);
});

it('delivers once a push whose server was killed while sending it', async () => {
  const databaseUrl = getDevDatabaseUrl(`test_killed_${process.pid}`);
  const database = await openDevDatabase(databaseUrl);
  const upstreams = await startScenarioStandIns({ alerts: { bulletin: [TOMORROW_STORM] } });
  const environment = { ...upstreams.environment, DATABASE_URL: databaseUrl };
  const killingRelay = await listenOnLoopback(() => killedServer.child.kill('SIGKILL'));
  const killedServer: ServerProcess = await startServerProcess({
    ...environment,
    PUSH_RELAY_URL: killingRelay.url,
  });
  onTestFinished(async () => {
    await killedServer.stopProcess();
    killingRelay.close();
    upstreams.close();
    await database.destroy();
    await dropDevDatabase(databaseUrl);
  });

  await supertest(killedServer.url)
    .put('/subscription')
    .send(createSubscription({ alerts: true }));
  await expect.poll(() => killedServer.child.signalCode, POLL_OPTIONS).toBe('SIGKILL');
  // Ends the lease without waiting a minute for it.
  await database.updateTable('pushOutbox').set({ nextAttemptAt: new Date() }).execute();
  const { stopProcess } = await startServerProcess(environment);
  onTestFinished(async () => void (await stopProcess()));

  await expect.poll(upstreams.listPushes, POLL_OPTIONS).toHaveLength(1);
});
