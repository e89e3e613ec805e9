import { getSkyCondition, isSnowCode, isStormCode } from './skyCondition';
import type { Hour } from './types';

export const WINDY_MIN_GUST_KMH = 40;
export const GALE_MIN_GUST_KMH = 60;
const HEAT_MIN_FEELS_C = 35;
const FROST_MAX_TEMP_C = 0;

export function isStormHour(hour: Hour): boolean {
  return isStormCode(hour.weatherCode);
}

export function isSnowHour(hour: Hour): boolean {
  return isSnowCode(hour.weatherCode);
}

export function isHeavyRainHour(hour: Hour): boolean {
  return getSkyCondition(hour.weatherCode) === 'heavyRain';
}

export function isFogHour(hour: Hour): boolean {
  return getSkyCondition(hour.weatherCode) === 'fog';
}

export function isClearHour(hour: Hour): boolean {
  return getSkyCondition(hour.weatherCode) === 'clear';
}

/** Includes fog and precipitation. */
export function isOvercastHour(hour: Hour): boolean {
  return !isClearHour(hour) && getSkyCondition(hour.weatherCode) !== 'partlyCloudy';
}

export function isWindyHour(hour: Hour): boolean {
  return hour.gustKmh >= WINDY_MIN_GUST_KMH;
}

export function isGaleHour(hour: Hour): boolean {
  return hour.gustKmh >= GALE_MIN_GUST_KMH;
}

export function isHazardousHour(hour: Hour): boolean {
  return isStormHour(hour) || isGaleHour(hour);
}

export function isHeatHour(hour: Hour): boolean {
  return hour.feelsC >= HEAT_MIN_FEELS_C;
}

export function isFrostHour(hour: Hour): boolean {
  return hour.tempC <= FROST_MAX_TEMP_C;
}
