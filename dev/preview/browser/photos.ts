import { MAX_PHOTO_SIDE_PIXELS, type PhotosAdapter } from '../../../mobile/src/platform/photos';

// Low, because `localStorage` holds about 5 MB.
const JPEG_QUALITY = 0.5;

async function compressPhoto(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_SIDE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = document.createElement('canvas');
  canvas.width = bitmap.width * scale;
  canvas.height = bitmap.height * scale;
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}

async function choosePhotos(maxCount: number): Promise<string[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', multiple: maxCount > 1 });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return Promise.all(Array.from(input.files ?? [], compressPhoto));
}

/** The browser's file dialog stands in for both the camera and the gallery. */
export function createPreviewPhotos(): PhotosAdapter {
  return { takePhoto: () => choosePhotos(1), choosePhotos, recoverPhotos: async () => [] };
}
