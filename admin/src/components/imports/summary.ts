import type { Action, ImportSummary } from '../../api/generated';

export type ActionCount = { action: Action; count: number };

/** Returns the outcomes that occur in `summary`. */
export function listActionCounts(summary: ImportSummary): ActionCount[] {
  const counts: ActionCount[] = [
    { action: 'created', count: summary.createdCount },
    { action: 'updated', count: summary.updatedCount },
    { action: 'unchanged', count: summary.unchangedCount },
    { action: 'kept', count: summary.keptCount ?? 0 },
    { action: 'missing', count: summary.missingCount ?? 0 },
    { action: 'removed', count: summary.removedCount ?? 0 },
    { action: 'rejected', count: summary.rejectedCount ?? 0 },
  ];
  return counts.filter(({ count }) => count > 0);
}
