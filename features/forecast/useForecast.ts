import type { Forecast } from '@copriti/core/forecast';
import type { ForecastPoint } from '@copriti/core/places';
import { type CachedQuery, useCachedQuery } from '@/contexts/useCachedQuery';
import { getForecastResource } from './forecastResource';

export function useForecast(point: ForecastPoint): CachedQuery<Forecast> {
  return useCachedQuery(getForecastResource(point));
}
