import { infiniteQueryOptions } from '@tanstack/react-query';

import type { ListPastEventsData } from './generated';
import { listPastEventsInfiniteOptions } from './generated/@tanstack/react-query.gen';
import { CURSOR_PAGING, selectPagedItems } from './pagination';

export function createPastEventsOptions(filters: NonNullable<ListPastEventsData['query']> = {}) {
  return infiniteQueryOptions({
    ...listPastEventsInfiniteOptions({ query: filters }),
    ...CURSOR_PAGING,
    select: selectPagedItems,
    meta: { isTransient: Object.values(filters).some(Boolean) },
  });
}
