import { NativeSelect, NumberInput, SimpleGrid, Switch, Textarea, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createCounter,
  deleteCounter,
  getAdminCounter,
  previewCounterUpdate,
  updateCounter,
} from '../../api/generated';
import { zCounterIcon, zCounterUpdate } from '../../api/generated/zod.gen';
import { DepartmentSelect } from '../../components/form/DepartmentSelect';
import { EditPage } from '../../components/form/EditPage';
import { pickSchemaFields } from '../../components/form/formValues';
import { Section } from '../../components/Section';
import { AffectedBookings } from './AffectedBookings';
import { WeeklyHoursInput } from './WeeklyHoursInput';

const zCounterForm = zCounterUpdate.omit({ version: true });
const NUMBER_FIELDS = ['slotMinutes', 'horizonDays', 'minNoticeMinutes'] as const;

export function CounterEditPage(): ReactElement {
  const { t } = useTranslation('appointments');

  return (
    <EditPage
      schema={zCounterForm}
      getItem={getAdminCounter<true>}
      createItem={createCounter}
      updateItem={updateCounter}
      deleteItem={deleteCounter}
      defaultValues={{
        name: '',
        departmentId: '',
        icon: 'document',
        room: '',
        bringText: '',
        slotMinutes: 20,
        horizonDays: 30,
        minNoticeMinutes: 60,
        weeklyHours: [],
        isBookable: true,
        cancelAppointmentIds: [],
      }}
      getValues={(counter) => ({
        ...pickSchemaFields(zCounterForm, counter),
        cancelAppointmentIds: [],
      })}
      createTitle={t('counters.create')}
      getTitle={(counter) => counter.name}
      renderAside={(form) => (
        <Section title={t('counters.rules')}>
          {NUMBER_FIELDS.map((field) => (
            <NumberInput
              key={field}
              label={t(`counters.${field}`)}
              allowDecimal={false}
              allowNegative={false}
              hideControls
              {...form.getInputProps(field)}
            />
          ))}
          <Switch
            label={t('counters.isBookable')}
            description={t('counters.isBookableHint')}
            {...form.getInputProps('isBookable', { type: 'checkbox' })}
          />
        </Section>
      )}
    >
      {(form, counter) => (
        <>
          <Section>
            <TextInput label={t('counters.name')} {...form.getInputProps('name')} />
            <SimpleGrid cols={{ sm: 3 }} spacing="sm">
              <DepartmentSelect {...form.getInputProps('departmentId')} />
              <TextInput label={t('counters.roomLabel')} {...form.getInputProps('room')} />
              <NativeSelect
                label={t('counters.icon')}
                data={zCounterIcon.options.map((value) => ({ value, label: t(`icons.${value}`) }))}
                {...form.getInputProps('icon')}
              />
            </SimpleGrid>
            <Textarea
              label={t('counters.bringText')}
              minRows={2}
              {...form.getInputProps('bringText')}
            />
          </Section>
          <WeeklyHoursInput form={form} />
          {counter && (
            <AffectedBookings
              form={form}
              change={{ weeklyHours: form.values.weeklyHours }}
              fetchPreview={(body) => previewCounterUpdate({ path: { id: counter.id }, body })}
            />
          )}
        </>
      )}
    </EditPage>
  );
}
