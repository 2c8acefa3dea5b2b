import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoNewspaper } from 'react-icons/io5';

import { listAdminNews } from '../../api/generated';
import { zPublishingStatus } from '../../api/generated/zod.gen';
import { ListPage } from '../../components/list/ListPage';
import { ListRow } from '../../components/list/ListRow';
import { PublishingBadge, PublishingFilter } from '../../components/publishing';
import { useDistrictTime } from '../../hooks/useDistrictTime';
import { useSearchParameter } from '../../hooks/useSearchParameter';

export function NewsListPage(): ReactElement {
  const { t } = useTranslation('news');
  const { formatDateTime } = useDistrictTime();
  const [status, setStatus] = useSearchParameter('status', zPublishingStatus.options);

  return (
    <ListPage
      title={t('title')}
      createLabel={t('create')}
      emptyIcon={IoNewspaper}
      emptyText={t('empty')}
      filters={<PublishingFilter value={status} onChange={setStatus} />}
      queryKey={['news', status]}
      fetchPage={(parameters) => listAdminNews({ query: { ...parameters, status } })}
      renderRow={(newsItem) => (
        <ListRow
          to={newsItem.id}
          icon={IoNewspaper}
          imageUrl={newsItem.thumbnailUrl}
          title={newsItem.title}
          subtitle={`${t(`sources.${newsItem.source}`)} · ${formatDateTime(newsItem.publishedAt)}`}
        >
          <PublishingBadge item={newsItem} />
        </ListRow>
      )}
    />
  );
}
