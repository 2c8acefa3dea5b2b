import { useQuery } from '@tanstack/react-query';

import type { NoticeRead } from '../../api/generated';
import { getNoticeOptions } from '../../api/generated/@tanstack/react-query.gen';
import { isNoticeVisible, useVisibleNotices } from '../../api/noticeQueries';
import { useNow } from '../../components/hooks/useNow';
import { type BoundaryQuery, withListFallback } from '../../components/QueryBoundary';
import { getDistrictDay } from '../../utils/districtTime';

/** The data is null for a cached notice that has since expired. */
export function useNotice(id: string): BoundaryQuery<NoticeRead | null> {
  const today = getDistrictDay(useNow());
  const itemQuery = useQuery(getNoticeOptions({ path: { notice_id: id } }));
  const query = withListFallback(itemQuery, useVisibleNotices(today), id);
  return query.data && !isNoticeVisible(query.data, today) ? { ...query, data: null } : query;
}
