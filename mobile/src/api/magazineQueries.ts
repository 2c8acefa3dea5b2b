import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { MagazineIssueRead } from './generated';
import { listMagazineIssuesOptions } from './generated/@tanstack/react-query.gen';
import { selectItems } from './pagination';

/** The published issues, newest first. */
export function usePublishedIssues(): UseQueryResult<MagazineIssueRead[], unknown> {
  return useQuery({ ...listMagazineIssuesOptions(), select: selectItems });
}
