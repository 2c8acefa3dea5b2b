import { EventDetailScreen } from './EventDetailScreen';
import { EventsScreen } from './EventsScreen';
import { PastEventsScreen } from './PastEventsScreen';

export const eventsTab = { Events: { screen: EventsScreen, linking: 'events' } };

export const eventsScreens = {
  PastEvents: { screen: PastEventsScreen, linking: 'past-events' },
  EventDetail: { screen: EventDetailScreen, linking: 'events/:id' },
};
