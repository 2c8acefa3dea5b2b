import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import type { FilesAdapter } from '../files';

const UPLOAD_DIRECTORY = 'uploads';

function resolveFile(path: string): File {
  return new File(Paths.document, path);
}

export function createNativeFiles(): FilesAdapter {
  return {
    async storeFile(temporaryUri) {
      const path = `${UPLOAD_DIRECTORY}/${randomUUID()}.jpg`;
      const destination = resolveFile(path);
      destination.parentDirectory.create({ idempotent: true });
      await new File(temporaryUri).move(destination);
      return path;
    },
    getFileUri: (path) => resolveFile(path).uri,
    hasFile: (path) => resolveFile(path).exists,
    deleteFile(path) {
      const file = resolveFile(path);
      if (file.exists) file.delete();
    },
    appendFormFile(form, field, path) {
      const { uri, name } = resolveFile(path);
      // React Native streams a `{ uri }` part from disk. The DOM's FormData type lacks this form.
      form.append(field, { uri, name, type: 'image/jpeg' } as unknown as Blob);
    },
  };
}
