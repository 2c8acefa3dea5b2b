import type { DownloadsAdapter, LocalFile } from '../../../mobile/src/platform/downloads';

/** Each strikes halfway. `truncated` then reports success, as a captive portal's answer does. */
export type DownloadFault = 'interrupted' | 'truncated' | 'stalled';

export function getFileUri({ directory, name }: LocalFile): string {
  return `/${directory}/${name}`;
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('download was aborted')));
  });
}

/** Downloads from the real server, and keeps only the size of each file. */
export function createFakeDownloads() {
  const sizesByUri = new Map<string, number>();
  const state = {
    sizesByUri,
    fault: undefined as DownloadFault | undefined,
    requestedUrls: [] as string[],
    sharedTitles: [] as string[],
  };

  const adapter: DownloadsAdapter = {
    async downloadFile(url, destination, { signal, onProgress }) {
      state.requestedUrls.push(url);
      const response = await fetch(url, { signal });
      if (!response.ok) throw new Error(`download failed with status ${response.status}`);
      const { byteLength } = await response.arrayBuffer();
      const receivedByteCount = state.fault ? Math.ceil(byteLength / 2) : byteLength;
      sizesByUri.set(getFileUri(destination), receivedByteCount);
      onProgress(receivedByteCount);
      if (state.fault === 'interrupted') throw new Error('connection was lost');
      if (state.fault === 'stalled') await rejectOnAbort(signal);
    },
    getFileSize: (file) => sizesByUri.get(getFileUri(file)),
    getFileUri,
    async moveFile(source, destination) {
      sizesByUri.set(getFileUri(destination), sizesByUri.get(getFileUri(source))!);
      sizesByUri.delete(getFileUri(source));
    },
    deleteFile: (file) => void sizesByUri.delete(getFileUri(file)),
    sharePdf: async (_file, title) => void state.sharedTitles.push(title),
  };
  return Object.assign(state, adapter);
}
