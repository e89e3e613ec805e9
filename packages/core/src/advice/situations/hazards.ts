import {
  type Hour,
  isFogHour,
  isFrostHour,
  isGaleHour,
  isHeatHour,
  isSnowHour,
  isStormHour,
} from '../../forecast';
import { CLOTHING_LEVELS } from '../clothing';
import { isUmbrellaHour } from '../rainHours';
import { findRunSituation } from './runSituation';
import type { Situation, SituationContext } from './types';

/** With less notice, the rain is part of the storm. */
const RAIN_BEFORE_STORM_MIN_HOUR_COUNT = 2;

function isStormAfterRain(hours: readonly Hour[]): boolean {
  const rainIndex = hours.findIndex((hour) => isUmbrellaHour(hour) && !isSnowHour(hour));
  return rainIndex >= 0 && hours.findIndex(isStormHour) - rainIndex >= RAIN_BEFORE_STORM_MIN_HOUR_COUNT;
}

export function findStormSituation(context: SituationContext): Situation | null {
  const situation = findRunSituation(context, isStormHour, {
    night: 'nightStorm',
    later: isStormAfterRain(context.hours) ? 'stormAfterRain' : 'stormLater',
    ongoing: 'stormNow',
  });
  return situation && { ...situation, isWarning: true };
}

export function findSnowSituation(context: SituationContext): Situation | null {
  return findRunSituation(context, isSnowHour, {
    night: 'nightSnow',
    later: 'snowLater',
    ongoing: 'snowNow',
  });
}

export function findGaleSituation({ hours, dayPeriod }: SituationContext): Situation | null {
  if (!hours.some(isGaleHour)) return null;
  return {
    sentenceKey: dayPeriod === 'night' ? 'nightGale' : 'gale',
    parameters: { gustKmh: Math.max(...hours.map((hour) => hour.gustKmh)) },
    isWarning: true,
  };
}

export function findWindSituation({
  hours,
  dayPeriod,
  needsWindproof,
  clothingLevel,
}: SituationContext): Situation | null {
  if (!needsWindproof) return null;
  if (dayPeriod === 'night') return { sentenceKey: 'nightWind' };
  return {
    sentenceKey: clothingLevel === CLOTHING_LEVELS.hot || hours.some(isHeatHour) ? 'hotWind' : 'wind',
  };
}

export function findHeatSituation({ hours, dayPeriod }: SituationContext): Situation | null {
  if (!hours.some(isHeatHour)) return null;
  if (dayPeriod === 'night') return { sentenceKey: 'nightHeat' };
  return { sentenceKey: dayPeriod === 'evening' ? 'eveningHeat' : 'heat' };
}

export function findFrostSituation(context: SituationContext): Situation | null {
  return findRunSituation(context, isFrostHour, {
    night: 'nightFrost',
    later: 'frostLater',
    ongoing: 'frost',
    ending: 'frostUntil',
  });
}

export function findFogSituation(context: SituationContext): Situation | null {
  return findRunSituation(context, isFogHour, {
    night: 'nightFog',
    later: 'fogLater',
    ongoing: 'fog',
    ending: 'fogUntil',
  });
}
