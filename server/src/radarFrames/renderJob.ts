import { MINUTE_MS, SECOND_MS } from '@copriti/core/time';
import type { Job } from '../jobs/jobRunner';
import type { RadarService, RadarSnapshot } from '../radar/radarService';
import type { FrameKey, FrameRepository, RenderedFrame } from './frameRepository';

/** A run without a new snapshot only compares two references. */
const RENDER_INTERVAL_MS = 5 * SECOND_MS;
/** The listed hour, and the time for which a client can still hold an earlier list. */
const RETENTION_MS = 90 * MINUTE_MS;

export function createRenderJob(
  radarService: Pick<RadarService, 'getSnapshot'>,
  repository: FrameRepository,
  renderImage: (ratesMmH: Float32Array) => Promise<Uint8Array>,
): Job {
  let storedSnapshot: RadarSnapshot | null = null;

  async function storeSnapshot(snapshot: RadarSnapshot): Promise<void> {
    const frames = [
      ...snapshot.observedFrames.map((frame) => ({ ...frame, observedAt: frame.time })),
      ...snapshot.forecastFrames.map((frame) => ({ ...frame, observedAt: snapshot.observedAt })),
    ];
    const storedFrames = await repository.listFrames(snapshot.observedAt);
    const isMissing = ({ time }: FrameKey): boolean => !storedFrames.some((frame) => frame.time === time);

    const renderedFrames: RenderedFrame[] = [];
    // One frame at a time, because copying all the rates to the worker at once would block the event loop.
    for (const { observedAt, time, ratesMmH } of frames.filter(isMissing)) {
      renderedFrames.push({ observedAt, time, image: await renderImage(ratesMmH) });
    }
    if (renderedFrames.length > 0) await repository.insertFrames(renderedFrames);
    await repository.deleteObservedBefore(snapshot.observedAt - RETENTION_MS);
    storedSnapshot = snapshot;
  }

  return {
    name: 'renderRadarFrames',
    intervalMs: RENDER_INTERVAL_MS,
    async run() {
      const snapshot = radarService.getSnapshot();
      if (!snapshot || snapshot === storedSnapshot) return;
      await repository.runWithRenderLock(() => storeSnapshot(snapshot));
    },
  };
}
