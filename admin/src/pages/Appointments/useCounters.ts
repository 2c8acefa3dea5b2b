import { useQuery } from '@tanstack/react-query';

import type { AdminCounterRead } from '../../api/generated';
import { listAdminCountersOptions } from '../../api/generated/@tanstack/react-query.gen';

/** Returns no counters until they have loaded. */
export function useCounters(): AdminCounterRead[] {
  return useQuery(listAdminCountersOptions()).data?.items ?? [];
}

export function toCounterOption({ id, name }: AdminCounterRead): { value: string; label: string } {
  return { value: id, label: name };
}
