import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { LocalFile } from '../downloads';
import { createNativeDownloads } from './downloads';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PARTIAL_FILE: LocalFile = { directory: 'cache', name: 'issue.part' };
const FINAL_FILE: LocalFile = { directory: 'permanent', name: 'issue.pdf' };

const downloads = createNativeDownloads();
const downloadFileAsync = jest.spyOn(File, 'downloadFileAsync');

async function downloadContent(content: string, file: LocalFile) {
  downloadFileAsync.mockImplementation(async (_url, destination, options) => {
    (destination as File).write(content);
    options?.onProgress?.({ bytesWritten: content.length, totalBytes: -1 });
    return destination as File;
  });
  const options = { signal: new AbortController().signal, onProgress: jest.fn() };
  await downloads.downloadFile('https://example.org/issue.pdf', file, options);
  return options;
}

test('a download receives the abort signal and reports its bytes', async () => {
  const { signal, onProgress } = await downloadContent('%PDF', PARTIAL_FILE);

  expect(downloadFileAsync.mock.lastCall?.[2]?.signal).toBe(signal);
  expect(onProgress).toHaveBeenCalledWith(4);
});

test('a move into the permanent directory replaces an older file', async () => {
  await downloadContent('old', FINAL_FILE);
  await downloadContent('newer', PARTIAL_FILE);

  await downloads.moveFile(PARTIAL_FILE, FINAL_FILE);

  expect(downloads.getFileUri(FINAL_FILE)).toContain(Paths.document.uri);
  expect([PARTIAL_FILE, FINAL_FILE].map(downloads.getFileSize)).toEqual([undefined, 5]);
});

test('deleting a file twice is not an error', async () => {
  await downloadContent('%PDF', FINAL_FILE);

  downloads.deleteFile(FINAL_FILE);
  downloads.deleteFile(FINAL_FILE);

  expect(downloads.getFileSize(FINAL_FILE)).toBeUndefined();
});

test('a shared copy is named after the title, without path characters', async () => {
  await downloadContent('%PDF', FINAL_FILE);

  await downloads.sharePdf(FINAL_FILE, '../Číslo 1/2027?');

  const [uri] = jest.mocked(shareAsync).mock.lastCall!;
  expect(decodeURIComponent(uri)).toMatch(/\/shared\/Číslo-1-2027\.pdf$/);
  expect(await new File(uri).text()).toBe('%PDF');
});
