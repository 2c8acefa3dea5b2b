import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { type DisplayStatus, STATUS_APPEARANCES } from './appearance';

export function ReportStatusBadge({ status }: { status: DisplayStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge title={t(`reports.statuses.${status}`)} {...STATUS_APPEARANCES[status]} />;
}
