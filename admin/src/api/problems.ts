import { isAxiosError } from 'axios';
import { t } from 'i18next';

import type { Problem } from './generated';
import { zProblem } from './generated/zod.gen';

/** Returns the server's problem document, or undefined when the request got none. */
export function getProblem(error: unknown): Problem | undefined {
  return isAxiosError(error) ? zProblem.safeParse(error.response?.data).data : undefined;
}

export function getErrorMessage(error: unknown): string {
  return getProblem(error)?.message ?? t('errors.network');
}

export function isSessionError(error: unknown): boolean {
  return getProblem(error)?.code === 'session_required';
}
