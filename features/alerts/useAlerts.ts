import { type Alert, type AlertReport, listUnexpiredAlerts } from '@copriti/core/alerts';
import type { Place } from '@copriti/core/places';
import { useIsFetching } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useNow } from '@/contexts/NowContext';
import { type CachedQuery, useCachedQuery } from '@/contexts/useCachedQuery';
import { getAlertsResource } from './alertsResource';

/** Only with `checked` does an empty list mean that there is no alert. */
export type AlertCheckStatus = 'loading' | 'checked' | 'unchecked' | 'warningsUnchecked';

export interface AlertCheck {
  alerts: Alert[];
  status: AlertCheckStatus;
  refresh: () => Promise<unknown>;
}

function getCheckStatus({ entry, failure }: CachedQuery<AlertReport>, isFetching: boolean): AlertCheckStatus {
  if (failure) return 'unchecked';
  if (!entry) return 'loading';
  const { dpc, meteoalarm } = entry.data.sources;
  if (!dpc.isCurrent) return 'unchecked';
  if (!meteoalarm.isCurrent) return 'warningsUnchecked';
  // A report that is being replaced can be days old, or precede the push that was just tapped.
  return isFetching ? 'loading' : 'checked';
}

export function useAlertCheck(place: Place): AlertCheck {
  const now = useNow();
  const resource = getAlertsResource(place);
  const query = useCachedQuery(resource);
  const isFetching = useIsFetching({ queryKey: ['remote', resource.cacheKey] }) > 0;
  const reportedAlerts = query.entry?.data.alerts;
  const alerts = useMemo(() => listUnexpiredAlerts(reportedAlerts ?? [], now), [reportedAlerts, now]);
  return { alerts, status: getCheckStatus(query, isFetching), refresh: query.refresh };
}

/**
 * The known unexpired alerts, the highest first. The list is also empty after a failed check, which
 * `AlertBanner` reports, so show it beside any advice that is based on them.
 */
export function useAlerts(place: Place): Alert[] {
  return useAlertCheck(place).alerts;
}
