import { Button, Group, Modal, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBeforeUnload, useBlocker } from 'react-router';

/** The navigation options that pass the guard, after a save or a deletion. */
export const SKIP_UNSAVED_GUARD = { state: { skipsUnsavedGuard: true } };

export function UnsavedChangesGuard({ isDirty }: { isDirty: boolean }): ReactElement {
  const { t } = useTranslation();
  const blocker = useBlocker(({ currentLocation, nextLocation, historyAction }) => {
    // A history entry keeps its state, so Back must not pass the guard with it.
    const isExempt = historyAction !== 'POP' && nextLocation.state?.skipsUnsavedGuard;
    return isDirty && !isExempt && currentLocation.pathname !== nextLocation.pathname;
  });
  useBeforeUnload((event) => {
    if (isDirty) event.preventDefault();
  });

  return (
    <Modal
      opened={blocker.state === 'blocked'}
      onClose={() => blocker.reset?.()}
      title={t('unsaved.title')}
    >
      <Text mb="md">{t('unsaved.text')}</Text>
      <Group justify="flex-end" gap="xs">
        <Button variant="default" onClick={() => blocker.reset?.()}>
          {t('unsaved.stay')}
        </Button>
        <Button color="red" onClick={() => blocker.proceed?.()}>
          {t('unsaved.leave')}
        </Button>
      </Group>
    </Modal>
  );
}
