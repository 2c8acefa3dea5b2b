import { SimpleGrid, Textarea, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createOfficerArea,
  deleteOfficerArea,
  getAdminOfficerArea,
  updateOfficerArea,
} from '../../api/generated';
import { zOfficerAreaWrite } from '../../api/generated/zod.gen';
import { EditPage } from '../../components/form/EditPage';
import { StreetMultiSelect } from '../../components/form/StreetInputs';
import { Section } from '../../components/Section';

export function OfficerEditPage(): ReactElement {
  const { t } = useTranslation('officers');

  return (
    <EditPage
      schema={zOfficerAreaWrite}
      getItem={getAdminOfficerArea<true>}
      createItem={createOfficerArea}
      updateItem={updateOfficerArea}
      deleteItem={deleteOfficerArea}
      defaultValues={{ streets: [], officerRole: '', phone: '', hours: '' }}
      createTitle={t('create')}
      getTitle={(area) => area.name ?? area.officerRole}
    >
      {(form) => (
        <>
          <Section title={t('area')}>
            <TextInput label={t('fields.name')} {...form.getInputProps('name')} />
            <StreetMultiSelect
              label={t('fields.streets')}
              description={t('fields.streetsHint')}
              {...form.getInputProps('streets')}
            />
          </Section>
          <Section title={t('officer')}>
            <SimpleGrid cols={{ sm: 2 }} spacing="sm">
              <TextInput label={t('fields.officerRole')} {...form.getInputProps('officerRole')} />
              <TextInput type="tel" label={t('fields.phone')} {...form.getInputProps('phone')} />
            </SimpleGrid>
            <Textarea label={t('fields.hours')} {...form.getInputProps('hours')} />
          </Section>
        </>
      )}
    </EditPage>
  );
}
