import type { Forecast } from '@copriti/core/forecast';
import type { Place } from '@copriti/core/places';
import { getSnowReport, type SnowReport } from '@copriti/core/snow';
import { useNow } from '@/contexts/NowContext';
import { type CachedQuery, useCachedQueries } from '@/contexts/useCachedQuery';
import { getAlertsResource } from '../alerts/alertsResource';
import { getForecastResource } from '../forecast/forecastResource';

export interface SnowResult {
  skiArea: Place;
  query: CachedQuery<Forecast>;
  /** `null` until `query` has an entry. */
  report: SnowReport | null;
}

export function useSnowReports(skiAreas: readonly Place[]): {
  results: SnowResult[];
  hasUncheckedAlerts: boolean;
} {
  const now = useNow();
  const forecastQueries = useCachedQueries(skiAreas.map(getForecastResource));
  const alertQueries = useCachedQueries(skiAreas.map(getAlertsResource));

  return {
    results: skiAreas.flatMap((skiArea, index) => {
      const query = forecastQueries[index];
      if (!query) return [];
      const alerts = alertQueries[index]?.entry?.data.alerts ?? [];
      return {
        skiArea,
        query,
        report: query.entry && getSnowReport({ forecast: query.entry.data, now, alerts }),
      };
    }),
    hasUncheckedAlerts: alertQueries.some(
      ({ entry, failure }) =>
        failure !== null || Object.values(entry?.data.sources ?? {}).some(({ isCurrent }) => !isCurrent),
    ),
  };
}
