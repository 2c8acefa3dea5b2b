import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCubeOutline, IoLocate, IoMap } from 'react-icons/io5';
import { Link } from 'react-router';

import { type AdminPlaceRead, listAdminPlaces } from '../../api/generated';
import { zPlaceType } from '../../api/generated/zod.gen';
import { FilterChips } from '../../components/list/FilterChips';
import { ListPage } from '../../components/list/ListPage';
import { ListRow } from '../../components/list/ListRow';
import { StatusBadge } from '../../components/StatusBadge';
import { useDistrictTime } from '../../hooks/useDistrictTime';
import { useSearchParameter } from '../../hooks/useSearchParameter';
import { joinDetails } from '../../utils/joinDetails';
import { PlaceOverviewMap } from './PlaceOverviewMap';
import { APPEARANCE_BY_PLACE_TYPE } from './placeTypes';

const FILTERS = [...zPlaceType.options, 'expired'] as const;

function PlaceRow({ place }: { place: AdminPlaceRead }): ReactElement {
  const { t } = useTranslation('places');
  const { formatDateTime } = useDistrictTime();
  const validity = [place.validFrom, place.validTo].flatMap((instant) =>
    instant ? [formatDateTime(instant)] : [],
  );
  const details = [
    t(`types.${place.type}`),
    validity.join(' – '),
    place.address !== place.name && place.address,
    place.wasteDescription,
    place.wasteTypes.map((wasteType) => t(`wasteTypes.${wasteType}`)).join(', '),
  ];

  return (
    <ListRow
      to={place.id}
      title={place.name}
      subtitle={joinDetails(...details)}
      {...APPEARANCE_BY_PLACE_TYPE[place.type]}
    >
      {place.isApproximate && <StatusBadge label={t('approximate')} tone="gray" icon={IoLocate} />}
    </ListRow>
  );
}

export function PlaceListPage(): ReactElement {
  const { t } = useTranslation('places');
  const [filter, setFilter] = useSearchParameter('filter', FILTERS);
  const [query] = useSearchParameter('query');
  const expired = filter === 'expired';
  const type = expired ? undefined : filter;

  return (
    <ListPage
      title={t('title')}
      createLabel={t('create')}
      emptyIcon={IoMap}
      emptyText={t('empty')}
      actions={
        <Button
          component={Link}
          to="new?type=large_container"
          variant="default"
          leftSection={<IoCubeOutline size={18} aria-hidden />}
        >
          {t('createContainer')}
        </Button>
      }
      filters={
        <>
          <FilterChips
            value={filter}
            onChange={setFilter}
            options={[
              { value: undefined, label: t('filters.all') },
              ...FILTERS.map((value) => ({ value, label: t(`filters.${value}`) })),
            ]}
          />
          {!expired && <PlaceOverviewMap type={type} query={query} />}
        </>
      }
      queryKey={['places', filter]}
      fetchPage={(parameters) => listAdminPlaces({ query: { ...parameters, type, expired } })}
      renderRow={(place) => <PlaceRow place={place} />}
    />
  );
}
