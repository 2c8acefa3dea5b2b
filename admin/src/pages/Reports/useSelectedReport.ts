import { useMediaQuery } from '@mantine/hooks';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { listAdminReportsOptions } from '../../api/generated/@tanstack/react-query.gen';
import { useSearchParameter } from '../../hooks/useSearchParameter';
import type { ReportFilter } from './useReportFilter';

const SIDE_PANEL_MEDIA_QUERY = '(width >= 70em)';

type ReportSelection = {
  selectedId: string | undefined;
  isSelectedByUser: boolean;
  selectReport: (reportId: string) => void;
};

/**
 * The report in the panel. Where the panel fits beside the list, the first report is selected
 * once, so that a newly arrived one never replaces the report being answered.
 */
export function useSelectedReport(filter: ReportFilter): ReportSelection {
  const [selectedId, setSelectedId] = useSearchParameter('report');
  const [userSelectedId, setUserSelectedId] = useState<string>();
  const needsSelection = useMediaQuery(SIDE_PANEL_MEDIA_QUERY) && !selectedId;
  const firstPage = useQuery({
    ...listAdminReportsOptions({ query: { ...filter, limit: 1 } }),
    enabled: needsSelection,
  });
  const firstId = needsSelection && !firstPage.isFetching && firstPage.data?.items[0]?.id;

  // The first report may be one that the user selected under an earlier filter.
  if (firstId && userSelectedId) setUserSelectedId(undefined);

  const selectFirstReport = useEffectEvent(setSelectedId);
  useEffect(() => {
    if (firstId) selectFirstReport(firstId);
  }, [firstId]);

  function selectReport(reportId: string): void {
    setUserSelectedId(reportId);
    setSelectedId(reportId);
  }

  return { selectedId, isSelectedByUser: selectedId === userSelectedId, selectReport };
}
