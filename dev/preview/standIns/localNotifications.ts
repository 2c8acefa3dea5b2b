import type {
  LocalNotification,
  LocalNotificationsAdapter,
  NotificationChannel,
  NotificationPermission,
} from '../../../mobile/src/platform/localNotifications';

type PendingNotification = LocalNotification & { id: string; time: Date };

export type FakeLocalNotifications = LocalNotificationsAdapter & {
  permission: NotificationPermission;
  /** What the user answers to the system's prompt. */
  promptAnswer: NotificationPermission;
  channelNames: Partial<Record<NotificationChannel, string>>;
  shownNotifications: LocalNotification[];
  pendingNotifications: PendingNotification[];
  /** Shows the pending notifications that are due at `time`. */
  deliverDueNotifications: (time: Date) => void;
  /** Without a subscriber, the tap waits for one, as on a cold start. */
  tapNotification: (path: string) => void;
};

export function createFakeLocalNotifications(): FakeLocalNotifications {
  const tapListeners = new Set<(path: string) => void>();
  let launchPath: string | undefined;

  function showNotification({ title, body, channel, path }: LocalNotification): void {
    if (fake.permission === 'granted') fake.shownNotifications.push({ title, body, channel, path });
  }

  function removePendingNotification(id: string): void {
    fake.pendingNotifications = fake.pendingNotifications.filter((pending) => pending.id !== id);
  }

  const fake: FakeLocalNotifications = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    channelNames: {},
    shownNotifications: [],
    pendingNotifications: [],

    getPermission: async () => fake.permission,
    async requestPermission() {
      if (fake.permission === 'undetermined') fake.permission = fake.promptAnswer;
      return fake.permission;
    },
    async configureChannels(namesByChannel) {
      fake.channelNames = namesByChannel;
    },
    showNotification: async (notification) => showNotification(notification),
    async scheduleNotification(id, notification, time) {
      removePendingNotification(id);
      fake.pendingNotifications.push({ ...notification, id, time });
    },
    cancelNotification: async (id) => removePendingNotification(id),
    listPendingIds: async () => fake.pendingNotifications.map(({ id }) => id),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (launchPath !== undefined) listener(launchPath);
      launchPath = undefined;
      return () => void tapListeners.delete(listener);
    },

    deliverDueNotifications(time) {
      for (const pending of fake.pendingNotifications.filter((other) => other.time <= time)) {
        removePendingNotification(pending.id);
        showNotification(pending);
      }
    },
    tapNotification(path) {
      if (tapListeners.size === 0) launchPath = path;
      tapListeners.forEach((listener) => listener(path));
    },
  };
  return fake;
}
