import type { PlanResult } from '@copriti/core/activities';
import type { Plan } from './planRepository';

export function getPlanOutcome({ bestDay }: PlanResult): Pick<Plan, 'verdict' | 'bestStart'> {
  return { verdict: bestDay.verdict, bestStart: bestDay.bestHours?.start ?? null };
}
