import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { LifeSituationRead } from './generated';
import { listSituationsOptions } from './generated/@tanstack/react-query.gen';
import { selectItems } from './pagination';

/** All guides, by category and title. */
export function useSituations(): UseQueryResult<LifeSituationRead[], unknown> {
  return useQuery({ ...listSituationsOptions(), select: selectItems });
}
