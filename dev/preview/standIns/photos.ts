import type { PhotosAdapter } from '../../../mobile/src/platform/photos';

export function createFakePhotos(): PhotosAdapter {
  return {};
}
