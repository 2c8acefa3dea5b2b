import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { probeUnreachableServer } from '../sync/monitorConnection';
import { useIsOnline } from '../storage/connectionStore';
import { formatUpdateTime } from '../utils/dateFormat';
import { Banner } from './Banner';
import { useNow } from './hooks/useNow';

export type CachedQuery = { dataUpdatedAt: number; isError: boolean; refetch: () => unknown };

/** Says how old the query's data is, while the app is offline or the last refetch has failed. */
export function OfflineBanner({ query }: { query: CachedQuery }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const now = useNow();
  if ((isOnline && !query.isError) || !query.dataUpdatedAt) return null;

  return (
    <Banner
      icon="cloud-offline"
      message={t('common.offlineSince', { time: formatUpdateTime(query.dataUpdatedAt, now) })}
      actionTitle={t('common.retry')}
      onPress={() => {
        probeUnreachableServer();
        query.refetch();
      }}
    />
  );
}

/** Says why a form's main action is disabled. */
export function OfflineFormBanner(): ReactElement | null {
  const { t } = useTranslation();
  if (useIsOnline()) return null;

  return (
    <Banner
      icon="cloud-offline"
      title={t('common.offline')}
      message={t('common.offlineForm')}
      actionTitle={t('common.retry')}
      onPress={probeUnreachableServer}
    />
  );
}
