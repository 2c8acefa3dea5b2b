import type { FilesAdapter } from '../files';

export function createNativeFiles(): FilesAdapter {
  return {};
}
