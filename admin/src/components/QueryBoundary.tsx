import { Button, Group, Paper, Skeleton, Stack } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCloudOfflineOutline } from 'react-icons/io5';

import { getErrorMessage } from '../api/problems';
import { EmptyState } from './EmptyState';
import { ErrorAlert } from './ErrorAlert';

const SKELETON_WIDTHS = ['55%', '40%', '62%', '35%', '48%'];

type Props<Data> = {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
};

function LoadingSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Paper p="md" role="status" aria-label={t('loading')} aria-busy>
      <Stack gap="lg">
        {SKELETON_WIDTHS.map((width) => (
          <Group key={width} gap="sm">
            <Skeleton w={44} h={44} />
            <Stack flex={1} gap="xs">
              <Skeleton w={width} h={14} />
              <Skeleton w="25%" h={10} />
            </Stack>
          </Group>
        ))}
      </Stack>
    </Paper>
  );
}

/** Renders a query's loading and error states. Loaded data stays on screen if a refetch fails. */
export function QueryBoundary<Data>({ query, children }: Props<Data>): ReactElement {
  const { t } = useTranslation();

  if (query.data !== undefined) {
    return (
      <>
        <ErrorAlert error={query.error} />
        {children(query.data)}
      </>
    );
  }
  if (!query.error) return <LoadingSkeleton />;
  return (
    <div role="alert">
      <EmptyState
        icon={IoCloudOfflineOutline}
        tone="red"
        title={t('errors.title')}
        text={getErrorMessage(query.error)}
        action={
          <Button loading={query.isFetching} onClick={() => query.refetch()}>
            {t('actions.retry')}
          </Button>
        }
      />
    </div>
  );
}
