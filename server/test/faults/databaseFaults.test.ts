import { HOUR_MS } from '@copriti/core/time';
import { createConnection, type RowDataPacket } from 'mysql2/promise';
import { expect, it, onTestFinished } from 'vitest';
import { BOLOGNA, createSubscription } from '../support/subscriptionFactory';
import { startTestServer } from '../support/testServer';

async function startServer() {
  const server = await startTestServer({ scenario: { startTime: '07:00' } });
  const connection = await createConnection({ uri: server.context.config.DATABASE_URL });
  onTestFinished(() => connection.end());

  /** The application's connections. No one else uses this file's database. */
  async function listConnections() {
    const [rows] = await connection.query<RowDataPacket[]>(
      'SELECT id AS id, state AS state FROM information_schema.processlist WHERE db = DATABASE() AND id <> CONNECTION_ID()',
    );
    return rows;
  }

  /** Drops every connection while `task` is in the middle of a statement on `tableName`. */
  async function dropConnectionsDuring<Result>(tableName: string, task: () => PromiseLike<Result>) {
    await connection.query('LOCK TABLES ?? WRITE', [tableName]);
    const result = Promise.resolve(task());
    await expect
      .poll(listConnections, { timeout: 20_000 })
      .toContainEqual(expect.objectContaining({ state: expect.stringContaining('Waiting for table') }));
    for (const { id } of await listConnections()) await connection.query('KILL ?', [id]);
    await connection.query('UNLOCK TABLES');
    return result;
  }

  const putSubscription = () =>
    server.client.put('/subscription').send(createSubscription({ rainSoon: false, morningTip: true }));
  return { ...server, dropConnectionsDuring, putSubscription };
}

it('fails a write whose connection drops, and accepts its retry', async () => {
  const { dropConnectionsDuring, putSubscription } = await startServer();
  const responses = [await dropConnectionsDuring('push_outbox', putSubscription), await putSubscription()];
  expect(responses.map((response) => response.status)).toEqual([500, 204]);
});

it('delivers a push once when the connections drop during the jobs', async () => {
  const { dropConnectionsDuring, putSubscription, runJobs, standIns } = await startServer();
  await putSubscription();
  await dropConnectionsDuring('forecast_quota', runJobs);
  await runJobs();
  expect(standIns.listPushes()).toHaveLength(1);
});

it('serves the forecast in memory when the connections drop during its refresh', async () => {
  const { client, clock, dropConnectionsDuring } = await startServer();
  const getForecast = () => client.get('/forecast').query(BOLOGNA);
  await getForecast();
  clock.advanceTime(2 * HOUR_MS);
  expect((await dropConnectionsDuring('forecast_cache', getForecast)).status).toBe(200);
});

it('reports the database as down when the connection of a health check drops', async () => {
  const { client, dropConnectionsDuring } = await startServer();
  expect(await dropConnectionsDuring('forecast_cache', () => client.get('/health'))).toMatchObject({
    status: 503,
    body: { database: 'down' },
  });
});
