import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { CleaningSlotRead, OfficerAreaRead, StreetRead } from './generated';
import {
  listCleaningSlotsOptions,
  listOfficerAreasOptions,
  listStreetsOptions,
} from './generated/@tanstack/react-query.gen';
import { selectItems } from './pagination';

export function useStreets(): UseQueryResult<StreetRead[], unknown> {
  return useQuery({ ...listStreetsOptions(), select: selectItems });
}

/** The slots of all streets, by date and time. */
export function useCleaningSlots(): UseQueryResult<CleaningSlotRead[], unknown> {
  return useQuery({ ...listCleaningSlotsOptions(), select: selectItems });
}

export function useOfficerAreas(): UseQueryResult<OfficerAreaRead[], unknown> {
  return useQuery({ ...listOfficerAreasOptions(), select: selectItems });
}
