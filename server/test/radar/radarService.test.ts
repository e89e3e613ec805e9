import { getRomeClockTime, getRomeInstant } from '@copriti/core/time';
import express from 'express';
import { expect, it, onTestFinished } from 'vitest';
import { listenOnLoopback } from '../../dev/listenOnLoopback';
import { parseConfig } from '../../src/config';
import { createLogger } from '../../src/createLogger';
import { getProductKey } from '../../src/radar/dpc/dpcClient';
import { createRadarService } from '../../src/radar/radarService';
import type { NowcastTask } from '../../src/workers/nowcast';

type FrameFault = 'missing' | 'corrupt' | 'wrongKey' | 'slow';

function getTime(clockTime: string) {
  return getRomeInstant('2027-04-15', clockTime);
}

/** The service on an API that follows the returned `state`, with a worker that computes nothing. */
async function startService(faults: Record<string, FrameFault> = {}) {
  const state = { now: '08:00', productTime: '07:50', status: 200, faults };
  const tasks: NowcastTask[] = [];
  const api = await listenOnLoopback(
    express()
      .get('/findLastProductByType', (_request, response) => {
        response.status(state.status).json({ lastProducts: [{ time: getTime(state.productTime) }] });
      })
      .post('/downloadProduct', express.json(), ({ body, host }, response) => {
        const fault = state.faults[getRomeClockTime(body.productDate)];
        if (fault === 'slow') state.now = '08:01';
        const key = getProductKey(fault === 'wrongKey' ? 0 : body.productDate);
        response
          .status(fault === 'missing' ? 404 : 200)
          .json({ key, url: `http://${host}/${fault ?? 'valid'}` });
      })
      .get('/:content', (request, response) => response.send(request.params.content)),
  );
  onTestFinished(api.close);

  const context = {
    config: parseConfig({ DATABASE_URL: 'mysql://127.0.0.1/unused', RADAR_API_URL: api.url }),
    clock: { getTime: () => getTime(state.now) },
    logger: createLogger('silent'),
  };
  const service = createRadarService(context, async (task) => {
    tasks.push(task);
    if (task.kind === 'extrapolate') return [];
    if (task.file.toString() === 'corrupt') throw new Error('file is corrupt');
    return [{ time: task.time, width: 1, height: 1, ratesMmH: new Float32Array(1) }];
  });
  await service.refreshSnapshot();

  return {
    state,
    tasks,
    listFrameTimes: () => service.getSnapshot()?.observedFrames.map((frame) => getRomeClockTime(frame.time)),
    refreshWith(changes: Partial<typeof state>) {
      Object.assign(state, changes);
      tasks.length = 0;
      return service.refreshSnapshot();
    },
  };
}

it('loads the past hour at start', async () => {
  const { listFrameTimes } = await startService();
  expect(listFrameTimes()?.join(' ')).toBe(
    '06:50 06:55 07:00 07:05 07:10 07:15 07:20 07:25 07:30 07:35 07:40 07:45 07:50',
  );
});

it('decodes only a new frame, then extrapolates', async () => {
  const { refreshWith, tasks } = await startService();
  await refreshWith({ productTime: '07:55' });
  expect(tasks).toMatchObject([{ kind: 'decode', time: getTime('07:55') }, { kind: 'extrapolate' }]);
});

it('drops the frames that leave the hour', async () => {
  const { refreshWith, listFrameTimes } = await startService();
  await refreshWith({ productTime: '08:00' });
  expect(listFrameTimes()?.[0]).toBe('07:00');
});

it('runs no task without a new frame', async () => {
  const { refreshWith, tasks } = await startService();
  await refreshWith({});
  expect(tasks).toEqual([]);
});

it.each(['missing', 'corrupt', 'wrongKey'] as const)(
  'skips a frame with fault %s until it is repaired',
  async (fault) => {
    const { refreshWith, listFrameTimes } = await startService({ '07:45': fault });
    expect(listFrameTimes()?.slice(-2)).toEqual(['07:40', '07:50']);
    await refreshWith({ faults: {} });
    expect(listFrameTimes()?.slice(-2)).toEqual(['07:45', '07:50']);
  },
);

it('publishes the newest frames when loading is slow', async () => {
  const { listFrameTimes } = await startService({ '07:45': 'slow' });
  expect(listFrameTimes()).toEqual(['07:45', '07:50']);
});

it('never steps backwards', async () => {
  const { refreshWith, listFrameTimes } = await startService();
  await refreshWith({ productTime: '07:20' });
  expect(listFrameTimes()?.at(-1)).toBe('07:50');
});

it.each([
  [{ status: 503 }, 'status 503'],
  [{ productTime: '02:00' }, 'not within the past hour'],
  [{ productTime: '23:00' }, 'not within the past hour'],
])('rejects %o and keeps the frames', async (changes, expectedMessage) => {
  const { refreshWith, listFrameTimes } = await startService();
  await expect(refreshWith(changes)).rejects.toThrow(expectedMessage);
  expect(listFrameTimes()?.at(-1)).toBe('07:50');
});

it('has no snapshot once the newest frame is over an hour old', async () => {
  const { state, listFrameTimes } = await startService();
  state.now = '08:51';
  expect(listFrameTimes()).toBeUndefined();
});
