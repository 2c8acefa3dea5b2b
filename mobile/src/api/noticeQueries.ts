import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Day } from '../utils/districtTime';
import type { NoticeRead } from './generated';
import { listNoticesOptions } from './generated/@tanstack/react-query.gen';

/** A notice stays through the whole of its `removeAt` day. */
export function isNoticeVisible(notice: NoticeRead, today: Day): boolean {
  return notice.removeAt === null || notice.removeAt >= today;
}

/** Filters on the device too, because a cached list outlives its notices. */
export function useVisibleNotices(today: Day): UseQueryResult<NoticeRead[], unknown> {
  const select = useCallback(
    ({ items }: { items: NoticeRead[] }) =>
      items.filter((notice) => isNoticeVisible(notice, today)),
    [today],
  );
  return useQuery({ ...listNoticesOptions(), select });
}
