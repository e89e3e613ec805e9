import { findHourRuns } from '../forecast';
import type { CalendarDate } from '../time';
import { ACTIVITIES, type ActivityKey } from './activities';
import { findBestHours } from './bestHours';
import { scoreHour } from './scoreHour';
import { getWindowHours } from './timeWindow';
import type { ActivityConditions, ActivityDay, ActivityVerdict } from './types';

function getVerdict(passingHourCount: number, minDryHours: number): ActivityVerdict {
  if (passingHourCount >= minDryHours) return 'good';
  return passingHourCount >= Math.ceil(minDryHours / 2) ? 'fair' : 'no';
}

/** `null` when the forecast has no hour of the activity's window on `date`. */
export function evaluateDay(
  activityKey: ActivityKey,
  date: CalendarDate,
  conditions: ActivityConditions,
): ActivityDay | null {
  const rules = ACTIVITIES[activityKey];
  const scoredHours = getWindowHours(rules, conditions.forecast, date).map((hour) =>
    scoreHour(hour, rules, conditions),
  );
  if (scoredHours.length === 0) return null;

  const passingHours = scoredHours.filter(({ failures }) => failures.length === 0).map(({ hour }) => hour);
  const passingRuns = findHourRuns(passingHours, () => true);
  const bestHours = findBestHours(passingRuns, rules, date) ?? null;
  const verdict = getVerdict(bestHours?.hours.length ?? 0, rules.minDryHours);
  return { date, verdict, bestHours: verdict === 'no' ? null : bestHours, passingRuns, scoredHours };
}
