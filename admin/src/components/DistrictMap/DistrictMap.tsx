import { Button, Skeleton, Stack, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { lazy, Suspense, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getBaseMapOptions } from '../../api/generated/@tanstack/react-query.gen';
import classes from './DistrictMap.module.css';
import type { MapContentProps } from './LeafletMap';

const LeafletMap = lazy(() => import('./LeafletMap'));

const BASE_MAP_STALE_TIME_MS = 60_000;

type Props = MapContentProps & {
  /** The map's name for screen readers. */
  label: string;
  height?: number;
};

/** A map of the district with clustered pins. */
export function DistrictMap({ label, height = 260, ...contentProps }: Props): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const baseMapQuery = useQuery({ ...getBaseMapOptions(), staleTime: BASE_MAP_STALE_TIME_MS });
  const skeleton = <Skeleton h="100%" aria-busy />;

  return (
    <div
      role="group"
      aria-label={label}
      className={classes.frame}
      style={{ height }}
      data-picking={contentProps.onPickPosition ? true : undefined}
    >
      {baseMapQuery.data && (
        <Suspense fallback={skeleton}>
          <LeafletMap baseMap={baseMapQuery.data} {...contentProps} />
        </Suspense>
      )}
      {baseMapQuery.isPending && skeleton}
      {baseMapQuery.isLoadingError && (
        <Stack h="100%" align="center" justify="center" gap="xs">
          <Text>{t('loadError')}</Text>
          <Button variant="default" onClick={() => void baseMapQuery.refetch()}>
            {t('common:actions.retry')}
          </Button>
        </Stack>
      )}
    </div>
  );
}
