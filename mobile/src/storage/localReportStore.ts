import type { ReportCategory } from '../api/generated';
import type { PickedLocation } from '../components/LocationPicker';
import { getPlatformAdapters } from '../platform';
import { createPersistedStore } from './createPersistedStore';

export type ReportDraft = {
  category: ReportCategory | null;
  photoPaths: string[];
  location: PickedLocation | null;
  description: string;
  contact: string;
};

/** A report that the server has not confirmed yet. */
export type LocalReport = {
  /** Also the idempotency key. It survives edits, so a report can never be stored twice. */
  localId: string;
  status: 'draft' | 'queued';
  draft: ReportDraft;
  createdAt: number;
  failureCount: number;
  /** From `Retry-After`: no attempt is made before this timestamp. */
  retryAt: number;
  /** Why the server refused or postponed the last attempt. */
  serverMessage: string | null;
};

export const EMPTY_DRAFT: ReportDraft = {
  category: null,
  photoPaths: [],
  location: null,
  description: '',
  contact: '',
};

export const useLocalReportStore = createPersistedStore<{ reports: LocalReport[] }>({
  name: 'reports',
  version: 1,
  initialState: { reports: [] },
});

export function findLocalReport(localId: string): LocalReport | undefined {
  return useLocalReportStore.getState().reports.find((report) => report.localId === localId);
}

/** Returns the draft that the user left, as opposed to one that the server sent back. */
export function findUnfinishedDraft(): LocalReport | undefined {
  const { reports } = useLocalReportStore.getState();
  return reports.find((report) => report.status === 'draft' && report.serverMessage === null);
}

export function updateLocalReport(localId: string, changes: Partial<LocalReport>): void {
  useLocalReportStore.setState(({ reports }) => ({
    reports: reports.map((report) =>
      report.localId === localId ? { ...report, ...changes } : report,
    ),
  }));
}

export function saveReportDraft(localId: string, draft: ReportDraft): void {
  if (findLocalReport(localId)) return updateLocalReport(localId, { draft });
  const report: LocalReport = {
    localId,
    status: 'draft',
    draft,
    createdAt: Date.now(),
    failureCount: 0,
    retryAt: 0,
    serverMessage: null,
  };
  useLocalReportStore.setState(({ reports }) => ({ reports: [...reports, report] }));
}

/** Removes the report, and its photos once no stored report refers to them. */
export async function deleteLocalReport(localId: string): Promise<void> {
  const photoPaths = findLocalReport(localId)?.draft.photoPaths ?? [];
  useLocalReportStore.setState(({ reports }) => ({
    reports: reports.filter((report) => report.localId !== localId),
  }));
  await useLocalReportStore.waitUntilSaved();
  photoPaths.forEach((path) => getPlatformAdapters().files.deleteFile(path));
}
