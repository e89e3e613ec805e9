import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Clock, EpochMs } from '@copriti/core/time';
import type { Logger } from 'pino';

/** Every replica runs every job, so a job must be safe to run concurrently and repeatedly. */
export interface Job {
  name: string;
  /** The pause between the end of one run and the start of the next. */
  intervalMs: number;
  run: () => Promise<void>;
}

export interface JobRunner {
  /** Runs each job now and then at its interval. */
  startJobs: () => void;
  /** Resolves when the runs in progress have ended. */
  stopJobs: () => Promise<void>;
  /** Runs each job once, in the order of registration. */
  runJobsOnce: () => Promise<void>;
  getLastSuccessTimes: () => Record<string, EpochMs | null>;
}

export function createJobRunner(jobs: Job[], { clock, logger }: { clock: Clock; logger: Logger }): JobRunner {
  const lastSuccessTimes = new Map<string, EpochMs | null>(jobs.map((job) => [job.name, null]));
  const stopController = new AbortController();
  // Each sleeping job holds one listener, and Node warns above 10.
  setMaxListeners(jobs.length, stopController.signal);
  let loops: Promise<void>[] = [];

  async function runJob(job: Job): Promise<void> {
    try {
      await job.run();
      lastSuccessTimes.set(job.name, clock.getTime());
    } catch (error) {
      logger.error({ err: error, job: job.name }, 'job failed');
    }
  }

  async function repeatJob(job: Job): Promise<void> {
    const { signal } = stopController;
    while (!signal.aborted) {
      await runJob(job);
      // The sleep rejects only when `signal` aborts, which ends the loop.
      await sleep(job.intervalMs, undefined, { signal }).catch(() => {});
    }
  }

  return {
    startJobs() {
      loops = jobs.map(repeatJob);
    },
    async stopJobs() {
      stopController.abort();
      await Promise.all(loops);
    },
    async runJobsOnce() {
      for (const job of jobs) await runJob(job);
    },
    getLastSuccessTimes: () => Object.fromEntries(lastSuccessTimes),
  };
}
