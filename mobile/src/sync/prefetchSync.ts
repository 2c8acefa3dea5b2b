import type { FetchQueryOptions, QueryKey } from '@tanstack/react-query';

import { isUnreachableError } from '../api/errors';
import * as queries from '../api/generated/@tanstack/react-query.gen';
import { createNewsListOptions } from '../api/newsQueries';
import { queryClient, refreshQuery } from '../api/queryClient';
import { evictOldDetails } from '../storage/cacheStorage';
import type { SyncTask } from './types';

const MAX_AGE_MS = 10 * 60_000;

function createPrefetcher<Data, Failure, Key extends QueryKey>(
  options: FetchQueryOptions<Data, Failure, Data, Key>,
): () => Promise<void> {
  return async () => {
    const updatedAt = queryClient.getQueryState(options.queryKey)?.dataUpdatedAt ?? 0;
    if (Date.now() - updatedAt > MAX_AGE_MS) await refreshQuery(options);
  };
}

// Home first, and the largest lists last.
const PREFETCHERS = [
  createPrefetcher(queries.getHomeOptions()),
  () => queryClient.prefetchInfiniteQuery(createNewsListOptions()),
  createPrefetcher(queries.listEventsOptions()),
  createPrefetcher(queries.listCleaningSlotsOptions()),
  createPrefetcher(queries.listOfficerAreasOptions()),
  createPrefetcher(queries.listAppointmentsOptions()),
  createPrefetcher(queries.listOwnReportsOptions()),
  createPrefetcher(queries.listFollowedReportsOptions()),
  createPrefetcher(queries.listOwnSharedPlacesOptions()),
  createPrefetcher(queries.listDepartmentsOptions()),
  createPrefetcher(queries.listCountersOptions()),
  createPrefetcher(queries.listNoticesOptions()),
  createPrefetcher(queries.listSituationsOptions()),
  createPrefetcher(queries.listMagazineIssuesOptions()),
  createPrefetcher(queries.listStreetsOptions()),
  createPrefetcher(queries.listPlacesOptions()),
];

/** Caches every list, so that a screen that was never opened also works offline. */
export const prefetchSync: SyncTask = {
  async runTask(trigger) {
    if (trigger === 'background') return;
    // One at a time, which leaves a weak connection to the screen that is open.
    for (const prefetchList of PREFETCHERS) {
      await prefetchList().catch((error: unknown) => {
        if (isUnreachableError(error)) throw error;
      });
    }
    await evictOldDetails();
  },
};
