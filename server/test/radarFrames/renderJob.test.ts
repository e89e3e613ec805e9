import { NOWCAST_STEP_MS } from '@copriti/core/nowcast';
import { getTestTime } from '@copriti/core/testing';
import { type ClockTime, getRomeClockTime } from '@copriti/core/time';
import { expect, it, vi } from 'vitest';
import type { RadarSnapshot } from '../../src/radar/radarService';
import { createFrameRepository } from '../../src/radarFrames/frameRepository';
import { createRenderJob } from '../../src/radarFrames/renderJob';
import { runJob } from '../support/runJob';
import { startTestServer } from '../support/testServer';

/** Observations at `clockTimes` and two forecast frames. */
function createSnapshot(clockTimes: ClockTime[]): RadarSnapshot {
  const createFrame = (time: number) => ({ time, width: 1, height: 1, ratesMmH: Float32Array.of(0) });
  const observedFrames = clockTimes.map((clockTime) => createFrame(getTestTime(clockTime)));
  const observedAt = observedFrames.at(-1)!.time;
  const forecastFrames = [1, 2].map((step) => createFrame(observedAt + step * NOWCAST_STEP_MS));
  return { observedAt, observedFrames, forecastFrames };
}

async function createFixture() {
  const repository = createFrameRepository((await startTestServer()).database);
  let imageCount = 0;
  const renderImage = vi.fn(() => Promise.resolve(Uint8Array.of(imageCount++)));
  return {
    repository,
    renderImage,
    /** Each call stands for another replica. */
    runJob: (...clockTimes: ClockTime[]) =>
      runJob(createRenderJob({ getSnapshot: () => createSnapshot(clockTimes) }, repository, renderImage)),
    listFrames: async () => repository.listFrames((await repository.getNewestObservationTime())!),
  };
}

it('renders only the new observation and its forecast', async () => {
  const { runJob, renderImage, listFrames } = await createFixture();
  await runJob('07:45', '07:50');
  renderImage.mockClear();
  await runJob('07:45', '07:50', '07:55');

  expect(renderImage).toHaveBeenCalledTimes(3);
  expect((await listFrames()).map((frame) => getRomeClockTime(frame.time)).join()).toBe(
    '07:45,07:50,07:55,08:00,08:05',
  );
});

it('adds an observation that was published late', async () => {
  const { runJob, listFrames } = await createFixture();
  await runJob('07:40', '07:50');
  await runJob('07:40', '07:45', '07:50');
  expect((await listFrames())[1]).toMatchObject({ time: getTestTime('07:45') });
});

it('renders each frame once when replicas run concurrently', async () => {
  const { runJob, renderImage } = await createFixture();
  await Promise.all([runJob('07:50'), runJob('07:50'), runJob('07:50')]);
  expect(renderImage).toHaveBeenCalledTimes(3);
});

it('lets another replica render a snapshot that failed halfway', async () => {
  const { runJob, renderImage, repository, listFrames } = await createFixture();
  renderImage.mockResolvedValueOnce(Uint8Array.of(0)).mockRejectedValueOnce(new Error('Worker exited'));
  await expect(runJob('07:50')).rejects.toThrow('Worker exited');
  expect(await repository.getNewestObservationTime()).toBeNull();

  await runJob('07:50');
  expect(await listFrames()).toHaveLength(3);
});

it('keeps a superseded image for 90 minutes', async () => {
  const { runJob, repository, listFrames } = await createFixture();
  await runJob('07:00');
  const { imageHash } = (await listFrames()).at(-1)!;

  await runJob('08:30');
  expect(await repository.readImage(imageHash)).toEqual(Buffer.of(2));
  await runJob('08:35');
  expect(await repository.readImage(imageHash)).toBeNull();
});
