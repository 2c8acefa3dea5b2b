import type { DownloadsAdapter } from '../../../mobile/src/platform/downloads';

export function createFakeDownloads(): DownloadsAdapter {
  return {};
}
