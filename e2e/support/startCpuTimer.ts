import type { Page } from '@playwright/test';

const METRIC_NAMES = { mainThread: 'ThreadTime', rendererProcess: 'ProcessTime' };

/** Returns a function that reads the cumulative CPU time of `scope`, in milliseconds. */
export async function startCpuTimer(page: Page, scope: keyof typeof METRIC_NAMES) {
  const session = await page.context().newCDPSession(page);
  await session.send('Performance.enable');
  return async () => {
    const { metrics } = await session.send('Performance.getMetrics');
    return metrics.find(({ name }) => name === METRIC_NAMES[scope])!.value * 1000;
  };
}
