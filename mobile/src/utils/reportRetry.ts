const FIRST_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;
const DEFAULT_RETRY_AFTER_SECONDS = 60;

/** Exponential backoff after `failureCount` failures. `jitter` (0 to 1) takes off up to half. */
export function getBackoffDelay(failureCount: number, jitter: number = Math.random()): number {
  const delay = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delay * (1 - jitter / 2);
}

/** Returns the timestamp that a `Retry-After` header names, in seconds or as an HTTP date. */
export function parseRetryAfter(header: unknown, now: number): number {
  const value = String(header);
  if (/^\d+$/.test(value)) return now + Number(value) * 1000;
  return Date.parse(value) || now + DEFAULT_RETRY_AFTER_SECONDS * 1000;
}
