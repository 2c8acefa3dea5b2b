import { Modal, type ModalProps } from '@mantine/core';
import type { ReactElement } from 'react';

import { useFocusOrigin } from '../hooks/useFocusOrigin';

/** A modal that is open while it is mounted. */
export function Dialog(props: Omit<ModalProps, 'opened'>): ReactElement {
  // Mantine returns the focus only when `opened` changes, not on unmount.
  useFocusOrigin();

  return <Modal opened {...props} />;
}
