import { type EpochMs, toEpochMs } from '../time';
import { ALERT_LEVELS, type AlertPeriod } from './types';

/** Higher is more severe. */
export function getLevelRank({ level }: Pick<AlertPeriod, 'level'>): number {
  return ALERT_LEVELS.indexOf(level);
}

/** The highest level first. Within a level, the alerts in force keep their order and precede the later ones. */
export function listUnexpiredAlerts<T extends AlertPeriod>(alerts: readonly T[], now: EpochMs): T[] {
  const getStartTime = (alert: T): EpochMs => Math.max(toEpochMs(alert.validFrom), now);
  return alerts
    .filter((alert) => toEpochMs(alert.validTo) > now)
    .sort(
      (left, right) => getLevelRank(right) - getLevelRank(left) || getStartTime(left) - getStartTime(right),
    );
}
