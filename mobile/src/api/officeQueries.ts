import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { cacheListItem } from './cachedLists';
import type { AppointmentRead, CounterRead, DepartmentRead } from './generated';
import {
  listAppointmentsOptions,
  listCountersOptions,
  listDepartmentsOptions,
} from './generated/@tanstack/react-query.gen';
import { selectItems } from './pagination';
import { queryClient } from './queryClient';

export function useDepartments(): UseQueryResult<DepartmentRead[], unknown> {
  return useQuery({ ...listDepartmentsOptions(), select: selectItems });
}

export function useCounters(): UseQueryResult<CounterRead[], unknown> {
  return useQuery({ ...listCountersOptions(), select: selectItems });
}

/** This device's appointments. Always refetched on mount: the office can cancel at any time. */
export function useAppointments(): UseQueryResult<AppointmentRead[], unknown> {
  return useQuery({ ...listAppointmentsOptions(), select: selectItems, staleTime: 0 });
}

export function reloadAppointments(): void {
  void queryClient.invalidateQueries({ queryKey: listAppointmentsOptions().queryKey });
}

export function cacheAppointment(appointment: AppointmentRead): Promise<void> {
  return cacheListItem(listAppointmentsOptions(), appointment);
}
