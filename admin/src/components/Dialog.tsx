import { Modal, type ModalProps } from '@mantine/core';
import { useEffect, useState, type ReactElement } from 'react';

/** A modal that is open while it is mounted, and then returns the focus to its opener. */
export function Dialog(props: Omit<ModalProps, 'opened'>): ReactElement {
  // Mantine returns the focus only when `opened` changes, not on unmount.
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => () => opener?.focus({ preventScroll: true }), [opener]);

  return <Modal opened {...props} />;
}
