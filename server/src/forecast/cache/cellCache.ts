import type { ForecastPoint } from '@copriti/core/places';
import { type EpochMs, MINUTE_MS, SECOND_MS, toEpochMs } from '@copriti/core/time';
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
/** After a refresh that left a value stale, users get that value from memory for this long. */
const REFRESH_RETRY_DELAY_MS = MINUTE_MS;

interface CellCacheOptions<Value> {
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
  /** The value of any age, without an upstream request. */
  getCachedValue: (point: ForecastPoint) => Promise<Value | undefined>;
}

/** Reads through memory, then MySQL, then upstream. Concurrent requests for one cell share one refresh. */
export function createCellCache<Value extends CacheValue>(
  { database, clock, logger }: ServerContext,
  modelSource: ModelSource,
  options: CellCacheOptions<Value>,
): CellCache<Value> {
  const repository = createCacheRepository(database);
  const memory = new LRUCache<string, Value>({ max: options.maxMemoryEntryCount });
  const retryTimes = new WeakMap<Value, EpochMs>();
  const getMemoryValue = ({ cacheKey }: Cell): Value | undefined => memory.get(cacheKey);

  const loadStoredValues = mergeConcurrentCalls(async (cells) => {
    for (const [cacheKey, storedValue] of await repository.readValues(cells.map((cell) => cell.cacheKey))) {
      const value = options.schema.safeParse(storedValue).data;
      if (value && value.fetchedAt > (memory.get(cacheKey)?.fetchedAt ?? '')) memory.set(cacheKey, value);
    }
  });

  async function fetchAndStoreValues(cells: Cell[], requester: Requester): Promise<void> {
    const values = await options.fetchValues(cells, requester);
    for (const [cacheKey, value] of values) memory.set(cacheKey, value);
    await repository.writeValues(values);
  }

  // Kinds share no refresh, because a user would inherit a job's priority and its smaller share of the quota.
  const fetchersByKind = {
    user: mergeConcurrentCalls(fetchAndStoreValues),
    job: mergeConcurrentCalls(fetchAndStoreValues),
    background: mergeConcurrentCalls(fetchAndStoreValues),
  };

  function isStale(cell: Cell, maxAgeMs: number): boolean {
    const value = getMemoryValue(cell);
    return !value || clock.getTime() - toEpochMs(value.fetchedAt) >= maxAgeMs;
  }

  function isRetryDelayed(cell: Cell): boolean {
    const value = getMemoryValue(cell);
    return value !== undefined && clock.getTime() < (retryTimes.get(value) ?? 0);
  }

  function delayRetry(cells: Cell[]): void {
    for (const value of cells.flatMap((cell) => getMemoryValue(cell) ?? [])) {
      retryTimes.set(value, clock.getTime() + REFRESH_RETRY_DELAY_MS);
    }
  }

  function getRefreshTimeoutMs(cells: Cell[], requester: Requester): number {
    if (requester.kind !== 'user') return Infinity;
    return cells.every(getMemoryValue) ? STALE_REFRESH_TIMEOUT_MS : MISSING_REFRESH_TIMEOUT_MS;
  }

  async function refreshCells(cells: Cell[], maxAgeMs: number, requester: Requester): Promise<void> {
    const [isQuotaLow] = await Promise.all([modelSource.isHalfOfDayQuotaSpent(), loadStoredValues(cells)]);
    const staleCells = cells.filter((cell) =>
      isStale(cell, isQuotaLow ? options.extendedMaxAgeMs : maxAgeMs),
    );
    await pTimeout(fetchersByKind[requester.kind](staleCells, requester), {
      milliseconds: getRefreshTimeoutMs(staleCells, requester),
    });
  }

  return {
    async getValues(points, requester) {
      const cells = points.map((point) => getCell(options.keyPrefix, point));
      const isUser = requester.kind === 'user';
      const maxAgeMs = isUser ? options.maxAgeMs : options.extendedMaxAgeMs;
      const dueCells = cells.filter((cell) => isStale(cell, maxAgeMs) && !(isUser && isRetryDelayed(cell)));
      if (dueCells.length === 0) return cells.map(getMemoryValue);

      try {
        await refreshCells(dueCells, maxAgeMs, requester);
        if (isUser) delayRetry(dueCells);
      } catch (error) {
        logger.warn({ err: error, keyPrefix: options.keyPrefix }, 'cache refresh failed');
        // An HttpError is one client's exhausted allowance, which must not delay the refresh for others.
        const isClientError = error instanceof HttpError;
        if (isUser && !isClientError) delayRetry(dueCells);
        if (!cells.some(getMemoryValue)) {
          throw isClientError ? error : new HttpError(503, 'The forecast source is unavailable');
        }
      }
      return cells.map(getMemoryValue);
    },

    async getCachedValue(point) {
      const cell = getCell(options.keyPrefix, point);
      if (isStale(cell, options.extendedMaxAgeMs)) await loadStoredValues([cell]);
      return getMemoryValue(cell);
    },
  };
}
