import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';

import type { ListPlacePinsResponse, PlaceType } from '../../api/generated';
import { listPlacePinsOptions } from '../../api/generated/@tanstack/react-query.gen';
import { DistrictMap } from '../../components/DistrictMap/DistrictMap';
import type { MapPin } from '../../components/DistrictMap/mapPin';
import { ErrorAlert } from '../../components/ErrorAlert';
import { APPEARANCE_BY_PLACE_TYPE } from './placeTypes';

function toMapPins({ items }: ListPlacePinsResponse): MapPin[] {
  return items.map(({ type, name, ...pin }) => ({
    ...pin,
    ...APPEARANCE_BY_PLACE_TYPE[type],
    label: name,
  }));
}

export function PlaceOverviewMap(filter: { type?: PlaceType; query?: string }): ReactElement {
  const { t } = useTranslation('places');
  const navigate = useNavigate();
  const pinsQuery = useQuery({
    ...listPlacePinsOptions({ query: filter }),
    select: toMapPins,
  });

  return (
    <>
      <ErrorAlert error={pinsQuery.error} />
      <DistrictMap
        // A new map starts with every match of a new filter in view.
        key={JSON.stringify([filter, pinsQuery.isPending])}
        initialView={filter.type || filter.query ? 'pins' : 'district'}
        label={t('map')}
        height={320}
        pins={pinsQuery.data ?? []}
        onSelectPin={(placeId) => void navigate(placeId)}
      />
    </>
  );
}
