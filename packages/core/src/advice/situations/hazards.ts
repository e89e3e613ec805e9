import { isFogHour, isFrostHour, isGaleHour, isHeatHour, isSnowHour, isStormHour } from '../../forecast';
import { CLOTHING_LEVELS } from '../clothing';
import { findRunSituation } from './runSituation';
import type { Situation, SituationContext } from './types';

export function findStormSituation(context: SituationContext): Situation | null {
  const situation = findRunSituation(context, isStormHour, {
    night: 'nightStorm',
    later: 'stormLater',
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
