import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoStar } from 'react-icons/io5';

import { listAdminSharedPlaces } from '../../api/generated';
import { DetailPanel } from '../../components/DetailPanel';
import { FilterChips } from '../../components/list/FilterChips';
import { ListPage } from '../../components/list/ListPage';
import { ListRow } from '../../components/list/ListRow';
import { useDistrictTime } from '../../hooks/useDistrictTime';
import { useSearchParameter } from '../../hooks/useSearchParameter';
import { ModerationPanel } from './ModerationPanel';
import { SharedPlaceBadge } from './SharedPlaceBadge';

const DECIDED_STATUSES = ['approved', 'rejected'] as const;

export function SharedPlaceListPage(): ReactElement {
  const { t } = useTranslation('sharedPlaces');
  const { formatDateTime } = useDistrictTime();
  const [status, setStatus] = useSearchParameter('status', DECIDED_STATUSES);
  const [selectedId, setSelectedId] = useState<string>();

  return (
    <ListPage
      title={t('title')}
      emptyIcon={IoStar}
      emptyText={t('empty')}
      filters={
        <FilterChips
          value={status}
          onChange={setStatus}
          options={[
            { value: undefined, label: t('statuses.pending') },
            ...DECIDED_STATUSES.map((value) => ({ value, label: t(`statuses.${value}`) })),
          ]}
        />
      }
      queryKey={['sharedPlaces', status]}
      fetchPage={(parameters) => listAdminSharedPlaces({ query: { ...parameters, status } })}
      renderRow={(place) => (
        <ListRow
          icon={IoStar}
          tone="violet"
          imageUrl={place.thumbnailUrl}
          title={place.name}
          subtitle={`${formatDateTime(place.createdAt)} · ${place.description}`}
          isSelected={place.id === selectedId}
          onClick={() => setSelectedId(place.id)}
        >
          <SharedPlaceBadge status={place.status} />
        </ListRow>
      )}
      panel={
        selectedId && (
          <DetailPanel key={selectedId}>
            <ModerationPanel sharedPlaceId={selectedId} onClose={() => setSelectedId(undefined)} />
          </DetailPanel>
        )
      }
    />
  );
}
