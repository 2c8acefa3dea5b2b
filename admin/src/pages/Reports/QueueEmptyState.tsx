import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCheckmarkDone } from 'react-icons/io5';

import { EmptyState } from '../../components/EmptyState';
import { NoMatchState } from '../../components/list/NoMatchState';
import { useReportFilter } from './useReportFilter';

const CLEARED_FILTER = { query: undefined, category: undefined, departmentId: undefined };

export function QueueEmptyState(): ReactElement {
  const { t } = useTranslation('reports');
  const [filter, changeFilter] = useReportFilter();

  if (!filter.query && !filter.category && !filter.departmentId) {
    return <EmptyState icon={IoCheckmarkDone} title={t('emptyTitle')} text={t('emptyText')} />;
  }
  return <NoMatchState onClearFilters={() => changeFilter(CLEARED_FILTER)} />;
}
