/** How often lists and counts are refetched while their browser tab is visible. */
export const POLL_INTERVAL_MS = 30_000;
