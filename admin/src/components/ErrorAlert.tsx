import { Alert } from '@mantine/core';
import type { ReactElement } from 'react';
import { IoAlertCircle } from 'react-icons/io5';

import { getErrorMessage } from '../api/problems';

/** Shows a failed request's message, and nothing without an `error`. */
export function ErrorAlert({ error }: { error: unknown }): ReactElement | null {
  if (!error) return null;
  return (
    <Alert color="red" icon={<IoAlertCircle size={20} aria-hidden />}>
      {getErrorMessage(error)}
    </Alert>
  );
}
