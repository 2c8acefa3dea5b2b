import type { DownloadsAdapter, LocalFile } from '../../../mobile/src/platform/downloads';
import { getFileUri } from '../standIns/downloads';

const CACHE_NAME = 'downloads';

// The Cache API holds the content. It is asynchronous, so sizes are kept in localStorage.
function getSizeKey(file: LocalFile): string {
  return `preview:download:${getFileUri(file)}`;
}

export async function readDownloadedFile(uri: string): Promise<Blob> {
  const response = await caches.match(uri, { cacheName: CACHE_NAME });
  if (!response) throw new Error(`file ${uri} does not exist`);
  return response.blob();
}

async function writeFile(file: LocalFile, content: Blob): Promise<void> {
  await (await caches.open(CACHE_NAME)).put(getFileUri(file), new Response(content));
  localStorage.setItem(getSizeKey(file), String(content.size));
}

function deleteFile(file: LocalFile): void {
  localStorage.removeItem(getSizeKey(file));
  void caches.open(CACHE_NAME).then((cache) => cache.delete(getFileUri(file)));
}

export function createPreviewDownloads(): DownloadsAdapter {
  return {
    async downloadFile(url, destination, { signal, onProgress }) {
      const response = await fetch(url, { signal });
      if (!response.ok) throw new Error(`download failed with status ${response.status}`);
      const content = await response.blob();
      onProgress(content.size);
      await writeFile(destination, content);
    },
    getFileSize: (file) => Number(localStorage.getItem(getSizeKey(file))) || undefined,
    getFileUri,
    async moveFile(source, destination) {
      await writeFile(destination, await readDownloadedFile(getFileUri(source)));
      deleteFile(source);
    },
    deleteFile,
    async sharePdf(file, title) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(await readDownloadedFile(getFileUri(file)));
      link.download = `${title}.pdf`;
      link.click();
    },
  };
}
