import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { nativeLinks } from './links';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE_NAME = 'tilia-2027-06-15.json';

function getSharedFile() {
  return new File(Paths.cache, 'shared', FILE_NAME);
}

test('a JSON file is written to the cache and offered with its type', async () => {
  await nativeLinks.shareJsonFile({ fileName: FILE_NAME, json: '{"street":"Lipová"}' });

  expect(await getSharedFile().text()).toBe('{"street":"Lipová"}');
  expect(shareAsync).toHaveBeenLastCalledWith(getSharedFile().uri, {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
});

test('a second export with the same name replaces the first', async () => {
  await nativeLinks.shareJsonFile({ fileName: FILE_NAME, json: '{"entries":[1,2]}' });

  await nativeLinks.shareJsonFile({ fileName: FILE_NAME, json: '{}' });

  expect(await getSharedFile().text()).toBe('{}');
});

test('deleting the shared files twice removes the export without an error', async () => {
  await nativeLinks.shareJsonFile({ fileName: FILE_NAME, json: '{}' });

  nativeLinks.deleteSharedFiles();
  nativeLinks.deleteSharedFiles();

  expect(getSharedFile().exists).toBe(false);
});
