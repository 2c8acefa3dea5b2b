import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventRead } from '../../api/generated';
import { listEventsOptions } from '../../api/generated/@tanstack/react-query.gen';
import { selectItems } from '../../api/pagination';
import { ListGroup } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { EmptyState, NoMatchesState } from '../../components/EmptyState';
import { EVENT_APPEARANCE } from '../../components/eventAppearance';
import { GroupedList } from '../../components/GroupedList';
import { useResultAnnouncement } from '../../components/hooks/accessibility';
import { useNow } from '../../components/hooks/useNow';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { useTheme } from '../../theme';
import { getDistrictDay } from '../../utils/districtTime';
import { EventFilterBar } from './EventFilterBar';
import { hasActiveFilters, NO_FILTERS } from './eventFilters';
import { EventRow } from '../../components/EventRow';
import { useUpcomingSections } from './useUpcomingSections';

type UpcomingEventListProps = { events: EventRead[]; onRefresh: () => Promise<unknown> };

function UpcomingEventList({ events, onRefresh }: UpcomingEventListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const today = getDistrictDay(now);
  const [filters, setFilters] = useState(NO_FILTERS);
  const isFiltered = hasActiveFilters(filters);

  const sections = useUpcomingSections(events, filters, now);
  const eventCount = sections.reduce((sum, { items }) => sum + items.length, 0);
  const featuredEvent = isFiltered ? undefined : sections[0]?.items[0];
  useResultAnnouncement(isFiltered ? eventCount : undefined);

  const emptyState = isFiltered ? (
    <NoMatchesState onClearFilters={() => setFilters(NO_FILTERS)} />
  ) : (
    <EmptyState
      artwork={EVENT_APPEARANCE.culture.artwork}
      title={t('events.emptyTitle')}
      message={t('events.emptyMessage')}
    />
  );

  return (
    <GroupedList
      sections={sections}
      getKey={(event) => event.id}
      renderRow={(event) => (
        <EventRow event={event} now={now} isFeatured={event === featuredEvent} />
      )}
      header={<EventFilterBar filters={filters} onChange={setFilters} today={today} />}
      footer={
        <ListGroup>
          <ListRow
            icon="time"
            title={t('events.pastTitle')}
            subtitle={t('events.pastHint')}
            onPress={() => navigation.navigate('PastEvents')}
          />
        </ListGroup>
      }
      emptyState={emptyState}
      onRefresh={onRefresh}
    />
  );
}

export function EventsScreen(): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const navigation = useNavigation();
  const eventsQuery = useQuery({ ...listEventsOptions(), select: selectItems });
  const openDiary = (): void => navigation.navigate('Diary');

  const actions = (
    <>
      <IconButton
        icon="time-outline"
        label={t('events.pastTitle')}
        onPress={() => navigation.navigate('PastEvents')}
      />
      {isLargeText ? (
        <IconButton icon="book-outline" label={t('events.diary')} onPress={openDiary} />
      ) : (
        <Chip icon="book-outline" title={t('events.diary')} onPress={openDiary} />
      )}
    </>
  );

  return (
    <Screen title={t('events.title')} actions={actions} isScrollable={false}>
      <QueryBoundary query={eventsQuery}>
        {(events) => <UpcomingEventList events={events} onRefresh={eventsQuery.refetch} />}
      </QueryBoundary>
    </Screen>
  );
}
