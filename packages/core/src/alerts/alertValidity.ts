import { type EpochMs, toEpochMs } from '../time';
import type { AlertPeriod } from './types';

/** Whether `alert` is valid at any time from `start` until `end`. */
export function isAlertValidBetween(alert: AlertPeriod, start: EpochMs, end: EpochMs): boolean {
  return toEpochMs(alert.validFrom) < end && toEpochMs(alert.validTo) > start;
}

/** The highest orange or red alert that is valid between `start` and `end`. */
export function findSevereAlert<T extends AlertPeriod>(
  alerts: readonly T[],
  start: EpochMs,
  end: EpochMs,
): T | undefined {
  const overlapping = alerts.filter((alert) => isAlertValidBetween(alert, start, end));
  return (
    overlapping.find(({ level }) => level === 'red') ?? overlapping.find(({ level }) => level === 'orange')
  );
}
