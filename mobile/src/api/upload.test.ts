import { type AxiosProgressEvent, CanceledError } from 'axios';

import { createFakeFiles } from '../../../dev/preview/standIns/files';
import { SAMPLE_PHOTO_URI } from '../../../dev/preview/standIns/photos';
import { type PlatformAdapters, setPlatformAdapters } from '../platform';
import { sendUpload, type UploadOptions } from './upload';

/** Starts an upload whose request stays open until the test completes it, or it is aborted. */
function startUpload(photoPaths: string[] = []) {
  const { promise, resolve, reject } = createDeferred();
  const progressValues: number[] = [];
  let options!: UploadOptions;
  const result = sendUpload(
    'photos',
    photoPaths,
    (requestOptions) => {
      options = requestOptions;
      options.signal.addEventListener('abort', () => reject(new CanceledError()));
      return promise;
    },
    (fraction) => progressValues.push(fraction),
  );
  const reportProgress = (progress: number) =>
    options.onUploadProgress({ progress } as AxiosProgressEvent);
  return { result, options, progressValues, reportProgress, completeRequest: resolve };
}

function createDeferred() {
  let resolve!: (value: string) => void;
  let reject!: (error: Error) => void;
  const promise = new Promise<string>((...callbacks) => ([resolve, reject] = callbacks));
  return { promise, resolve, reject };
}

beforeEach(() => {
  jest.useFakeTimers();
  const files = createFakeFiles({ 'uploads/stored.jpg': SAMPLE_PHOTO_URI });
  setPlatformAdapters({ files } as unknown as PlatformAdapters);
});

afterEach(() => jest.useRealTimers());

test('a slow upload that keeps progressing does not time out', async () => {
  const upload = startUpload();

  for (const progress of [0.25, 0.5, 0.75, 1]) {
    jest.advanceTimersByTime(9_000);
    upload.reportProgress(progress);
  }
  upload.completeRequest('stored');

  await expect(upload.result).resolves.toBe('stored');
  expect(upload.options.timeout).toBe(0);
  expect(upload.progressValues).toEqual([0.25, 0.5, 0.75, 1]);
});

test('an upload times out after 10 seconds without progress', async () => {
  const upload = startUpload();

  upload.reportProgress(0.5);
  jest.advanceTimersByTime(10_000);

  await expect(upload.result).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});

test('progress that is reported after the response is ignored', async () => {
  const upload = startUpload();
  upload.completeRequest('stored');
  await upload.result;

  upload.reportProgress(1);

  expect(upload.progressValues).toEqual([]);
});

test('the form omits null fields and missing files', () => {
  const { options } = startUpload(['uploads/stored.jpg', 'uploads/missing.jpg']);

  const form = options.bodySerializer({ lat: 0, address: null }) as unknown as URLSearchParams;

  expect([...form.keys()]).toEqual(['lat', 'photos']);
});
