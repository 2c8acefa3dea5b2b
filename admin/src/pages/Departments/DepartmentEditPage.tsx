import { Textarea, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createDepartment,
  deleteDepartment,
  getAdminDepartment,
  updateDepartment,
} from '../../api/generated';
import { zDepartmentWrite } from '../../api/generated/zod.gen';
import { EditPage } from '../../components/form/EditPage';
import { Section } from '../../components/Section';

export function DepartmentEditPage(): ReactElement {
  const { t } = useTranslation('departments');

  return (
    <EditPage
      schema={zDepartmentWrite}
      getItem={getAdminDepartment<true>}
      createItem={createDepartment}
      updateItem={updateDepartment}
      deleteItem={deleteDepartment}
      defaultValues={{ name: '', agenda: '', hours: '', phone: '', email: '', room: '' }}
      createTitle={t('create')}
      getTitle={(department) => department.name}
      renderAside={(form) => (
        <Section title={t('contact')}>
          <TextInput type="tel" label={t('fields.phone')} {...form.getInputProps('phone')} />
          <TextInput type="email" label={t('fields.email')} {...form.getInputProps('email')} />
          <TextInput label={t('fields.room')} {...form.getInputProps('room')} />
        </Section>
      )}
    >
      {(form) => (
        <Section>
          <TextInput label={t('fields.name')} {...form.getInputProps('name')} />
          <Textarea
            label={t('fields.agenda')}
            description={t('fields.agendaHint')}
            {...form.getInputProps('agenda')}
          />
          <Textarea label={t('fields.hours')} {...form.getInputProps('hours')} />
        </Section>
      )}
    </EditPage>
  );
}
