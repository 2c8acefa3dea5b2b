import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoArchive, IoDocumentText } from 'react-icons/io5';

import { listAdminNotices, type AdminNoticeRead } from '../../api/generated';
import { zPublishingStatus } from '../../api/generated/zod.gen';
import { ListPage } from '../../components/list/ListPage';
import { ListRow } from '../../components/list/ListRow';
import { PublishingBadge, PublishingFilter } from '../../components/publishing';
import { StatusBadge } from '../../components/StatusBadge';
import { useDistrictTime } from '../../hooks/useDistrictTime';
import { useSearchParameter } from '../../hooks/useSearchParameter';
import { joinDetails } from '../../utils/joinDetails';

function NoticeRow({ notice }: { notice: AdminNoticeRead }): ReactElement {
  const { t } = useTranslation('notices');
  const { formatDate, getToday } = useDistrictTime();
  const postedAt = formatDate(notice.postedAt);
  const details = [
    notice.removeAt
      ? `${postedAt} – ${formatDate(notice.removeAt)}`
      : t('openPeriod', { postedAt }),
    notice.referenceNumber,
    t('attachmentCount', { count: notice.attachments.length }),
  ];

  return (
    <ListRow
      to={notice.id}
      icon={IoDocumentText}
      tone="blue"
      title={notice.title}
      subtitle={joinDetails(...details)}
    >
      {notice.removeAt && notice.removeAt < getToday() ? (
        <StatusBadge label={t('expired')} tone="gray" icon={IoArchive} />
      ) : (
        <PublishingBadge item={notice} />
      )}
    </ListRow>
  );
}

export function NoticeListPage(): ReactElement {
  const { t } = useTranslation('notices');
  const [status, setStatus] = useSearchParameter('status', zPublishingStatus.options);

  return (
    <ListPage
      title={t('title')}
      createLabel={t('create')}
      emptyIcon={IoDocumentText}
      emptyText={t('empty')}
      filters={<PublishingFilter value={status} onChange={setStatus} />}
      queryKey={['notices', status]}
      fetchPage={(parameters) => listAdminNotices({ query: { ...parameters, status } })}
      renderRow={(notice) => <NoticeRow notice={notice} />}
    />
  );
}
