import { notifications } from '@mantine/notifications';

import { getErrorMessage } from '../api/problems';

export function showSuccess(message: string): void {
  notifications.show({ message, color: 'green', role: 'status', withCloseButton: false });
}

export function showError(error: unknown): void {
  const message = getErrorMessage(error);
  notifications.show({ message, color: 'red', autoClose: 8000, withCloseButton: false });
}
