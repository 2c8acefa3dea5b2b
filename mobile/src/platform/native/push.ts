// The production PushService. It uses no hosted push service: it reads the server's log by cursor.
import { isAxiosError } from 'axios';
import { AppState } from 'react-native';

import { getApiUrl } from '../../api/apiClient';
import { fetchMissedMessages } from '../../api/notificationFeed';
import { useNotificationCursorStore } from '../../storage/notificationCursorStore';
import { useSettingsStore } from '../../storage/settingsStore';
import { serializeCalls } from '../../utils/serializeCalls';
import { isSubscribed, type PushMessageHandler, type PushService, type Topic } from '../push';
import { createSignalSocket } from './signalSocket';

function getSocketUrl(): string {
  return `${getApiUrl().replace(/^http/, 'ws')}/api/v1/notifications/socket`;
}

export function createNativePush(): PushService {
  const handlers = new Set<PushMessageHandler>();
  let installId: string | undefined;
  let topics: readonly Topic[] = [];

  const deliverMessages = serializeCalls(async () => {
    const requestInstallId = installId;
    if (requestInstallId === undefined) return;
    const { cursor } = useNotificationCursorStore.getState();
    const street = useSettingsStore.getState().savedStreet;
    const feed = await fetchMissedMessages(cursor, { topics: [...topics], street });

    const wasErased = installId !== requestInstallId;
    const lacksHandler = handlers.size === 0 && feed.messages.length > 0;
    if (wasErased || lacksHandler) return;
    const messages = feed.messages.filter((message) => isSubscribed(message, topics));
    await Promise.all([...handlers].flatMap((handler) => messages.map((item) => handler(item))));
    // Only now: if the app is killed while a handler runs, the next launch fetches these again.
    useNotificationCursorStore.setState({ cursor: feed.cursor });
    await useNotificationCursorStore.waitUntilSaved();
  });

  const socket = createSignalSocket(getSocketUrl, () => {
    deliverMessages().catch((error: unknown) => {
      if (!isAxiosError(error)) console.warn('Delivering notifications failed', error);
    });
  });

  function updateSocket(): void {
    const isListening = installId !== undefined && handlers.size > 0;
    if (isListening && AppState.currentState !== 'background') socket.openSocket();
    else socket.closeSocket();
  }

  return {
    register(newInstallId, newTopics) {
      installId = newInstallId;
      topics = newTopics;
      updateSocket();
      return deliverMessages();
    },

    setTopics(newTopics) {
      topics = newTopics;
      return deliverMessages();
    },

    onMessage(handler) {
      handlers.add(handler);
      const appStateSubscription = AppState.addEventListener('change', updateSocket);
      updateSocket();
      return () => {
        handlers.delete(handler);
        appStateSubscription.remove();
        updateSocket();
      };
    },
  };
}
