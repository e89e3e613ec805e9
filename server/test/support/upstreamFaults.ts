import { vi } from 'vitest';

export const UPSTREAM_FAULTS = ['unavailable', 'stall', 'truncate'] as const;

const SHORT_TIMEOUT_MS = 300;

/** Runs `task` with a short timeout on each upstream request, so that a `stall` fault costs little time. */
export async function runWithShortTimeouts(task: () => Promise<unknown>) {
  const createTimeoutSignal = AbortSignal.timeout.bind(AbortSignal);
  const spy = vi
    .spyOn(AbortSignal, 'timeout')
    .mockImplementation(() => createTimeoutSignal(SHORT_TIMEOUT_MS));
  await task().finally(() => spy.mockRestore());
}
