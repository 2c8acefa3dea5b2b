import type { FilesAdapter } from '../../../mobile/src/platform/files';

export function createFakeFiles(): FilesAdapter {
  return {};
}
