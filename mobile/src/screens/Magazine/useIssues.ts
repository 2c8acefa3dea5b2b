import { useMemo } from 'react';

import { usePublishedIssues } from '../../api/magazineQueries';
import type { BoundaryQuery } from '../../components/QueryBoundary';
import { useIsOnline } from '../../storage/connectionStore';
import { useDownloadStore } from '../../storage/downloadStore';
import { isDocumentStored } from '../../sync/documentDownloads';
import { type Issue, mergeIssues } from './issues';

export type IssuesQuery = BoundaryQuery<Issue[]> & { refetch: () => Promise<unknown> };

/** Has data whenever an issue is downloaded, even if the list was never cached. */
export function useIssues(): IssuesQuery {
  const { data: publishedIssues, dataUpdatedAt, error, isError, refetch } = usePublishedIssues();
  const recordedIssues = useDownloadStore((state) => state.issues);
  const isOnline = useIsOnline();

  const data = useMemo(() => {
    // A restored backup can bring the records without their files.
    const storedIssues = recordedIssues.filter(({ document }) =>
      isDocumentStored(document, 'permanent'),
    );
    if (!publishedIssues && storedIssues.length === 0) return undefined;
    return mergeIssues(publishedIssues ?? [], storedIssues, isOnline);
  }, [publishedIssues, recordedIssues, isOnline]);

  return { data, dataUpdatedAt, error, isError, refetch };
}
