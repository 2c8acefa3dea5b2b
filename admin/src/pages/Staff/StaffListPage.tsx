import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoBan, IoCreate, IoMail, IoPeople, IoPerson, IoShieldCheckmark } from 'react-icons/io5';

import { listStaffMembers } from '../../api/generated';
import { ListPage } from '../../components/list/ListPage';
import { ListRow } from '../../components/list/ListRow';
import { StatusBadge } from '../../components/StatusBadge';

const ROLE_STYLES = {
  editor: { icon: IoCreate, tone: 'green' },
  clerk: { icon: IoPerson, tone: 'blue' },
  administrator: { icon: IoShieldCheckmark, tone: 'violet' },
} as const;

export function StaffListPage(): ReactElement {
  const { t } = useTranslation(['staff', 'common']);

  return (
    <ListPage
      title={t('title')}
      createLabel={t('create')}
      emptyIcon={IoPeople}
      emptyText={t('empty')}
      queryKey={['staff']}
      fetchPage={(query) => listStaffMembers({ query })}
      renderRow={({ id, name, email, role, isActive, hasPassword }) => (
        <ListRow
          to={id}
          {...ROLE_STYLES[role]}
          title={name}
          subtitle={`${t(`common:roles.${role}`)} · ${email}`}
        >
          {!isActive && <StatusBadge label={t('deactivated')} tone="gray" icon={IoBan} />}
          {isActive && !hasPassword && (
            <StatusBadge label={t('invited')} tone="blue" icon={IoMail} />
          )}
        </ListRow>
      )}
    />
  );
}
