import { Button, CloseButton, Group, Stack, Text, Title } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoMailOutline } from 'react-icons/io5';

import { deleteSuggestion, type AdminSuggestionRead } from '../../api/generated';
import { updateSuggestionStatusMutation } from '../../api/generated/@tanstack/react-query.gen';
import { DeleteButton } from '../../components/DeleteButton';
import { useDistrictTime } from '../../hooks/useDistrictTime';

const EXCERPT_LENGTH = 40;

type Props = {
  suggestion: AdminSuggestionRead;
  onChange: (suggestion: AdminSuggestionRead) => void;
  onClose: () => void;
};

export function SuggestionPanel({ suggestion, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation(['suggestions', 'common']);
  const { formatDateTime } = useDistrictTime();
  const statusMutation = useMutation(updateSuggestionStatusMutation());
  const { id, text, email } = suggestion;
  const isNew = suggestion.status === 'new';

  function toggleStatus(): void {
    statusMutation.mutate(
      { path: { id }, body: { status: isNew ? 'handled' : 'new' } },
      { onSuccess: onChange },
    );
  }

  return (
    <Stack>
      <Group justify="space-between" align="flex-start">
        <div>
          <Title order={2}>{t('suggestion')}</Title>
          <Text size="sm" c="dimmed">
            {formatDateTime(suggestion.createdAt)}
          </Text>
        </div>
        {/* The panel follows the whole list in tab order, so it takes the focus when it opens. */}
        <CloseButton size="lg" aria-label={t('common:actions.close')} autoFocus onClick={onClose} />
      </Group>
      <Text style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>{text}</Text>
      <Text size="sm" c="dimmed">
        {email ?? t('noEmail')}
      </Text>
      <Stack gap="xs">
        <Button
          variant={isNew ? 'filled' : 'light'}
          loading={statusMutation.isPending}
          onClick={toggleStatus}
        >
          {t(isNew ? 'markHandled' : 'markNew')}
        </Button>
        {email && (
          <Button
            component="a"
            href={`mailto:${encodeURIComponent(email)}?subject=${encodeURIComponent(t('replySubject'))}`}
            variant="light"
            leftSection={<IoMailOutline aria-hidden />}
          >
            {t('reply')}
          </Button>
        )}
        <DeleteButton
          name={text.length > EXCERPT_LENGTH ? `${text.slice(0, EXCERPT_LENGTH)}…` : text}
          onDelete={() => deleteSuggestion({ path: { id } }).then(onClose)}
        />
      </Stack>
    </Stack>
  );
}
