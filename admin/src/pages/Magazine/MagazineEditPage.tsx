import { Button, Image, NumberInput, SimpleGrid, Text, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createMagazineIssue,
  deleteMagazineIssue,
  getAdminMagazineIssue,
  updateMagazineIssue,
} from '../../api/generated';
import { zMagazineIssueWrite } from '../../api/generated/zod.gen';
import { DocumentSummary } from '../../components/documents/DocumentSummary';
import { PdfDropzone } from '../../components/documents/PdfDropzone';
import { EditPage } from '../../components/form/EditPage';
import type { FormFields } from '../../components/form/useSchemaForm';
import { PublishingFields } from '../../components/publishing';
import { Section } from '../../components/Section';
import { useDistrictTime } from '../../hooks/useDistrictTime';

function FileFields({ form }: { form: FormFields }): ReactElement {
  const { t } = useTranslation('magazine');
  const { value: documentId, onChange: setDocumentId, error } = form.getInputProps('documentId');

  return (
    <Section
      title={t('file')}
      actions={
        documentId && (
          <Button variant="light" onClick={() => setDocumentId('')}>
            {t('replaceFile')}
          </Button>
        )
      }
    >
      {documentId ? (
        <DocumentSummary documentId={documentId} />
      ) : (
        <PdfDropzone onUploaded={(document) => setDocumentId(document.id)} />
      )}
      {error && (
        <Text role="alert" c="red" size="sm">
          {error}
        </Text>
      )}
    </Section>
  );
}

export function MagazineEditPage(): ReactElement {
  const { t } = useTranslation('magazine');
  const { getToday } = useDistrictTime();
  const today = new Date(getToday());

  return (
    <EditPage
      schema={zMagazineIssueWrite}
      getItem={getAdminMagazineIssue<true>}
      createItem={createMagazineIssue}
      updateItem={updateMagazineIssue}
      deleteItem={deleteMagazineIssue}
      defaultValues={{
        year: today.getUTCFullYear(),
        number: today.getUTCMonth() + 1,
        documentId: '',
        isDraft: false,
        publishedAt: new Date().toISOString(),
      }}
      createTitle={t('create')}
      getTitle={({ number, year }) => t('issue', { number, year })}
      renderAside={(form, issue) => (
        <>
          <PublishingFields form={form} canNotify={false} />
          <Section title={t('cover')}>
            {issue?.documentId === form.values.documentId ? (
              <Image src={issue.thumbnailUrl} alt="" radius="md" maw={200} />
            ) : (
              <Text size="sm" c="dimmed">
                {t('coverHint')}
              </Text>
            )}
          </Section>
        </>
      )}
    >
      {(form) => (
        <>
          <Section>
            <SimpleGrid cols={2} spacing="sm">
              <NumberInput
                label={t('fields.number')}
                allowDecimal={false}
                hideControls
                {...form.getInputProps('number')}
              />
              <NumberInput
                label={t('fields.year')}
                allowDecimal={false}
                hideControls
                {...form.getInputProps('year')}
              />
            </SimpleGrid>
            <TextInput label={t('fields.title')} {...form.getInputProps('title')} />
          </Section>
          <FileFields form={form} />
        </>
      )}
    </EditPage>
  );
}
