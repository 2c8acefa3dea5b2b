import { NativeSelect, SimpleGrid, Switch, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCalendar } from 'react-icons/io5';

import { createEvent, deleteEvent, getAdminEvent, updateEvent } from '../../api/generated';
import { zEventCategory, zEventCreate } from '../../api/generated/zod.gen';
import { PositionFields } from '../../components/DistrictMap/PositionFields';
import { DateTimeInput } from '../../components/form/DateTimeInput';
import { EditPage } from '../../components/form/EditPage';
import { ImageFields } from '../../components/form/ImageFields';
import { RichTextInput } from '../../components/form/RichTextInput';
import type { FormFields } from '../../components/form/useSchemaForm';
import { getPublishingDefaults, PublishingFields } from '../../components/publishing';
import { Section } from '../../components/Section';

type ScheduleProps = { form: FormFields; isAllDay: boolean; isNew: boolean };

function ScheduleFields({ form, isAllDay, isNew }: ScheduleProps): ReactElement {
  const { t } = useTranslation('events');

  return (
    <Section
      title={t('when')}
      actions={
        <Switch
          label={t('fields.isAllDay')}
          {...form.getInputProps('isAllDay', { type: 'checkbox' })}
        />
      }
    >
      <SimpleGrid cols={{ sm: 2 }} spacing="sm">
        <DateTimeInput
          label={t('fields.startsAt')}
          fixedTime={isAllDay ? '00:00' : undefined}
          {...form.getInputProps('startsAt')}
        />
        <DateTimeInput
          label={t('fields.endsAt')}
          fixedTime={isAllDay ? '23:59' : undefined}
          {...form.getInputProps('endsAt')}
        />
      </SimpleGrid>
      {isNew ? (
        <TextInput
          type="date"
          label={t('fields.repeatUntil')}
          description={t('fields.repeatUntilHint')}
          {...form.getInputProps('repeatUntil')}
        />
      ) : (
        <Switch
          color="red"
          label={t('fields.isCancelled')}
          description={t('fields.isCancelledHint')}
          {...form.getInputProps('isCancelled', { type: 'checkbox' })}
        />
      )}
    </Section>
  );
}

export function EventEditPage(): ReactElement {
  const { t } = useTranslation('events');
  const categoryOptions = zEventCategory.options.map((value) => ({
    value,
    label: t(`categories.${value}`),
  }));

  return (
    <EditPage
      schema={zEventCreate}
      getItem={getAdminEvent<true>}
      createItem={createEvent}
      updateItem={updateEvent}
      deleteItem={deleteEvent}
      defaultValues={{
        title: '',
        category: 'culture',
        description: '',
        startsAt: '',
        endsAt: '',
        isAllDay: false,
        isCancelled: false,
        ...getPublishingDefaults(),
      }}
      createTitle={t('create')}
      getTitle={(event) => event.title}
      renderAside={(form) => (
        <>
          <PublishingFields form={form} />
          <ImageFields form={form} />
        </>
      )}
    >
      {(form, event) => (
        <>
          <Section>
            <TextInput label={t('fields.title')} {...form.getInputProps('title')} />
            <NativeSelect
              label={t('fields.category')}
              data={categoryOptions}
              {...form.getInputProps('category')}
            />
            <RichTextInput label={t('fields.description')} {...form.getInputProps('description')} />
          </Section>
          <ScheduleFields form={form} isAllDay={form.values.isAllDay} isNew={!event} />
          <Section title={t('where')}>
            <TextInput label={t('fields.venueName')} {...form.getInputProps('venueName')} />
            <PositionFields form={form} icon={IoCalendar} />
          </Section>
        </>
      )}
    </EditPage>
  );
}
