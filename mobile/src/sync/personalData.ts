import { randomUUID } from 'expo-crypto';

import { eraseInstall, exportInstall } from '../api/generated';
import { queryClient } from '../api/queryClient';
import { getPlatformAdapters } from '../platform';
import { clearCacheStorage } from '../storage/cacheStorage';
import { listPersistedStores } from '../storage/createPersistedStore';
import { useSettingsStore } from '../storage/settingsStore';
import { clearSharedPlaceDraft } from '../storage/sharedPlaceDraftStore';
import { getDistrictDay } from '../utils/districtTime';
import { clearLocalReports } from './reportQueue';
import { runSyncTasks } from './syncTasks';

// Any other store counts as personal, so a new one is exported and erased by default.
const EXEMPT_STORE_NAMES = ['district', 'downloads', 'settings'];

function listPersonalStores(): ReturnType<typeof listPersistedStores> {
  return listPersistedStores().filter(({ name }) => !EXEMPT_STORE_NAMES.includes(name));
}

/** Offers one JSON file with the device's and the office's records to the share sheet. */
export async function exportPersonalData(): Promise<void> {
  const { data: office } = await exportInstall({ throwOnError: true });
  // The install ID is a credential, and the file may be passed on.
  const { installId, ...settings } = useSettingsStore.getState();
  const stores = listPersonalStores().map(({ name, store }) => [name, store.getState()]);
  const exportedAt = new Date();
  const content = { exportedAt, device: { settings, ...Object.fromEntries(stores) }, office };

  await getPlatformAdapters().links.shareJsonFile({
    fileName: `tilia-${getDistrictDay(exportedAt)}.json`,
    json: JSON.stringify(content, null, 2),
  });
}

async function resetPersonalStores(): Promise<void> {
  const personalStores = listPersonalStores().map(({ store }) => store);
  const { topics, savedStreet } = useSettingsStore.getInitialState();
  personalStores.forEach((store) => store.setState(store.getInitialState(), true));
  useSettingsStore.setState({ installId: randomUUID(), topics, savedStreet });
  await Promise.all([useSettingsStore, ...personalStores].map((store) => store.waitUntilSaved()));
}

/** Erases the server's records, and only then the device's: the old ID is needed for a retry. */
export async function erasePersonalData(): Promise<void> {
  await eraseInstall({ throwOnError: true });
  // These three also delete files.
  await clearLocalReports();
  clearSharedPlaceDraft();
  getPlatformAdapters().links.deleteSharedFiles();
  await queryClient.cancelQueries();
  await clearCacheStorage();
  void queryClient.resetQueries();
  await resetPersonalStores();
  // Cancels the pending reminders, and fills the offline cache with public content again.
  void runSyncTasks('reconnect');
}
