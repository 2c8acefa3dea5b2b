import { Anchor, Button, Stack, Text, Title } from '@mantine/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCall } from 'react-icons/io5';

import type { AdminAppointmentRead } from '../../api/generated';
import {
  listCallListOptions,
  markAppointmentContactedMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { POLL_INTERVAL_MS } from '../../api/polling';
import { ErrorAlert } from '../../components/ErrorAlert';
import { ListRow, RowList } from '../../components/list/ListRow';
import { useDistrictTime } from '../../hooks/useDistrictTime';
import { formatContact } from '../../utils/formatContact';
import { joinDetails } from '../../utils/joinDetails';

function CallRow({ appointment }: { appointment: AdminAppointmentRead }): ReactElement {
  const { t } = useTranslation('appointments');
  const { formatDateTime } = useDistrictTime();
  const markContacted = useMutation(markAppointmentContactedMutation());
  const { id, name, contact, counter, start, cancellationReason } = appointment;

  return (
    <ListRow
      icon={IoCall}
      tone="yellow"
      title={name}
      subtitle={joinDetails(formatDateTime(start), counter.name, cancellationReason)}
    >
      <Anchor href={`tel:${contact}`} fw={500} pr="xs">
        {formatContact(contact)}
      </Anchor>
      <Button
        variant="light"
        aria-label={`${t('callList.markContacted')}: ${name}`}
        loading={markContacted.isPending}
        onClick={() => markContacted.mutate({ path: { id } })}
      >
        {t('callList.markContacted')}
      </Button>
    </ListRow>
  );
}

/** Residents whose booking the office cancelled and who left no e-mail. Hidden while empty. */
export function CallList(): ReactElement {
  const { t } = useTranslation('appointments');
  const { data, error } = useQuery({ ...listCallListOptions(), refetchInterval: POLL_INTERVAL_MS });
  if (!data?.items.length) return <ErrorAlert error={error} />;

  return (
    <Stack component="section" gap="xs" mb="xs">
      <div>
        <Title order={2}>{t('callList.title')}</Title>
        <Text size="sm" c="dimmed">
          {t('callList.text')}
        </Text>
      </div>
      <RowList>
        {data.items.map((appointment) => (
          <CallRow key={appointment.id} appointment={appointment} />
        ))}
      </RowList>
    </Stack>
  );
}
