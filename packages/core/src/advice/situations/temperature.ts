import { findMaxBy, findMinBy, sumBy } from '../../collections';
import { findHour } from '../../forecast';
import { DAY_MS, toEpochMs } from '../../time';
import type { AdviceSentenceKey } from '../catalog/today';
import { CLOTHING_LEVELS, getClothingHours } from '../clothing';
import { isHotDay, isMostlySunny } from './sky';
import type { Situation, SituationContext } from './types';

const NOTABLE_MIN_CHANGE_C = 4;

/** The mean difference from the same hours a day earlier; `null` when any of those is absent. */
function getTemperatureChangeC({ hours, forecast }: SituationContext): number | null {
  const changesC = hours.flatMap((hour) => {
    const earlierHour = findHour(forecast.hours, toEpochMs(hour.time) - DAY_MS);
    return earlierHour ? [hour.tempC - earlierHour.tempC] : [];
  });
  return changesC.length === hours.length ? sumBy(changesC, (changeC) => changeC) / hours.length : null;
}

function getTemperatureChangeKey(
  { hours, dayPeriod, clothingLevel }: SituationContext,
  changeC: number,
): AdviceSentenceKey {
  if (dayPeriod === 'night') return changeC > 0 ? 'nightWarmer' : 'nightColder';
  if (clothingLevel <= CLOTHING_LEVELS.warm) return changeC > 0 ? 'hotter' : 'cooler';
  if (changeC > 0) return 'milder';
  return dayPeriod !== 'evening' && isMostlySunny(hours) ? 'colderSunny' : 'colder';
}

export function findTemperatureChangeSituation(context: SituationContext): Situation | null {
  const changeC = getTemperatureChangeC(context);
  if (changeC === null || Math.abs(changeC) < NOTABLE_MIN_CHANGE_C) return null;
  // A drop is no relief on a day that stays hot.
  if (changeC < 0 && isHotDay(context.hours)) return null;
  return {
    sentenceKey: getTemperatureChangeKey(context, changeC),
    parameters: { changeC: Math.abs(changeC) },
  };
}

export function findLayersSituation({ hours, dayPeriod, needsLayers }: SituationContext): Situation | null {
  if (!needsLayers || dayPeriod === 'night') return null;
  const clothingHours = getClothingHours(hours);
  const coldestHour = findMinBy(clothingHours, (hour) => hour.feelsC);
  const warmestHour = findMaxBy(clothingHours, (hour) => hour.feelsC);
  if (!coldestHour || !warmestHour) return null;

  const isWarming = toEpochMs(coldestHour.time) < toEpochMs(warmestHour.time);
  const { time, tempC } = isWarming ? warmestHour : coldestHour;
  return { sentenceKey: isWarming ? 'layersWarming' : 'layersCooling', parameters: { time, tempC } };
}
