export { ACTIVITIES, ACTIVITY_KEYS, type ActivityKey, isNightActivity } from './activities';
export { evaluatePlan } from './evaluatePlan';
export * from './renderOutingPush';
export * from './renderPlanSentence';
export * from './search/searchActivities';
export * from './suggestActivity';
export { getPlannableRange, WINDOW_BOUNDS } from './timeWindow';
export type {
  ActivityConditions,
  ActivityDay,
  ActivityVerdict,
  DateRange,
  PlanResult,
  ScoredHour,
} from './types';
