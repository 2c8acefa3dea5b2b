import { Autocomplete, NativeSelect, SimpleGrid, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoBusiness } from 'react-icons/io5';
import type * as z from 'zod';

import { getAdminDistrict, updateDistrict, type AdminDistrictRead } from '../../api/generated';
import { zDistrictUpdate } from '../../api/generated/zod.gen';
import { useSession } from '../../api/session';
import { PositionFields } from '../../components/DistrictMap/PositionFields';
import { EditForm, type Revision } from '../../components/form/EditForm';
import { pickSchemaFields } from '../../components/form/formValues';
import type { FormFields } from '../../components/form/useSchemaForm';
import { Page } from '../../components/Page';
import { Section } from '../../components/Section';
import { LANGUAGE_OPTIONS } from '../../i18n/languages';

const zSettings = zDistrictUpdate.omit({ version: true });
const TIME_ZONES = Intl.supportedValuesOf('timeZone');

function toRevision(district: AdminDistrictRead): Revision<z.output<typeof zSettings>> {
  return { values: pickSchemaFields(zSettings, district), version: district.version };
}

function CalendarAndTileFields({ form }: { form: FormFields }): ReactElement {
  const { t } = useTranslation('settings');

  return (
    <>
      <Section title={t('calendar')}>
        <Autocomplete
          label={t('fields.timeZone')}
          data={TIME_ZONES}
          limit={8}
          {...form.getInputProps('timeZone')}
        />
        <TextInput
          label={t('fields.holidayCountry')}
          description={t('fields.holidayCountryHint')}
          {...form.getInputProps('holidayCountry')}
        />
      </Section>
      <Section title={t('tiles')}>
        <TextInput
          type="url"
          label={t('fields.tileUrl')}
          description={t('fields.tileUrlHint')}
          {...form.getInputProps('tileUrl')}
        />
        <TextInput label={t('fields.tileAttribution')} {...form.getInputProps('tileAttribution')} />
      </Section>
    </>
  );
}

export function SettingsPage(): ReactElement {
  const { t } = useTranslation('settings');
  const { district } = useSession();

  return (
    <Page title={t('title')}>
      <EditForm
        schema={zSettings}
        initialRevision={toRevision(district)}
        saveRevision={async (values, version) =>
          toRevision((await updateDistrict({ body: { ...values, version } })).data)
        }
        fetchRevision={async () => toRevision((await getAdminDistrict()).data)}
        renderAside={(form) => <CalendarAndTileFields form={form} />}
      >
        {(form) => (
          <>
            <Section title={t('office')}>
              <TextInput label={t('fields.name')} {...form.getInputProps('name')} />
              <SimpleGrid cols={{ sm: 2 }} spacing="sm">
                <TextInput
                  type="email"
                  label={t('fields.officeEmail')}
                  description={t('fields.officeEmailHint')}
                  {...form.getInputProps('officeEmail')}
                />
                <NativeSelect
                  label={t('fields.officeLanguage')}
                  data={LANGUAGE_OPTIONS}
                  {...form.getInputProps('officeLanguage')}
                />
              </SimpleGrid>
            </Section>
            <Section title={t('center')}>
              <PositionFields form={form} icon={IoBusiness} />
            </Section>
          </>
        )}
      </EditForm>
    </Page>
  );
}
