import { createPressState, createQueryStates } from './commonStates';
import type { Catalogue } from './types';

const HOUR_MS = 3_600_000;

const INBOX_ENTRIES = [
  ['emergencies', 'alerts/1', 'Water outage in Mlýnská', 'A tanker is parked at the station.'],
  [null, 'reports/1', 'Your report is in progress', 'The work is planned for this week.'],
  ['news', 'news/1', 'Forty new lindens line the school avenue', ''],
].map(([topic, path, title, body], index) => ({
  id: `inbox-${index}`,
  topic,
  path,
  title,
  body,
  createdAt: new Date(Date.now() - index * 13 * HOUR_MS).toISOString(),
  expiresAt: null,
  isRead: index === 2,
}));

export const SETTINGS_SCREENS: Catalogue = {
  More: { content: { path: 'more' } },
  Inbox: {
    content: { path: 'inbox', stores: { inbox: { entries: INBOX_ENTRIES } } },
    empty: { path: 'inbox' },
  },
  NotificationSettings: {
    content: { path: 'notification-settings' },
    'notifications denied': {
      path: 'notification-settings',
      async runSteps(app, { notifications }) {
        await app.denyPermissions();
        await app.pressControls(notifications.permission.undetermined.title);
      },
    },
  },
  DisplaySettings: { content: { path: 'display' } },
  MyData: {
    ...createQueryStates('my-data'),
    'erase dialog': createPressState('my-data', ({ myData }) => [myData.erase]),
  },
  About: { content: { path: 'about' } },
  Privacy: { content: { path: 'privacy' } },
  Accessibility: { content: { path: 'accessibility' } },
};
