import { getPrecipitationKind, type PrecipitationKind } from '@copriti/core/advice';
import type { Hour } from '@copriti/core/forecast';
import { hasRadarRain, type RadarConditions } from '@copriti/core/nowcast';
import { type EpochMs, HOUR_MS, toEpochMs } from '@copriti/core/time';
import { getRadarConditions, type RainOutlook } from './rainOutlook';

const WEATHER_CODES: Record<PrecipitationKind, number> = { rain: 63, heavyRain: 65, snow: 73, storm: 95 };

export function isRadarRainHour({ time }: Hour, radar: RadarConditions): boolean {
  return hasRadarRain(radar, toEpochMs(time), toEpochMs(time) + HOUR_MS);
}

/** `hour` with a precipitation code when the radar shows rain in it; the current hour only once it has begun. */
export function applyRadarSky(hour: Hour, outlook: RainOutlook | null, now: EpochMs): Hour {
  if (!outlook || !isRadarRainHour(hour, getRadarConditions(outlook, now))) return hour;
  if (toEpochMs(hour.time) <= now && now < toEpochMs(outlook.start)) return hour;
  return { ...hour, weatherCode: WEATHER_CODES[getPrecipitationKind(outlook, hour)] };
}
