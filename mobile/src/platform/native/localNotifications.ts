import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type {
  LocalNotification,
  LocalNotificationsAdapter,
  NotificationChannel,
  NotificationPermission,
} from '../localNotifications';

const { AndroidImportance, PermissionStatus, SchedulableTriggerInputTypes } = Notifications;

const IMPORTANCE_BY_CHANNEL: Record<NotificationChannel, Notifications.AndroidImportance> = {
  news: AndroidImportance.DEFAULT,
  events: AndroidImportance.DEFAULT,
  notices: AndroidImportance.DEFAULT,
  cleaning: AndroidImportance.HIGH,
  emergencies: AndroidImportance.MAX,
  personal: AndroidImportance.HIGH,
  reminders: AndroidImportance.HIGH,
};

function convertPermission(
  response: Notifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (response.status === PermissionStatus.GRANTED) return 'granted';
  // Android 13 reports the status `denied` before it has ever asked.
  return response.canAskAgain && !response.granted ? 'undetermined' : 'denied';
}

function buildContent(notification: LocalNotification): Notifications.NotificationContentInput {
  const { title, body, path } = notification;
  return { title, body, data: { path }, sound: true };
}

export function createNativeLocalNotifications(): LocalNotificationsAdapter {
  // Without a handler, nothing is shown while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => convertPermission(await Notifications.requestPermissionsAsync()),

    async configureChannels(namesByChannel) {
      if (Platform.OS !== 'android') return;
      for (const channel of Object.keys(namesByChannel) as NotificationChannel[]) {
        await Notifications.setNotificationChannelAsync(channel, {
          name: namesByChannel[channel],
          importance: IMPORTANCE_BY_CHANNEL[channel],
        });
      }
    },

    async showNotification(notification) {
      await Notifications.scheduleNotificationAsync({
        content: buildContent(notification),
        trigger: { channelId: notification.channel },
      });
    },

    async scheduleNotification(id, notification, time) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: buildContent(notification),
        trigger: {
          type: SchedulableTriggerInputTypes.DATE,
          date: time,
          channelId: notification.channel,
        },
      });
    },

    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),

    async listPendingIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },

    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null) {
        const path = response?.notification.request.content.data?.path;
        if (typeof path !== 'string') return;
        // Otherwise the next subscriber would receive this tap again.
        Notifications.clearLastNotificationResponse();
        listener(path);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
