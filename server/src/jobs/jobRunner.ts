import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Clock, EpochMs } from '@copriti/core/time';
import type { Logger } from 'pino';

/** Every replica runs every job, so a job must be safe to run concurrently, to repeat and to interrupt. */
export interface Job {
  name: string;
  /** The pause between the end of one run and the start of the next. */
  intervalMs: number;
  /** The pause before the first run. */
  initialDelayMs?: number;
  /** `stopSignal` aborts at shutdown. */
  run: (stopSignal: AbortSignal) => Promise<void>;
}

export interface JobRunner {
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
  const { signal } = stopController;
  // Each sleeping job holds one listener, and Node warns above 10.
  setMaxListeners(jobs.length, signal);
  let loops: Promise<void>[] = [];

  async function runJob(job: Job): Promise<void> {
    try {
      await job.run(signal);
      lastSuccessTimes.set(job.name, clock.getTime());
    } catch (error) {
      logger.error({ err: error, job: job.name }, 'job failed');
    }
  }

  async function sleepUnlessStopped(durationMs: number): Promise<void> {
    // The sleep rejects only when `signal` aborts.
    await sleep(durationMs, undefined, { signal }).catch(() => {});
  }

  async function repeatJob(job: Job): Promise<void> {
    if (job.initialDelayMs) await sleepUnlessStopped(job.initialDelayMs);
    while (!signal.aborted) {
      await runJob(job);
      await sleepUnlessStopped(job.intervalMs);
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
