import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { MAX_PHOTO_SIDE_PIXELS, type PhotosAdapter } from '../photos';

const JPEG_QUALITY = 0.75;

/** Encodes the pixels anew, so the result has no EXIF or GPS data. */
async function compressPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The decoded image is upright, whereas the picker can report a size of 0 or an unrotated one.
  const original = await context.renderAsync();
  if (Math.max(original.width, original.height) > MAX_PHOTO_SIDE_PIXELS) {
    const isLandscape = original.width > original.height;
    context.resize({ [isLandscape ? 'width' : 'height']: MAX_PHOTO_SIDE_PIXELS });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const nativeObject of [image, original, context]) nativeObject.release();
  return result.uri;
}

/** The picker copies the original, with its GPS tags and several megabytes, to the app's cache. */
function deletePickerCopy(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

async function compressAssets(result: ImagePicker.ImagePickerResult): Promise<string[]> {
  const uris = [];
  // One at a time: several decoded camera images can exhaust a cheap phone's memory.
  for (const { uri } of result.assets ?? []) {
    uris.push(await compressPhoto(uri));
    deletePickerCopy(uri);
  }
  return uris;
}

export function createNativePhotos(): PhotosAdapter {
  return {
    async takePhoto() {
      const permission = await ImagePicker.requestCameraPermissionsAsync();
      if (!permission.granted) return 'denied';
      return compressAssets(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }));
    },
    async choosePhotos(maxCount) {
      const result = await ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
      });
      return compressAssets(result);
    },
    async recoverPhotos() {
      const result = await ImagePicker.getPendingResultAsync();
      return result && 'assets' in result ? compressAssets(result) : [];
    },
  };
}
