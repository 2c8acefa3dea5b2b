import { useSearchParams } from 'react-router';

import type { ReportCategory, ReportQueue } from '../../api/generated';
import { zReportCategory, zReportQueue } from '../../api/generated/zod.gen';

export type ReportFilter = {
  queue?: ReportQueue;
  category?: ReportCategory;
  departmentId?: string;
  query?: string;
};

export function convertToSearchParams(values: Record<string, string | undefined>): URLSearchParams {
  return new URLSearchParams(
    Object.entries(values).filter((entry): entry is [string, string] => Boolean(entry[1])),
  );
}

/** The filter in the URL. A search covers every queue, and a change deselects the report. */
export function useReportFilter(): [ReportFilter, (change: ReportFilter) => void] {
  const [searchParams, setSearchParams] = useSearchParams();
  const query = searchParams.get('query') ?? undefined;
  const filter = {
    queue: query ? undefined : zReportQueue.catch('new').parse(searchParams.get('queue')),
    category: zReportCategory.safeParse(searchParams.get('category')).data,
    departmentId: searchParams.get('departmentId') ?? undefined,
    query,
  };

  function changeFilter(change: ReportFilter): void {
    setSearchParams(convertToSearchParams({ ...filter, ...change }), { replace: true });
  }

  return [filter, changeFilter];
}
