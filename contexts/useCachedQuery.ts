import { isCacheExpired } from '@copriti/core/forecast';
import { SECOND_MS } from '@copriti/core/time';
import { useQueries, useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import type { Services } from '@/services/Services';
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

type EntryQuery<Data> = UseQueryResult<CacheEntry<Data> | null>;
type EntryQueryOptions<Data> = UseQueryOptions<CacheEntry<Data> | null>;

function getStoredOptions<Data>(services: Services, resource: CachedResource<Data>): EntryQueryOptions<Data> {
  return { queryKey: ['stored', resource.cacheKey], queryFn: () => readCacheEntry(services, resource) };
}

function getRemoteOptions<Data>(services: Services, resource: CachedResource<Data>): EntryQueryOptions<Data> {
  return {
    queryKey: ['remote', resource.cacheKey],
    queryFn: () => refreshCacheEntry(services, resource),
    staleTime: resource.staleTimeMs,
    refetchInterval: ({ state }) =>
      state.status === 'error' ? ERROR_RETRY_INTERVAL_MS : resource.staleTimeMs,
  };
}

function useMergeQueries<Data>(): (stored: EntryQuery<Data>, remote: EntryQuery<Data>) => CachedQuery<Data> {
  const now = useNow();
  const isOnline = useIsOnline();

  return (storedQuery, remoteQuery) => {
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
  };
}

/** Shows the stored data without waiting for the network, and keeps it current while `isEnabled`. */
export function useCachedQuery<Data>(
  resource: CachedResource<Data>,
  { isEnabled = true } = {},
): CachedQuery<Data> {
  const services = useServices();
  const mergeQueries = useMergeQueries<Data>();
  const storedQuery = useQuery(getStoredOptions(services, resource));
  const remoteQuery = useQuery({ ...getRemoteOptions(services, resource), enabled: isEnabled });
  return mergeQueries(storedQuery, remoteQuery);
}

/** Whether the SQLite entry of `resource` is still being read. */
export function useIsReadingCache<Data>(resource: CachedResource<Data>): boolean {
  return useQuery(getStoredOptions(useServices(), resource)).isPending;
}

/** `useCachedQuery` for each of `resources`, in the same order. */
export function useCachedQueries<Data>(resources: readonly CachedResource<Data>[]): CachedQuery<Data>[] {
  const services = useServices();
  const mergeQueries = useMergeQueries<Data>();
  const storedQueries = useQueries({
    queries: resources.map((resource) => getStoredOptions(services, resource)),
  });
  const remoteQueries = useQueries({
    queries: resources.map((resource) => getRemoteOptions(services, resource)),
  });
  return remoteQueries.flatMap((remoteQuery, index) => {
    const storedQuery = storedQueries[index];
    return storedQuery ? mergeQueries(storedQuery, remoteQuery) : [];
  });
}
