import { ActionIcon, Group, Text, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoClose } from 'react-icons/io5';

import type { OpeningPeriod } from '../../api/generated';
import type { FormFields } from '../../components/form/useSchemaForm';
import { Section } from '../../components/Section';
import { useDistrictTime } from '../../hooks/useDistrictTime';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const MORNING = { opensAt: '08:00', closesAt: '12:00' };
const AFTERNOON = { opensAt: '13:00', closesAt: '17:00' };

/** Edits the form's `weeklyHours`. The gap between two periods of a day is a break. */
export function WeeklyHoursInput({ form }: { form: FormFields }): ReactElement {
  const { t } = useTranslation('appointments');
  const { formatPattern } = useDistrictTime();
  const { value, onChange, error } = form.getInputProps('weeklyHours');
  const periods = value as OpeningPeriod[];

  function renderWeekday(weekday: number): ReactElement {
    // 1 January 2024 was a Monday.
    const day = formatPattern(`2024-01-0${weekday}`, 'cccc');
    const indexes = periods.flatMap((period, index) => (period.weekday === weekday ? [index] : []));
    const newPeriod = { weekday, ...(indexes.length === 0 ? MORNING : AFTERNOON) };

    return (
      <Group key={weekday} role="group" aria-label={day} gap="xs" mih={36} justify="space-between">
        <Text w={100} flex="none" fw={500} tt="capitalize">
          {day}
        </Text>
        <Group gap="xs" flex={1} miw="min-content">
          {indexes.map((index) => (
            <Group key={index} gap={4} wrap="nowrap">
              <TextInput
                type="time"
                aria-label={t('hours.opensAt', { day })}
                {...form.getInputProps(`weeklyHours.${index}.opensAt`)}
              />
              <span aria-hidden>–</span>
              <TextInput
                type="time"
                aria-label={t('hours.closesAt', { day })}
                {...form.getInputProps(`weeklyHours.${index}.closesAt`)}
              />
              <ActionIcon
                variant="subtle"
                color="gray"
                radius="xl"
                aria-label={t('hours.remove', { day })}
                onClick={() => onChange(periods.filter((_, other) => other !== index))}
              >
                <IoClose aria-hidden />
              </ActionIcon>
            </Group>
          ))}
          {indexes.length === 0 && <Text c="dimmed">{t('hours.closed')}</Text>}
        </Group>
        <ActionIcon
          variant="light"
          radius="xl"
          size={32}
          aria-label={t('hours.add', { day })}
          onClick={() => onChange([...periods, newPeriod])}
        >
          <IoAdd aria-hidden />
        </ActionIcon>
      </Group>
    );
  }

  return (
    <Section title={t('hours.title')}>
      <Text size="sm" c="dimmed">
        {t('hours.hint')}
      </Text>
      {ISO_WEEKDAYS.map(renderWeekday)}
      {error && (
        <Text role="alert" size="sm" c="red">
          {error}
        </Text>
      )}
    </Section>
  );
}
