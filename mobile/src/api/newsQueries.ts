import { infiniteQueryOptions } from '@tanstack/react-query';

import type { NewsSource } from './generated';
import { listNewsInfiniteOptions } from './generated/@tanstack/react-query.gen';
import { CURSOR_PAGING, selectPagedItems } from './pagination';

export function createNewsListOptions(source?: NewsSource) {
  return infiniteQueryOptions({
    ...listNewsInfiniteOptions({ query: { source } }),
    ...CURSOR_PAGING,
    select: selectPagedItems,
  });
}
