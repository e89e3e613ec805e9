import { randomBytes } from 'node:crypto';
import type { Kysely } from 'kysely';
import supertest from 'supertest';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import type { z } from 'zod';
import { createSourceWorkerPool } from '../../dev/createSourceWorkerPool';
import { createDevClock } from '../../dev/devClock';
import { clearDevDatabase, dropDevDatabase, getDevDatabaseUrl, openDevDatabase } from '../../dev/devDatabase';
import { listenOnLoopback } from '../../dev/listenOnLoopback';
import { getScenarioStart, scenarioSchema } from '../../dev/scenario';
import { startStandIns } from '../../dev/standIns/startStandIns';
import { type Environment, parseConfig } from '../../src/config';
import { createApplication } from '../../src/createApplication';
import { createLogger } from '../../src/createLogger';
import type { Database } from '../../src/database/Database';

// Each test file that imports this module gets a database of its own.
const databaseUrl = getDevDatabaseUrl(`test_${randomBytes(6).toString('hex')}`);
let database: Kysely<Database>;

beforeAll(async () => {
  database = await openDevDatabase(databaseUrl);
});

afterAll(async () => {
  await database.destroy();
  await dropDevDatabase(databaseUrl);
});

interface TestServerOptions {
  scenario?: z.input<typeof scenarioSchema>;
  environment?: Environment;
}

/**
 * Starts the application on an empty database and the scenario's stand-ins, until the end of the test.
 * The clock moves only through `clock.advanceTime`, and jobs run only through `runJobs`.
 */
export async function startTestServer(options: TestServerOptions = {}) {
  const scenario = scenarioSchema.parse(options.scenario ?? {});
  const clock = createDevClock(getScenarioStart(scenario), { getTime: () => 0 });
  const standIns = await startStandIns({ scenario, clock });
  const logLines: string[] = [];
  const context = {
    config: parseConfig({ DATABASE_URL: databaseUrl, ...standIns.environment, ...options.environment }),
    database,
    clock,
    logger: createLogger('debug', { write: (line) => logLines.push(line) }),
    createWorkerPool: createSourceWorkerPool,
  };
  onTestFinished(standIns.close);
  await clearDevDatabase(database);

  /** Another instance on the same database: a second replica, or the server after a restart. */
  async function startReplica() {
    const application = createApplication(context);
    const { url, close } = await listenOnLoopback(application.app);
    onTestFinished(async () => {
      close();
      await application.close();
    });
    return { url, client: supertest(url), runJobs: application.jobRunner.runJobsOnce };
  }

  return { ...(await startReplica()), startReplica, context, database, clock, standIns, logLines };
}
