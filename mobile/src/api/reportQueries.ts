import { useQuery } from '@tanstack/react-query';

import { cacheListItem } from './cachedLists';
import type { PublicReport, ReportRead, ReportStatus } from './generated';
import {
  listFollowedReportsOptions,
  listOwnReportsOptions,
} from './generated/@tanstack/react-query.gen';

export function isOpenStatus(status: ReportStatus): boolean {
  return status !== 'resolved' && status !== 'rejected';
}

/** The number of this device's reports that the office has not closed. */
export function useActiveReportCount(): number {
  const reports = useQuery(listOwnReportsOptions()).data?.items ?? [];
  return reports.filter((report) => isOpenStatus(report.status)).length;
}

export function cacheOwnReport(report: ReportRead): Promise<void> {
  return cacheListItem(listOwnReportsOptions(), report);
}

export function cacheFollowedReport(report: PublicReport): Promise<void> {
  return cacheListItem(listFollowedReportsOptions(), report);
}
