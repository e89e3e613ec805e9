import { hash } from 'node:crypto';
import { type Alert, ALERT_LEVELS, ALERT_SOURCES, type AlertGroup, getLevelRank } from '@copriti/core/alerts';
import { DAY_MS, type EpochMs, toEpochMs } from '@copriti/core/time';
import type { AlertArea } from '../../alerts/alertArea';
import { listAlertDates } from '../../alerts/alertDates';

/** The content of one push, before it is worded for a device. */
export interface Announcement {
  alerts: AlertGroup;
  /** One for each area, phenomenon, date and level that needs no further push after this one. */
  alertKeys: string[];
  deduplicationKey: string;
  /** The end of the highest level, which the title names. */
  expiresAt: EpochMs;
  /** A time after every date in `alertKeys`. */
  retainedUntil: EpochMs;
}

/** Includes the lower levels, so that a downgrade is not announced. */
function listAlertKeys(alert: Alert, area: AlertArea, now: EpochMs): string[] {
  // The device's own zone, because a reissue can move the highest level between a municipality's zones.
  const areaCode = alert.source === 'dpc' ? area.zoneCodes[0] : area.regionCode;
  const levels = ALERT_LEVELS.slice(0, getLevelRank(alert) + 1);
  return listAlertDates(alert, now).flatMap((date) =>
    levels.map((level) => [areaCode, alert.phenomenon, date, level].join(':')),
  );
}

function getEndTime(alerts: readonly Alert[]): EpochMs {
  return Math.max(...alerts.map((alert) => toEpochMs(alert.validTo)));
}

function createAnnouncement(alerts: AlertGroup, area: AlertArea, now: EpochMs): Announcement {
  const alertKeys = [...new Set(alerts.flatMap((alert) => listAlertKeys(alert, area, now)))].sort();
  return {
    alerts,
    alertKeys,
    deduplicationKey: `alert:${hash('sha256', alertKeys.join(), 'base64url')}`,
    expiresAt: getEndTime(alerts.filter((alert) => alert.level === alerts[0].level)),
    retainedUntil: getEndTime(alerts) + DAY_MS,
  };
}

/** At most one announcement per source, with those `areaAlerts` that `announcedKeys` do not cover. */
export function listAnnouncements(
  area: AlertArea,
  areaAlerts: Alert[],
  announcedKeys: Set<string>,
  now: EpochMs,
): Announcement[] {
  const newAlerts = areaAlerts.filter((alert) =>
    listAlertKeys(alert, area, now).some((key) => !announcedKeys.has(key)),
  );
  return ALERT_SOURCES.flatMap((source) => {
    const [highestAlert, ...otherAlerts] = newAlerts.filter((alert) => alert.source === source);
    return highestAlert ? [createAnnouncement([highestAlert, ...otherAlerts], area, now)] : [];
  });
}
