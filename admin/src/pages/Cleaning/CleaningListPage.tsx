import { Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCar } from 'react-icons/io5';

import { type AdminCleaningSlotRead, listAdminCleaningSlots } from '../../api/generated';
import { FilterChips } from '../../components/list/FilterChips';
import { ListPage } from '../../components/list/ListPage';
import { ListRow } from '../../components/list/ListRow';
import { useDistrictTime } from '../../hooks/useDistrictTime';
import { useSearchParameter } from '../../hooks/useSearchParameter';

function formatTimeWindow({ fromTime, toTime }: AdminCleaningSlotRead): string | undefined {
  if (!fromTime && !toTime) return undefined;
  return [fromTime, toTime].map((time) => time?.slice(0, 'HH:mm'.length) ?? '…').join('–');
}

export function CleaningListPage(): ReactElement {
  const { t } = useTranslation('cleaning');
  const { formatDate, formatPattern } = useDistrictTime();
  const [period, setPeriod] = useSearchParameter('period', ['past'] as const);

  return (
    <ListPage
      title={t('title')}
      createLabel={t('create')}
      emptyIcon={IoCar}
      emptyText={t('empty')}
      filters={
        <FilterChips
          value={period}
          onChange={setPeriod}
          options={[
            { value: undefined, label: t('upcoming') },
            { value: 'past', label: t('past') },
          ]}
        />
      }
      queryKey={['cleaning', period]}
      fetchPage={(parameters) => listAdminCleaningSlots({ query: { ...parameters, period } })}
      renderRow={(slot) => (
        <ListRow
          to={slot.id}
          icon={IoCar}
          title={slot.streetSection ? `${slot.street} (${slot.streetSection})` : slot.street}
          subtitle={`${formatPattern(slot.date, 'EEEE')} ${formatDate(slot.date)}`}
        >
          <Text size="sm" c="dimmed">
            {formatTimeWindow(slot) ?? t('withoutTime')}
          </Text>
        </ListRow>
      )}
    />
  );
}
