import { isAxiosError } from 'axios';
import { create } from 'zustand';

import { getProblem } from '../api/errors';
import { createReport, type ReportRead, type ReportUpload } from '../api/generated';
import { zReportRead } from '../api/generated/zod.gen';
import { cacheOwnReport } from '../api/reportQueries';
import { createUploadOptions } from '../api/upload';
import {
  deleteLocalReport,
  findLocalReport,
  type LocalReport,
  type ReportDraft,
  updateLocalReport,
  useLocalReportStore,
} from '../storage/localReportStore';
import { parseRetryAfter } from '../utils/reportRetry';
import { serializeCalls } from '../utils/serializeCalls';

const REQUEST_TIMEOUT_STATUS = 408;
const RATE_LIMITED_STATUS = 429;

type UploadState = {
  /** The report being sent, with its progress from 0 to 1. */
  upload: { localId: string; progress: number } | null;
  /** The server's IDs of the reports that were sent since the app started. */
  sentIdsByLocalId: Record<string, string>;
};

export const useUploadStore = create<UploadState>(() => ({ upload: null, sentIdsByLocalId: {} }));

function buildRequestBody({ category, description, location, contact }: ReportDraft): ReportUpload {
  return {
    // The form queues no draft without a category.
    category: category ?? 'other',
    description,
    contact,
    address: location?.address,
    lat: location?.position?.lat,
    lng: location?.position?.lng,
  };
}

async function uploadReport({ localId, draft }: LocalReport): Promise<ReportRead> {
  const setProgress = (progress: number): void =>
    useUploadStore.setState({ upload: { localId, progress } });
  setProgress(0);
  const { data } = await createReport({
    ...createUploadOptions('photos', draft.photoPaths, setProgress),
    body: buildRequestBody(draft),
    headers: { 'Idempotency-Key': localId },
  });
  // The only copy is deleted next, so a 2xx from anything but the API must not count.
  return zReportRead.parse(data);
}

/** Only the API's own 4xx is a refusal: after any other failure, the report may be stored. */
function getFailureChanges(report: LocalReport, error: unknown): Partial<LocalReport> {
  const problem = getProblem(error);
  const response = isAxiosError(error) ? error.response : undefined;
  const failureCount = report.failureCount + 1;
  if (response?.status === RATE_LIMITED_STATUS) {
    const retryAt = parseRetryAfter(response.headers['retry-after'], Date.now());
    return { failureCount, retryAt, serverMessage: problem?.message ?? null };
  }
  if (problem && problem.status < 500 && problem.status !== REQUEST_TIMEOUT_STATUS) {
    return { status: 'draft', serverMessage: problem.message };
  }
  return { failureCount, serverMessage: null };
}

async function sendReport(report: LocalReport): Promise<void> {
  const { localId } = report;
  try {
    const sentReport = await uploadReport(report);
    // It is gone when the user erased their data during the upload.
    if (!findLocalReport(localId)) return;
    await cacheOwnReport(sentReport);
    useUploadStore.setState(({ sentIdsByLocalId }) => ({
      sentIdsByLocalId: { ...sentIdsByLocalId, [localId]: sentReport.id },
    }));
    await deleteLocalReport(localId);
  } catch (error) {
    updateLocalReport(localId, getFailureChanges(report, error));
  } finally {
    useUploadStore.setState({ upload: null });
  }
}

async function sendQueuedReports(): Promise<void> {
  for (const { localId } of useLocalReportStore.getState().reports) {
    // Read again: the user can delete a report while an earlier one is uploading.
    const report = findLocalReport(localId);
    if (report?.status === 'queued' && report.retryAt <= Date.now()) await sendReport(report);
  }
}

/** Tries each queued report once, oldest first, after any flush that is still running. */
export const flushReportQueue = serializeCalls(sendQueuedReports);

/** Queues a saved draft and resolves once that is on disk. When it rejects, the draft remains. */
export async function enqueueReport(localId: string): Promise<void> {
  updateLocalReport(localId, {
    status: 'queued',
    createdAt: Date.now(),
    failureCount: 0,
    serverMessage: null,
  });
  try {
    await useLocalReportStore.waitUntilSaved();
  } catch (error) {
    updateLocalReport(localId, { status: 'draft' });
    throw error;
  }
  void flushReportQueue();
}

export async function clearLocalReports(): Promise<void> {
  const { reports } = useLocalReportStore.getState();
  await Promise.all(reports.map(({ localId }) => deleteLocalReport(localId)));
}
