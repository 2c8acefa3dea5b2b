import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportStatus } from '../../api/generated';
import { StatusBadge } from '../../components/StatusBadge';
import { STATUS_APPEARANCES } from './appearance';

export function ReportStatusBadge({ status }: { status: ReportStatus }): ReactElement {
  const { t } = useTranslation('reports');
  return <StatusBadge label={t(`statuses.${status}`)} {...STATUS_APPEARANCES[status]} />;
}
