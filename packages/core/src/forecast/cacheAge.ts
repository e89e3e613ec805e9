import { DAY_MS, type EpochMs, HOUR_MS, type Instant, toEpochMs } from '../time';

const CACHE_OLD_AFTER_MS = 12 * HOUR_MS;
export const CACHE_EXPIRED_AFTER_MS = 7 * DAY_MS;

export function isCacheOld(fetchedAt: Instant, now: EpochMs): boolean {
  return now - toEpochMs(fetchedAt) > CACHE_OLD_AFTER_MS;
}

export function isCacheExpired(fetchedAt: Instant, now: EpochMs): boolean {
  return now - toEpochMs(fetchedAt) > CACHE_EXPIRED_AFTER_MS;
}
