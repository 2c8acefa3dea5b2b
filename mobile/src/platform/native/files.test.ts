import { File, Paths } from 'expo-file-system';

import { createNativeFiles } from './files';

const ReactNativeFormData = jest.requireActual('react-native/Libraries/Network/FormData').default;

const files = createNativeFiles();

function createCachedPhoto() {
  const photo = new File(Paths.cache, 'picked.jpg');
  photo.write('photo content');
  return photo.uri;
}

test('a stored photo moves from the cache to the documents, under a relative path', async () => {
  const cachedUri = createCachedPhoto();

  const path = await files.storeFile(cachedUri);

  expect(path).toMatch(/^uploads\/[\w-]+\.jpg$/);
  expect(await new File(Paths.document, path).text()).toBe('photo content');
  expect(new File(cachedUri).exists).toBe(false);
});

test('deleting a file twice is not an error', async () => {
  const path = await files.storeFile(createCachedPhoto());

  files.deleteFile(path);
  files.deleteFile(path);

  expect(files.hasFile(path)).toBe(false);
});

test("React Native's FormData receives a file part, not text", async () => {
  const path = await files.storeFile(createCachedPhoto());
  const form = new ReactNativeFormData();

  files.appendFormFile(form, 'photos', path);

  expect(form.getParts()).toMatchObject([
    {
      uri: new File(Paths.document, path).uri,
      headers: {
        'content-disposition': expect.stringMatching(/name="photos"; filename="[\w-]+\.jpg"/),
        'content-type': 'image/jpeg',
      },
    },
  ]);
});
