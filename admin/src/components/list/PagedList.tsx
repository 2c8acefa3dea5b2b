import { Button } from '@mantine/core';
import { keepPreviousData, useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { POLL_INTERVAL_MS } from '../../api/polling';
import { QueryBoundary } from '../QueryBoundary';
import { RowList } from './ListRow';

export type PageResponse<Item> = { data: { items: Item[]; nextCursor: string | null } };

type Props<Item> = {
  /** Names the list and holds every filter that `fetchPage` uses. */
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<PageResponse<Item>>;
  renderRow: (item: Item) => ReactNode;
  emptyState: ReactNode;
};

export function PagedList<Item extends { id: string | number }>(props: Props<Item>): ReactElement {
  const { queryKey, fetchPage, renderRow, emptyState } = props;
  const { t } = useTranslation();
  const query = useInfiniteQuery({
    queryKey: ['pagedList', ...queryKey],
    queryFn: async ({ pageParam }) => (await fetchPage(pageParam)).data,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
    refetchInterval: POLL_INTERVAL_MS,
  });

  return (
    <QueryBoundary query={query}>
      {(items) =>
        items.length === 0 ? (
          emptyState
        ) : (
          <>
            <RowList>
              {items.map((item) => (
                <Fragment key={item.id}>{renderRow(item)}</Fragment>
              ))}
            </RowList>
            {query.hasNextPage && (
              <Button
                variant="default"
                mx="auto"
                loading={query.isFetchingNextPage}
                onClick={() => query.fetchNextPage()}
              >
                {t('actions.showMore')}
              </Button>
            )}
          </>
        )
      }
    </QueryBoundary>
  );
}
