// Error handling that every react-hook-form form shares.
import i18next from 'i18next';
import type { FieldErrors, FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import * as z from 'zod';

import { getErrorMessage, getProblem } from '../api/errors';
import { getPlatformAdapters } from '../platform';
import { playErrorHaptic } from './haptics';
import { showErrorToast } from './Toast';

z.config({
  customError(issue) {
    if (issue.input === undefined || issue.input === null || issue.input === '') {
      return i18next.t('common.validation.required');
    }
    if (issue.code === 'too_small' && issue.origin === 'string') {
      return i18next.t('common.validation.tooShort', { count: Number(issue.minimum) });
    }
    if (issue.code === 'too_big' && issue.origin === 'string') {
      return i18next.t('common.validation.tooLong', { count: Number(issue.maximum) });
    }
    return i18next.t('common.validation.invalid');
  },
});

function announceError(message: string): void {
  playErrorHaptic();
  getPlatformAdapters().screenReader.announceText(message);
}

/** The second argument of `handleSubmit`. The form itself focuses the first invalid field. */
export function announceFirstError(errors: FieldErrors): void {
  const message = Object.values(errors)[0]?.message;
  if (typeof message === 'string') announceError(message);
}

/** Puts the server's messages under their fields, and any other failure in a toast. */
export function showSubmitError<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): void {
  const fieldErrors = Object.entries(getProblem(error)?.errors ?? {}).filter(
    ([name]) => name in form.getValues(),
  );
  fieldErrors.forEach(([name, message], index) =>
    form.setError(name as FieldPath<Values>, { message }, { shouldFocus: index === 0 }),
  );
  if (fieldErrors[0]) announceError(fieldErrors[0][1]);
  else showErrorToast(getErrorMessage(error));
}
