import {
  type Day,
  type Forecast,
  getHoursOfDate,
  getSkyCondition,
  getUpcomingDays,
  type Hour,
  isFrostHour,
  isGaleHour,
  isHeatHour,
  type SkyCondition,
} from '../forecast';
import type { Locale } from '../locale';
import { getVariantIndex, renderSentence } from '../sentences';
import { type EpochMs, getRomeHour } from '../time';
import { type DaySentenceKey, WEEK_CATALOG } from './catalog/week';
import { type ClothingLevel, getClothingLevel } from './clothing';
import { isRainPossible, isUmbrellaHour, isWetHour, UMBRELLA_MIN_PRECIP_PROB } from './rainHours';
import { getReliability } from './reliability';
import { AFTERNOON_START_HOUR, EVENING_START_HOUR, getWakingHours } from './wakingHours';

const ALL_DAY_MIN_HOUR_COUNT = 11;

const LOW_RELIABILITY_KEYS: Record<SkyCondition, DaySentenceKey> = {
  clear: 'uncertainSun',
  partlyCloudy: 'uncertainClouds',
  overcast: 'uncertainClouds',
  fog: 'uncertainClouds',
  drizzle: 'uncertainRain',
  rain: 'uncertainRain',
  heavyRain: 'uncertainRain',
  snow: 'uncertainSnow',
  storm: 'uncertainStorm',
};

const SUNNY_KEYS_BY_LEVEL: Record<ClothingLevel, DaySentenceKey> = {
  1: 'sunnyHot',
  2: 'sunny',
  3: 'sunny',
  4: 'sunnyCold',
  5: 'sunnyCold',
};

function findRainTimingKey(wakingHours: readonly Hour[]): DaySentenceKey | null {
  const rainHoursOfDay = wakingHours.filter(isUmbrellaHour).map((hour) => getRomeHour(hour.time));
  if (rainHoursOfDay.length === 0) return null;
  if (rainHoursOfDay.length >= ALL_DAY_MIN_HOUR_COUNT) return 'rainAllDay';
  if (Math.max(...rainHoursOfDay) <= AFTERNOON_START_HOUR) return 'rainMorning';
  const firstRainHour = Math.min(...rainHoursOfDay);
  if (firstRainHour >= EVENING_START_HOUR) return 'rainEvening';
  return firstRainHour >= AFTERNOON_START_HOUR ? 'rainAfternoon' : 'rain';
}

function getReliableDayKey(day: Day, dateHours: readonly Hour[]): DaySentenceKey {
  const condition = getSkyCondition(day.weatherCodeDom);
  if (condition === 'snow') return condition;

  const wakingHours = getWakingHours(dateHours, day.date);
  const isDryWhileAwake = !wakingHours.some((hour) => isWetHour(hour) || isRainPossible(hour));
  if (!isDryWhileAwake && (condition === 'storm' || condition === 'heavyRain')) return condition;
  const rainTimingKey = findRainTimingKey(wakingHours);
  if (rainTimingKey) return rainTimingKey;
  if (dateHours.some(isGaleHour)) return 'gale';
  if (isDryWhileAwake && dateHours.some(isUmbrellaHour)) return 'rainNight';
  if (condition === 'rain' || condition === 'drizzle' || day.precipProbMax >= UMBRELLA_MIN_PRECIP_PROB)
    return 'rainPossible';
  if (dateHours.some(isHeatHour)) return 'heat';
  if (condition !== 'clear') return condition;
  return dateHours.some(isFrostHour) ? 'sunnyFrost' : SUNNY_KEYS_BY_LEVEL[getClothingLevel(day.maxC)];
}

function getUnreliableDayKey(day: Day): DaySentenceKey {
  const key = LOW_RELIABILITY_KEYS[getSkyCondition(day.weatherCodeDom)];
  const isDryKey = key === 'uncertainSun' || key === 'uncertainClouds';
  return isDryKey && day.precipProbMax >= UMBRELLA_MIN_PRECIP_PROB ? 'uncertainRain' : key;
}

/** One sentence for each day of `getUpcomingDays(forecast, now)`. */
export function getDaySentences(forecast: Forecast, placeId: string, now: EpochMs, locale: Locale): string[] {
  return getUpcomingDays(forecast, now).map((day) => {
    const sentenceKey =
      getReliability(day, now) === 'low'
        ? getUnreliableDayKey(day)
        : getReliableDayKey(day, getHoursOfDate(forecast.hours, day.date));
    const variantIndex = getVariantIndex(day.date, placeId);
    return renderSentence(WEEK_CATALOG, { sentenceKey, parameters: {}, variantIndex }, locale);
  });
}
