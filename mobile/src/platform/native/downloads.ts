import type { DownloadsAdapter } from '../downloads';

export function createNativeDownloads(): DownloadsAdapter {
  return {};
}
