import type { MagazineIssueRead } from '../api/generated';
import { getDocumentTextOptions } from '../api/generated/@tanstack/react-query.gen';
import { queryClient } from '../api/queryClient';
import { useDownloadStore } from '../storage/downloadStore';
import { deleteDocument, downloadDocument } from './documentDownloads';

/** Deletes the downloaded copy of an issue. */
export function removeIssue(issueId: string): void {
  const { issues } = useDownloadStore.getState();
  const issue = issues.find(({ id }) => id === issueId);
  if (issue) deleteDocument(issue.document, 'permanent');
  useDownloadStore.setState({ issues: issues.filter((other) => other !== issue) });
}

/** Keeps `issue` offline. A corrected PDF replaces the earlier copy only once it is complete. */
export async function downloadIssue(issue: MagazineIssueRead): Promise<void> {
  const { document } = issue;
  await downloadDocument(document, 'permanent');

  const { issues } = useDownloadStore.getState();
  const earlierCopy = issues.find(({ id }) => id === issue.id);
  if (earlierCopy && earlierCopy.document.id !== document.id) {
    deleteDocument(earlierCopy.document, 'permanent');
  }
  useDownloadStore.setState({
    issues: [...issues.filter((other) => other !== earlierCopy), issue],
  });

  // Caches the text, so that "Read as text" works offline too.
  if (document.hasText) {
    void queryClient.prefetchQuery(getDocumentTextOptions({ path: { document_id: document.id } }));
  }
}
