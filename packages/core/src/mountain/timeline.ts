import { isWetHour } from '../advice';
import { findHour, isHazardousHour } from '../forecast';
import { type EpochMs, floorInstant, HOUR_MS, toEpochMs } from '../time';
import { RETURN_MARGIN_MS } from './conditions';
import type { Outing } from './types';

/** `margin` follows the return time. `unavailable` is past, absent, after the margin or ruled out by the verdict. */
export type TimelineStatus = 'suitable' | 'wet' | 'margin' | 'dangerous' | 'unavailable';

interface TimelineHour {
  time: EpochMs;
  status: TimelineStatus;
}

function getTimelineStatus({ hours, returnTime, verdict }: Outing, time: EpochMs): TimelineStatus {
  const hour = findHour(hours, time);
  if (!hour) return 'unavailable';
  if (isHazardousHour(hour)) return 'dangerous';
  if (isWetHour(hour)) return 'wet';
  if (verdict === 'no' || verdict === 'unknown') return 'unavailable';
  if (time + HOUR_MS <= returnTime) return 'suitable';
  return time < returnTime + RETURN_MARGIN_MS ? 'margin' : 'unavailable';
}

/** Every hour from that of sunrise to that of sunset. */
export function getTimeline(outing: Outing): TimelineHour[] {
  const start = floorInstant(outing.day.sunrise, HOUR_MS);
  const hourCount = Math.ceil((toEpochMs(outing.day.sunset) - start) / HOUR_MS);
  return Array.from({ length: hourCount }, (_, index) => {
    const time = start + index * HOUR_MS;
    return { time, status: getTimelineStatus(outing, time) };
  });
}
