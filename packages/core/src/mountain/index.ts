export { getOutingConditions } from './conditions';
export * from './getOuting';
export { getPackingList, type PackingItem } from './packingList';
export { getWindLevel } from './ridgeWind';
export * from './timeline';
export { getTrailCondition } from './trail';
export type { Outing, OutingConditions, OutingInput } from './types';
