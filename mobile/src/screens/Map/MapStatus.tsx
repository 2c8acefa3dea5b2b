import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errors';
import type { PlacesQuery } from '../../api/placeQueries';
import { Banner } from '../../components/Banner';
import { OfflineBanner } from '../../components/OfflineBanner';
import { probeUnreachableServer } from '../../sync/monitorConnection';
import { resetFilter } from './filterStore';

type MapStatusProps = { query: PlacesQuery; visibleCount: number };

/** The loading, error, empty and offline states, as banners that leave the map usable. */
export function MapStatus({ query, visibleCount }: MapStatusProps): ReactElement {
  const { t } = useTranslation();

  if (!query.data && query.isError) {
    return (
      <Banner
        icon="cloud-offline"
        tone="error"
        message={getErrorMessage(query.error)}
        actionTitle={t('common.retry')}
        onPress={() => {
          probeUnreachableServer();
          void query.refetch();
        }}
      />
    );
  }
  if (!query.data) return <Banner icon="hourglass" tone="info" message={t('map.loading')} />;

  return (
    <>
      <OfflineBanner query={query} />
      {query.data.length === 0 && <Banner icon="map" tone="info" message={t('map.emptyMessage')} />}
      {query.data.length > 0 && visibleCount === 0 && (
        <Banner
          icon="layers"
          tone="info"
          message={t('common.noMatchesTitle')}
          actionTitle={t('common.clearFilters')}
          onPress={resetFilter}
        />
      )}
    </>
  );
}
