import type { PhotosAdapter } from '../../../mobile/src/platform/photos';

/** A blue image of 4 by 3 pixels. */
export const SAMPLE_PHOTO_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAQAAAADCAIAAAA7ljmRAAAAFElEQVR42mOUD6tggAEmBiSAwgEAIoQA8w3ElLQAAAAASUVORK5CYII=';

type FakePhotos = PhotosAdapter & {
  /** A pending promise is a camera that stays open. */
  cameraResult: ReturnType<PhotosAdapter['takePhoto']> | string[] | 'denied';
  galleryUris: string[];
  /** What Android hands over, once, after it destroyed the activity behind the camera. */
  pendingUris: string[];
};

export function createFakePhotos(): FakePhotos {
  const photos: FakePhotos = {
    cameraResult: [SAMPLE_PHOTO_URI],
    galleryUris: [SAMPLE_PHOTO_URI],
    pendingUris: [],
    takePhoto: async () => photos.cameraResult,
    choosePhotos: async () => photos.galleryUris,
    recoverPhotos: async () => photos.pendingUris.splice(0),
  };
  return photos;
}
