import { type EpochMs, HOUR_MS, type IsoInstant, toEpochMs, toIsoInstant } from '../time';
import type { Hour } from './types';

/** Consecutive hours. `end` is exclusive. */
export interface HourRun {
  start: IsoInstant;
  end: IsoInstant;
  hours: Hour[];
}

/** `hours` must be consecutive and start at `start`. */
export function createHourRun(start: IsoInstant, hours: Hour[]): HourRun {
  return { start, end: toIsoInstant(toEpochMs(start) + hours.length * HOUR_MS), hours };
}

/** The maximal runs of hours that satisfy `predicate`. An absent hour ends a run. */
export function findHourRuns(hours: readonly Hour[], predicate: (hour: Hour) => boolean): HourRun[] {
  const runs: Omit<HourRun, 'end'>[] = [];
  let previousTime: EpochMs | undefined;
  for (const hour of hours.filter(predicate)) {
    const time = toEpochMs(hour.time);
    if (previousTime === time - HOUR_MS) runs.at(-1)?.hours.push(hour);
    else runs.push({ start: hour.time, hours: [hour] });
    previousTime = time;
  }
  return runs.map((run) => createHourRun(run.start, run.hours));
}
