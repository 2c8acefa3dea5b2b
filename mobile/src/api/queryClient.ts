import {
  experimental_createQueryPersister as createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import {
  type FetchQueryOptions,
  type InfiniteData,
  QueryClient,
  type QueryKey,
} from '@tanstack/react-query';

import { version } from '../../package.json';
import { CACHE_KEY_PREFIX, cacheStorage } from '../storage/cacheStorage';
import './apiClient';

const STALE_TIME_MS = 60_000;
const PERSISTED_PAGE_COUNT = 2;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function serializeQuery(query: PersistedQuery): string {
  const { data } = query.state;
  if (!isInfiniteData(data)) return JSON.stringify(query);
  const firstPages = {
    pages: data.pages.slice(0, PERSISTED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, PERSISTED_PAGE_COUNT),
  };
  return JSON.stringify({ ...query, state: { ...query.state, data: firstPages } });
}

const persister = createQueryPersister({
  storage: cacheStorage,
  prefix: CACHE_KEY_PREFIX,
  // Response shapes can change between versions of the app.
  buster: version,
  maxAge: Infinity,
  refetchOnRestore: 'always',
  serialize: serializeQuery,
  filters: { predicate: (query) => query.meta?.isTransient !== true },
});

/** Every query is persisted, except one with `meta: { isTransient: true }` (searches, slots). */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      persister: persister.persisterFn,
      staleTime: STALE_TIME_MS,
      gcTime: Infinity,
      retry: false,
    },
    // A write fails at once without a network; it is never replayed behind the user's back.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Fetches from the server even when the query is cached. Rejects when that fails. */
export async function refreshQuery<Data, Failure, Key extends QueryKey>(
  options: FetchQueryOptions<Data, Failure, Data, Key>,
): Promise<Data> {
  const startedAt = Date.now();
  await queryClient.ensureQueryData(options);
  // The persister restores the stored update time in the next macrotask.
  await new Promise((resolve) => setTimeout(resolve));
  const updatedAt = queryClient.getQueryState(options.queryKey)?.dataUpdatedAt ?? 0;
  return queryClient.fetchQuery({ ...options, staleTime: updatedAt > startedAt ? Infinity : 0 });
}

/** Writes data that was changed with `setQueryData` to the offline cache. */
export function persistQuery(queryKey: QueryKey): Promise<void> {
  return persister.persistQueryByKey(queryKey, queryClient);
}

/** Refetches the matching queries, on screen or not, after the server's data has changed. */
export async function reloadQueries(queryKey: QueryKey): Promise<void> {
  // Invalidating does not restart a query's first fetch, whose older answer would count as fresh.
  const queries = queryClient.getQueryCache().findAll({ queryKey });
  const firstFetches = queries.filter(({ state }) => state.data === undefined);
  await Promise.allSettled(firstFetches.map((query) => query.promise));
  await queryClient.invalidateQueries({ queryKey, refetchType: 'all' });
}
