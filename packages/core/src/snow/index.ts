export { FRESH_SNOW_PUSH_TIME, renderFreshSnowPush } from './freshSnow';
export * from './renderSnowSentence';
export { getSkiDayQuality, isHazardousSkiDay, SKIABLE_ABOVE_DEPTH_M, type SkiDay } from './skiDay';
export { getSnowReport, type SnowReport } from './snowReport';
