import type { Forecast } from '@copriti/core/forecast';
import { type Place, roundPosition } from '@copriti/core/places';
import { MINUTE_MS } from '@copriti/core/time';
import { z } from 'zod/v3';
import { getResponseData } from '@/services/api/apiClient';
import type { CachedResource } from '@/services/cache/responseCache';
import { calendarDateSchema, instantSchema } from '@/services/timeSchemas';
import { getPlaceCacheKey } from '../places/placeCacheKey';

const FORECAST_STALE_TIME_MS = 15 * MINUTE_MS;

export const hourSchema = z.object({
  time: instantSchema,
  tempC: z.number(),
  feelsC: z.number(),
  precipMm: z.number(),
  precipProb: z.number(),
  cloudPct: z.number(),
  windKmh: z.number(),
  gustKmh: z.number(),
  windDirDeg: z.number(),
  weatherCode: z.number(),
  snowfallCm: z.number(),
  snowDepthM: z.number().nullable(),
  isDay: z.boolean(),
});

export const daySchema = z.object({
  date: calendarDateSchema,
  minC: z.number(),
  maxC: z.number(),
  precipSumMm: z.number(),
  precipProbMax: z.number(),
  sunrise: instantSchema,
  sunset: instantSchema,
  snowfallSumCm: z.number(),
  weatherCodeDom: z.number(),
  spread: z.number().nullable(),
  modelCount: z.number(),
});

const forecastSchema = z.object({
  fetchedAt: instantSchema,
  hours: z.array(hourSchema),
  days: z.array(daySchema),
});

export function getForecastResource(place: Place): CachedResource<Forecast> {
  const query = { ...roundPosition(place), elevationM: place.elevationM };
  return {
    cacheKey: `forecast:${getPlaceCacheKey(place)}`,
    schema: forecastSchema,
    staleTimeMs: FORECAST_STALE_TIME_MS,
    fetchData: (api) => getResponseData(api.GET('/forecast', { params: { query } })),
    getFetchedAt: (forecast) => forecast.fetchedAt,
  };
}
