import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { persist, type PersistStorage, type StorageValue } from 'zustand/middleware';

import { clearCacheStorage } from './cacheStorage';

type PersistedStoreOptions<State> = {
  name: string;
  /** Increment it, and add `migrate`, when a released field changes. A new field needs neither. */
  version: number;
  initialState: State;
  migrate?: (storedState: unknown, storedVersion: number) => State;
};

export type PersistedStore<State> = UseBoundStore<StoreApi<State>> & {
  /** Resolves when the latest change is on disk, and rejects when it could not be written. */
  waitUntilSaved: () => Promise<void>;
};

type NamedStore = { name: string; store: PersistedStore<object> };

const namedStores: NamedStore[] = [];
const hydrators: (() => Promise<void>)[] = [];

async function readStoredValue<State>(key: string): Promise<StorageValue<State> | null> {
  const json = await AsyncStorage.getItem(key);
  if (json === null) return null;
  try {
    return JSON.parse(json) as StorageValue<State>;
  } catch {
    // The next write replaces the row, so the unreadable original is kept beside it.
    await AsyncStorage.setItem(`${key}:damaged`, json);
    return null;
  }
}

async function writeStoredValue(key: string, json: string): Promise<void> {
  try {
    await AsyncStorage.setItem(key, json);
  } catch {
    // The user's own data outranks the cache when storage is full.
    await clearCacheStorage();
    await AsyncStorage.setItem(key, json);
  }
}

/** Creates a store of the user's own state. Actions are functions beside it that call setState. */
export function createPersistedStore<State extends object>({
  name,
  version,
  initialState,
  migrate,
}: PersistedStoreOptions<State>): PersistedStore<State> {
  let latestWrite = Promise.resolve();
  const storage: PersistStorage<State> = {
    getItem: readStoredValue,
    removeItem: AsyncStorage.removeItem,
    setItem(key, value) {
      const writeValue = (): Promise<void> => writeStoredValue(key, JSON.stringify(value));
      latestWrite = latestWrite.then(writeValue, writeValue);
      latestWrite.catch((error: unknown) => console.warn(`Saving ${key} failed`, error));
    },
  };
  const store = create<State>()(
    persist(() => initialState, {
      name: `store:${name}`,
      version,
      migrate,
      storage,
      skipHydration: true,
      merge: (storedState) => ({ ...initialState, ...(storedState as Partial<State>) }),
    }),
  );
  hydrators.push(async () => {
    await latestWrite.catch(() => undefined);
    await store.persist.rehydrate();
    // Running on with the initial state would overwrite the stored one.
    if (!store.persist.hasHydrated()) throw new Error(`Reading store ${name} failed`);
  });
  const persistedStore = Object.assign(store, { waitUntilSaved: () => latestWrite });
  namedStores.push({ name, store: persistedStore as PersistedStore<object> });
  return persistedStore;
}

export function listPersistedStores(): readonly NamedStore[] {
  return namedStores;
}

export async function hydrateStores(): Promise<void> {
  await Promise.all(hydrators.map((hydrateStore) => hydrateStore()));
}
