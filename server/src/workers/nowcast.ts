import type { EpochMs } from '@copriti/core/time';
import { move, transferableSymbol, valueSymbol } from 'piscina';
import { decodeRainRates } from '../radar/dpc/decodeRainRates';
import { computeNowcast, type RadarFrame } from '../radar/extrapolation/computeNowcast';
import { RADAR_GRID } from '../radar/radarGrid';

export type NowcastTask =
  | { kind: 'decode'; time: EpochMs; file: Uint8Array }
  | { kind: 'extrapolate'; frames: RadarFrame[]; stepCount: number };

function transferFrames(frames: RadarFrame[]): unknown {
  const buffers = new Set(frames.map((frame) => frame.ratesMmH.buffer));
  return move({ [transferableSymbol]: [...buffers], [valueSymbol]: frames });
}

/** The caller receives a `RadarFrame[]` without a copy: a decoded frame is shared, a forecast is transferred. */
export default async function runNowcastTask(task: NowcastTask): Promise<unknown> {
  if (task.kind === 'extrapolate') return transferFrames(computeNowcast(task.frames, task.stepCount));

  const { width, height } = RADAR_GRID;
  return [
    { time: task.time, width, height, ratesMmH: await decodeRainRates(task.file) },
  ] satisfies RadarFrame[];
}
