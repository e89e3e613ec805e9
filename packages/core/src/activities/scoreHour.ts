import { findSevereAlert } from '../alerts';
import { findDay, type Hour, isFogHour, isGaleHour, isSnowHour, isStormHour } from '../forecast';
import { hasRadarRain } from '../nowcast';
import { SKIABLE_ABOVE_DEPTH_M } from '../snow';
import { getRomeDate, HOUR_MS, toEpochMs } from '../time';
import type { ActivityRules } from './activities';
import { type ActivityConditions, type ScoredHour, WEATHER_FAILURES, type WeatherFailure } from './types';

/** Exclusive limits. The sun shows through more cloud than the stars do. */
const CLEAR_NIGHT_CLOUD_LIMIT_PCT = 30;
export const CLEAR_DAY_CLOUD_LIMIT_PCT = 60;

function isPastHour(hour: Hour, rules: ActivityRules, { forecast, now }: ActivityConditions): boolean {
  if (toEpochMs(hour.time) + HOUR_MS <= now) return true;
  const day = rules.window === 'sunset' ? findDay(forecast, getRomeDate(hour.time)) : undefined;
  return day !== undefined && toEpochMs(day.sunset) <= now;
}

/** Checks `hour` against every rule. The weather of a past hour is not examined. */
export function scoreHour(hour: Hour, rules: ActivityRules, conditions: ActivityConditions): ScoredHour {
  if (isPastHour(hour, rules, conditions)) return { hour, failures: ['past'] };

  const { needsClearSky = false, needsSnow = false } = rules;
  const start = toEpochMs(hour.time);
  const end = start + HOUR_MS;
  const isWet = hour.precipProb > rules.maxPrecipProb || hasRadarRain(conditions, start, end);
  const cloudLimitPct = rules.needsDark ? CLEAR_NIGHT_CLOUD_LIMIT_PCT : CLEAR_DAY_CLOUD_LIMIT_PCT;
  const isFailing: Record<WeatherFailure, boolean> = {
    alert: findSevereAlert(conditions.alerts ?? [], start, end) !== undefined,
    noSnow: needsSnow && hour.snowDepthM !== null && hour.snowDepthM <= SKIABLE_ABOVE_DEPTH_M,
    unknownSnow: needsSnow && hour.snowDepthM === null,
    storm: isStormHour(hour),
    snowfall: isWet && isSnowHour(hour),
    rain: isWet && !isSnowHour(hour),
    wind: hour.windKmh > rules.maxWind || isGaleHour(hour),
    fog: !rules.allowsFog && isFogHour(hour),
    cold: hour.tempC < rules.minTemp,
    heat: hour.tempC > rules.maxTemp,
    cloud: needsClearSky && hour.cloudPct >= cloudLimitPct,
  };
  return { hour, failures: WEATHER_FAILURES.filter((failure) => isFailing[failure]) };
}
