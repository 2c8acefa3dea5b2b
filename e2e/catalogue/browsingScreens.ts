import {
  createListStates,
  createOfflineState,
  createPressState,
  createQueryStates,
  createSearchState,
  MISSING_ID,
} from './commonStates';
import type { Catalogue } from './types';

const DIARY_STORES = {
  diary: {
    entries: [
      ['Advent concert', '2026-12-13T17:00:00Z', 5, 'The children’s choir was the best part.'],
      ['Autumn kite day', '2026-10-10T12:00:00Z', 4, null],
      ['Open-air cinema', '2025-08-15T19:00:00Z', null, 'Bring a blanket next time.'],
    ].map(([eventTitle, eventDate, rating, note], index) => ({
      id: `${index}`,
      eventId: `${index}`,
      eventTitle,
      eventDate,
      rating,
      note,
      createdAt: eventDate,
    })),
  },
};

export const BROWSING_SCREENS: Catalogue = {
  Welcome: { content: { path: 'welcome', settings: { hasCompletedWelcome: false } } },
  Home: { ...createListStates(''), 'never connected': { path: '', server: 'unreachable' } },
  Forecast: createListStates('weather'),
  AlertDetail: {
    ...createQueryStates(({ alert }) => `alerts/${alert.id}`),
    removed: { path: `alerts/${MISSING_ID}` },
  },
  NewsList: createListStates('news'),
  NewsDetail: createQueryStates(({ newsItem }) => `news/${newsItem.id}`),
  Search: {
    suggestions: { path: 'search' },
    results: createSearchState('search', ({ search }) => search.field, 'park'),
    'no matches': createSearchState('search', ({ search }) => search.field),
  },
  Sos: { content: { path: 'sos' } },
  Events: {
    ...createListStates('events'),
    'no matches': createSearchState('events', ({ events }) => events.search),
    'date sheet': createPressState('events', ({ events }) => [events.dates.filterLabel]),
  },
  PastEvents: createListStates('past-events'),
  EventDetail: {
    ...createQueryStates(({ event }) => `events/${event.id}`),
    past: { path: ({ pastEvent }) => `events/${pastEvent.id}` },
    cancelled: { path: ({ cancelledEvent }) => `events/${cancelledEvent.id}` },
  },
  Diary: { content: { path: 'diary', stores: DIARY_STORES }, empty: { path: 'diary' } },
  DiaryEntry: {
    content: { path: 'diary/0', stores: DIARY_STORES, getSubmitName: ({ common }) => common.done },
    'delete dialog': {
      ...createPressState('diary/0', ({ diary }) => [diary.deleteEntry]),
      stores: DIARY_STORES,
    },
  },
  Map: {
    ...createListStates('map'),
    'place sheet': { path: ({ collectionPoint }) => `map?placeId=${collectionPoint.id}` },
    'container sheet': { path: ({ container }) => `map?placeId=${container.id}` },
    'layer sheet': createPressState('map', ({ map }) => [map.layersTitle]),
    list: createPressState('map', ({ map }) => [map.list]),
    'location denied': {
      path: 'map',
      async runSteps(app, { map }) {
        await app.denyPermissions();
        await app.pressControls(map.myLocation);
      },
    },
  },
  PlaceDetail: {
    content: { path: ({ collectionPoint }) => `places/${collectionPoint.id}` },
    'with a photo': { path: ({ interestingPlace }) => `places/${interestingPlace.id}` },
    offline: createOfflineState(({ container }) => `places/${container.id}`),
  },
};
