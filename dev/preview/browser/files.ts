import type { FilesAdapter } from '../../../mobile/src/platform/files';
import { createFakeFiles } from '../standIns/files';

/** Keeps files in `localStorage`, so that a queued report survives a reload. */
export function createPreviewFiles(): FilesAdapter {
  return createFakeFiles(localStorage);
}
