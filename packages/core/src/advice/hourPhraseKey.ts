import { findMaxBy, findMinBy } from '../collections';
import {
  type Hour,
  isClearHour,
  isFogHour,
  isFrostHour,
  isGaleHour,
  isHeatHour,
  isHeavyRainHour,
  isOvercastHour,
  isSnowHour,
  isStormHour,
  isWindyHour,
} from '../forecast';
import { getRomeHour } from '../time';
import type { HourPhraseKey } from './catalog/hourly';
import { CLOTHING_LEVELS, getClothingLevel } from './clothing';
import { isDryHour, isWetHour } from './rainHours';
import { isWakingHour } from './wakingHours';

/** Wind, heat and frost can last for days: they are named when they start, then once per interval. */
const REMINDER_INTERVAL_HOURS = 3;
const SLEEP_END_HOUR = 5;
const ROUTINE_KEYS_BY_HOUR: Record<number, HourPhraseKey> = {
  8: 'breakfast',
  13: 'lunch',
  20: 'dinner',
  23: 'bedtime',
};

interface HourContext {
  hour: Hour;
  /** Equal to `hour` at the start of the list. */
  previous: Hour;
  /** Equal to `hour` at the end of the list. */
  next: Hour;
  dateHours: readonly Hour[];
}

function getPrecipitationKey({ hour, previous, next }: HourContext): HourPhraseKey {
  if (isStormHour(hour)) return 'storm';
  if (isSnowHour(hour)) return isSnowHour(previous) ? 'snow' : 'snowStarts';
  if (isHeavyRainHour(hour)) return 'heavyRain';
  if (!isWetHour(previous)) return 'rainStarts';
  if (!isWetHour(next)) return 'rainEnds';
  return isWakingHour(getRomeHour(hour.time)) ? 'rain' : 'nightRain';
}

function findRainContextKey({ hour, previous, next }: HourContext): HourPhraseKey | null {
  if (isWetHour(previous)) return isWetHour(next) ? 'betweenRain' : 'afterRain';
  if (isWetHour(next) && isWakingHour(getRomeHour(hour.time))) return 'beforeRain';
  return isDryHour(hour) ? null : 'rainPossible';
}

function findSkyChangeKey({ hour, previous }: HourContext): HourPhraseKey | null {
  if (isFogHour(previous)) return 'fogLifts';
  if (isOvercastHour(hour)) return isOvercastHour(previous) ? null : 'cloudingOver';
  if (hour.isDay) return isOvercastHour(previous) ? 'sunAppears' : null;
  return isClearHour(hour) && !isClearHour(previous) ? 'starsAppear' : null;
}

function findTemperatureExtremeKey({ hour, dateHours }: HourContext): HourPhraseKey | null {
  // At either end of `dateHours` the real extreme can lie outside the list.
  if (hour === dateHours[0] || hour === dateHours.at(-1)) return null;
  if (getClothingLevel(hour.feelsC) >= CLOTHING_LEVELS.cold) {
    return hour === findMinBy(dateHours, ({ tempC }) => tempC) ? 'coldest' : null;
  }
  return hour === findMaxBy(dateHours, ({ tempC }) => tempC) ? 'warmest' : null;
}

function findReminderKey({ hour, previous }: HourContext): HourPhraseKey | null {
  const isDue = (predicate: (hour: Hour) => boolean): boolean =>
    predicate(hour) && (!predicate(previous) || getRomeHour(hour.time) % REMINDER_INTERVAL_HOURS === 0);
  if (isDue(isWindyHour)) return 'wind';
  if (isDue(isHeatHour)) return 'heat';
  return isDue(isFrostHour) ? 'frost' : null;
}

function getSteadyWeatherKey({ hour, previous, next }: HourContext): HourPhraseKey {
  const hourOfDay = getRomeHour(hour.time);
  const routineKey = ROUTINE_KEYS_BY_HOUR[hourOfDay];
  if (routineKey) return routineKey;
  if (hourOfDay < SLEEP_END_HOUR) return 'sleep';
  if (isHeatHour(hour)) return 'heat';
  if (hour.isDay) {
    if (isOvercastHour(hour)) return 'overcast';
    return isClearHour(hour) ? 'sunny' : 'partlyCloudy';
  }
  if (next.isDay) return 'dawn';
  if (previous.isDay) return 'dusk';
  return isClearHour(hour) ? 'clearNight' : 'cloudyNight';
}

export function getHourPhraseKey(context: HourContext): HourPhraseKey {
  if (isWetHour(context.hour)) return getPrecipitationKey(context);
  if (isGaleHour(context.hour)) return 'gale';
  if (isFogHour(context.hour)) return 'fog';
  return (
    findRainContextKey(context) ??
    findSkyChangeKey(context) ??
    findTemperatureExtremeKey(context) ??
    findReminderKey(context) ??
    getSteadyWeatherKey(context)
  );
}
