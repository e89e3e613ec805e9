import type { ForecastSummary } from '@copriti/core/forecast';
import { type ForecastPoint, roundPosition } from '@copriti/core/places';
import { HOUR_MS } from '@copriti/core/time';
import { z } from 'zod/v3';
import { getResponseData } from '@/services/api/apiClient';
import type { CachedResource } from '@/services/cache/responseCache';
import { instantSchema } from '@/services/timeSchemas';
import { daySchema, hourSchema } from './forecastResource';

const SUMMARIES_STALE_TIME_MS = HOUR_MS;

const summaryHourSchema = hourSchema.pick({ time: true, tempC: true, weatherCode: true, isDay: true });
const summaryDaySchema = daySchema
  .omit({ sunrise: true, sunset: true, spread: true, modelCount: true })
  .extend({
    daytimeCloudPct: z.number(),
    daytimeMinC: z.number(),
    previousDaySnowfallCm: z.number().nullable(),
  });
const summariesSchema = z.array(
  z
    .object({
      fetchedAt: instantSchema,
      hours: z.array(summaryHourSchema),
      days: z.array(summaryDaySchema),
    })
    .nullable(),
);

/** The summary of each of `places`, in the same order; `null` where the server has none. */
export function getSummariesResource(
  places: readonly ForecastPoint[],
): CachedResource<(ForecastSummary | null)[]> {
  const points = places.map((place) => ({ ...roundPosition(place), elevationM: place.elevationM }));
  return {
    cacheKey: `summaries:${points.map(({ lat, lon }) => `${lat}:${lon}`).join()}`,
    schema: summariesSchema,
    staleTimeMs: SUMMARIES_STALE_TIME_MS,
    fetchData: async (api) =>
      (await getResponseData(api.POST('/forecast/summaries', { body: { points } }))).summaries,
    getFetchedAt: (summaries) => summaries.flatMap((summary) => summary?.fetchedAt ?? []).sort()[0],
  };
}
