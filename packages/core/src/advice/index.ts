export { type ClothingLevel, getClothingLevel } from './clothing';
export * from './daySentences';
export { type DryWindow, isDryHour } from './dryWindow';
export * from './getAdvice';
export * from './hourPhrases';
export * from './reliability';
export * from './renderAdvice';
export { getPrecipitationKind, type PrecipitationKind } from './situations/imminentRain';
export * from './types';
export { isUmbrellaHour } from './umbrella';
export {
  getAdviceDate,
  getWakingHours,
  isWakingHour,
  WAKING_END_HOUR,
  WAKING_START_HOUR,
} from './wakingHours';
