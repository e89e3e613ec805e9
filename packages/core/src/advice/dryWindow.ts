import { findMaxBy } from '../collections';
import { findHourRuns, type Hour, type HourRun } from '../forecast';

const DRY_BELOW_PRECIP_PROB = 20;

export interface DryWindow extends Pick<HourRun, 'start' | 'end'> {
  isWholeDay: boolean;
}

export function isDryHour(hour: Hour): boolean {
  return hour.precipProb < DRY_BELOW_PRECIP_PROB;
}

/** All of `dateHours` when they are dry, otherwise the earliest longest dry run of `adviceHours`. */
export function findDryWindow(dateHours: readonly Hour[], adviceHours: readonly Hour[]): DryWindow | null {
  const isWholeDay = dateHours.every(isDryHour);
  const runs = findHourRuns(isWholeDay ? dateHours : adviceHours, isDryHour);
  const longestRun = findMaxBy(runs, (run) => run.hours.length);
  return longestRun ? { start: longestRun.start, end: longestRun.end, isWholeDay } : null;
}
