import { HOUR_MS, type IsoInstant, toEpochMs, toIsoInstant } from '../time';
import type { Hour } from './types';

/** Consecutive hours. `end` is exclusive. */
export interface HourRun {
  start: IsoInstant;
  end: IsoInstant;
  hours: Hour[];
}

/** The maximal runs of hours that satisfy `predicate`. An absent hour ends a run. */
export function findHourRuns(hours: readonly Hour[], predicate: (hour: Hour) => boolean): HourRun[] {
  const runs: HourRun[] = [];
  for (const hour of hours.filter(predicate)) {
    const end = toIsoInstant(toEpochMs(hour.time) + HOUR_MS);
    const lastRun = runs.at(-1);
    if (lastRun && toEpochMs(lastRun.end) === toEpochMs(hour.time)) {
      lastRun.end = end;
      lastRun.hours.push(hour);
    } else {
      runs.push({ start: hour.time, end, hours: [hour] });
    }
  }
  return runs;
}
