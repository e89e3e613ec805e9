import { type EpochMs, MINUTE_MS, toEpochMs } from '../time';
import { type ImminentRain, NOWCAST_RANGE_MS, type RainPeriod } from './types';

export interface RadarConditions {
  now: EpochMs;
  /** Omit it for text that is read later: the sentence then has no minute count. */
  imminentRain?: ImminentRain | null;
  /** The radar's current or next rain, which can start later than `imminentRain` would. */
  radarRainPeriod?: RainPeriod | null;
}

/** Whether the radar expects rain at any time from `start` until `end`. */
export function hasRadarRain(
  { now, imminentRain, radarRainPeriod }: RadarConditions,
  start: EpochMs,
  end: EpochMs,
): boolean {
  const isOverlapping = (rainStart: EpochMs, rainEnd: EpochMs | null): boolean =>
    rainStart < end && (rainEnd ?? now + NOWCAST_RANGE_MS) > start;

  if (radarRainPeriod) {
    const rainEnd = radarRainPeriod.end === null ? null : toEpochMs(radarRainPeriod.end);
    return isOverlapping(toEpochMs(radarRainPeriod.start), rainEnd);
  }
  if (!imminentRain) return false;

  const { minutesUntilStart, durationMinutes } = imminentRain;
  const rainStart = now + minutesUntilStart * MINUTE_MS;
  return isOverlapping(rainStart, durationMinutes === null ? null : rainStart + durationMinutes * MINUTE_MS);
}
