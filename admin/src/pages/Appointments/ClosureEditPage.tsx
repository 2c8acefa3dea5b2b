import { NativeSelect, SimpleGrid, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createClosure,
  deleteClosure,
  getClosure,
  previewClosure,
  updateClosure,
} from '../../api/generated';
import { zClosureWrite } from '../../api/generated/zod.gen';
import { DateTimeInput } from '../../components/form/DateTimeInput';
import { EditPage } from '../../components/form/EditPage';
import { pickSchemaFields } from '../../components/form/formValues';
import { Section } from '../../components/Section';
import { AffectedBookings } from './AffectedBookings';
import { toCounterOption, useCounters } from './useCounters';

export function ClosureEditPage(): ReactElement {
  const { t } = useTranslation('appointments');
  const counters = useCounters();

  return (
    <EditPage
      schema={zClosureWrite}
      getItem={getClosure<true>}
      createItem={createClosure}
      updateItem={updateClosure}
      deleteItem={deleteClosure}
      defaultValues={{
        counterId: null,
        startsAt: '',
        endsAt: '',
        reason: '',
        cancelAppointmentIds: [],
      }}
      getValues={(closure) => ({
        ...pickSchemaFields(zClosureWrite, closure),
        cancelAppointmentIds: [],
      })}
      createTitle={t('closures.create')}
      getTitle={(closure) => closure.reason}
    >
      {(form) => {
        const { counterId, startsAt, endsAt } = form.values;
        return (
          <>
            <Section>
              <SimpleGrid cols={{ sm: 3 }} spacing="sm">
                <NativeSelect
                  label={t('fields.counter')}
                  data={[
                    { value: '', label: t('closures.allCounters') },
                    ...counters.map(toCounterOption),
                  ]}
                  {...form.getInputProps('counterId')}
                />
                <DateTimeInput label={t('closures.startsAt')} {...form.getInputProps('startsAt')} />
                <DateTimeInput label={t('closures.endsAt')} {...form.getInputProps('endsAt')} />
              </SimpleGrid>
              <TextInput
                label={t('fields.reason')}
                description={t('closures.reasonHint')}
                {...form.getInputProps('reason')}
              />
            </Section>
            {startsAt && endsAt && (
              <AffectedBookings
                form={form}
                change={{ counterId: counterId || null, startsAt, endsAt }}
                fetchPreview={(body) => previewClosure({ body })}
              />
            )}
          </>
        );
      }}
    </EditPage>
  );
}
