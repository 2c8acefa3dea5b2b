import { Button, Group, Paper, Text } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { rejectSpamReports } from '../../api/generated';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { showSuccess } from '../../components/toasts';

type Props = { reportIds: string[]; onClose: () => void };

export function SpamBar({ reportIds, onClose }: Props): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const [isConfirming, setIsConfirming] = useState(false);

  async function rejectReports(): Promise<void> {
    await rejectSpamReports({ body: { reportIds } });
    showSuccess(t('spam.done'));
    onClose();
  }

  return (
    <Paper px="md" py="sm" pos="sticky" top={8} withBorder style={{ zIndex: 2 }}>
      <Group gap="xs">
        <Text flex={1}>{t('spam.hint')}</Text>
        <Button variant="default" onClick={onClose}>
          {t('common:actions.cancel')}
        </Button>
        <Button color="red" disabled={reportIds.length === 0} onClick={() => setIsConfirming(true)}>
          {t('spam.submit')}
        </Button>
      </Group>
      {isConfirming && (
        <ConfirmDialog
          title={t('spam.title', { count: reportIds.length })}
          confirmLabel={t('spam.submit')}
          isDestructive
          onConfirm={rejectReports}
          onClose={() => setIsConfirming(false)}
        >
          <Text lineClamp={4}>{reportIds.join(', ')}</Text>
          <Text>{t('spam.text')}</Text>
        </ConfirmDialog>
      )}
    </Paper>
  );
}
