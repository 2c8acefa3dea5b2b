import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { cacheStorage, evictOldDetails, splitIntoChunks } from './cacheStorage';
import { createPersistedStore, hydrateStores } from './createPersistedStore';

const useNoteStore = createPersistedStore({ name: 'note', version: 1, initialState: { text: '' } });

beforeEach(() => AsyncStorage.clear());

test('a value over the row limit is read back whole', async () => {
  const value = 'Bělohorská 🌳'.repeat(300_000);

  await cacheStorage.setItem('query-places', value);

  expect((await cacheStorage.getItem('query-places')) === value).toBe(true);
});

test('chunks are well-formed text that joins to the original', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary' }),
      fc.integer({ min: 2, max: 5 }),
      (text, maxLength) => {
        const chunks = splitIntoChunks(text, maxLength);
        expect(chunks.map((chunk) => Buffer.from(chunk).toString()).join('')).toBe(text);
      },
    ),
    { seed: 1 },
  );
});

test('eviction removes the oldest details and keeps lists', async () => {
  await cacheStorage.setItem('query-[{"_id":"list"}]', '{"dataUpdatedAt":0}');
  for (let index = 1; index <= 101; index += 1) {
    await cacheStorage.setItem(`query-[{"path":${index}}]`, `{"dataUpdatedAt":${index}}`);
  }

  await evictOldDetails();

  const keys = await AsyncStorage.getAllKeys();
  expect(keys).toHaveLength(101);
  expect(keys).not.toContain('query-[{"path":1}]');
});

test('a full cache gives way to the user’s own data', async () => {
  await cacheStorage.setItem('query-places', 'x'.repeat(50 * 2 ** 20 - 100));

  useNoteStore.setState({ text: 'n'.repeat(1000) });
  await useNoteStore.waitUntilSaved();

  expect(await AsyncStorage.getAllKeys()).toEqual(['store:note']);
});

test('an unreadable store is kept under another key', async () => {
  await AsyncStorage.setItem('store:note', '{"state":{"text":"cut of');

  await hydrateStores();

  expect(await AsyncStorage.getItem('store:note:damaged')).toBe('{"state":{"text":"cut of');
});

test('a failed read stops the launch instead of starting empty', async () => {
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('I/O error'));

  await expect(hydrateStores()).rejects.toThrow('Reading store note failed');
});
