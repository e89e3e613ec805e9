import { type Hour, isClearHour, isOvercastHour } from '../../forecast';
import type { AdviceSentenceKey } from '../catalog/today';
import { CLOTHING_LEVELS, type ClothingLevel } from '../clothing';
import type { Situation, SituationContext } from './types';

const PREVAILING_MIN_SHARE = 0.6;
const SKY_CHANGE_MIN_HOUR_COUNT = 3;
const HOT_DAY_MIN_FEELS_C = 30;

type KeysByLevel = Record<ClothingLevel, AdviceSentenceKey>;

const SUNNY_KEYS: KeysByLevel = {
  1: 'sunnyHot',
  2: 'sunnyWarm',
  3: 'sunnyMild',
  4: 'sunnyCold',
  5: 'sunnyCold',
};
const EVENING_KEYS: KeysByLevel = {
  1: 'eveningWarm',
  2: 'eveningWarm',
  3: 'eveningMild',
  4: 'eveningCold',
  5: 'eveningCold',
};

function isPrevailingInDaylight(hours: readonly Hour[], predicate: (hour: Hour) => boolean): boolean {
  const daylightHours = hours.filter((hour) => hour.isDay);
  return daylightHours.filter(predicate).length > daylightHours.length * PREVAILING_MIN_SHARE;
}

export function isMostlySunny(hours: readonly Hour[]): boolean {
  return isPrevailingInDaylight(hours, isClearHour);
}

/** The clothing level follows the coolest hour, so it does not reveal a hot afternoon. */
export function isHotDay(hours: readonly Hour[]): boolean {
  return hours.some((hour) => hour.feelsC >= HOT_DAY_MIN_FEELS_C);
}

/** A single change to or from overcast that lasts until sunset. */
function findSkyChangeSituation({ hours }: SituationContext): Situation | null {
  const daylightHours = hours.filter((hour) => hour.isDay);
  const overcastFlags = daylightHours.map(isOvercastHour);
  const [changeHour, nextChangeHour] = daylightHours.filter(
    (_hour, index) => index > 0 && overcastFlags[index] !== overcastFlags[index - 1],
  );
  if (!changeHour || nextChangeHour) return null;
  if (daylightHours.length - daylightHours.indexOf(changeHour) < SKY_CHANGE_MIN_HOUR_COUNT) return null;
  return {
    sentenceKey: isOvercastHour(changeHour) ? 'cloudingLater' : 'clearingLater',
    parameters: { start: changeHour.time },
  };
}

function getNightSkyKey({ hours }: SituationContext): AdviceSentenceKey {
  if (isMostlySunny(hours)) return 'nightSunny';
  return isPrevailingInDaylight(hours, isOvercastHour) ? 'nightOvercast' : 'nightPartlyCloudy';
}

function getDaytimeSkyKey({ hours, clothingLevel }: SituationContext): AdviceSentenceKey {
  if (isMostlySunny(hours)) return isHotDay(hours) ? 'sunnyHot' : SUNNY_KEYS[clothingLevel];
  const isCold = clothingLevel >= CLOTHING_LEVELS.cold;
  if (isPrevailingInDaylight(hours, isOvercastHour)) return isCold ? 'overcastCold' : 'overcast';
  return isCold ? 'partlyCloudyCold' : 'partlyCloudy';
}

export function getSkySituation(context: SituationContext): Situation {
  if (context.dayPeriod === 'night') return { sentenceKey: getNightSkyKey(context) };
  if (context.dayPeriod === 'evening') return { sentenceKey: EVENING_KEYS[context.clothingLevel] };
  return findSkyChangeSituation(context) ?? { sentenceKey: getDaytimeSkyKey(context) };
}
