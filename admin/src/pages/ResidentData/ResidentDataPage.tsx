import { Button, Group, TextInput } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoSearch, IoShieldCheckmark } from 'react-icons/io5';

import { exportResidentRecords, type ResidentRecords } from '../../api/generated';
import { zResidentLookup } from '../../api/generated/zod.gen';
import { EmptyState } from '../../components/EmptyState';
import { ErrorAlert } from '../../components/ErrorAlert';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Page } from '../../components/Page';
import { Section } from '../../components/Section';
import { ResidentRecordList } from './ResidentRecordList';

type LookupResult = { contact: string; records: ResidentRecords };

export function ResidentDataPage(): ReactElement {
  const { t } = useTranslation('residentData');
  // The contact stays out of the URL, and so out of the browser's history.
  const [result, setResult] = useState<LookupResult>();
  const { form, submitForm, isSubmitting, submitError } = useSchemaForm({
    schema: zResidentLookup,
    initialValues: { contact: '' },
    onSubmit: async (body) => {
      setResult(undefined);
      return { contact: body.contact, records: (await exportResidentRecords({ body })).data };
    },
    onSuccess: setResult,
  });

  function clearLookup(): void {
    setResult(undefined);
    form.reset();
  }

  return (
    <Page title={t('title')}>
      <form onSubmit={submitForm} noValidate>
        <Section>
          <TextInput
            label={t('contact')}
            description={t('contactHint')}
            autoComplete="off"
            {...form.getInputProps('contact')}
          />
          <ErrorAlert error={submitError} />
          <Group>
            <Button type="submit" loading={isSubmitting} leftSection={<IoSearch aria-hidden />}>
              {t('find')}
            </Button>
          </Group>
        </Section>
      </form>
      <div aria-live="polite">
        {result ? (
          <ResidentRecordList {...result} onErased={clearLookup} />
        ) : (
          <EmptyState icon={IoShieldCheckmark} title={t('introTitle')} text={t('introText')} />
        )}
      </div>
    </Page>
  );
}
