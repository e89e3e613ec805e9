import type { Clock, EpochMs } from '@copriti/core/time';
import type { IRouter } from 'express';
import type { Kysely } from 'kysely';
import type { Logger } from 'pino';
import type { Piscina } from 'piscina';
import type { Config } from './config';
import type { Database } from './database/Database';
import type { Job } from './jobs/jobRunner';

/** What an entry point hands to the application. */
export interface ServerContext {
  config: Config;
  database: Kysely<Database>;
  clock: Clock;
  logger: Logger;
  /** Starts one thread that runs the default export of `src/workers/<workerName>`. */
  createWorkerPool: <Input, Output>(workerName: string) => Piscina<Input, Output>;
}

/** What a feature contributes to the application. */
export interface Feature {
  /** A feature has no router of its own, because each one that a request passes costs a turn of the event loop. */
  addRoutes: (app: IRouter) => void;
  jobs?: Job[];
  /** The time of the newest data from each upstream source; `null` when there is none. */
  getSourceTimes?: () => Promise<Record<string, EpochMs | null>>;
  close?: () => Promise<void>;
}
