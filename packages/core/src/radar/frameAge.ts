import { type EpochMs, type Instant, MINUTE_MS, toEpochMs } from '../time';

/** The newest frame is normally 7 to 12 minutes old. */
const MAX_FRAME_AGE_MS = 20 * MINUTE_MS;

export function isRadarStale(observedAt: Instant, now: EpochMs): boolean {
  return now - toEpochMs(observedAt) > MAX_FRAME_AGE_MS;
}
