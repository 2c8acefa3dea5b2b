import { isAxiosError, isCancel } from 'axios';
import i18next from 'i18next';

import type { Problem } from './generated';

/** Returns the server's problem document, or undefined when the server did not answer. */
export function getProblem(error: unknown): Problem | undefined {
  const body = isAxiosError<Partial<Problem> | null>(error) ? error.response?.data : undefined;
  return typeof body?.code === 'string' && body.status ? (body as Problem) : undefined;
}

/** True for no network, a timeout, an unavailable server and an answer from anything else. */
export function isUnreachableError(error: unknown): boolean {
  if (!isAxiosError(error) || isCancel(error)) return false;
  const problem = getProblem(error);
  return !problem || problem.status === 503;
}

export function isNotFoundError(error: unknown): boolean {
  return getProblem(error)?.status === 404;
}

/** Returns a sentence for the user. */
export function getErrorMessage(error: unknown): string {
  const fallbackKey = isUnreachableError(error) ? 'common.unreachable' : 'common.unexpectedError';
  return getProblem(error)?.message ?? i18next.t(fallbackKey);
}
