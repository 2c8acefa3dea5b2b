export const MAX_PHOTO_SIDE_PIXELS = 1600;

/**
 * Each method resolves to temporary URIs of JPEG files no larger than MAX_PHOTO_SIDE_PIXELS, and
 * to an empty list when the user cancels.
 */
export type PhotosAdapter = {
  takePhoto: () => Promise<string[] | 'denied'>;
  /** Opens the system's photo picker, which needs no permission. */
  choosePhotos: (maxCount: number) => Promise<string[]>;
  /** Returns the result of a picker during which Android destroyed the app's activity. */
  recoverPhotos: () => Promise<string[]>;
};
