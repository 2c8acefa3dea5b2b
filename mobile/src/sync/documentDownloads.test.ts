import { createFakeAdapters } from '../../../dev/preview/standIns';
import { setPlatformAdapters } from '../platform';
import type { DownloadOptions } from '../platform/downloads';
import { useTransferStore } from '../storage/downloadStore';
import {
  cancelDownload,
  DownloadCancelledError,
  downloadDocument,
  isDocumentStored,
  STALL_TIMEOUT_MS,
} from './documentDownloads';

const DOCUMENT = { id: 'issue', url: 'issue.pdf', byteCount: 100, pageCount: 1, hasText: true };

let device: ReturnType<typeof createFakeAdapters>;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({
    ok: true,
    arrayBuffer: async () => new ArrayBuffer(DOCUMENT.byteCount),
  } as Response);
  device = createFakeAdapters();
  setPlatformAdapters(device);
});

afterEach(() => jest.useRealTimers());

/** Resolves with the download's error, if it has one. */
function startDownload() {
  return downloadDocument(DOCUMENT, 'permanent').catch((error: unknown) => error);
}

test('simultaneous and later requests download a document once', async () => {
  await Promise.all([startDownload(), startDownload()]);
  await startDownload();

  expect(device.downloads.requestedUrls).toEqual([DOCUMENT.url]);
  expect([...device.downloads.sizesByUri]).toEqual([['/permanent/issue.pdf', 100]]);
});

test.each(['interrupted', 'truncated', 'stalled'] as const)(
  'a download that is %s fails and leaves no file',
  async (fault) => {
    device.downloads.fault = fault;

    const download = startDownload();
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);

    expect(await download).toBeInstanceOf(Error);
    expect(await download).not.toBeInstanceOf(DownloadCancelledError);
    expect(device.downloads.sizesByUri.size).toBe(0);
  },
);

test('a half-finished download shows its progress and is not stored', async () => {
  device.downloads.fault = 'stalled';

  void startDownload();
  await jest.advanceTimersByTimeAsync(0);
  const progress = useTransferStore.getState()[DOCUMENT.id]?.progress;
  cancelDownload(DOCUMENT.id);

  expect([progress, isDocumentStored(DOCUMENT, 'permanent')]).toEqual([0.5, false]);
});

test('a slow download that keeps progressing does not time out', async () => {
  const { downloadFile } = device.downloads;
  device.downloads.downloadFile = async (url, file, options: DownloadOptions) => {
    for (const receivedByteCount of [10, 20, 30]) {
      await new Promise((resolve) => setTimeout(resolve, STALL_TIMEOUT_MS - 1));
      options.onProgress(receivedByteCount);
    }
    if (options.signal.aborted) throw new Error('download was aborted');
    await downloadFile(url, file, options);
  };

  const download = startDownload();
  await jest.advanceTimersByTimeAsync(3 * STALL_TIMEOUT_MS);

  expect(await download).toBeUndefined();
});

test('a download that is restarted right after a cancellation completes', async () => {
  device.downloads.fault = 'stalled';
  const cancelledDownload = startDownload();
  await jest.advanceTimersByTimeAsync(0);
  device.downloads.fault = undefined;

  cancelDownload(DOCUMENT.id);
  await startDownload();

  expect(await cancelledDownload).toBeInstanceOf(DownloadCancelledError);
  expect([...device.downloads.sizesByUri.keys()]).toEqual(['/permanent/issue.pdf']);
});
