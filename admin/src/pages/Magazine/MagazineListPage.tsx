import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoBook } from 'react-icons/io5';

import { listAdminMagazineIssues } from '../../api/generated';
import { ListPage } from '../../components/list/ListPage';
import { ListRow } from '../../components/list/ListRow';
import { PublishingBadge } from '../../components/publishing';
import { joinDetails } from '../../utils/joinDetails';

export function MagazineListPage(): ReactElement {
  const { t } = useTranslation(['magazine', 'documents']);

  return (
    <ListPage
      title={t('title')}
      createLabel={t('create')}
      emptyIcon={IoBook}
      emptyText={t('empty')}
      queryKey={['magazine']}
      fetchPage={(query) => listAdminMagazineIssues({ query })}
      renderRow={(issue) => (
        <ListRow
          to={issue.id}
          icon={IoBook}
          imageUrl={issue.thumbnailUrl}
          title={t('issue', { number: issue.number, year: issue.year })}
          subtitle={joinDetails(
            issue.title,
            t('documents:pageCount', { count: issue.document.pageCount }),
          )}
        >
          <PublishingBadge item={issue} />
        </ListRow>
      )}
    />
  );
}
