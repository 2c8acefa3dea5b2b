import { create } from 'zustand';

import type { MagazineIssueRead } from '../api/generated';
import { createPersistedStore } from './createPersistedStore';

/** Whole issues are stored, so that they open without the cached list or after the office removes them. */
export const useDownloadStore = createPersistedStore<{ issues: MagazineIssueRead[] }>({
  name: 'downloads',
  version: 1,
  initialState: { issues: [] },
});

export type Transfer = {
  /** From 0 to 1. */
  progress: number;
  controller: AbortController;
  completion: Promise<void>;
};

/** The running downloads, by document ID. */
export const useTransferStore = create<Record<string, Transfer | undefined>>(() => ({}));

/** Returns undefined while the document is not being downloaded. */
export function useDownloadProgress(documentId: string): number | undefined {
  return useTransferStore((transfers) => transfers[documentId]?.progress);
}
