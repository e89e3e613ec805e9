import type { EpochMs, IsoInstant } from '@copriti/core/time';
import { type Kysely, sql } from 'kysely';
import type { Database } from '../../database/Database';

export interface CacheValue {
  fetchedAt: IsoInstant;
}

interface CacheRepository {
  readValues: (cacheKeys: string[]) => Promise<Map<string, unknown>>;
  writeValues: (values: Map<string, CacheValue>) => Promise<void>;
  deleteFetchedBefore: (time: EpochMs) => Promise<void>;
  getNewestFetchTime: () => Promise<EpochMs | null>;
}

/** A corrupt body counts as a cache miss, so the next refresh replaces it. */
function parseBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}

export function createCacheRepository(database: Kysely<Database>): CacheRepository {
  return {
    async readValues(cacheKeys) {
      const rows = await database
        .selectFrom('forecastCache')
        .select(['cacheKey', 'body'])
        .where('cacheKey', 'in', cacheKeys)
        .execute();
      return new Map(rows.map((row) => [row.cacheKey, parseBody(row.body)]));
    },

    async writeValues(values) {
      const rows = [...values].map(([cacheKey, value]) => ({
        cacheKey,
        fetchedAt: new Date(value.fetchedAt),
        body: JSON.stringify(value),
      }));
      await database
        .insertInto('forecastCache')
        // A fixed order keeps concurrent upserts of overlapping keys from deadlocking.
        .values(rows.toSorted((left, right) => left.cacheKey.localeCompare(right.cacheKey)))
        .onDuplicateKeyUpdate({ fetchedAt: sql`VALUES(fetched_at)`, body: sql`VALUES(body)` })
        .execute();
    },

    async deleteFetchedBefore(time) {
      await database.deleteFrom('forecastCache').where('fetchedAt', '<', new Date(time)).execute();
    },

    async getNewestFetchTime() {
      const row = await database
        .selectFrom('forecastCache')
        .select('fetchedAt')
        .orderBy('fetchedAt', 'desc')
        .limit(1)
        .executeTakeFirst();
      return row?.fetchedAt.getTime() ?? null;
    },
  };
}
