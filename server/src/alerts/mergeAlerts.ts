import { type Alert, type AlertPhenomenon, getLevelRank, listUnexpiredAlerts } from '@copriti/core/alerts';
import { findMaxBy, groupBy } from '@copriti/core/collections';
import { type EpochMs, getRomeDate } from '@copriti/core/time';
import { listAlertDates } from './alertDates';

/** The bulletin's risks that say the same as a MeteoAlarm phenomenon. */
const EQUIVALENT_RISKS: Partial<Record<AlertPhenomenon, AlertPhenomenon[]>> = {
  storm: ['storm'],
  flood: ['flood'],
  rain: ['flood', 'landslide'],
};

/** One alert per phenomenon and day. On a tie the first one wins. */
function selectHighestAlerts(zoneAlerts: Alert[]): Alert[] {
  const groups = groupBy(zoneAlerts, (alert) => `${alert.phenomenon}:${getRomeDate(alert.validFrom)}`);
  return [...groups.values()].flatMap((group) => findMaxBy(group, getLevelRank) ?? []);
}

/** Whether `bulletinAlerts` have the same risk, at the same level or above, on each remaining day of `warning`. */
function isRedundant(warning: Alert, bulletinAlerts: Alert[], now: EpochMs): boolean {
  const coveredDates = bulletinAlerts
    .filter((alert) => EQUIVALENT_RISKS[warning.phenomenon]?.includes(alert.phenomenon))
    .filter((alert) => getLevelRank(alert) >= getLevelRank(warning))
    .flatMap((alert) => listAlertDates(alert, now));
  return listAlertDates(warning, now).every((date) => coveredDates.includes(date));
}

/** The unexpired alerts of one place, from those of its zones and the warnings of its region. */
export function mergeAlerts(zoneAlerts: Alert[], regionWarnings: Alert[], now: EpochMs): Alert[] {
  const bulletinAlerts = selectHighestAlerts(zoneAlerts);
  const warnings = regionWarnings.filter((warning) => !isRedundant(warning, bulletinAlerts, now));
  return listUnexpiredAlerts([...bulletinAlerts, ...warnings], now);
}
