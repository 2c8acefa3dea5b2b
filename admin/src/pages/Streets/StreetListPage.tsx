import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoLocationOutline, IoGitMerge } from 'react-icons/io5';

import { listAdminStreets } from '../../api/generated';
import { ListPage } from '../../components/list/ListPage';
import { ListRow } from '../../components/list/ListRow';
import { StatusBadge } from '../../components/StatusBadge';

export function StreetListPage(): ReactElement {
  const { t } = useTranslation('streets');

  return (
    <ListPage
      title={t('title')}
      createLabel={t('create')}
      emptyIcon={IoGitMerge}
      emptyText={t('empty')}
      queryKey={['streets']}
      fetchPage={(parameters) => listAdminStreets({ query: parameters })}
      renderRow={({ id, name, geometry }) => (
        <ListRow
          to={id}
          icon={IoGitMerge}
          title={name}
          subtitle={geometry && t(`geometryTypes.${geometry.type}`)}
        >
          {!geometry && (
            <StatusBadge label={t('withoutGeometry')} tone="gray" icon={IoLocationOutline} />
          )}
        </ListRow>
      )}
    />
  );
}
