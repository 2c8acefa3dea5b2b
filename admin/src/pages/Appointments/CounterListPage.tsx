import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoCheckmarkCircle, IoIdCard, IoPauseCircle } from 'react-icons/io5';
import { Link } from 'react-router';

import { listAdminCounters } from '../../api/generated';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/list/ListRow';
import { PagedList } from '../../components/list/PagedList';
import { Page } from '../../components/Page';
import { StatusBadge } from '../../components/StatusBadge';
import { COUNTER_ICONS } from './counterIcons';
import { joinDetails } from './formatting';

export function CounterListPage(): ReactElement {
  const { t } = useTranslation('appointments');

  return (
    <Page
      title={t('counters.title')}
      backTo=".."
      actions={
        <Button component={Link} to="new" leftSection={<IoAdd size={18} aria-hidden />}>
          {t('counters.create')}
        </Button>
      }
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
