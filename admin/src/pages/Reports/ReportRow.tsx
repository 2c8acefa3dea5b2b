import { Text } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAlarm, IoGitMerge } from 'react-icons/io5';

import type { QueuedReport } from '../../api/generated';
import { ListRow } from '../../components/list/ListRow';
import { StatusBadge } from '../../components/StatusBadge';
import { useDistrictTime } from '../../hooks/useDistrictTime';
import { CATEGORY_APPEARANCES } from './appearance';
import { ReportStatusBadge } from './ReportStatusBadge';

type Props = { report: QueuedReport; isSelected: boolean; onClick: () => void; leading: ReactNode };

export function ReportRow({ report, ...rowProps }: Props): ReactElement {
  const { t } = useTranslation('reports');
  const { formatAge } = useDistrictTime();
  const location = report.address || report.street || t('positionOnly');

  return (
    <ListRow
      {...rowProps}
      icon={CATEGORY_APPEARANCES[report.category].icon}
      title={`${t(`categories.${report.category}`)} · ${location}`}
      subtitle={`${report.id} · ${report.description}`}
    >
      <Text size="sm" c="dimmed">
        {formatAge(report.createdAt)}
      </Text>
      {report.isOverdue && <StatusBadge label={t('queues.overdue')} tone="red" icon={IoAlarm} />}
      {report.mergedIntoId && (
        <StatusBadge label={t('merging.merged')} tone="gray" icon={IoGitMerge} />
      )}
      <ReportStatusBadge status={report.status} />
    </ListRow>
  );
}
