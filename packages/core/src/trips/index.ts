export * from './catalog';
export { isWithinTripRange } from './destinations';
export * from './getTripAdvice';
export * from './searchArea';
export * from './tripDates';
export * from './types';
