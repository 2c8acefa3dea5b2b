import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useNow } from '../components/hooks/useNow';
import type { BoundaryQuery } from '../components/QueryBoundary';
import type { PlaceRead } from './generated';
import { listPlacesOptions } from './generated/@tanstack/react-query.gen';

export type PlacesQuery = BoundaryQuery<PlaceRead[]> & { refetch: () => Promise<unknown> };

function getEndTime({ validTo }: PlaceRead): number {
  return validTo ? Date.parse(validTo) : Infinity;
}

/** Every place whose `validTo` has not passed, also when the list comes from the offline cache. */
export function useActivePlaces(): PlacesQuery {
  const { data, dataUpdatedAt, error, isError, refetch } = useQuery(listPlacesOptions());
  const now = useNow().getTime();
  const places = data?.items;

  // Unlike `now`, this changes only when a place ends, so the map is not clustered every minute.
  const nextEndTime = useMemo(
    () =>
      Math.min(...(places ?? []).map(getEndTime).filter((time) => time >= now && time < Infinity)),
    [places, now],
  );
  const activePlaces = useMemo(
    () => places?.filter((place) => getEndTime(place) >= nextEndTime),
    [places, nextEndTime],
  );

  return { data: activePlaces, dataUpdatedAt, error, isError, refetch };
}
