export { CLOTHING_LEVELS, type ClothingLevel, getClothingLevel } from './clothing';
export * from './daySentences';
export * from './getAdvice';
export * from './hourPhrases';
export { isDryHour, isUmbrellaHour, isWetHour } from './rainHours';
export * from './reliability';
export * from './renderAdvice';
export { getPrecipitationKind, type PrecipitationKind } from './situations/imminentRain';
export * from './types';
export {
  getAdviceDate,
  getWakingHours,
  isWakingHour,
  WAKING_END_HOUR,
  WAKING_START_HOUR,
} from './wakingHours';
