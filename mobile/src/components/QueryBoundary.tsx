import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { getErrorMessage, isNotFoundError, isUnreachableError } from '../api/errors';
import { probeUnreachableServer } from '../sync/monitorConnection';
import { EmptyState } from './EmptyState';
import { useAnnouncement } from './hooks/accessibility';
import { ListReplacement, WithListHeader } from './ListHeader';
import { type CachedQuery, OfflineBanner } from './OfflineBanner';
import { ListSkeleton } from './Skeleton';

export type BoundaryQuery<Data> = CachedQuery & { data: Data | undefined; error: unknown };

export function NotFoundState(): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      artwork={{ icon: 'archive', palette: 'blue' }}
      title={t('common.notFoundTitle')}
      message={t('common.notFoundMessage')}
    />
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  const message = getErrorMessage(error);
  const isUnreachable = isUnreachableError(error);
  useAnnouncement(message);

  const handleRetry = (): void => {
    probeUnreachableServer();
    onRetry();
  };

  return (
    <ScrollView contentContainerStyle={styles.errorState}>
      <EmptyState
        artwork={{ icon: isUnreachable ? 'cloud-offline' : 'alert-circle', palette: 'rust' }}
        title={t(isUnreachable ? 'common.offline' : 'common.errorTitle')}
        message={message}
        action={{ title: t('common.tryAgain'), onPress: handleRetry }}
      />
    </ScrollView>
  );
}

/** The query's data, unless the server has since said that the item is gone. */
export function getAvailableData<Data>(query: BoundaryQuery<Data>): Data | undefined {
  return isNotFoundError(query.error) ? undefined : query.data;
}

/** What stands in for a query without available data: its skeleton or its error. */
export function QueryFallback({
  query,
  skeleton = <ListSkeleton />,
}: {
  query: BoundaryQuery<unknown>;
  skeleton?: ReactElement;
}): ReactElement {
  if (isNotFoundError(query.error)) return <NotFoundState />;
  return query.isError ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
}

type QueryBoundaryProps<Data> = {
  query: BoundaryQuery<Data>;
  skeleton?: ReactElement;
  children: (data: Data) => ReactNode;
};

/** The loading, error and offline states of one query. Cached data outranks a failed refetch. */
export function QueryBoundary<Data>({
  query,
  skeleton,
  children,
}: QueryBoundaryProps<Data>): ReactElement {
  const data = getAvailableData(query);
  if (data === undefined) {
    return (
      <ListReplacement>
        <QueryFallback query={query} skeleton={skeleton} />
      </ListReplacement>
    );
  }

  return <WithListHeader header={<OfflineBanner query={query} />}>{children(data)}</WithListHeader>;
}

const styles = StyleSheet.create({ errorState: { flexGrow: 1 } });

/** Shows the cached list's copy of an item until its own query has data: at once, and offline. */
export function withListFallback<Item extends { id: string }>(
  itemQuery: BoundaryQuery<Item>,
  listQuery: BoundaryQuery<Item[]>,
  id: string,
): BoundaryQuery<Item> {
  const { data, dataUpdatedAt, error, isError, refetch } = itemQuery;
  const listedItem = listQuery.data?.find((item) => item.id === id);
  const isListNewer = listedItem !== undefined && listQuery.dataUpdatedAt > dataUpdatedAt;
  return isListNewer
    ? { data: listedItem, dataUpdatedAt: listQuery.dataUpdatedAt, error, isError, refetch }
    : { data, dataUpdatedAt, error, isError, refetch };
}
