import { SimpleGrid, Text, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createCleaningSlot,
  deleteCleaningSlot,
  getAdminCleaningSlot,
  updateCleaningSlot,
} from '../../api/generated';
import { zCleaningSlotWrite } from '../../api/generated/zod.gen';
import { EditPage } from '../../components/form/EditPage';
import { StreetSelect } from '../../components/form/StreetInputs';
import { Section } from '../../components/Section';
import { useDistrictTime } from '../../hooks/useDistrictTime';

export function CleaningEditPage(): ReactElement {
  const { t } = useTranslation('cleaning');
  const { formatDate } = useDistrictTime();

  return (
    <EditPage
      schema={zCleaningSlotWrite}
      getItem={getAdminCleaningSlot<true>}
      createItem={createCleaningSlot}
      updateItem={updateCleaningSlot}
      deleteItem={deleteCleaningSlot}
      defaultValues={{ street: '', date: '', fromTime: '08:00', toTime: '14:00' }}
      createTitle={t('create')}
      getTitle={(slot) => `${slot.street}, ${formatDate(slot.date)}`}
      renderAside={() => (
        <Section title={t('notification.title')}>
          <Text size="sm" c="dimmed">
            {t('notification.text')}
          </Text>
        </Section>
      )}
    >
      {(form) => (
        <Section>
          <StreetSelect label={t('fields.street')} {...form.getInputProps('street')} />
          <TextInput
            label={t('fields.streetSection')}
            description={t('fields.streetSectionHint')}
            {...form.getInputProps('streetSection')}
          />
          <SimpleGrid cols={{ sm: 3 }} spacing="sm">
            <TextInput type="date" label={t('fields.date')} {...form.getInputProps('date')} />
            <TextInput
              type="time"
              label={t('fields.fromTime')}
              {...form.getInputProps('fromTime')}
            />
            <TextInput type="time" label={t('fields.toTime')} {...form.getInputProps('toTime')} />
          </SimpleGrid>
        </Section>
      )}
    </EditPage>
  );
}
