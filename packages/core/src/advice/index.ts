export { type ClothingLevel, getClothingLevel } from './clothing';
export { type DryWindow, isDryHour } from './dryWindow';
export * from './getAdvice';
export * from './reliability';
export * from './renderAdvice';
export * from './types';
export { isUmbrellaHour } from './umbrella';
export { getWakingHours, WAKING_END_HOUR, WAKING_START_HOUR } from './wakingHours';
