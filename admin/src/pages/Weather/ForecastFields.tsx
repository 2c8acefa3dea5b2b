import {
  ActionIcon,
  Button,
  Group,
  NativeSelect,
  NumberInput,
  SimpleGrid,
  Switch,
  Text,
  TextInput,
  type NativeSelectProps,
} from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { addDays, formatISO, parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoClose } from 'react-icons/io5';
import type * as z from 'zod';

import { zWeatherSymbol, zWeatherUpdate } from '../../api/generated/zod.gen';
import { Section } from '../../components/Section';
import { useDistrictTime } from '../../hooks/useDistrictTime';

export const zForecast = zWeatherUpdate.omit({ version: true });
export type Forecast = z.output<typeof zForecast>;

type Props = { form: UseFormReturnType<Forecast> };

const NUMBER_FIELDS = ['tempMin', 'tempMax', 'precipMm'] as const;

function SymbolSelect(props: NativeSelectProps): ReactElement {
  const { t } = useTranslation('weather');
  const options = zWeatherSymbol.options.map((value) => ({ value, label: t(`symbols.${value}`) }));
  return <NativeSelect label={t('fields.symbol')} data={options} {...props} />;
}

export function CurrentFields({ form }: Props): ReactElement {
  const { t } = useTranslation('weather');
  const { now } = form.values;

  return (
    <Section
      title={t('now')}
      actions={
        <Switch
          label={t('showsNow')}
          checked={Boolean(now)}
          onChange={() => form.setFieldValue('now', now ? null : { temp: 0, symbol: 'clear' })}
        />
      }
    >
      {now && (
        <SimpleGrid cols={{ sm: 2 }} spacing="sm">
          <SymbolSelect {...form.getInputProps('now.symbol')} />
          <NumberInput label={t('fields.temp')} hideControls {...form.getInputProps('now.temp')} />
        </SimpleGrid>
      )}
    </Section>
  );
}

function DayRow({ form, index }: Props & { index: number }): ReactElement {
  const { t } = useTranslation('weather');
  const number = index + 1;

  return (
    <Group role="group" aria-label={t('day', { number })} gap="xs" align="flex-start">
      <TextInput
        type="date"
        label={t('fields.date')}
        flex="2 1 9rem"
        {...form.getInputProps(`days.${index}.date`)}
      />
      <SymbolSelect flex="2 1 9rem" {...form.getInputProps(`days.${index}.symbol`)} />
      {NUMBER_FIELDS.map((field) => (
        <NumberInput
          key={field}
          label={t(`fields.${field}`)}
          flex="1 1 6rem"
          hideControls
          {...form.getInputProps(`days.${index}.${field}`)}
        />
      ))}
      <ActionIcon
        variant="subtle"
        color="gray"
        size={40}
        mt={8}
        aria-label={t('removeDay', { number })}
        onClick={() => form.removeListItem('days', index)}
      >
        <IoClose size={20} aria-hidden />
      </ActionIcon>
    </Group>
  );
}

export function DayFields({ form }: Props): ReactElement {
  const { t } = useTranslation('weather');
  const { getToday } = useDistrictTime();

  function addDay(): void {
    const lastDate = form.values.days.at(-1)?.date;
    const date = lastDate
      ? formatISO(addDays(parseISO(lastDate), 1), { representation: 'date' })
      : getToday();
    form.insertListItem('days', { date, symbol: 'clear', tempMin: 0, tempMax: 0, precipMm: 0 });
  }

  return (
    <Section
      title={t('days')}
      actions={
        <Button variant="light" leftSection={<IoAdd aria-hidden />} onClick={addDay}>
          {t('addDay')}
        </Button>
      }
    >
      <Text size="sm" c="dimmed">
        {t('daysHint')}
      </Text>
      {form.values.days.map((_day, index) => (
        <DayRow key={index} form={form} index={index} />
      ))}
    </Section>
  );
}
