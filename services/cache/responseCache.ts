import { CACHE_EXPIRED_AFTER_MS } from '@copriti/core/forecast';
import { type IsoInstant, toEpochMs, toIsoInstant } from '@copriti/core/time';
import type { z } from 'zod/v3';
import type { Services } from '../Services';
import type { ApiClient } from '../api/apiClient';
import { parseStoredJson } from '../parseStoredJson';

/** Server data that stays available offline. */
export interface CachedResource<Data> {
  cacheKey: string;
  schema: z.ZodType<Data>;
  staleTimeMs: number;
  fetchData: (api: ApiClient) => Promise<Data>;
  /** The time from which the data's age counts. Defaults to the time of the request. */
  getFetchedAt?: (data: Data) => IsoInstant | undefined;
}

export interface CacheEntry<Data> {
  data: Data;
  fetchedAt: IsoInstant;
}

/** Clears all expired entries, then reads `resource`'s. A corrupt entry counts as absent. */
export async function readCacheEntry<Data>(
  { database, clock }: Pick<Services, 'database' | 'clock'>,
  resource: CachedResource<Data>,
): Promise<CacheEntry<Data> | null> {
  await database.runAsync('DELETE FROM response_cache WHERE fetched_at < ?', [
    toIsoInstant(clock.getTime() - CACHE_EXPIRED_AFTER_MS),
  ]);
  const row = await database.getFirstAsync<{ fetchedAt: string; body: string }>(
    'SELECT fetched_at AS fetchedAt, body FROM response_cache WHERE cache_key = ?',
    [resource.cacheKey],
  );
  if (!row || Number.isNaN(toEpochMs(row.fetchedAt))) return null;

  const result = resource.schema.safeParse(parseStoredJson(row.body));
  return result.success ? { data: result.data, fetchedAt: row.fetchedAt } : null;
}

/** Fetches `resource` from the server and stores it. A failure leaves the stored entry as it was. */
export async function refreshCacheEntry<Data>(
  { api, database, clock }: Pick<Services, 'api' | 'database' | 'clock'>,
  resource: CachedResource<Data>,
): Promise<CacheEntry<Data>> {
  const data = resource.schema.parse(await resource.fetchData(api));
  const fetchedAt = resource.getFetchedAt?.(data) ?? toIsoInstant(clock.getTime());
  await database.runAsync(
    'INSERT OR REPLACE INTO response_cache (cache_key, fetched_at, body) VALUES (?, ?, ?)',
    [resource.cacheKey, fetchedAt, JSON.stringify(data)],
  );
  return { data, fetchedAt };
}
