/** `undetermined` means that the system's prompt can still be shown. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type NotificationChannel =
  'news' | 'events' | 'notices' | 'cleaning' | 'emergencies' | 'personal' | 'reminders';

export type LocalNotification = {
  title: string;
  body: string;
  channel: NotificationChannel;
  /** The deep link that a tap opens, such as `news/<id>`. */
  path: string;
};

export type LocalNotificationsAdapter = {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Creates or renames the Android channels, which the user sees in the system's settings. */
  configureChannels: (namesByChannel: Record<NotificationChannel, string>) => Promise<void>;
  showNotification: (notification: LocalNotification) => Promise<void>;
  /** Replaces a pending notification that has the same `id`. */
  scheduleNotification: (id: string, notification: LocalNotification, time: Date) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  listPendingIds: () => Promise<string[]>;
  /** Reports the path of each tap, also of the one that launched the app. Returns a cleanup. */
  subscribeToTaps: (listener: (path: string) => void) => () => void;
};
