import { useMediaQuery } from '@mantine/hooks';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { listAdminReportsOptions } from '../../api/generated/@tanstack/react-query.gen';
import { useSearchParameter } from '../../hooks/useSearchParameter';
import type { ReportFilter } from './useReportFilter';

const SIDE_PANEL_MEDIA_QUERY = '(width >= 70em)';

/**
 * The report in the panel. Where the panel fits beside the list, the first report is selected
 * once, so that a newly arrived one never replaces the report being answered.
 */
export function useSelectedReport(
  filter: ReportFilter,
): [string | undefined, (reportId: string) => void] {
  const [selectedId, setSelectedId] = useSearchParameter('report');
  const needsSelection = useMediaQuery(SIDE_PANEL_MEDIA_QUERY) && !selectedId;
  const firstPage = useQuery({
    ...listAdminReportsOptions({ query: { ...filter, limit: 1 } }),
    enabled: needsSelection,
  });
  const firstId = needsSelection && !firstPage.isFetching && firstPage.data?.items[0]?.id;
  const selectReport = useEffectEvent(setSelectedId);

  useEffect(() => {
    if (firstId) selectReport(firstId);
  }, [firstId]);

  return [selectedId, setSelectedId];
}
