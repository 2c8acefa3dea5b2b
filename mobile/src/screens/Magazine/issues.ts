import type { MagazineIssueRead } from '../../api/generated';

export type Issue = MagazineIssueRead & { isDownloaded: boolean };

export type GridRow = { key: string; year?: number; issues: Issue[] };

/**
 * Returns published and downloaded issues, newest first. When the office has replaced a downloaded
 * issue's PDF, the new one is offered online and the downloaded one offline.
 */
export function mergeIssues(
  publishedIssues: MagazineIssueRead[],
  downloadedIssues: MagazineIssueRead[],
  isOnline: boolean,
): Issue[] {
  const issuesByPriority = isOnline
    ? [...downloadedIssues, ...publishedIssues]
    : [...publishedIssues, ...downloadedIssues];
  const issuesById = new Map(issuesByPriority.map((issue) => [issue.id, issue]));
  const storedDocumentIds = new Set(downloadedIssues.map(({ document }) => document.id));

  return [...issuesById.values()]
    .map((issue) => ({ ...issue, isDownloaded: storedDocumentIds.has(issue.document.id) }))
    .sort((first, second) => second.year - first.year || second.number - first.number);
}

/** Lays sorted issues out in rows. The first row of each year has `year` set. */
export function buildGridRows(issues: Issue[], columnCount: number): GridRow[] {
  const rows: GridRow[] = [];
  for (const issue of issues) {
    const lastRow = rows.at(-1);
    const isSameYear = lastRow?.issues[0]?.year === issue.year;
    if (isSameYear && lastRow.issues.length < columnCount) lastRow.issues.push(issue);
    else rows.push({ key: issue.id, year: isSameYear ? undefined : issue.year, issues: [issue] });
  }
  return rows;
}
