import type { AdviceInput } from '../advice';
import type { Hour, HourRun } from '../forecast';
import type { CalendarDate } from '../time';
import type { ActivityKey } from './activities';

export type ActivityVerdict = 'good' | 'fair' | 'no';

/** When two rules fail equally often, the earlier one is the reason. */
export const WEATHER_FAILURES = [
  'alert',
  'noSnow',
  'unknownSnow',
  'storm',
  'snowfall',
  'rain',
  'wind',
  'fog',
  'cold',
  'heat',
  'cloud',
] as const;
export type WeatherFailure = (typeof WEATHER_FAILURES)[number];

export type FailureReason = WeatherFailure | 'past';

export type ActivityConditions = Omit<AdviceInput, 'placeId'>;

/** Both dates are inclusive. */
export interface DateRange {
  fromDate: CalendarDate;
  toDate: CalendarDate;
}

export interface ScoredHour {
  hour: Hour;
  /** Empty when the hour passes. */
  failures: FailureReason[];
}

export interface ActivityDay {
  date: CalendarDate;
  verdict: ActivityVerdict;
  /** `null` when `verdict` is `no`. */
  bestHours: HourRun | null;
  passingRuns: HourRun[];
  /** The hours of the activity's time window. */
  scoredHours: ScoredHour[];
}

export interface PlanResult {
  activityKey: ActivityKey;
  /** The days of the range that the forecast covers. */
  days: ActivityDay[];
  /** Its verdict is the plan's. */
  bestDay: ActivityDay;
  /** Why the verdict is not `good`; `null` when it is. */
  reason: FailureReason | null;
  /** After a `no`: the best good or fair day after the range. */
  nextDate: CalendarDate | null;
}
