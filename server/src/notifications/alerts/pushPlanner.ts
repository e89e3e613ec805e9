import { type Alert, getAlertLocation } from '@copriti/core/alerts';
import type { SubscribedPlace } from '@copriti/core/notifications';
import type { EpochMs } from '@copriti/core/time';
import type { AlertArea } from '../../alerts/alertArea';
import type { AlertService } from '../../alerts/alertService';
import type { PastAnnouncement } from './announcementRepository';
import { type Announcement, listAnnouncements } from './announcements';

/** Decides the pushes of one check. It evaluates each distinct place, area and history once. */
export interface PushPlanner {
  hasAlerts: (place: SubscribedPlace) => boolean;
  listDueAnnouncements: (place: SubscribedPlace, history: PastAnnouncement[]) => Announcement[];
}

interface AreaState {
  area: AlertArea;
  alerts: Alert[];
  announcementsByHistory: Map<string, Announcement[]>;
}

function getOrCompute<Value>(cache: Map<string, Value>, key: string, computeValue: () => Value): Value {
  const value = cache.get(key) ?? computeValue();
  cache.set(key, value);
  return value;
}

export function createPushPlanner(alertService: AlertService, now: EpochMs): PushPlanner {
  const statesByLocation = new Map<string, AreaState>();
  const statesByArea = new Map<string, AreaState>();

  function getAreaState(place: SubscribedPlace): AreaState {
    const location = getAlertLocation(place);
    return getOrCompute(statesByLocation, JSON.stringify(location), () => {
      const area = alertService.resolveArea(location);
      return getOrCompute(statesByArea, JSON.stringify(area), () => ({
        area,
        alerts: alertService.getAlerts(area),
        announcementsByHistory: new Map(),
      }));
    });
  }

  return {
    hasAlerts: (place) => getAreaState(place).alerts.length > 0,

    listDueAnnouncements(place, history) {
      const { area, alerts, announcementsByHistory } = getAreaState(place);
      const historyKey = history.map(({ deduplicationKey }) => deduplicationKey).join();
      return getOrCompute(announcementsByHistory, historyKey, () =>
        listAnnouncements(area, alerts, new Set(history.flatMap(({ alertKeys }) => alertKeys)), now),
      );
    },
  };
}
