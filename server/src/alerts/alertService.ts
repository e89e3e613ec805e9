import {
  type Alert,
  type AlertLocation,
  type AlertReport,
  type AlertSourceState,
  listUnexpiredAlerts,
} from '@copriti/core/alerts';
import { type Clock, type EpochMs, MINUTE_MS, toIsoInstant } from '@copriti/core/time';
import { type AlertArea, resolveAlertArea } from './alertArea';
import type { BulletinSource } from './bulletin/bulletinSource';
import { mergeAlerts } from './mergeAlerts';
import type { PolledDocument } from './polledDocument';

/** After this long without an answer from a source, it may have published something new. */
const MAX_CHECK_AGE_MS = 10 * MINUTE_MS;

/** Answers from memory, so a slow source never delays a caller. */
export interface AlertService {
  resolveArea: (location: AlertLocation) => AlertArea;
  /** The unexpired alerts, the highest level first. */
  getAlerts: (area: AlertArea) => Alert[];
  getReport: (location: AlertLocation) => AlertReport;
  /** Changes when an alert is issued or ends anywhere, and with the first municipality lists. `null` without alerts. */
  getRevision: () => string | null;
}

export function createAlertService(
  clock: Clock,
  bulletinSource: Omit<BulletinSource, 'refreshBulletin'>,
  warningFeed: Pick<PolledDocument<Alert[]>, 'getValue' | 'getCheckedAt'>,
): AlertService {
  const { getBulletin, getMunicipalityIndex } = bulletinSource;
  const listBulletinAlerts = (): Alert[] => getBulletin()?.alerts ?? [];
  const listWarnings = (): Alert[] => warningFeed.getValue() ?? [];

  function resolveArea(location: AlertLocation): AlertArea {
    return resolveAlertArea(getBulletin()?.zones ?? [], getMunicipalityIndex(), location);
  }

  function getAlerts({ zoneCodes, regionCode }: AlertArea): Alert[] {
    return mergeAlerts(
      zoneCodes.flatMap((zoneCode) => listBulletinAlerts().filter((alert) => alert.areaCode === zoneCode)),
      listWarnings().filter((warning) => warning.areaCode === regionCode),
      clock.getTime(),
    );
  }

  function getSourceState(checkedAt: EpochMs | null, isApplicable: boolean): AlertSourceState {
    if (checkedAt === null) return { isCurrent: false, checkedAt: null };
    const isRecent = clock.getTime() - checkedAt <= MAX_CHECK_AGE_MS;
    return { isCurrent: isApplicable && isRecent, checkedAt: toIsoInstant(checkedAt) };
  }

  function getReport(location: AlertLocation): AlertReport {
    const area = resolveArea(location);
    const areaCode = area.zoneCodes[0] ?? null;
    const bulletin = getBulletin();
    const isBulletinValid = bulletin !== null && clock.getTime() < bulletin.expiresAt;
    return {
      areaCode,
      alerts: getAlerts(area),
      sources: {
        dpc: getSourceState(bulletinSource.getCheckedAt(), isBulletinValid && areaCode !== null),
        meteoalarm: getSourceState(warningFeed.getCheckedAt(), area.regionCode !== undefined),
      },
    };
  }

  function getRevision(): string | null {
    const alerts = listUnexpiredAlerts([...listBulletinAlerts(), ...listWarnings()], clock.getTime());
    if (alerts.length === 0) return null;
    return [getMunicipalityIndex() !== null, ...alerts.map((alert) => alert.id).sort()].join();
  }

  return { resolveArea, getAlerts, getReport, getRevision };
}
