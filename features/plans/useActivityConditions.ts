import type { ActivityConditions } from '@copriti/core/activities';
import type { Forecast } from '@copriti/core/forecast';
import type { Place } from '@copriti/core/places';
import { useNow } from '@/contexts/NowContext';
import type { CachedQuery } from '@/contexts/useCachedQuery';
import { useAlerts } from '../alerts/useAlerts';
import { useForecast } from '../forecast/useForecast';
import { getRadarConditions } from '../nowcast/rainOutlook';
import { useRainOutlook } from '../nowcast/useRainOutlook';

interface ActivityConditionsQuery {
  forecastQuery: CachedQuery<Forecast>;
  /** `null` without a forecast. */
  conditions: ActivityConditions | null;
}

export function useActivityConditions(place: Place): ActivityConditionsQuery {
  const now = useNow();
  const forecastQuery = useForecast(place);
  const alerts = useAlerts(place);
  const radar = getRadarConditions(useRainOutlook(place), now);
  const { entry } = forecastQuery;
  return { forecastQuery, conditions: entry && { forecast: entry.data, alerts, ...radar } };
}
