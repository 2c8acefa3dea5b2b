import { randomUUID } from 'expo-crypto';

import { configureApiClient } from './api/apiClient';
import { applyLanguageSetting } from './i18n';
import { type PlatformAdapters, setPlatformAdapters } from './platform';
import { hydrateStores } from './storage/createPersistedStore';
import { useSettingsStore } from './storage/settingsStore';

export type AppEnvironment = { apiUrl: string; platformAdapters: PlatformAdapters };

const initializations = new WeakMap<PlatformAdapters, Promise<void>>();

async function loadAppState({ apiUrl, platformAdapters }: AppEnvironment): Promise<void> {
  setPlatformAdapters(platformAdapters);
  configureApiClient(apiUrl);
  await hydrateStores();
  if (!useSettingsStore.getState().installId) {
    useSettingsStore.setState({ installId: randomUUID() });
    await useSettingsStore.waitUntilSaved();
  }
  applyLanguageSetting();
}

/** Prepares stores and the API client once, for both the screens and a background run. */
export function initializeApp(environment: AppEnvironment): Promise<void> {
  const { platformAdapters } = environment;
  const initialization =
    initializations.get(platformAdapters) ??
    loadAppState(environment).catch((error: unknown) => {
      initializations.delete(platformAdapters);
      throw error;
    });
  initializations.set(platformAdapters, initialization);
  return initialization;
}
