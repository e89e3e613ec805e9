import { findSevereAlert } from '../alerts';
import { findMaxBy } from '../collections';
import { findHourRuns, type Hour, type HourRun } from '../forecast';
import { hasRadarRain } from '../nowcast';
import { HOUR_MS, toEpochMs } from '../time';
import { isDryHour } from './rainHours';
import type { AdviceInput } from './types';

export interface DryWindow extends Pick<HourRun, 'start' | 'end'> {
  isWholeDay: boolean;
}

/** The hourly models can miss the rain that the radar shows, and know nothing of alerts. */
function isDryAndSafe(hour: Hour, input: AdviceInput): boolean {
  const start = toEpochMs(hour.time);
  const end = start + HOUR_MS;
  return (
    isDryHour(hour) && !hasRadarRain(input, start, end) && !findSevereAlert(input.alerts ?? [], start, end)
  );
}

/** All of `dateHours` when they are dry and safe, otherwise the earliest longest such run of `adviceHours`. */
export function findDryWindow(
  dateHours: readonly Hour[],
  adviceHours: readonly Hour[],
  input: AdviceInput,
): DryWindow | null {
  const isWindowHour = (hour: Hour): boolean => isDryAndSafe(hour, input);
  const isWholeDay = dateHours.every(isWindowHour);
  const runs = findHourRuns(isWholeDay ? dateHours : adviceHours, isWindowHour);
  const longestRun = findMaxBy(runs, (run) => run.hours.length);
  return longestRun ? { start: longestRun.start, end: longestRun.end, isWholeDay } : null;
}
