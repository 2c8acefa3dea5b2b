import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCheckmarkCircle, IoIdCard, IoPauseCircle } from 'react-icons/io5';

import { listAdminCounters } from '../../api/generated';
import { EmptyState } from '../../components/EmptyState';
import { CreateButton } from '../../components/list/CreateButton';
import { ListRow } from '../../components/list/ListRow';
import { PagedList } from '../../components/list/PagedList';
import { Page } from '../../components/Page';
import { StatusBadge } from '../../components/StatusBadge';
import { joinDetails } from '../../utils/joinDetails';
import { COUNTER_ICONS } from './counterIcons';

export function CounterListPage(): ReactElement {
  const { t } = useTranslation('appointments');

  return (
    <Page
      title={t('counters.title')}
      backTo=".."
      actions={<CreateButton label={t('counters.create')} />}
    >
      <PagedList
        queryKey={['counters']}
        fetchPage={() => listAdminCounters()}
        emptyState={
          <EmptyState
            icon={IoIdCard}
            title={t('counters.emptyTitle')}
            text={t('counters.emptyText')}
          />
        }
        renderRow={({ id, name, icon, room, slotMinutes, horizonDays, isBookable }) => (
          <ListRow
            to={id}
            icon={COUNTER_ICONS[icon]}
            title={name}
            subtitle={joinDetails(
              room && t('counters.room', { room }),
              t('counters.summary', { slotMinutes, count: horizonDays }),
            )}
          >
            {isBookable ? (
              <StatusBadge label={t('counters.isBookable')} tone="green" icon={IoCheckmarkCircle} />
            ) : (
              <StatusBadge label={t('counters.paused')} tone="gray" icon={IoPauseCircle} />
            )}
          </ListRow>
        )}
      />
    </Page>
  );
}
