// Puts a write's result into a cached list, where it stays even if the connection is lost next.
import type { FetchQueryOptions, QueryKey } from '@tanstack/react-query';

import type { Page } from './pagination';
import { persistQuery, queryClient } from './queryClient';

type ListOptions<Item, Failure, Key extends QueryKey> = FetchQueryOptions<
  Page<Item>,
  Failure,
  Page<Item>,
  Key
>;

export async function updateCachedList<Item, Failure, Key extends QueryKey>(
  options: ListOptions<Item, Failure, Key>,
  changeItems: (items: Item[]) => Item[],
): Promise<void> {
  const queryKey: QueryKey = options.queryKey;
  // A list that has not been restored from storage yet would be replaced by the change alone.
  await queryClient.prefetchQuery({ ...options, staleTime: Infinity });
  // A response that was requested before the write would undo the change.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<Page<Item>>(queryKey, (page) => ({
    items: changeItems(page?.items ?? []),
    nextCursor: null,
  }));
  await persistQuery(queryKey);
  void queryClient.invalidateQueries({ queryKey });
}

/** Puts `item` first, in place of any older copy. */
export function cacheListItem<Item extends { id: string }, Failure, Key extends QueryKey>(
  options: ListOptions<Item, Failure, Key>,
  item: Item,
): Promise<void> {
  return updateCachedList(options, (items) => [item, ...items.filter(({ id }) => id !== item.id)]);
}
