import { useInfiniteQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { NewsSource } from '../../api/generated';
import { createNewsListOptions } from '../../api/newsQueries';
import { ChipGroup } from '../../components/Chip';
import { EmptyState, NoMatchesState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { useNow } from '../../components/hooks/useNow';
import { WithListHeader } from '../../components/ListHeader';
import { NEWS_ARTWORK, NewsRow } from '../../components/NewsRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';

const SOURCES = ['district', 'organisation', 'other'] as const;

export function NewsListScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [source, setSource] = useState<NewsSource>();
  const allNewsQuery = useInfiniteQuery(createNewsListOptions());
  const sourceQuery = useInfiniteQuery(createNewsListOptions(source));

  // Offline, a filter that was never opened still works on the cached items.
  const newsQuery =
    sourceQuery.isError && !sourceQuery.data && allNewsQuery.data
      ? { ...allNewsQuery, data: allNewsQuery.data.filter((item) => item.source === source) }
      : sourceQuery;

  const sourceFilter = (
    <ChipGroup
      label={t('news.sourceFilter')}
      options={[
        { value: undefined, title: t('common.all') },
        ...SOURCES.map((value) => ({ value, title: t(`news.sources.${value}`) })),
      ]}
      value={source}
      onChange={setSource}
    />
  );
  const emptyState = source ? (
    <NoMatchesState onClearFilters={() => setSource(undefined)} />
  ) : (
    <EmptyState
      artwork={NEWS_ARTWORK.district}
      title={t('news.emptyTitle')}
      message={t('news.emptyMessage')}
    />
  );

  return (
    <Screen title={t('news.title')} isScrollable={false}>
      <WithListHeader header={sourceFilter}>
        <QueryBoundary query={newsQuery}>
          {(items) => (
            <GroupedList
              key={source}
              sections={[{ items }]}
              getKey={(newsItem) => newsItem.id}
              renderRow={(newsItem) => <NewsRow newsItem={newsItem} now={now} />}
              emptyState={emptyState}
              onRefresh={sourceQuery.refetch}
              paging={sourceQuery}
            />
          )}
        </QueryBoundary>
      </WithListHeader>
    </Screen>
  );
}
