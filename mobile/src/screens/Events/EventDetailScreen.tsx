import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { EventRead } from '../../api/generated';
import { getEventOptions, listEventsOptions } from '../../api/generated/@tanstack/react-query.gen';
import { selectItems } from '../../api/pagination';
import { Banner } from '../../components/Banner';
import { ListGroup } from '../../components/Card';
import { CoverImage } from '../../components/CoverImage';
import { CoverScreen } from '../../components/CoverScreen';
import { addCalendarEvent, shareText } from '../../components/deviceActions';
import { EVENT_APPEARANCE } from '../../components/eventAppearance';
import { useNow } from '../../components/hooks/useNow';
import { HtmlBody } from '../../components/HtmlBody';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { getAvailableData, QueryFallback, withListFallback } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { DetailSkeleton } from '../../components/Skeleton';
import { useTheme } from '../../theme';
import { formatDay } from '../../utils/dateFormat';
import {
  formatEventHours,
  formatEventPeriod,
  getEventDays,
  hasEventEnded,
} from '../../utils/eventTime';
import { AttendanceAction } from './AttendanceAction';
import { EventBadge } from '../../components/EventRow';

function addEventToCalendar(event: EventRead): void {
  addCalendarEvent({
    title: event.title,
    startDate: new Date(event.startsAt),
    endDate: new Date(event.endsAt),
    location: event.venueName ?? undefined,
    allDayRange: event.isAllDay ? getEventDays(event) : undefined,
  });
}

function shareEvent(event: EventRead): void {
  // Not "Today": the message may be read on another day.
  const date = `${formatDay(getEventDays(event).firstDay, 'withYear')}, ${formatEventHours(event)}`;
  shareText(event.title, date, event.venueName, `tilia://events/${event.id}`);
}

function EventFacts({ event, now }: { event: EventRead; now: Date }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { venueName, lat, lng } = event;
  const isUpcoming = !event.isCancelled && !hasEventEnded(event, now);
  const venue = lat !== null && lng !== null && { name: venueName ?? event.title, lat, lng };

  return (
    <ListGroup>
      <ListRow
        icon="calendar"
        title={formatEventPeriod(event, now, 'long')}
        subtitle={isUpcoming ? t('common.addToCalendar') : null}
        onPress={isUpcoming ? () => addEventToCalendar(event) : undefined}
      />
      {venue ? (
        <ListRow
          icon="location"
          title={venueName ?? t('events.venue')}
          subtitle={t('events.showOnMap')}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Map', params: { venue } }, { pop: true })
          }
        />
      ) : (
        venueName && <ListRow icon="location" title={venueName} />
      )}
    </ListGroup>
  );
}

export function EventDetailScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const now = useNow();
  const { id } = route.params;
  const eventQuery = withListFallback(
    useQuery(getEventOptions({ path: { event_id: id } })),
    useQuery({ ...listEventsOptions(), select: selectItems }),
    id,
  );
  const event = getAvailableData(eventQuery);

  if (!event) {
    return (
      <Screen title={t('events.detailTitle')}>
        <QueryFallback query={eventQuery} skeleton={<DetailSkeleton />} />
      </Screen>
    );
  }

  const attendanceAction = <AttendanceAction event={event} now={now} />;
  return (
    <CoverScreen
      cover={
        <CoverImage
          artwork={EVENT_APPEARANCE[event.category].artwork}
          imageUrl={event.imageUrl}
          description={event.imageDescription}
          iconSize={68}
          style={StyleSheet.absoluteFill}
        />
      }
      actions={
        <IconButton
          icon="share-outline"
          label={t('common.share')}
          onPress={() => shareEvent(event)}
        />
      }
      footer={!isLargeText && attendanceAction}
    >
      <OfflineBanner query={eventQuery} />
      <EventBadge event={event} />
      <ScreenTitle title={event.title} />
      {event.isCancelled && (
        <Banner icon="close-circle" tone="error" title={t('events.cancelledMessage')} />
      )}
      <EventFacts event={event} now={now} />
      {event.description !== '' && <HtmlBody html={event.description} />}
      {isLargeText && attendanceAction}
    </CoverScreen>
  );
}
