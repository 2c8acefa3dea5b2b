import type { QueryKey } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconType } from 'react-icons';
import { useSearchParams } from 'react-router';

import { useSearchParameter } from '../../hooks/useSearchParameter';
import { EmptyState } from '../EmptyState';
import { Page } from '../Page';
import { CreateButton } from './CreateButton';
import { NoMatchState } from './NoMatchState';
import { PagedList, type PageResponse } from './PagedList';
import { SearchField } from './SearchField';

type Props<Item> = {
  title: string;
  backTo?: string;
  /** Adds a button that opens the route `new`. */
  createLabel?: string;
  emptyIcon: IconType;
  emptyText: string;
  /** Names the list and holds every filter that `fetchPage` adds. */
  queryKey: QueryKey;
  fetchPage: (parameters: { cursor?: string; query?: string }) => Promise<PageResponse<Item>>;
  renderRow: (item: Item) => ReactNode;
  /** Controls that keep their values in the URL, with `useSearchParameter`. */
  filters?: ReactNode;
  actions?: ReactNode;
  panel?: ReactNode;
};

export function ListPage<Item extends { id: string | number }>(props: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const [searchParams, setSearchParams] = useSearchParams();
  const [query, setQuery] = useSearchParameter('query');

  const emptyState =
    searchParams.size > 0 ? (
      <NoMatchState onClearFilters={() => setSearchParams({})} />
    ) : (
      <EmptyState icon={props.emptyIcon} title={t('list.emptyTitle')} text={props.emptyText} />
    );

  return (
    <Page
      title={props.title}
      backTo={props.backTo}
      panel={props.panel}
      actions={
        <>
          <SearchField label={t('actions.search')} value={query} onChange={setQuery} />
          {props.actions}
          {props.createLabel && <CreateButton label={props.createLabel} />}
        </>
      }
    >
      {props.filters}
      <PagedList
        queryKey={[...props.queryKey, query]}
        fetchPage={(cursor) => props.fetchPage({ cursor, query })}
        renderRow={props.renderRow}
        emptyState={emptyState}
      />
    </Page>
  );
}
