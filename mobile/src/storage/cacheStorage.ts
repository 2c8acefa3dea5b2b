import AsyncStorage from '@react-native-async-storage/async-storage';

export const CACHE_KEY_PREFIX = 'query';

// Android cannot read a row over about 2 MB, and a UTF-16 code unit takes up to 3 bytes there.
const MAX_CHUNK_LENGTH = 300_000;
const CHUNK_HEADER = 'chunks:';
const MAX_DETAIL_COUNT = 100;

export function splitIntoChunks(value: string, maxLength: number): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < value.length;) {
    const splitsSurrogatePair = (value.codePointAt(start + maxLength - 1) ?? 0) > 0xffff;
    const end = start + maxLength - (splitsSurrogatePair ? 1 : 0);
    chunks.push(value.slice(start, end));
    start = end;
  }
  return chunks;
}

async function findKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

async function removeKeys(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

/** The query cache's view of AsyncStorage: a large value is stored as several rows. */
export const cacheStorage = {
  async getItem(key: string): Promise<string | null> {
    const value = await AsyncStorage.getItem(key);
    if (!value?.startsWith(CHUNK_HEADER)) return value;
    const length = Number(value.slice(CHUNK_HEADER.length));
    const chunks = await Promise.all(
      Array.from({ length }, (_, index) => AsyncStorage.getItem(`${key}#${index}`)),
    );
    return chunks.includes(null) ? null : chunks.join('');
  },

  async setItem(key: string, value: string): Promise<void> {
    if (value.length <= MAX_CHUNK_LENGTH) return AsyncStorage.setItem(key, value);
    const chunks = splitIntoChunks(value, MAX_CHUNK_LENGTH);
    await AsyncStorage.multiSet([
      ...chunks.map((chunk, index): [string, string] => [`${key}#${index}`, chunk]),
      [key, `${CHUNK_HEADER}${chunks.length}`],
    ]);
  },

  async removeItem(key: string): Promise<void> {
    await removeKeys(await findKeys(key));
  },
};

export async function clearCacheStorage(): Promise<void> {
  await removeKeys(await findKeys(CACHE_KEY_PREFIX));
}

/** Keeps the newest single-item queries. Lists have no `path` in their key and always stay. */
export async function evictOldDetails(): Promise<void> {
  const keys = await findKeys(CACHE_KEY_PREFIX);
  const detailKeys = keys.filter((key) => key.includes('"path":') && key.endsWith(']'));
  if (detailKeys.length <= MAX_DETAIL_COUNT) return;
  const details = (await AsyncStorage.multiGet(detailKeys)).map(([key, value]) => ({
    key,
    updatedAt: Number(value?.match(/"dataUpdatedAt":(\d+)/)?.[1] ?? 0),
  }));
  const oldDetails = details.sort((a, b) => b.updatedAt - a.updatedAt).slice(MAX_DETAIL_COUNT);
  await Promise.all(oldDetails.map(({ key }) => cacheStorage.removeItem(key)));
}
