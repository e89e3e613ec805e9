import { isCacheExpired } from '@copriti/core/forecast';
import { SECOND_MS } from '@copriti/core/time';
import { useQuery } from '@tanstack/react-query';
import {
  type CachedResource,
  type CacheEntry,
  readCacheEntry,
  refreshCacheEntry,
} from '@/services/cache/responseCache';
import { useNow } from './NowContext';
import { useIsOnline } from './QueryProvider';
import { useServices } from './ServicesContext';

const ERROR_RETRY_INTERVAL_MS = 30 * SECOND_MS;

export type QueryFailure = 'offline' | 'error';

export interface CachedQuery<Data> {
  /** The newest data, from the server or else from SQLite. */
  entry: CacheEntry<Data> | null;
  /** Why `entry` could not be refreshed. With neither `entry` nor `failure`, the query is loading. */
  failure: QueryFailure | null;
  refresh: () => Promise<unknown>;
}

/** Shows the stored data without waiting for the network, and keeps it current while the screen is open. */
export function useCachedQuery<Data>(resource: CachedResource<Data>): CachedQuery<Data> {
  const services = useServices();
  const now = useNow();
  const isOnline = useIsOnline();

  const storedQuery = useQuery({
    queryKey: ['stored', resource.cacheKey],
    queryFn: () => readCacheEntry(services, resource),
  });
  const remoteQuery = useQuery({
    queryKey: ['remote', resource.cacheKey],
    queryFn: () => refreshCacheEntry(services, resource),
    staleTime: resource.staleTimeMs,
    refetchInterval: ({ state }) =>
      state.status === 'error' ? ERROR_RETRY_INTERVAL_MS : resource.staleTimeMs,
  });

  function getFailure(): QueryFailure | null {
    if (storedQuery.isPending) return null;
    if (!isOnline) return 'offline';
    return remoteQuery.isError ? 'error' : null;
  }

  const entry = remoteQuery.data ?? storedQuery.data;
  return {
    entry: entry && !isCacheExpired(entry.fetchedAt, now) ? entry : null,
    failure: getFailure(),
    refresh: () => remoteQuery.refetch(),
  };
}
