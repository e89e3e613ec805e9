import { floorInstant, HOUR_MS } from '@copriti/core/time';
import type { WidgetInput } from '@copriti/core/widget';
import { useMemo } from 'react';
import { useNow } from '@/contexts/NowContext';
import { useCachedQueries } from '@/contexts/useCachedQuery';
import { useSettings } from '@/contexts/useSettings';
import { getAlertsResource } from '../alerts/alertsResource';
import { getForecastResource } from '../forecast/forecastResource';
import { useUserTowns } from '../places/useUserTowns';
import { getWidgetPreferences } from './widgetPreferences';

/** The same object until something that the widget shows changes. `null` while the forecast loads. */
export function useWidgetInput(): Omit<WidgetInput, 'maxHourCount'> | null {
  const { language, dialectCode, units } = useSettings();
  const now = floorInstant(useNow(), HOUR_MS);
  const [place] = useUserTowns();
  const [forecastQuery] = useCachedQueries(place ? [getForecastResource(place)] : []);
  const [alertsQuery] = useCachedQueries(place ? [getAlertsResource(place)] : []);
  const forecast = forecastQuery?.entry?.data;
  const alerts = alertsQuery?.entry?.data.alerts;

  const input = useMemo(
    () => ({ ...getWidgetPreferences(place, { language, dialectCode, units }), forecast, alerts, now }),
    [place, language, dialectCode, units, forecast, alerts, now],
  );
  const isLoading = forecastQuery && !forecast && !forecastQuery.failure;
  return isLoading ? null : input;
}
