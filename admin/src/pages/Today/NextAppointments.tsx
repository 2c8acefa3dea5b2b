import { Anchor, Group, Paper, Stack, Text, Title } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { listDayAppointmentsOptions } from '../../api/generated/@tanstack/react-query.gen';
import { POLL_INTERVAL_MS } from '../../api/polling';
import { RowList } from '../../components/list/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { useDistrictTime } from '../../hooks/useDistrictTime';
import { AppointmentRow } from '../Appointments/AppointmentRow';

const MAX_ROW_COUNT = 5;

export function NextAppointments(): ReactElement {
  const { t } = useTranslation('today');
  const { getToday } = useDistrictTime();
  const appointmentsQuery = useQuery({
    ...listDayAppointmentsOptions({ query: { day: getToday() } }),
    refetchInterval: POLL_INTERVAL_MS,
    select: ({ items }) =>
      items
        .filter(({ status, end }) => status === 'booked' && new Date(end) > new Date())
        .slice(0, MAX_ROW_COUNT),
  });

  return (
    <Stack component="section" gap="xs">
      <Group justify="space-between">
        <Title order={2}>{t('nextAppointments')}</Title>
        <Anchor component={Link} to="/appointments" fw={500}>
          {t('allAppointments')}
        </Anchor>
      </Group>
      <QueryBoundary query={appointmentsQuery}>
        {(appointments) =>
          appointments.length === 0 ? (
            <Paper p={20}>
              <Text c="dimmed">{t('noAppointments')}</Text>
            </Paper>
          ) : (
            <RowList>
              {appointments.map((appointment) => (
                <AppointmentRow key={appointment.id} appointment={appointment} showsCounter />
              ))}
            </RowList>
          )
        }
      </QueryBoundary>
    </Stack>
  );
}
