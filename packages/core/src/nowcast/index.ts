export * from './imminentRain';
export * from './radarRain';
export { isRainDue, RAIN_SOON_STEP_COUNT, RAINING_MIN_RATE_MM_H } from './rateSeries';
export * from './types';
