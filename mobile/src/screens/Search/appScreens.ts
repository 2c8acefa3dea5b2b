import type { NavigationProp } from '@react-navigation/native';

import type { IconName } from '../../components/Icon';
import type { search } from '../../i18n/messages/search';
import type { Tone } from '../../theme';

type Navigation = Pick<NavigationProp<ReactNavigation.RootParamList>, 'navigate'>;

/** A screen of the app as a search result. Its title and keywords are `search.screens.<id>`. */
export type AppScreen = {
  id: keyof (typeof search)['en']['screens'];
  icon: IconName;
  tone?: Tone;
  openScreen: (navigation: Navigation) => void;
};

/** The most used come first: they are also the suggestions for an empty query. */
export const APP_SCREENS: AppScreen[] = [
  { id: 'report', icon: 'construct', openScreen: ({ navigate }) => navigate('ReportForm') },
  { id: 'booking', icon: 'time', openScreen: ({ navigate }) => navigate('BookCounter', {}) },
  { id: 'cleaning', icon: 'car', openScreen: ({ navigate }) => navigate('Cleaning') },
  { id: 'containers', icon: 'cube', openScreen: ({ navigate }) => navigate('Containers') },
  {
    id: 'guides',
    icon: 'trail-sign',
    tone: 'info',
    openScreen: ({ navigate }) => navigate('Situations'),
  },
  { id: 'sos', icon: 'call', tone: 'error', openScreen: ({ navigate }) => navigate('Sos') },
  { id: 'officer', icon: 'shield', openScreen: ({ navigate }) => navigate('Officer') },
  {
    id: 'departments',
    icon: 'business',
    tone: 'info',
    openScreen: ({ navigate }) => navigate('Departments'),
  },
  {
    id: 'notices',
    icon: 'reader',
    tone: 'info',
    openScreen: ({ navigate }) => navigate('Notices'),
  },
  { id: 'news', icon: 'newspaper', openScreen: ({ navigate }) => navigate('NewsList') },
  {
    id: 'magazine',
    icon: 'book',
    tone: 'tertiary',
    openScreen: ({ navigate }) => navigate('Magazine'),
  },
  { id: 'weather', icon: 'partly-sunny', openScreen: ({ navigate }) => navigate('Forecast') },
  { id: 'diary', icon: 'book', tone: 'tertiary', openScreen: ({ navigate }) => navigate('Diary') },
  { id: 'myReports', icon: 'construct', openScreen: ({ navigate }) => navigate('MyReports') },
  { id: 'appointments', icon: 'time', openScreen: ({ navigate }) => navigate('Appointments') },
  {
    id: 'sharePlace',
    icon: 'star',
    tone: 'tertiary',
    openScreen: ({ navigate }) => navigate('SharePlace'),
  },
  {
    id: 'myPlaces',
    icon: 'star',
    tone: 'tertiary',
    openScreen: ({ navigate }) => navigate('MyPlaces'),
  },
  {
    id: 'suggestion',
    icon: 'bulb',
    tone: 'tertiary',
    openScreen: ({ navigate }) => navigate('Suggestion'),
  },
  {
    id: 'notifications',
    icon: 'notifications',
    openScreen: ({ navigate }) => navigate('NotificationSettings'),
  },
  { id: 'inbox', icon: 'mail', openScreen: ({ navigate }) => navigate('Inbox') },
  { id: 'myData', icon: 'lock-closed', openScreen: ({ navigate }) => navigate('MyData') },
  {
    id: 'events',
    icon: 'calendar',
    openScreen: ({ navigate }) => navigate('Tabs', { screen: 'Events' }, { pop: true }),
  },
  {
    id: 'map',
    icon: 'map',
    openScreen: ({ navigate }) => navigate('Tabs', { screen: 'Map' }, { pop: true }),
  },
  {
    id: 'settings',
    icon: 'settings',
    openScreen: ({ navigate }) => navigate('Tabs', { screen: 'More' }, { pop: true }),
  },
];
