import { randomUUID } from 'expo-crypto';

import type { DocumentRead } from '../api/generated';
import { getPlatformAdapters } from '../platform';
import type { DownloadDirectory, LocalFile } from '../platform/downloads';
import { useTransferStore } from '../storage/downloadStore';

export const STALL_TIMEOUT_MS = 20_000;

export class DownloadCancelledError extends Error {}

export function getDocumentFile(document: DocumentRead, directory: DownloadDirectory): LocalFile {
  return { directory, name: `${document.id}.pdf` };
}

export function isDocumentStored(document: DocumentRead, directory: DownloadDirectory): boolean {
  const file = getDocumentFile(document, directory);
  return getPlatformAdapters().downloads.getFileSize(file) === document.byteCount;
}

function isCurrentTransfer(documentId: string, controller: AbortController): boolean {
  return useTransferStore.getState()[documentId]?.controller === controller;
}

function reportProgress(documentId: string, controller: AbortController, fraction: number): void {
  const transfer = useTransferStore.getState()[documentId];
  // Whole percentages: the system reports progress far more often than the screen needs.
  const progress = Math.min(Math.floor(fraction * 100) / 100, 1);
  if (transfer?.controller === controller && transfer.progress !== progress) {
    useTransferStore.setState({ [documentId]: { ...transfer, progress } });
  }
}

/** The file gets its final name only when it has the size that the server announced. */
async function transferFile(
  document: DocumentRead,
  destination: LocalFile,
  controller: AbortController,
): Promise<void> {
  const { downloads } = getPlatformAdapters();
  const partialFile: LocalFile = { directory: 'cache', name: `${randomUUID()}.part` };
  const abortTransfer = (): void => controller.abort();
  let stallTimer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);

  try {
    await downloads.downloadFile(document.url, partialFile, {
      signal: controller.signal,
      onProgress(receivedByteCount) {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
        reportProgress(document.id, controller, receivedByteCount / document.byteCount);
      },
    });
    const byteCount = downloads.getFileSize(partialFile);
    if (byteCount !== document.byteCount) {
      throw new Error(`download has ${byteCount} bytes, expected ${document.byteCount}`);
    }
    await downloads.moveFile(partialFile, destination);
  } finally {
    clearTimeout(stallTimer);
    downloads.deleteFile(partialFile);
  }
}

/** Downloads `document` unless it is stored, joining a download of it that is already running. */
export async function downloadDocument(
  document: DocumentRead,
  directory: DownloadDirectory,
): Promise<void> {
  if (isDocumentStored(document, directory)) return;
  const runningTransfer = useTransferStore.getState()[document.id];
  if (runningTransfer) return runningTransfer.completion;

  const controller = new AbortController();
  const completion = transferFile(document, getDocumentFile(document, directory), controller)
    .catch((error: unknown) => {
      if (isCurrentTransfer(document.id, controller)) throw error;
      throw new DownloadCancelledError(`download of document ${document.id} was cancelled`);
    })
    .finally(() => {
      if (isCurrentTransfer(document.id, controller)) {
        useTransferStore.setState({ [document.id]: undefined });
      }
    });
  useTransferStore.setState({ [document.id]: { progress: 0, controller, completion } });
  return completion;
}

export function cancelDownload(documentId: string): void {
  const transfer = useTransferStore.getState()[documentId];
  useTransferStore.setState({ [documentId]: undefined });
  transfer?.controller.abort();
}

export function deleteDocument(document: DocumentRead, directory: DownloadDirectory): void {
  getPlatformAdapters().downloads.deleteFile(getDocumentFile(document, directory));
}
