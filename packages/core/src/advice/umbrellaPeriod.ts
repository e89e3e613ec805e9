import { findHourRuns, type Hour, type HourRun } from '../forecast';
import { isUmbrellaHour } from './rainHours';

export type UmbrellaPeriod = Pick<HourRun, 'start' | 'end'>;

/** The first run of umbrella hours. */
export function findUmbrellaPeriod(hours: readonly Hour[]): UmbrellaPeriod | null {
  const [run] = findHourRuns(hours, isUmbrellaHour);
  return run ? { start: run.start, end: run.end } : null;
}
