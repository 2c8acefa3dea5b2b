import {
  type AxiosProgressEvent,
  type AxiosResponse,
  CanceledError,
  type InternalAxiosRequestConfig,
} from 'axios';

import { isUnreachableError } from './errors';
import { addStallTimeout } from './stallTimeout';

const RESPONSE = { status: 200 } as AxiosResponse;

/** Starts a request that stays open until the test completes it, or it is aborted. */
function startRequest(options: Partial<InternalAxiosRequestConfig> = {}) {
  let sentConfig!: InternalAxiosRequestConfig;
  let completeRequest!: () => void;
  const sendRequest = addStallTimeout((config) => {
    sentConfig = config;
    return new Promise((resolve, reject) => {
      completeRequest = () => resolve(RESPONSE);
      config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
    });
  });
  const result = sendRequest(options as InternalAxiosRequestConfig).catch((error) => error);
  return {
    result,
    completeRequest,
    reportDownload: () => sentConfig.onDownloadProgress?.({} as AxiosProgressEvent),
    reportUpload: (loaded: number) =>
      sentConfig.onUploadProgress?.({ loaded } as AxiosProgressEvent),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('10 seconds without a response count as an unreachable server', async () => {
  const request = startRequest();

  jest.advanceTimersByTime(10_000);

  expect(isUnreachableError(await request.result)).toBe(true);
});

test('a download that keeps progressing does not time out', async () => {
  const request = startRequest();

  for (let chunkIndex = 0; chunkIndex < 10; chunkIndex += 1) {
    jest.advanceTimersByTime(9_000);
    request.reportDownload();
  }
  request.completeRequest();

  expect(await request.result).toBe(RESPONSE);
});

test('a download times out 10 seconds after its last progress', async () => {
  const request = startRequest();

  request.reportDownload();
  jest.advanceTimersByTime(10_000);

  expect(await request.result).toMatchObject({ code: 'ETIMEDOUT' });
});

test('an upload that fits the socket buffer may take as long as 32 kbit/s needs', async () => {
  const request = startRequest({ onUploadProgress: jest.fn() });

  request.reportUpload(400_000);
  jest.advanceTimersByTime(109_000);
  request.completeRequest();

  expect(await request.result).toBe(RESPONSE);
});

test('an upload times out 10 seconds after its buffer should have drained', async () => {
  const request = startRequest({ onUploadProgress: jest.fn() });

  request.reportUpload(400_000);
  jest.advanceTimersByTime(110_000);

  expect(await request.result).toMatchObject({ code: 'ETIMEDOUT' });
});

test('upload progress that follows the response is ignored', async () => {
  const onUploadProgress = jest.fn();
  const request = startRequest({ onUploadProgress });
  request.completeRequest();
  await request.result;

  request.reportUpload(400_000);

  expect(onUploadProgress).not.toHaveBeenCalled();
});

test('a request that its caller aborts does not count as an unreachable server', async () => {
  const controller = new AbortController();
  const request = startRequest({ signal: controller.signal });

  controller.abort();

  expect(isUnreachableError(await request.result)).toBe(false);
});
