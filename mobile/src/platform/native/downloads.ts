import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { DownloadsAdapter, LocalFile } from '../downloads';

const MAX_SHARED_NAME_LENGTH = 60;

function resolveFile({ directory, name }: LocalFile): File {
  return new File(directory === 'cache' ? Paths.cache : Paths.document, 'downloads', name);
}

function prepareDestination(file: File): File {
  file.parentDirectory.create({ idempotent: true });
  return file;
}

/** Keeps letters and digits only: a title can contain slashes and URI delimiters. */
function buildSharedName(title: string): string {
  const words = title.slice(0, MAX_SHARED_NAME_LENGTH).match(/[\p{L}\d]+/gu) ?? ['document'];
  return `${words.join('-')}.pdf`;
}

export function createNativeDownloads(): DownloadsAdapter {
  return {
    async downloadFile(url, destination, { signal, onProgress }) {
      await File.downloadFileAsync(url, prepareDestination(resolveFile(destination)), {
        idempotent: true,
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
    },
    getFileSize(localFile) {
      const file = resolveFile(localFile);
      return file.exists ? file.size : undefined;
    },
    getFileUri: (localFile) => resolveFile(localFile).uri,
    async moveFile(source, destination) {
      const destinationFile = prepareDestination(resolveFile(destination));
      await resolveFile(source).move(destinationFile, { overwrite: true });
    },
    deleteFile(localFile) {
      const file = resolveFile(localFile);
      if (file.exists) file.delete();
    },
    async sharePdf(localFile, title) {
      // The recipient sees the file's name, so a copy carries the title instead of the ID.
      const copy = prepareDestination(new File(Paths.cache, 'shared', buildSharedName(title)));
      await resolveFile(localFile).copy(copy, { overwrite: true });
      await shareAsync(copy.uri, {
        mimeType: 'application/pdf',
        UTI: 'com.adobe.pdf',
        dialogTitle: title,
      });
    },
  };
}
