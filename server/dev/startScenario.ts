import { randomUUID } from 'node:crypto';
import { systemClock } from '@copriti/core/time';
import type { Kysely } from 'kysely';
import type { Logger } from 'pino';
import { parseConfig } from '../src/config';
import { type Application, createApplication } from '../src/createApplication';
import type { Database } from '../src/database/Database';
import { createHistorySeeder } from './accuracy/createHistorySeeder';
import { createSourceWorkerPool } from './createSourceWorkerPool';
import { createDevClock, type DevClock } from './devClock';
import { clearDevDatabase } from './devDatabase';
import { getScenarioStart, readScenario } from './scenario';
import { type StandIns, startStandIns } from './standIns/startStandIns';

export interface DevContext {
  databaseUrl: string;
  database: Kysely<Database>;
  logger: Logger;
  /** Uses the real weather sources and the real time, and keeps the stored data. */
  usesLiveWeather: boolean;
}

/** The production application, running against one scenario's stand-ins and clock. */
interface ScenarioRun {
  runId: string;
  scenarioName: string;
  clock: DevClock;
  standIns: StandIns;
  application: Application;
  seedAccuracyHistory: () => Promise<void>;
  close: () => Promise<void>;
}

export async function startScenario(
  scenarioName: string,
  { databaseUrl, database, logger, usesLiveWeather }: DevContext,
): Promise<ScenarioRun> {
  const scenario = readScenario(scenarioName);
  const clock = createDevClock(
    usesLiveWeather ? systemClock.getTime() : getScenarioStart(scenario),
    systemClock,
  );
  const standIns = await startStandIns({ scenario, clock }, { usesLiveWeather });
  if (!usesLiveWeather) await clearDevDatabase(database);

  const config = parseConfig({ ...process.env, ...standIns.environment, DATABASE_URL: databaseUrl });
  const application = createApplication({
    config,
    database,
    clock,
    logger,
    createWorkerPool: createSourceWorkerPool,
  });
  application.jobRunner.startJobs();

  return {
    runId: randomUUID(),
    scenarioName,
    clock,
    standIns,
    application,
    seedAccuracyHistory: createHistorySeeder(scenario, { config, database }),
    async close() {
      // Closing the stand-ins first ends any request that a `stall` fault is holding.
      standIns.close();
      await application.close();
    },
  };
}
