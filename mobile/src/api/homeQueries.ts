import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { AlertRead, HomeRead } from './generated';
import { getAlertOptions, getHomeOptions } from './generated/@tanstack/react-query.gen';

// No message announces that the office has edited an alert or ended it early.
const ALERT_POLL_INTERVAL_MS = 60_000;
const HOME_POLL_INTERVAL_MS = 10 * 60_000;

/** Polls while the app is in the foreground, and more often while Home has an alert. */
export function useHome(): UseQueryResult<HomeRead, unknown> {
  return useQuery({
    ...getHomeOptions(),
    refetchInterval: ({ state }) =>
      state.data?.alerts?.length ? ALERT_POLL_INTERVAL_MS : HOME_POLL_INTERVAL_MS,
  });
}

export function useAlert(id: string): UseQueryResult<AlertRead, unknown> {
  return useQuery({
    ...getAlertOptions({ path: { alert_id: id } }),
    refetchInterval: ALERT_POLL_INTERVAL_MS,
  });
}
