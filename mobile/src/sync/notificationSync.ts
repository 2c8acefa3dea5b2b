import { isAxiosError } from 'axios';
import i18next from 'i18next';

import { openDeepLink } from '../navigation/deepLinks';
import { getPlatformAdapters } from '../platform';
import { markPathRead } from '../storage/inboxStore';
import { type Settings, useSettingsStore } from '../storage/settingsStore';
import { createMessageHandler } from './notifications/receiveMessages';
import type { SyncTask } from './types';

/** Subscribes the device and receives the messages that it missed. */
export function registerDevice(): Promise<void> {
  const { installId, topics } = useSettingsStore.getState();
  return getPlatformAdapters().push.register(installId, topics);
}

function configureChannels(): Promise<void> {
  const namesByChannel = i18next.t('notifications.channels', { returnObjects: true });
  return getPlatformAdapters().localNotifications.configureChannels(namesByChannel);
}

/** A failed request is repeated by the next `runTask`. */
function logUnexpectedError(error: unknown): void {
  if (!isAxiosError(error)) console.warn('Updating the notification settings failed', error);
}

function handleSettingsChange(settings: Settings, previous: Settings): void {
  if (settings.installId !== previous.installId) {
    registerDevice().catch(logUnexpectedError);
  } else if (settings.topics !== previous.topics || settings.savedStreet !== previous.savedStreet) {
    // The production adapter sends the saved street along with the topics.
    getPlatformAdapters().push.setTopics(settings.topics).catch(logUnexpectedError);
  }
}

function handleLanguageChange(): void {
  configureChannels().catch(logUnexpectedError);
}

function handleNotificationTap(path: string): void {
  markPathRead(path);
  openDeepLink(path);
}

export const notificationSync: SyncTask = {
  async runTask(trigger) {
    await configureChannels();
    // A background run mounts nothing, so `startTask` has not added a handler.
    const { push } = getPlatformAdapters();
    const removeHandler = trigger === 'background' ? push.onMessage(createMessageHandler()) : null;
    try {
      await registerDevice();
    } finally {
      removeHandler?.();
    }
  },

  startTask() {
    const { push, localNotifications } = getPlatformAdapters();
    i18next.on('languageChanged', handleLanguageChange);
    const stopFunctions = [
      push.onMessage(createMessageHandler()),
      localNotifications.subscribeToTaps(handleNotificationTap),
      useSettingsStore.subscribe(handleSettingsChange),
      () => i18next.off('languageChanged', handleLanguageChange),
    ];
    return () => stopFunctions.forEach((stopFunction) => stopFunction());
  },
};
