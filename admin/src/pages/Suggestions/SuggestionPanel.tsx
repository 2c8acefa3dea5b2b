import { Button, Stack, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoMailOutline } from 'react-icons/io5';

import { deleteSuggestion, type AdminSuggestionRead } from '../../api/generated';
import { updateSuggestionStatusMutation } from '../../api/generated/@tanstack/react-query.gen';
import { DeleteButton } from '../../components/DeleteButton';
import { PanelHeader } from '../../components/DetailPanel';
import { useDistrictTime } from '../../hooks/useDistrictTime';
import { joinDetails } from '../../utils/joinDetails';
import { SuggestionBadge } from './SuggestionBadge';

const EXCERPT_LENGTH = 40;

type Props = {
  suggestion: AdminSuggestionRead;
  onChange: (suggestion: AdminSuggestionRead) => void;
  onClose: () => void;
};

export function SuggestionPanel({ suggestion, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation('suggestions');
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
    <Stack gap="sm">
      <PanelHeader
        title={t('suggestion')}
        badge={<SuggestionBadge status={suggestion.status} />}
        onClose={onClose}
      />
      <Text size="lg" lh={1.4} style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>
        {text}
      </Text>
      <Text size="sm" c="dimmed">
        {joinDetails(formatDateTime(suggestion.createdAt), email ?? t('noEmail'))}
      </Text>
      <Stack gap="xs">
        <Button
          size="md"
          radius="md"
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
            size="md"
            radius="md"
            variant="light"
            leftSection={<IoMailOutline aria-hidden />}
          >
            {t('reply')}
          </Button>
        )}
        <DeleteButton
          variant="subtle"
          radius="md"
          name={text.length > EXCERPT_LENGTH ? `${text.slice(0, EXCERPT_LENGTH)}…` : text}
          onDelete={() => deleteSuggestion({ path: { id } }).then(onClose)}
        />
      </Stack>
    </Stack>
  );
}
