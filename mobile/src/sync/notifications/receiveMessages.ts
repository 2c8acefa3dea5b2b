import { getPlatformAdapters } from '../../platform';
import type { PushMessage, PushMessageHandler } from '../../platform/push';
import { addInboxMessages, useInboxStore } from '../../storage/inboxStore';
import { isExpired, planNotifications } from '../../utils/pushMessages';
import { serializeCalls } from '../../utils/serializeCalls';
import { refreshAffectedQueries } from './refreshAffectedQueries';

async function showNotifications(messages: PushMessage[]): Promise<void> {
  const { localNotifications } = getPlatformAdapters();
  if ((await localNotifications.getPermission()) !== 'granted') return;
  for (const notification of planNotifications(messages)) {
    await localNotifications.showNotification(notification);
  }
}

async function receiveMessages(messages: PushMessage[]): Promise<void> {
  const now = new Date();
  const newMessages = addInboxMessages(messages.filter((message) => !isExpired(message, now)));
  await Promise.all([
    useInboxStore.waitUntilSaved(),
    showNotifications(newMessages),
    refreshAffectedQueries(newMessages),
  ]);
}

/** Returns a handler that treats the messages that arrive together as one batch. */
export function createMessageHandler(): PushMessageHandler {
  const pendingMessages: PushMessage[] = [];
  const flushMessages = serializeCalls(() => receiveMessages(pendingMessages.splice(0)));

  return (message) => {
    pendingMessages.push(message);
    return flushMessages();
  };
}
