import { findHour, getUpcomingHours, isCacheOld } from '../forecast';
import { getFreshSnow } from './freshSnow';
import { findBestSkiDay, listSkiDays, SKIABLE_ABOVE_DEPTH_M, type SkiDay, type SkiDayInput } from './skiDay';

/** Among several ski areas, the first reason that one of them has describes the group. */
export const NO_SKI_REASONS = ['oldForecast', 'noSuitableDay', 'unknownDepth', 'thinSnow', 'noSnow'] as const;
type NoSkiReason = (typeof NO_SKI_REASONS)[number];

export interface SnowReport {
  /** Of the last 24 hours; `null` when one of them is absent. */
  freshSnowCm: number | null;
  /** Estimated natural snow; `null` when unknown. */
  snowDepthM: number | null;
  skiDays: SkiDay[];
  bestDay: SkiDay | undefined;
  /** Why there is no `bestDay`. */
  noSkiReason: NoSkiReason | null;
}

function getNoSkiReason({ forecast, now }: SkiDayInput): NoSkiReason {
  if (isCacheOld(forecast.fetchedAt, now)) return 'oldForecast';
  const hours = getUpcomingHours(forecast.hours, now);
  const depthsM = hours.flatMap((hour) => hour.snowDepthM ?? []);
  if (depthsM.length === 0) return 'unknownDepth';
  const maxDepthM = Math.max(...depthsM);
  if (maxDepthM > SKIABLE_ABOVE_DEPTH_M) return 'noSuitableDay';
  return maxDepthM > 0 || hours.some((hour) => hour.snowfallCm > 0) ? 'thinSnow' : 'noSnow';
}

export function getSnowReport(input: SkiDayInput): SnowReport {
  const { forecast, now } = input;
  const freshSnow = getFreshSnow(forecast, now);
  const skiDays = listSkiDays(input);
  const bestDay = findBestSkiDay(skiDays);
  return {
    freshSnowCm: freshSnow.isComplete ? freshSnow.amount : null,
    snowDepthM: findHour(forecast.hours, now)?.snowDepthM ?? null,
    skiDays,
    bestDay,
    noSkiReason: bestDay ? null : getNoSkiReason(input),
  };
}
