import { Group } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCalendar, IoCloseCircle, IoFootball, IoMusicalNotes, IoPeople } from 'react-icons/io5';

import { listAdminEvents, type AdminEventRead } from '../../api/generated';
import { zPublishingStatus } from '../../api/generated/zod.gen';
import { FilterChips } from '../../components/list/FilterChips';
import { ListPage } from '../../components/list/ListPage';
import { ListRow } from '../../components/list/ListRow';
import { PublishingBadge, PublishingFilter } from '../../components/publishing';
import { StatusBadge } from '../../components/StatusBadge';
import { useDistrictTime } from '../../hooks/useDistrictTime';
import { useSearchParameter } from '../../hooks/useSearchParameter';
import { joinDetails } from '../../utils/joinDetails';
import { formatEventTime } from './eventTime';

const CATEGORY_STYLES = {
  culture: { icon: IoMusicalNotes, tone: 'violet' },
  sport: { icon: IoFootball, tone: 'blue' },
  social: { icon: IoPeople, tone: 'yellow' },
} as const;

function EventRow({ event }: { event: AdminEventRead }): ReactElement {
  const { t } = useTranslation('events');
  const districtTime = useDistrictTime();

  return (
    <ListRow
      to={event.id}
      {...CATEGORY_STYLES[event.category]}
      imageUrl={event.thumbnailUrl}
      title={event.title}
      subtitle={joinDetails(formatEventTime(event, districtTime), event.venueName)}
    >
      {event.isCancelled && <StatusBadge label={t('cancelled')} tone="red" icon={IoCloseCircle} />}
      <PublishingBadge item={event} />
    </ListRow>
  );
}

export function EventListPage(): ReactElement {
  const { t } = useTranslation('events');
  const [period, setPeriod] = useSearchParameter('period', ['past']);
  const [status, setStatus] = useSearchParameter('status', zPublishingStatus.options);

  return (
    <ListPage
      title={t('title')}
      createLabel={t('create')}
      emptyIcon={IoCalendar}
      emptyText={t('empty')}
      filters={
        <Group justify="space-between">
          <PublishingFilter value={status} onChange={setStatus} />
          <FilterChips
            label={t('period')}
            options={[
              { value: undefined, label: t('upcoming') },
              { value: 'past', label: t('past') },
            ]}
            value={period}
            onChange={setPeriod}
          />
        </Group>
      }
      queryKey={['events', period, status]}
      fetchPage={(parameters) => listAdminEvents({ query: { ...parameters, period, status } })}
      renderRow={(event) => <EventRow event={event} />}
    />
  );
}
