import { ActionIcon, Button, Group, Stack, Text, TextInput, Title } from '@mantine/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { addDays, format, parseISO } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCalendarClear, IoChevronBack, IoChevronForward } from 'react-icons/io5';
import * as z from 'zod';

import type { AdminAppointmentRead, CounterSummary } from '../../api/generated';
import { listDayAppointmentsOptions } from '../../api/generated/@tanstack/react-query.gen';
import { POLL_INTERVAL_MS } from '../../api/polling';
import { EmptyState } from '../../components/EmptyState';
import { FilterChips } from '../../components/list/FilterChips';
import { RowList } from '../../components/list/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { useDistrictTime } from '../../hooks/useDistrictTime';
import { useSearchParameter } from '../../hooks/useSearchParameter';
import { AppointmentRow } from './AppointmentRow';
import { toCounterOption, useCounters } from './useCounters';

const zDay = z.iso.date().refine((day) => day >= '1900' && day < '2200');

type DayProps = { day: string; onChange: (day: string) => void };

function DayPicker({ day, onChange }: DayProps): ReactElement {
  const { t } = useTranslation('appointments');
  const { formatPattern, getToday } = useDistrictTime();
  const shiftDay = (dayCount: number): void =>
    onChange(format(addDays(parseISO(day), dayCount), 'yyyy-MM-dd'));

  return (
    <Group gap="xs">
      <ActionIcon
        variant="default"
        radius="xl"
        size={36}
        aria-label={t('day.previous')}
        onClick={() => shiftDay(-1)}
      >
        <IoChevronBack aria-hidden />
      </ActionIcon>
      <ActionIcon
        variant="default"
        radius="xl"
        size={36}
        aria-label={t('day.next')}
        onClick={() => shiftDay(1)}
      >
        <IoChevronForward aria-hidden />
      </ActionIcon>
      <Title order={2} fz="xl" flex="1 1 12rem" ml={4} aria-live="polite">
        {formatPattern(day, 'PPPP')}
      </Title>
      {day !== getToday() && (
        <Button variant="light" onClick={() => onChange(getToday())}>
          {t('day.today')}
        </Button>
      )}
      <DayInput day={day} onChange={onChange} />
    </Group>
  );
}

function DayInput({ day, onChange }: DayProps): ReactElement {
  const { t } = useTranslation('appointments');
  // A half-typed date stays in the input until it is valid.
  const [typedDay, setTypedDay] = useState<string>();

  return (
    <TextInput
      type="date"
      aria-label={t('day.label')}
      radius="xl"
      styles={{ input: { background: 'var(--card)' } }}
      value={typedDay ?? day}
      onChange={({ currentTarget: { value } }) => {
        setTypedDay(value);
        if (zDay.safeParse(value).success) onChange(value);
      }}
      onBlur={() => setTypedDay(undefined)}
    />
  );
}

function listBookedCounters(appointments: AdminAppointmentRead[]): CounterSummary[] {
  const countersById = new Map(appointments.map(({ counter }) => [counter.id, counter]));
  return [...countersById.values()].sort((first, second) =>
    first.name.localeCompare(second.name, 'cs'),
  );
}

function CounterDay({
  counter,
  appointments,
}: {
  counter: CounterSummary;
  appointments: AdminAppointmentRead[];
}): ReactElement {
  const { t } = useTranslation('appointments');
  const counterAppointments = appointments.filter(({ counterId }) => counterId === counter.id);
  const waitingCount = counterAppointments.filter(({ status }) => status === 'booked').length;

  return (
    <Stack component="section" gap="xs">
      <Group justify="space-between" px={4}>
        <Title order={3}>{counter.name}</Title>
        <Text size="sm" c="dimmed">
          {t('day.waiting', { waitingCount })}
        </Text>
      </Group>
      <RowList>
        {counterAppointments.map((appointment) => (
          <AppointmentRow key={appointment.id} appointment={appointment} />
        ))}
      </RowList>
    </Stack>
  );
}

export function DaySchedule(): ReactElement {
  const { t } = useTranslation(['appointments', 'common']);
  const { getToday } = useDistrictTime();
  const [dayParameter, setDay] = useSearchParameter('day');
  const [counterId, setCounterId] = useSearchParameter('counter');
  const day = zDay.safeParse(dayParameter).data ?? getToday();
  const counters = useCounters();
  const appointmentsQuery = useQuery({
    ...listDayAppointmentsOptions({ query: { day } }),
    select: ({ items }) => items.filter((item) => !counterId || item.counterId === counterId),
    refetchInterval: POLL_INTERVAL_MS,
    placeholderData: keepPreviousData,
  });

  return (
    <>
      <DayPicker day={day} onChange={setDay} />
      <FilterChips
        label={t('fields.counter')}
        options={[{ value: undefined, label: t('common:all') }, ...counters.map(toCounterOption)]}
        value={counterId}
        onChange={setCounterId}
      />
      <QueryBoundary query={appointmentsQuery}>
        {(appointments) =>
          appointments.length === 0 ? (
            <EmptyState
              icon={IoCalendarClear}
              title={t('day.emptyTitle')}
              text={t('day.emptyText')}
            />
          ) : (
            listBookedCounters(appointments).map((counter) => (
              <CounterDay key={counter.id} counter={counter} appointments={appointments} />
            ))
          )
        }
      </QueryBoundary>
    </>
  );
}
