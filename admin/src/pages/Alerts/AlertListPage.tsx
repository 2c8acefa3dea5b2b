import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAlertCircle, IoCheckmarkDone, IoInformationCircle, IoWarning } from 'react-icons/io5';

import { listAdminAlerts, type AdminAlertRead } from '../../api/generated';
import { zPublishingStatus } from '../../api/generated/zod.gen';
import { ListPage } from '../../components/list/ListPage';
import { ListRow } from '../../components/list/ListRow';
import { PublishingBadge, PublishingFilter } from '../../components/publishing';
import { StatusBadge } from '../../components/StatusBadge';
import { useDistrictTime } from '../../hooks/useDistrictTime';
import { useSearchParameter } from '../../hooks/useSearchParameter';
import { joinDetails } from '../../utils/joinDetails';

const SEVERITY_STYLES = {
  info: { tone: 'blue', icon: IoInformationCircle },
  warning: { tone: 'yellow', icon: IoWarning },
  critical: { tone: 'red', icon: IoAlertCircle },
} as const;

function AlertRow({ alert }: { alert: AdminAlertRead }): ReactElement {
  const { t } = useTranslation('alerts');
  const { formatDateTime } = useDistrictTime();
  const hasEnded = !alert.isDraft && new Date(alert.validTo) <= new Date();
  const details = [
    t(`severities.${alert.severity}`),
    t('until', { time: formatDateTime(alert.validTo) }),
    alert.streets.join(', ') || t('wholeDistrict'),
  ];

  return (
    <ListRow
      to={alert.id}
      title={alert.title}
      subtitle={joinDetails(...details)}
      {...SEVERITY_STYLES[alert.severity]}
    >
      {hasEnded ? (
        <StatusBadge label={t('ended')} tone="gray" icon={IoCheckmarkDone} />
      ) : (
        <PublishingBadge item={alert} />
      )}
    </ListRow>
  );
}

export function AlertListPage(): ReactElement {
  const { t } = useTranslation('alerts');
  const [status, setStatus] = useSearchParameter('status', zPublishingStatus.options);

  return (
    <ListPage
      title={t('title')}
      createLabel={t('create')}
      emptyIcon={IoWarning}
      emptyText={t('empty')}
      filters={<PublishingFilter value={status} onChange={setStatus} />}
      queryKey={['alerts', status]}
      fetchPage={(parameters) => listAdminAlerts({ query: { ...parameters, status } })}
      renderRow={(alert) => <AlertRow alert={alert} />}
    />
  );
}
