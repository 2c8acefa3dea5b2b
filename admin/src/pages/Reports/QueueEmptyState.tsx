import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCheckmarkDone, IoSearch } from 'react-icons/io5';

import { EmptyState } from '../../components/EmptyState';
import { useReportFilter } from './useReportFilter';

const CLEARED_FILTER = { query: undefined, category: undefined, departmentId: undefined };

export function QueueEmptyState(): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const [filter, changeFilter] = useReportFilter();

  if (!filter.query && !filter.category && !filter.departmentId) {
    return <EmptyState icon={IoCheckmarkDone} title={t('emptyTitle')} text={t('emptyText')} />;
  }
  return (
    <EmptyState
      icon={IoSearch}
      tone="gray"
      title={t('common:list.noMatchTitle')}
      text={t('common:list.noMatchText')}
      action={
        <Button variant="light" onClick={() => changeFilter(CLEARED_FILTER)}>
          {t('common:list.clearFilters')}
        </Button>
      }
    />
  );
}
