export * from './imminentRain';
export { isRainDue, RAINING_MIN_RATE_MM_H } from './rateSeries';
export * from './types';
