import i18next from 'i18next';

import type { LocalNotification, NotificationChannel } from '../platform/localNotifications';
import type { PushMessage } from '../platform/push';

const MAX_SEPARATE_COUNT = 3;
const SUMMARY_TITLE_COUNT = 4;
// A summary uses the first of these among its messages, so muting news cannot hide the others.
const CHANNELS_BY_PRIORITY = ['personal', 'cleaning', 'notices', 'events', 'news'] as const;

export function getChannel({ topic }: PushMessage): Exclude<NotificationChannel, 'reminders'> {
  return topic ?? 'personal';
}

/** Returns the first segment of the message's path, such as `reports`. */
export function getPathArea({ path }: PushMessage): string {
  return path.split('/')[0] ?? '';
}

export function isExpired({ expiresAt }: PushMessage, now: Date): boolean {
  return expiresAt !== null && new Date(expiresAt) <= now;
}

export function isEmergency({ topic }: PushMessage): boolean {
  return topic === 'emergencies';
}

function createNotification(message: PushMessage): LocalNotification {
  const { title, body, path } = message;
  return { title, body, path, channel: getChannel(message) };
}

function createSummary(messages: PushMessage[]): LocalNotification {
  const channels = new Set(messages.map(getChannel));
  const newestMessages = messages.slice(-SUMMARY_TITLE_COUNT).reverse();
  return {
    title: i18next.t('notifications.summary', { count: messages.length }),
    body: newestMessages.map((message) => message.title).join('\n'),
    path: 'inbox',
    channel: CHANNELS_BY_PRIORITY.find((channel) => channels.has(channel)) ?? 'personal',
  };
}

/** Many messages become one summary. Each emergency stays separate, and last, so it is on top. */
export function planNotifications(messages: PushMessage[]): LocalNotification[] {
  const ordinaryMessages = messages.filter((message) => !isEmergency(message));
  const ordinaryNotifications =
    ordinaryMessages.length > MAX_SEPARATE_COUNT
      ? [createSummary(ordinaryMessages)]
      : ordinaryMessages.map(createNotification);
  return [...ordinaryNotifications, ...messages.filter(isEmergency).map(createNotification)];
}
