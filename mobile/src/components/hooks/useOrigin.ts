import { queryOptions, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { queryClient } from '../../api/queryClient';
import { useStreets } from '../../api/streets';
import { getPlatformAdapters } from '../../platform';
import type { PositionResult } from '../../platform/location';
import { useDistrictStore } from '../../storage/districtStore';
import { useSettingsStore } from '../../storage/settingsStore';
import type { Position } from '../../utils/distance';
import { getStreetPosition } from '../../utils/streets';

export type Origin = { source: 'user' | 'street' | 'district'; position: Position };

const positionOptions = queryOptions({
  queryKey: ['userPosition'],
  queryFn: () => getPlatformAdapters().location.getPosition({ requestPermission: false }),
  networkMode: 'always',
  staleTime: 0,
  // The position is never written to storage.
  meta: { isTransient: true },
});

/** Asks for the permission if it is needed, and updates every `useOrigin`. */
export async function requestUserPosition(): Promise<PositionResult> {
  const result = await getPlatformAdapters().location.getPosition({ requestPermission: true });
  await queryClient.cancelQueries(positionOptions);
  queryClient.setQueryData(positionOptions.queryKey, result);
  return result;
}

/** Where distances are measured from: the user, else the saved street, else the district's centre. */
export function useOrigin(): Origin {
  const positionResult = useQuery(positionOptions).data;
  const streets = useStreets().data;
  const savedStreet = useSettingsStore((settings) => settings.savedStreet);
  const { lat, lng } = useDistrictStore();

  return useMemo(() => {
    if (positionResult?.status === 'found') {
      return { source: 'user', position: positionResult.coordinates };
    }
    const street = streets?.find(({ name }) => name === savedStreet);
    const position = street && getStreetPosition(street);
    return position
      ? { source: 'street', position }
      : { source: 'district', position: { lat, lng } };
  }, [positionResult, streets, savedStreet, lat, lng]);
}
