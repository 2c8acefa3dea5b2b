import { Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoBusiness } from 'react-icons/io5';

import { listAdminDepartments } from '../../api/generated';
import { ListPage } from '../../components/list/ListPage';
import { ListRow } from '../../components/list/ListRow';

export function DepartmentListPage(): ReactElement {
  const { t } = useTranslation('departments');

  return (
    <ListPage
      title={t('title')}
      createLabel={t('create')}
      emptyIcon={IoBusiness}
      emptyText={t('empty')}
      queryKey={['departments']}
      fetchPage={({ query }) => listAdminDepartments({ query: { query } })}
      renderRow={({ id, name, agenda, room }) => (
        <ListRow to={id} icon={IoBusiness} title={name} subtitle={agenda}>
          {room && (
            <Text size="sm" c="dimmed">
              {t('room', { room })}
            </Text>
          )}
        </ListRow>
      )}
    />
  );
}
