import { CLOTHING_LEVELS, getClothingLevel, isWetHour } from '../advice';
import { isOvercastHour } from '../forecast';
import { HOUR_MS, toEpochMs } from '../time';
import type { OutingConditions } from './types';

const HEADLAMP_BELOW_DAYLIGHT_MS = 10 * HOUR_MS;

const PACKING_ITEMS = [
  'windJacket',
  'fleece',
  'glovesAndHat',
  'rainCape',
  'waterproofBoots',
  'crampons',
  'gaiters',
  'avalancheKit',
  'sunscreen',
  'sunglasses',
  'sunHat',
  'headlamp',
  'water',
] as const;
export type PackingItem = (typeof PACKING_ITEMS)[number];

/** Includes the gear for each trail hazard that cannot be ruled out. */
export function getPackingList(conditions: OutingConditions): PackingItem[] {
  const { day, start, hours, trail } = conditions;
  const clothingLevel = getClothingLevel(conditions.minFeelsC);
  const hasSun = !hours.every(isOvercastHour);
  const mayBeSnowy = trail.hazards.snowy ?? true;
  const isNeeded: Record<PackingItem, boolean> = {
    windJacket: true,
    fleece: clothingLevel >= CLOTHING_LEVELS.cold,
    glovesAndHat: clothingLevel === CLOTHING_LEVELS.freezing,
    rainCape: conditions.stormOnset !== null || hours.some(isWetHour),
    waterproofBoots: trail.hazards.wet ?? true,
    crampons: (trail.hazards.icy ?? true) || mayBeSnowy,
    gaiters: mayBeSnowy,
    avalancheKit: mayBeSnowy,
    sunscreen: hasSun,
    sunglasses: hasSun || mayBeSnowy,
    sunHat: hours.some((hour) => getClothingLevel(hour.feelsC) <= CLOTHING_LEVELS.warm),
    headlamp: toEpochMs(day.sunset) - start < HEADLAMP_BELOW_DAYLIGHT_MS,
    water: true,
  };
  return PACKING_ITEMS.filter((item) => isNeeded[item]);
}
