import type { Nowcast } from '@copriti/core/nowcast';
import { type ForecastPoint, roundPosition } from '@copriti/core/places';
import { MINUTE_MS } from '@copriti/core/time';
import { z } from 'zod/v3';
import { getResponseData } from '@/services/api/apiClient';
import type { CachedResource } from '@/services/cache/responseCache';
import { instantSchema } from '@/services/timeSchemas';

const NOWCAST_STALE_TIME_MS = 2 * MINUTE_MS;

const nowcastSchema = z.object({
  source: z.enum(['radar', 'model']),
  observedAt: instantSchema,
  isRaining: z.boolean(),
  rainStartsAt: instantSchema.nullable(),
  steps: z.array(z.object({ time: instantSchema, rateMmH: z.number().nullable() })),
});

export function getNowcastResource(point: ForecastPoint): CachedResource<Nowcast> {
  const query = { ...roundPosition(point), elevationM: point.elevationM };
  return {
    cacheKey: `nowcast:${query.lat}:${query.lon}`,
    schema: nowcastSchema,
    staleTimeMs: NOWCAST_STALE_TIME_MS,
    fetchData: (api) => getResponseData(api.GET('/nowcast', { params: { query } })),
  };
}
