import type { PhotosAdapter } from '../photos';

export function createNativePhotos(): PhotosAdapter {
  return {};
}
