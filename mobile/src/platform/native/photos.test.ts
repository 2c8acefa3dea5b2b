import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { createNativePhotos } from './photos';

jest.mock('expo-image-picker');

// A URI here is the image's size, such as "4000x3000", and the saved URI adds the format.
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri: string) {
      let [width = 0, height = 0] = uri.split('x').map(Number);
      return {
        resize(size: { width?: number; height?: number }) {
          const scale = size.width ? size.width / width : size.height! / height;
          [width, height] = [width * scale, height * scale];
        },
        renderAsync: async () => ({
          width,
          height,
          saveAsync: async ({ format }: { format: string }) => ({
            uri: `${width}x${height}.${format}`,
          }),
          release() {},
        }),
        release() {},
      };
    },
  },
}));

const picker = jest.mocked(ImagePicker);
const photos = createNativePhotos();

function createPickerResult(...uris: string[]): ImagePicker.ImagePickerResult {
  return { canceled: false, assets: uris.map((uri) => ({ uri, width: 0, height: 0 })) };
}

test('photos become JPEG files with a longest side of at most 1600 pixels', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(
    createPickerResult('4000x3000', '3000x4000', '800x600'),
  );

  expect(await photos.choosePhotos(3)).toEqual([
    '1600x1200.jpeg',
    '1200x1600.jpeg',
    '800x600.jpeg',
  ]);
});

test('the picker’s copy of the original is deleted', async () => {
  const original = new File(Paths.cache, 'original.heic');
  original.write('pixels and GPS tags');
  picker.launchImageLibraryAsync.mockResolvedValue(createPickerResult(original.uri));

  await photos.choosePhotos(1);

  expect(original.exists).toBe(false);
});

test('a cancelled picker yields no photos', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photos.choosePhotos(3)).toEqual([]);
});

test('the camera does not open without permission', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({
    granted: false,
  } as ImagePicker.CameraPermissionResponse);

  expect(await photos.takePhoto()).toBe('denied');
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test('a photo taken while Android destroyed the activity is recovered', async () => {
  picker.getPendingResultAsync.mockResolvedValue(createPickerResult('3200x2400'));

  expect(await photos.recoverPhotos()).toEqual(['1600x1200.jpeg']);
});

test('a pending picker error yields no photos', async () => {
  picker.getPendingResultAsync.mockResolvedValue({ code: 'failed', message: 'no image' });

  expect(await photos.recoverPhotos()).toEqual([]);
});
