import type { AxiosProgressEvent } from 'axios';

import { getPlatformAdapters } from '../platform';

type UploadOptions = {
  bodySerializer: (body: unknown) => FormData;
  onUploadProgress: (event: AxiosProgressEvent) => void;
};

// The generated serializer would turn React Native's file parts into JSON text.
function buildForm(fields: object, photoField: string, photoPaths: string[]): FormData {
  const { files } = getPlatformAdapters();
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== null && value !== undefined) form.append(name, String(value));
  }
  // A missing file fails like a lost connection, and would do so on every retry.
  for (const path of photoPaths.filter(files.hasFile)) files.appendFormFile(form, photoField, path);
  return form;
}

/**
 * Returns the options that add stored photos to a generated multipart call. `onProgress` receives
 * a fraction from 0 to 1.
 */
export function createUploadOptions(
  photoField: string,
  photoPaths: string[],
  onProgress?: (fraction: number) => void,
): UploadOptions {
  return {
    bodySerializer: (body) => buildForm(body as object, photoField, photoPaths),
    // Set even without `onProgress`: the stall timeout tracks only an upload that has a listener.
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  };
}
