import { once } from 'node:events';
import { systemClock } from '@copriti/core/time';
import { expect, it, vi } from 'vitest';
import { createLogger } from '../src/createLogger';
import { createJobRunner } from '../src/jobs/jobRunner';

const context = { clock: systemClock, logger: createLogger('silent') };

it('repeats a job after it fails', async () => {
  const run = vi.fn().mockRejectedValue(new Error('job error'));
  const runner = createJobRunner([{ name: 'job', intervalMs: 1, run }], context);
  runner.startJobs();
  await expect.poll(() => run.mock.calls.length).toBeGreaterThan(1);
  await runner.stopJobs();
});

it('waits for the run in progress when it stops', async () => {
  const run = () => new Promise<void>((resolve) => setImmediate(resolve));
  const runner = createJobRunner([{ name: 'job', intervalMs: 60_000, run }], context);
  runner.startJobs();
  await runner.stopJobs();
  expect(runner.getLastSuccessTimes().job).not.toBeNull();
});

it('aborts the stopSignal of the run in progress when it stops', async () => {
  const run = async (stopSignal: AbortSignal) => void (await once(stopSignal, 'abort'));
  const runner = createJobRunner([{ name: 'job', intervalMs: 60_000, run }], context);
  runner.startJobs();
  await runner.stopJobs();
  expect(runner.getLastSuccessTimes().job).not.toBeNull();
});

it('does not run a job before its initialDelayMs', async () => {
  const run = vi.fn();
  const runner = createJobRunner([{ name: 'job', intervalMs: 1, initialDelayMs: 60_000, run }], context);
  runner.startJobs();
  await runner.stopJobs();
  expect(run).not.toHaveBeenCalled();
});
