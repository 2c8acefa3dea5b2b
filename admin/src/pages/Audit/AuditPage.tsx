import { Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAddCircle, IoCreate, IoDownload, IoReceipt, IoTrash } from 'react-icons/io5';

import { listAuditEntries, type AuditEntryRead } from '../../api/generated';
import { zAuditAction } from '../../api/generated/zod.gen';
import { FilterChips } from '../../components/list/FilterChips';
import { ListPage } from '../../components/list/ListPage';
import { ListRow } from '../../components/list/ListRow';
import { StatusBadge } from '../../components/StatusBadge';
import { useDistrictTime } from '../../hooks/useDistrictTime';
import { useSearchParameter } from '../../hooks/useSearchParameter';
import { joinDetails } from '../../utils/joinDetails';
import { useFieldList } from './fields/useFieldList';

const ACTION_STYLES = {
  created: { icon: IoAddCircle, tone: 'green' },
  updated: { icon: IoCreate, tone: 'blue' },
  deleted: { icon: IoTrash, tone: 'red' },
  exported: { icon: IoDownload, tone: 'blue' },
} as const;

function AuditRow({ entry }: { entry: AuditEntryRead }): ReactElement {
  const { t } = useTranslation('audit');
  const { formatDateTime } = useDistrictTime();
  const listFields = useFieldList();
  const recordKind = t(`tables.${entry.tableName}`, { defaultValue: entry.tableName });

  return (
    <ListRow
      {...ACTION_STYLES[entry.action]}
      title={joinDetails(recordKind, entry.label)}
      subtitle={joinDetails(entry.staffName, listFields(entry.changedFields))}
    >
      <Text size="sm" c="dimmed">
        {formatDateTime(entry.createdAt)}
      </Text>
      <StatusBadge label={t(`actions.${entry.action}`)} {...ACTION_STYLES[entry.action]} />
    </ListRow>
  );
}

export function AuditPage(): ReactElement {
  const { t } = useTranslation(['audit', 'common']);
  const [action, setAction] = useSearchParameter('action', zAuditAction.options);
  const options = zAuditAction.options.map((value) => ({ value, label: t(`actions.${value}`) }));

  return (
    <ListPage
      title={t('title')}
      emptyIcon={IoReceipt}
      emptyText={t('empty')}
      filters={
        <FilterChips
          options={[{ value: undefined, label: t('common:all') }, ...options]}
          value={action}
          onChange={setAction}
        />
      }
      queryKey={['audit', action]}
      fetchPage={(parameters) => listAuditEntries({ query: { ...parameters, action } })}
      renderRow={(entry) => <AuditRow entry={entry} />}
    />
  );
}
