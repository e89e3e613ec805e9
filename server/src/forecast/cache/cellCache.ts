import type { ForecastPoint } from '@copriti/core/places';
import { SECOND_MS, toEpochMs } from '@copriti/core/time';
import { LRUCache } from 'lru-cache';
import pTimeout from 'p-timeout';
import type { z } from 'zod';
import type { ServerContext } from '../../feature';
import { HttpError } from '../../http/HttpError';
import type { ModelSource } from '../quota/modelSource';
import type { Requester } from '../quota/requester';
import { type CacheValue, createCacheRepository } from './cacheRepository';
import { type Cell, getCell } from './cell';
import { mergeConcurrentCalls } from './mergeConcurrentCalls';

// Both end before the app's 8-second timeout. The refresh itself continues and fills the cache.
const STALE_REFRESH_TIMEOUT_MS = 3 * SECOND_MS;
const MISSING_REFRESH_TIMEOUT_MS = 7 * SECOND_MS;

export interface CellCacheOptions<Value> {
  keyPrefix: string;
  schema: z.ZodType<Value>;
  maxMemoryEntryCount: number;
  maxAgeMs: number;
  /** Replaces `maxAgeMs` for jobs, and for everyone once half of the day's quota is spent. */
  extendedMaxAgeMs: number;
  /** Returns a value for each cell's `cacheKey`. */
  fetchValues: (cells: Cell[], requester: Requester) => Promise<Map<string, Value>>;
}

export interface CellCache<Value> {
  /** A stale value is returned when its refresh is slow or fails. Throws when there is no value at all. */
  getValues: (points: ForecastPoint[], requester: Requester) => Promise<(Value | undefined)[]>;
}

/** Reads through memory, then MySQL, then upstream. Concurrent requests for one cell share one refresh. */
export function createCellCache<Value extends CacheValue>(
  { database, clock, logger }: ServerContext,
  modelSource: ModelSource,
  options: CellCacheOptions<Value>,
): CellCache<Value> {
  const repository = createCacheRepository(database);
  const memory = new LRUCache<string, Value>({ max: options.maxMemoryEntryCount });
  const loadStoredValues = mergeConcurrentCalls(async (cells) => {
    for (const [cacheKey, storedValue] of await repository.readValues(cells.map((cell) => cell.cacheKey))) {
      const value = options.schema.safeParse(storedValue).data;
      if (value && value.fetchedAt > (memory.get(cacheKey)?.fetchedAt ?? '')) memory.set(cacheKey, value);
    }
  });
  const fetchAndStoreValues = mergeConcurrentCalls(async (cells, requester: Requester) => {
    const values = await options.fetchValues(cells, requester);
    for (const [cacheKey, value] of values) memory.set(cacheKey, value);
    await repository.writeValues(values);
  });

  function findStaleCells(cells: Cell[], maxAgeMs: number): Cell[] {
    return cells.filter(({ cacheKey }) => {
      const value = memory.get(cacheKey);
      return !value || clock.getTime() - toEpochMs(value.fetchedAt) >= maxAgeMs;
    });
  }

  function getRefreshTimeoutMs(cells: Cell[], requester: Requester): number {
    if (requester.kind !== 'user') return Infinity;
    return cells.every(({ cacheKey }) => memory.has(cacheKey))
      ? STALE_REFRESH_TIMEOUT_MS
      : MISSING_REFRESH_TIMEOUT_MS;
  }

  async function refreshCells(cells: Cell[], maxAgeMs: number, requester: Requester): Promise<void> {
    const [isQuotaLow] = await Promise.all([modelSource.isHalfOfDayQuotaSpent(), loadStoredValues(cells)]);
    const staleCells = findStaleCells(cells, isQuotaLow ? options.extendedMaxAgeMs : maxAgeMs);
    await pTimeout(fetchAndStoreValues(staleCells, requester), {
      milliseconds: getRefreshTimeoutMs(staleCells, requester),
    });
  }

  return {
    async getValues(points, requester) {
      const cells = points.map((point) => getCell(options.keyPrefix, point));
      const maxAgeMs = requester.kind === 'user' ? options.maxAgeMs : options.extendedMaxAgeMs;
      const staleCells = findStaleCells(cells, maxAgeMs);
      try {
        if (staleCells.length > 0) await refreshCells(staleCells, maxAgeMs, requester);
      } catch (error) {
        logger.warn({ err: error, keyPrefix: options.keyPrefix }, 'cache refresh failed');
        if (!cells.some(({ cacheKey }) => memory.has(cacheKey))) {
          throw error instanceof HttpError
            ? error
            : new HttpError(503, 'The forecast source is unavailable', { cause: error });
        }
      }
      return cells.map(({ cacheKey }) => memory.get(cacheKey));
    },
  };
}
