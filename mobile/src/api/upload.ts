import { AxiosError, type AxiosProgressEvent } from 'axios';

import { getPlatformAdapters } from '../platform';
import { REQUEST_TIMEOUT_MS } from './apiClient';

/** Spread into the options of a generated multipart call. */
export type UploadOptions = {
  bodySerializer: (body: unknown) => FormData;
  onUploadProgress: (event: AxiosProgressEvent) => void;
  signal: AbortSignal;
  timeout: number;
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
 * Sends a multipart request with stored photos. It times out after REQUEST_TIMEOUT_MS without
 * progress, however long the whole upload takes. `onProgress` receives a fraction from 0 to 1.
 */
export async function sendUpload<Result>(
  photoField: string,
  photoPaths: string[],
  sendRequest: (options: UploadOptions) => Promise<Result>,
  onProgress?: (fraction: number) => void,
): Promise<Result> {
  const controller = new AbortController();
  const startStallTimer = (): ReturnType<typeof setTimeout> =>
    setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  let stallTimer = startStallTimer();
  let isSettled = false;

  try {
    return await sendRequest({
      bodySerializer: (body) => buildForm(body as object, photoField, photoPaths),
      onUploadProgress: ({ progress = 0 }) => {
        // axios throttles these events, so the last one can follow the response.
        if (isSettled) return;
        clearTimeout(stallTimer);
        stallTimer = startStallTimer();
        onProgress?.(progress);
      },
      signal: controller.signal,
      timeout: 0,
    });
  } catch (error) {
    if (!controller.signal.aborted) throw error;
    throw new AxiosError(`upload stalled for ${REQUEST_TIMEOUT_MS} ms`, AxiosError.ETIMEDOUT);
  } finally {
    isSettled = true;
    clearTimeout(stallTimer);
  }
}
