import { Button, Text, type ButtonProps } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoTrashOutline } from 'react-icons/io5';

import { ConfirmDialog } from './ConfirmDialog';
import { showSuccess } from './toasts';

type Props = Pick<ButtonProps, 'variant' | 'radius'> & {
  name: string;
  onDelete: () => Promise<unknown>;
};

export function DeleteButton({ name, onDelete, ...buttonProps }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, { open, close }] = useDisclosure();

  return (
    <>
      <Button
        variant="light"
        color="red"
        leftSection={<IoTrashOutline aria-hidden />}
        onClick={open}
        {...buttonProps}
      >
        {t('actions.delete')}
      </Button>
      {isOpen && (
        <ConfirmDialog
          title={t('deletion.title', { name })}
          confirmLabel={t('actions.delete')}
          isDestructive
          onConfirm={() => onDelete().then(() => showSuccess(t('deleted')))}
          onClose={close}
        >
          <Text>{t('deletion.text')}</Text>
        </ConfirmDialog>
      )}
    </>
  );
}
