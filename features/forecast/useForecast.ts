import type { Forecast } from '@copriti/core/forecast';
import type { Place } from '@copriti/core/places';
import { type CachedQuery, useCachedQuery } from '@/contexts/useCachedQuery';
import { getForecastResource } from './forecastResource';

export function useForecast(place: Place): CachedQuery<Forecast> {
  return useCachedQuery(getForecastResource(place));
}
