import { InboxScreen } from './InboxScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

export const inboxScreens = {
  Inbox: { screen: InboxScreen, linking: 'inbox' },
  NotificationSettings: { screen: NotificationSettingsScreen, linking: 'notification-settings' },
};
