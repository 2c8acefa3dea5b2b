import type { FeedRead } from '../../api/generated';

export type FeedState = 'paused' | 'waiting' | 'failing' | 'working';

export const STATUS_REFRESH_INTERVAL_MS = 5000;

export function getFeedState({ isEnabled, status }: FeedRead): FeedState {
  if (!isEnabled) return 'paused';
  if (status.lastError) return 'failing';
  return status.lastSuccessAt ? 'working' : 'waiting';
}
