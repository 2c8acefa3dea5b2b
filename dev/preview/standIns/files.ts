import type { FilesAdapter } from '../../../mobile/src/platform/files';

/** Holds each file as a base64 data URI under its path. */
export type FileStorage = Record<string, string>;

function decodeDataUri(dataUri: string): Blob {
  const binaryText = atob(dataUri.slice(dataUri.indexOf(',') + 1));
  return new Blob([Uint8Array.from(binaryText, (character) => character.charCodeAt(0))]);
}

export function createFakeFiles(
  storage: FileStorage = {},
): FilesAdapter & { storage: FileStorage } {
  return {
    storage,
    async storeFile(dataUri) {
      const path = `uploads/${Math.random().toString(36).slice(2)}.jpg`;
      storage[path] = dataUri;
      return path;
    },
    getFileUri: (path) => storage[path] ?? '',
    hasFile: (path) => path in storage,
    deleteFile: (path) => void delete storage[path],
    appendFormFile: (form, field, path) =>
      form.append(field, decodeDataUri(storage[path] ?? ''), 'photo.jpg'),
  };
}
