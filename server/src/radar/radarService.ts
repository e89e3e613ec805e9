import { NOWCAST_STEP_COUNT, NOWCAST_STEP_MS } from '@copriti/core/nowcast';
import { type EpochMs, floorInstant, HOUR_MS, SECOND_MS, toIsoInstant } from '@copriti/core/time';
import pLimit from 'p-limit';
import type { ServerContext } from '../feature';
import type { NowcastTask } from '../workers/nowcast';
import { fetchNewestProductTime, fetchProductFile } from './dpc/dpcClient';
import type { RadarFrame } from './extrapolation/types';

const HISTORY_MS = HOUR_MS;
/** Keeps a slow upstream from delaying the newest frames. Older ones wait for the next refresh. */
const MAX_LOAD_DURATION_MS = 30 * SECOND_MS;
/** The newest frame is usually two steps old, and the nowcast is counted from now. */
export const FORECAST_STEP_COUNT = NOWCAST_STEP_COUNT + 2;

export interface RadarSnapshot {
  /** The time of the newest observed frame. */
  observedAt: EpochMs;
  /** Ascending, over the hour that ends at `observedAt`. A frame that was not published is absent. */
  observedFrames: RadarFrame[];
  /** One for each step after `observedAt`; empty while there is only one observed frame. */
  forecastFrames: RadarFrame[];
}

export interface RadarService {
  /** The same object until a frame is added. `null` without a frame of the past hour. */
  getSnapshot: () => RadarSnapshot | null;
  /** Loads the missing frames and extrapolates. Calls run one at a time; a failure keeps the snapshot. */
  refreshSnapshot: () => Promise<void>;
}

export function createRadarService(
  { config, clock, logger }: Pick<ServerContext, 'config' | 'clock' | 'logger'>,
  runTask: (task: NowcastTask) => Promise<RadarFrame[]>,
): RadarService {
  const runExclusively = pLimit(1);
  let snapshot: RadarSnapshot | null = null;

  function getSnapshot(): RadarSnapshot | null {
    return snapshot && clock.getTime() - snapshot.observedAt <= HISTORY_MS ? snapshot : null;
  }

  /** Empty when the frame is absent or unusable; the next refresh requests it again. */
  async function loadFrame(time: EpochMs): Promise<RadarFrame[]> {
    try {
      const file = await fetchProductFile(config.RADAR_API_URL, time);
      return file ? await runTask({ kind: 'decode', time, file }) : [];
    } catch (error) {
      logger.warn({ err: error, frameTime: toIsoInstant(time) }, 'radar frame skipped');
      return [];
    }
  }

  async function loadHistory(endTime: EpochMs, loadedFrames: RadarFrame[]): Promise<RadarFrame[]> {
    const deadline = clock.getTime() + MAX_LOAD_DURATION_MS;
    const frames: RadarFrame[] = [];
    for (let time = endTime; time >= endTime - HISTORY_MS; time -= NOWCAST_STEP_MS) {
      const loadedFrame = loadedFrames.find((frame) => frame.time === time);
      if (loadedFrame) frames.unshift(loadedFrame);
      else if (clock.getTime() < deadline) frames.unshift(...(await loadFrame(time)));
    }
    return frames;
  }

  async function refreshSnapshot(): Promise<void> {
    const productTime = await fetchNewestProductTime(config.RADAR_API_URL);
    if (productTime === null) return;
    const ageMs = clock.getTime() - productTime;
    if (ageMs > HISTORY_MS || ageMs < -NOWCAST_STEP_MS) {
      throw new Error(`Newest radar product time ${toIsoInstant(productTime)} is not within the past hour`);
    }

    const loadedFrames = snapshot?.observedFrames ?? [];
    const endTime = Math.max(floorInstant(productTime, NOWCAST_STEP_MS), snapshot?.observedAt ?? 0);
    const frames = await loadHistory(endTime, loadedFrames);
    if (frames.every((frame) => loadedFrames.includes(frame))) return;

    const forecastFrames =
      frames.length > 1 ? await runTask({ kind: 'extrapolate', frames, stepCount: FORECAST_STEP_COUNT }) : [];
    snapshot = { observedAt: frames.at(-1)!.time, observedFrames: frames, forecastFrames };
    logger.info(
      { observedAt: toIsoInstant(snapshot.observedAt), frameCount: frames.length },
      'radar updated',
    );
  }

  return { getSnapshot, refreshSnapshot: () => runExclusively(refreshSnapshot) };
}
