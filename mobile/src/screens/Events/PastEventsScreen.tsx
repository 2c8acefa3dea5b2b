import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createPastEventsOptions } from '../../api/eventQueries';
import { EmptyState, NoMatchesState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { useDebouncedValue } from '../../components/hooks/useDebouncedValue';
import { useNow } from '../../components/hooks/useNow';
import { WithListHeader } from '../../components/ListHeader';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryFallback } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { getDistrictDay } from '../../utils/districtTime';
import { EventFilterBar } from './EventFilterBar';
import { hasActiveFilters, NO_FILTERS } from './eventFilters';
import { EventRow } from '../../components/EventRow';
import { groupPastEvents } from './eventSections';

export function PastEventsScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const today = getDistrictDay(now);
  const [filters, setFilters] = useState(NO_FILTERS);
  const query = useDebouncedValue(filters.query.trim());
  const eventsQuery = useInfiniteQuery({
    ...createPastEventsOptions({
      query: query || undefined,
      category: filters.category,
      fromDate: filters.dayRange?.firstDay,
      toDate: filters.dayRange?.lastDay,
    }),
    placeholderData: keepPreviousData,
  });

  const renderEmptyState = (): ReactElement => {
    if (!eventsQuery.data) return <QueryFallback query={eventsQuery} />;
    if (hasActiveFilters(filters))
      return <NoMatchesState onClearFilters={() => setFilters(NO_FILTERS)} />;
    return (
      <EmptyState
        artwork={{ icon: 'time', palette: 'purple' }}
        title={t('events.pastEmptyTitle')}
        message={t('events.pastEmptyMessage')}
      />
    );
  };

  return (
    <Screen title={t('events.pastTitle')} isScrollable={false}>
      <WithListHeader header={<OfflineBanner query={eventsQuery} />}>
        <GroupedList
          sections={groupPastEvents(eventsQuery.data ?? [], today)}
          getKey={(event) => event.id}
          renderRow={(event) => <EventRow event={event} now={now} />}
          header={<EventFilterBar isPast filters={filters} onChange={setFilters} today={today} />}
          emptyState={renderEmptyState()}
          onRefresh={eventsQuery.refetch}
          paging={eventsQuery}
        />
      </WithListHeader>
    </Screen>
  );
}
