import { useQuery } from '@tanstack/react-query';

import type { PublicReport, ReportRead, ReportStatus } from './generated';
import {
  listFollowedReportsOptions,
  listOwnReportsOptions,
} from './generated/@tanstack/react-query.gen';
import { persistQuery, queryClient } from './queryClient';

type ReportPage<Report> = { items: Report[]; nextCursor: string | null };

export function isOpenStatus(status: ReportStatus): boolean {
  return status !== 'resolved' && status !== 'rejected';
}

/** The number of this device's reports that the office has not closed. */
export function useActiveReportCount(): number {
  const reports = useQuery(listOwnReportsOptions()).data?.items ?? [];
  return reports.filter((report) => isOpenStatus(report.status)).length;
}

function prependReport<Report extends { id: string }>(
  page: ReportPage<Report> | undefined,
  report: Report,
): ReportPage<Report> {
  const otherReports = page?.items.filter(({ id }) => id !== report.id) ?? [];
  return { items: [report, ...otherReports], nextCursor: null };
}

/** Adds a sent report to the offline list, in case the connection drops before a refetch. */
export async function cacheOwnReport(report: ReportRead): Promise<void> {
  const options = listOwnReportsOptions();
  // A background run has not restored the list yet, and would replace it with this one report.
  await queryClient.prefetchQuery({ ...options, staleTime: Infinity });
  // A response that was requested before the upload would lack the report.
  await queryClient.cancelQueries({ queryKey: options.queryKey });
  queryClient.setQueryData(options.queryKey, (page) => prependReport(page, report));
  await persistQuery(options.queryKey);
  void queryClient.invalidateQueries({ queryKey: options.queryKey });
}

export function cacheFollowedReport(report: PublicReport): void {
  const { queryKey } = listFollowedReportsOptions();
  queryClient.setQueryData(queryKey, (page) => prependReport(page, report));
  void queryClient.invalidateQueries({ queryKey });
}
