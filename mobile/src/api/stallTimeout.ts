import { AxiosError, type AxiosAdapter, type AxiosProgressEvent } from 'axios';

export const STALL_TIMEOUT_MS = 10_000;
/** 32 kbit/s, the rate to which carriers throttle a used-up data plan. */
const MIN_UPLOAD_BYTES_PER_MS = 4;

/**
 * Makes `sendRequest` fail after STALL_TIMEOUT_MS without progress. axios's own `timeout` bounds
 * the whole call on Android, so a long list or a photo could never cross a weak link.
 */
export function addStallTimeout(sendRequest: AxiosAdapter): AxiosAdapter {
  return async (config) => {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const startedAt = Date.now();
    let timer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
    let isSettled = false;

    function restartTimer(extraDelayMs: number): void {
      clearTimeout(timer);
      if (!isSettled) timer = setTimeout(abortRequest, STALL_TIMEOUT_MS + extraDelayMs);
    }

    function handleUploadProgress(event: AxiosProgressEvent): void {
      // `loaded` counts bytes given to the socket's buffer, which can hold a whole report.
      const bufferDrainedAt = startedAt + event.loaded / MIN_UPLOAD_BYTES_PER_MS;
      restartTimer(Math.max(bufferDrainedAt - Date.now(), 0));
      // axios throttles these events, so the last one can follow the response.
      if (!isSettled) config.onUploadProgress?.(event);
    }

    config.signal?.addEventListener?.('abort', abortRequest);
    try {
      return await sendRequest({
        ...config,
        signal: controller.signal,
        onUploadProgress: config.onUploadProgress && handleUploadProgress,
        onDownloadProgress: () => restartTimer(0),
      });
    } catch (error) {
      if (!controller.signal.aborted || config.signal?.aborted) throw error;
      throw new AxiosError(`request to ${config.url} stalled`, AxiosError.ETIMEDOUT, config);
    } finally {
      isSettled = true;
      clearTimeout(timer);
      config.signal?.removeEventListener?.('abort', abortRequest);
    }
  };
}
