import type { ForecastPoint } from '@copriti/core/places';
import { MINUTE_MS, toEpochMs } from '@copriti/core/time';
import { useNow } from '@/contexts/NowContext';
import { useCachedQuery } from '@/contexts/useCachedQuery';
import { getNowcastResource } from './nowcastResource';
import { findRainOutlook, type RainOutlook } from './rainOutlook';

/** Showers form and decay so quickly that an older nowcast would give a wrong minute count. */
const NOWCAST_MAX_AGE_MS = 15 * MINUTE_MS;

/** `null` when no rain is near, and when there is no recent nowcast. */
export function useRainOutlook(point: ForecastPoint): RainOutlook | null {
  const now = useNow();
  const { entry } = useCachedQuery(getNowcastResource(point));
  if (!entry || now - toEpochMs(entry.fetchedAt) > NOWCAST_MAX_AGE_MS) return null;
  return findRainOutlook(entry.data, now);
}
