import { Button, Group, Stack } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from './Dialog';
import { ErrorAlert } from './ErrorAlert';

type Props = {
  title: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The dialog closes when this resolves, and shows the error when it rejects. */
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
};

/** Render it only while it is open. */
export function ConfirmDialog(props: Props): ReactElement {
  const { title, confirmLabel, cancelLabel, isDestructive, onConfirm, onClose, children } = props;
  const { t } = useTranslation();
  const mutation = useMutation({ mutationFn: onConfirm, onSuccess: onClose, onError: undefined });

  return (
    <Dialog onClose={onClose} title={title}>
      <Stack>
        {children}
        <ErrorAlert error={mutation.error} />
        <Group justify="flex-end" gap="xs">
          <Button variant="default" onClick={onClose}>
            {cancelLabel ?? t('actions.cancel')}
          </Button>
          <Button
            color={isDestructive ? 'red' : undefined}
            loading={mutation.isPending}
            onClick={() => mutation.mutate()}
          >
            {confirmLabel}
          </Button>
        </Group>
      </Stack>
    </Dialog>
  );
}
