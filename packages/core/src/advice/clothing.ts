import { type Hour, isWindyHour } from '../forecast';
import { getRomeHour } from '../time';
import { EVENING_START_HOUR } from './wakingHours';

export const CLOTHING_LEVELS = { hot: 1, warm: 2, mild: 3, cold: 4, freezing: 5 } as const;
export type ClothingLevel = (typeof CLOTHING_LEVELS)[keyof typeof CLOTHING_LEVELS];

const MIN_FEELS_C = { hot: 26, warm: 20, mild: 13, cold: 6 };
const CLOTHING_START_HOUR = 8;
const LAYERS_MIN_LEVEL_DIFFERENCE = 2;

export interface Clothing {
  clothingLevel: ClothingLevel;
  needsWindproof: boolean;
  /** The warmest hour is at least two levels lighter than `clothingLevel`. */
  needsLayers: boolean;
}

export function getClothingLevel(feelsC: number): ClothingLevel {
  if (feelsC >= MIN_FEELS_C.hot) return CLOTHING_LEVELS.hot;
  if (feelsC >= MIN_FEELS_C.warm) return CLOTHING_LEVELS.warm;
  if (feelsC >= MIN_FEELS_C.mild) return CLOTHING_LEVELS.mild;
  if (feelsC >= MIN_FEELS_C.cold) return CLOTHING_LEVELS.cold;
  return CLOTHING_LEVELS.freezing;
}

/** The hours from 08:00 to 18:00 inclusive, or all of `adviceHours` once only the evening is left. */
export function getClothingHours(adviceHours: readonly Hour[]): readonly Hour[] {
  if (adviceHours.every((hour) => getRomeHour(hour.time) >= EVENING_START_HOUR)) return adviceHours;
  return adviceHours.filter((hour) => {
    const hourOfDay = getRomeHour(hour.time);
    return hourOfDay >= CLOTHING_START_HOUR && hourOfDay <= EVENING_START_HOUR;
  });
}

export function getClothing(adviceHours: readonly Hour[]): Clothing {
  const hours = getClothingHours(adviceHours);
  const feelsValuesC = hours.map((hour) => hour.feelsC);
  const clothingLevel = getClothingLevel(Math.min(...feelsValuesC));
  const lightestLevel = getClothingLevel(Math.max(...feelsValuesC));
  return {
    clothingLevel,
    needsWindproof: hours.some(isWindyHour),
    needsLayers: clothingLevel - lightestLevel >= LAYERS_MIN_LEVEL_DIFFERENCE,
  };
}
