import { type EpochMs, toEpochMs } from '../time';
import type { AlertPeriod } from './types';

/** The highest orange or red alert that is valid at any time from `start` until `end`. */
export function findSevereAlert<T extends AlertPeriod>(
  alerts: readonly T[],
  start: EpochMs,
  end: EpochMs,
): T | undefined {
  const overlapping = alerts.filter(
    (alert) => toEpochMs(alert.validFrom) < end && toEpochMs(alert.validTo) > start,
  );
  return (
    overlapping.find(({ level }) => level === 'red') ?? overlapping.find(({ level }) => level === 'orange')
  );
}
