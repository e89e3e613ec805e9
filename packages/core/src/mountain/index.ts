export * from './getOuting';
export { getPackingList, PACKING_ITEMS, type PackingItem } from './packingList';
export { getWindLevel, type WindLevel } from './ridgeWind';
export * from './timeline';
export { getTrailCondition, type Trail } from './trail';
export type { Outing, OutingConditions, OutingVerdict } from './types';
