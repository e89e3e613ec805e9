import { type AlertPeriod, findSevereAlert } from '../alerts';
import { findMinBy, sumBy } from '../collections';
import { type Day, type Forecast, getUpcomingDays, isCacheOld, sumHours } from '../forecast';
import { getOutingConditions, type OutingConditions } from '../mountain';
import { addDays, countDaysBetween, type EpochMs, getRomeInstant, toEpochMs } from '../time';

export const SKIABLE_ABOVE_DEPTH_M = 0.3;
const FRESH_MIN_SNOWFALL_CM = 5;
const SUNNY_BELOW_CLOUD_PCT = 40;
const CALM_BELOW_WIND_KMH = 30;
const LATEST_START_TIME = '13:00';

export interface SkiDayInput {
  forecast: Forecast;
  now: EpochMs;
  alerts: readonly AlertPeriod[];
}

export interface SkiDay {
  day: Day;
  /** Why the day cannot be the best one. */
  exclusion: 'severeAlert' | 'dangerousWind' | 'storm' | 'unknown' | 'thinSnow' | 'tooLate' | null;
  /** At least 5 cm fell on the previous date. */
  hasFreshSnow: boolean;
  isSunnyAndCalm: boolean;
  cloudPct: number;
}

function findExclusion(
  conditions: OutingConditions,
  { forecast, now, alerts }: SkiDayInput,
): SkiDay['exclusion'] {
  const { day, start, trail } = conditions;
  if (findSevereAlert(alerts, start, toEpochMs(day.sunset))) return 'severeAlert';
  if (conditions.dangerousWindOnset !== null) return 'dangerousWind';
  if (conditions.returnReason === 'storm') return 'storm';
  if (isCacheOld(forecast.fetchedAt, now) || !conditions.isComplete || trail.snowDepthM === null)
    return 'unknown';
  if (trail.snowDepthM <= SKIABLE_ABOVE_DEPTH_M) return 'thinSnow';
  return now > getRomeInstant(day.date, LATEST_START_TIME) ? 'tooLate' : null;
}

/** Each upcoming day, judged on the daylight hours that are left. */
export function listSkiDays(input: SkiDayInput): SkiDay[] {
  const { forecast, now } = input;

  return getUpcomingDays(forecast, now).flatMap((day) => {
    const conditions = getOutingConditions(forecast, day.date, now);
    if (!conditions) return [];

    const { hours } = conditions;
    const cloudPct = sumBy(hours, (hour) => hour.cloudPct) / hours.length;
    const previousSnowfall = sumHours(
      forecast.hours,
      'snowfallCm',
      getRomeInstant(addDays(day.date, -1), '00:00'),
      getRomeInstant(day.date, '00:00'),
    );
    return {
      day,
      exclusion: findExclusion(conditions, input),
      hasFreshSnow: previousSnowfall.amount >= FRESH_MIN_SNOWFALL_CM,
      isSunnyAndCalm:
        cloudPct < SUNNY_BELOW_CLOUD_PCT && hours.every((hour) => hour.windKmh < CALM_BELOW_WIND_KMH),
      cloudPct,
    };
  });
}

function getSkiScore({ hasFreshSnow, isSunnyAndCalm }: SkiDay): number {
  return Number(hasFreshSnow) + Number(isSunnyAndCalm);
}

/** The highest score; on a tie, the least cloud, then the earliest. */
export function findBestSkiDay(skiDays: readonly SkiDay[]): SkiDay | undefined {
  const candidates = skiDays
    .filter(({ exclusion }) => exclusion === null)
    .sort((first, second) => countDaysBetween(second.day.date, first.day.date));
  const maxScore = Math.max(...candidates.map(getSkiScore));
  return findMinBy(
    candidates.filter((skiDay) => getSkiScore(skiDay) === maxScore),
    (skiDay) => skiDay.cloudPct,
  );
}

export function getSkiDayQuality({
  hasFreshSnow,
  isSunnyAndCalm,
}: SkiDay): 'freshAndSunny' | 'fresh' | 'sunny' | 'skiable' {
  if (hasFreshSnow) return isSunnyAndCalm ? 'freshAndSunny' : 'fresh';
  return isSunnyAndCalm ? 'sunny' : 'skiable';
}

export function isHazardousSkiDay({ exclusion }: SkiDay): boolean {
  return exclusion === 'severeAlert' || exclusion === 'dangerousWind' || exclusion === 'storm';
}
