import {
  ALERT_LEVELS,
  ALERT_PHENOMENA,
  ALERT_SOURCES,
  type AlertReport,
  getAlertLocation,
} from '@copriti/core/alerts';
import type { Place } from '@copriti/core/places';
import { MINUTE_MS } from '@copriti/core/time';
import { z } from 'zod/v3';
import { getResponseData } from '@/services/api/apiClient';
import type { CachedResource } from '@/services/cache/responseCache';
import { instantSchema } from '@/services/timeSchemas';
import { getPlaceCacheKey } from '../places/placeCacheKey';

const ALERTS_STALE_TIME_MS = 5 * MINUTE_MS;

const alertSchema = z.object({
  id: z.string(),
  source: z.enum(ALERT_SOURCES),
  areaCode: z.string(),
  areaName: z.string(),
  level: z.enum(ALERT_LEVELS),
  phenomenon: z.enum(ALERT_PHENOMENA),
  validFrom: instantSchema,
  validTo: instantSchema,
  issuedAt: instantSchema,
  text: z.string(),
  englishText: z.string().nullable(),
  note: z.string().nullable(),
});
const sourceStateSchema = z.object({ isCurrent: z.boolean(), checkedAt: instantSchema.nullable() });
const reportSchema = z.object({
  areaCode: z.string().nullable(),
  alerts: z.array(alertSchema),
  sources: z.object({ dpc: sourceStateSchema, meteoalarm: sourceStateSchema }),
});

export function getAlertsResource(place: Place): CachedResource<AlertReport> {
  const query = getAlertLocation(place);
  return {
    cacheKey: `alerts:${getPlaceCacheKey(place)}`,
    schema: reportSchema,
    staleTimeMs: ALERTS_STALE_TIME_MS,
    fetchData: (api) => getResponseData(api.GET('/alerts', { params: { query } })),
  };
}
