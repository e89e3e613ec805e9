import { type Day, findHour, type Hour, type HourTotal, sumHours } from '../forecast';
import { type EpochMs, HOUR_MS } from '../time';

const ICY_BELOW_MIN_C = 0;
const ICY_LOOKBACK_MS = 48 * HOUR_MS;
const SNOWY_ABOVE_DEPTH_M = 0.05;
const WET_ABOVE_PRECIP_MM = 2;
const WET_LOOKBACK_MS = 24 * HOUR_MS;

/** In order of precedence. */
const TRAIL_HAZARDS = ['icy', 'snowy', 'wet'] as const;
type TrailHazard = (typeof TRAIL_HAZARDS)[number];

export interface Trail {
  /** `null` for a hazard that the forecast can neither confirm nor rule out. */
  hazards: Record<TrailHazard, boolean | null>;
  /** Of the preceding 24 hours, in millimetres. */
  precipitation: HourTotal;
  snowDepthM: number | null;
}

function exceedsThreshold({ amount, isComplete }: HourTotal, threshold: number): boolean | null {
  if (amount > threshold) return true;
  return isComplete ? false : null;
}

/** The trail at `time`, a whole hour of `day`. */
export function getTrail(hours: readonly Hour[], day: Day, time: EpochMs): Trail {
  const precipitation = sumHours(hours, 'precipMm', time - WET_LOOKBACK_MS, time);
  const snowDepthM = findHour(hours, time)?.snowDepthM ?? null;
  const hazards = {
    icy:
      day.minC < ICY_BELOW_MIN_C &&
      exceedsThreshold(sumHours(hours, 'precipMm', time - ICY_LOOKBACK_MS, time), 0),
    snowy: snowDepthM === null ? null : snowDepthM > SNOWY_ABOVE_DEPTH_M,
    wet: exceedsThreshold(precipitation, WET_ABOVE_PRECIP_MM),
  };
  return { hazards, precipitation, snowDepthM };
}

export function hasUnknownHazard({ hazards }: Trail): boolean {
  return Object.values(hazards).includes(null);
}

export function getTrailCondition(trail: Trail): TrailHazard | 'dry' | 'unknown' {
  return (
    TRAIL_HAZARDS.find((hazard) => trail.hazards[hazard]) ?? (hasUnknownHazard(trail) ? 'unknown' : 'dry')
  );
}
