import type { PublicStatusChange, ReportStatus } from '../../api/generated';

const SUCCESS_PATH: ReportStatus[] = ['sent', 'accepted', 'in_progress', 'resolved'];

export type HistoryEntry = PublicStatusChange & { note?: string | null };

export type TimelineStep = Partial<HistoryEntry> & {
  status: ReportStatus;
  phase: 'past' | 'current' | 'future';
};

/** Returns the recorded steps, followed by those that remain until the report is resolved. */
export function buildTimelineSteps(history: HistoryEntry[]): TimelineStep[] {
  const recordedSteps = history.map((entry, index): TimelineStep => ({
    ...entry,
    phase: index === history.length - 1 ? 'current' : 'past',
  }));
  const isRejected = history.some(({ status }) => status === 'rejected');
  const futureStatuses = isRejected ? [] : SUCCESS_PATH.slice(history.length);
  return [
    ...recordedSteps,
    ...futureStatuses.map((status): TimelineStep => ({ status, phase: 'future' })),
  ];
}
