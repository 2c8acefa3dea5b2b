import { NativeSelect, SimpleGrid, Textarea, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'react-router';
import type * as z from 'zod';

import { bookForCaller } from '../../api/generated';
import {
  listAdminBookingDaysOptions,
  listAdminSlotsOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { zCallerAppointmentCreate, zLanguage } from '../../api/generated/zod.gen';
import { useSession } from '../../api/session';
import { ErrorAlert } from '../../components/ErrorAlert';
import { FormDialog } from '../../components/form/FormDialog';
import { useDistrictTime } from '../../hooks/useDistrictTime';
import { toCounterOption, useCounters } from './useCounters';

type BookingValues = z.output<typeof zCallerAppointmentCreate>;

function SlotFields({ form }: { form: UseFormReturnType<BookingValues> }): ReactElement {
  const { t } = useTranslation('appointments');
  const { formatPattern, formatTime } = useDistrictTime();
  const [chosenDay, setChosenDay] = useState<string>();
  const path = { id: form.values.counterId };
  const daysQuery = useQuery({ ...listAdminBookingDaysOptions({ path }), enabled: path.id !== '' });
  const freeDays = daysQuery.data?.items.filter(({ freeCount }) => freeCount > 0) ?? [];
  const day = (freeDays.find((freeDay) => freeDay.day === chosenDay) ?? freeDays[0])?.day ?? '';
  const slotsQuery = useQuery({
    ...listAdminSlotsOptions({ path, query: { day } }),
    enabled: day !== '',
  });
  const freeSlots = slotsQuery.data?.items.filter(({ free }) => free) ?? [];
  const placeholder = daysQuery.isSuccess && !day ? t('booking.noSlots') : t('choose');

  return (
    <>
      <SimpleGrid cols={2} spacing="sm">
        <NativeSelect
          label={t('day.label')}
          disabled={!day}
          data={freeDays.map((freeDay) => ({
            value: freeDay.day,
            label: formatPattern(freeDay.day, t('booking.dayPattern')),
          }))}
          value={day}
          onChange={(event) => {
            setChosenDay(event.currentTarget.value);
            form.setFieldValue('start', '');
          }}
        />
        <NativeSelect
          label={t('fields.time')}
          data={[
            { value: '', label: placeholder },
            ...freeSlots.map(({ start }) => ({ value: start, label: formatTime(start) })),
          ]}
          {...form.getInputProps('start')}
        />
      </SimpleGrid>
      <ErrorAlert error={daysQuery.error ?? slotsQuery.error} />
    </>
  );
}

export function CallerBookingDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('appointments');
  const { officeLanguage } = useSession().district;
  const queryClient = useQueryClient();
  const [, setSearchParams] = useSearchParams();
  const counters = useCounters().filter(({ isBookable }) => isBookable);

  async function submitBooking(body: BookingValues): Promise<void> {
    try {
      const { data: appointment } = await bookForCaller({ body });
      // The search result shows the booking code, which the clerk reads to the caller.
      setSearchParams({ query: appointment.code });
    } catch (error) {
      // The slot may have been taken meanwhile.
      void queryClient.invalidateQueries();
      throw error;
    }
  }

  return (
    <FormDialog
      title={t('booking.title')}
      schema={zCallerAppointmentCreate}
      initialValues={{
        counterId: '',
        start: '',
        name: '',
        contact: '',
        matter: '',
        language: officeLanguage,
      }}
      onSubmit={submitBooking}
      submitLabel={t('booking.submit')}
      successMessage={t('booking.success')}
      onClose={onClose}
    >
      {(form) => (
        <>
          <NativeSelect
            label={t('fields.counter')}
            data={[{ value: '', label: t('choose') }, ...counters.map(toCounterOption)]}
            {...form.getInputProps('counterId')}
            onChange={(event) =>
              form.setValues({ counterId: event.currentTarget.value, start: '' })
            }
          />
          <SlotFields form={form} />
          <TextInput label={t('fields.name')} autoComplete="off" {...form.getInputProps('name')} />
          <TextInput
            label={t('fields.contact')}
            autoComplete="off"
            {...form.getInputProps('contact')}
          />
          <Textarea label={t('fields.matter')} minRows={2} {...form.getInputProps('matter')} />
          <NativeSelect
            label={t('fields.language')}
            data={zLanguage.options.map((value) => ({ value, label: t(`languages.${value}`) }))}
            {...form.getInputProps('language')}
          />
        </>
      )}
    </FormDialog>
  );
}
