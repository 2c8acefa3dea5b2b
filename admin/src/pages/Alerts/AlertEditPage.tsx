import { Button, NativeSelect, Textarea, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';

import { createAlert, deleteAlert, getAdminAlert, updateAlert } from '../../api/generated';
import { zAlertSeverity, zAlertWrite } from '../../api/generated/zod.gen';
import { DateTimeInput } from '../../components/form/DateTimeInput';
import { EditPage } from '../../components/form/EditPage';
import { StreetMultiSelect } from '../../components/form/StreetInputs';
import { getPublishingDefaults, PublishingFields } from '../../components/publishing';
import { Section } from '../../components/Section';

export function AlertEditPage(): ReactElement {
  const { t } = useTranslation('alerts');
  const isSaved = useParams().id !== undefined;
  const severityOptions = zAlertSeverity.options.map((value) => ({
    value,
    label: t(`severities.${value}`),
  }));

  return (
    <EditPage
      schema={zAlertWrite}
      getItem={getAdminAlert<true>}
      createItem={createAlert}
      updateItem={updateAlert}
      deleteItem={deleteAlert}
      defaultValues={{
        title: '',
        body: '',
        severity: 'warning',
        validTo: '',
        streets: [],
        ...getPublishingDefaults(),
        notifyResidents: true,
      }}
      createTitle={t('create')}
      getTitle={(alert) => alert.title}
      renderAside={(form) => <PublishingFields form={form} />}
    >
      {(form) => (
        <>
          <Section>
            <TextInput label={t('fields.title')} {...form.getInputProps('title')} />
            <Textarea
              label={t('fields.body')}
              autosize
              minRows={5}
              {...form.getInputProps('body')}
            />
            <NativeSelect
              label={t('fields.severity')}
              data={severityOptions}
              {...form.getInputProps('severity')}
            />
          </Section>
          <Section
            title={t('scope')}
            actions={
              isSaved && (
                <Button
                  variant="light"
                  onClick={() => form.setFieldValue('validTo', new Date().toISOString())}
                >
                  {t('endNow')}
                </Button>
              )
            }
          >
            <StreetMultiSelect
              label={t('fields.streets')}
              description={t('fields.streetsHint')}
              {...form.getInputProps('streets')}
            />
            <DateTimeInput
              label={t('fields.validTo')}
              description={t('fields.validToHint')}
              {...form.getInputProps('validTo')}
            />
          </Section>
        </>
      )}
    </EditPage>
  );
}
