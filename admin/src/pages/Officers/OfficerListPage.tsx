import { Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoShield } from 'react-icons/io5';

import { listAdminOfficerAreas } from '../../api/generated';
import { ListPage } from '../../components/list/ListPage';
import { ListRow } from '../../components/list/ListRow';

export function OfficerListPage(): ReactElement {
  const { t } = useTranslation('officers');

  return (
    <ListPage
      title={t('title')}
      createLabel={t('create')}
      emptyIcon={IoShield}
      emptyText={t('empty')}
      queryKey={['officers']}
      fetchPage={(parameters) => listAdminOfficerAreas({ query: parameters })}
      renderRow={(area) => (
        <ListRow
          to={area.id}
          icon={IoShield}
          tone="blue"
          title={area.name ? `${area.name} · ${area.officerRole}` : area.officerRole}
          subtitle={area.streets.join(', ')}
        >
          <Text size="sm" c="dimmed">
            {area.phone}
          </Text>
        </ListRow>
      )}
    />
  );
}
