import { Button, Group, Stack, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoLink } from 'react-icons/io5';
import type * as z from 'zod';

import type { zNoticeWrite } from '../../api/generated/zod.gen';
import { DocumentSummary } from '../../components/documents/DocumentSummary';
import { PdfDropzone } from '../../components/documents/PdfDropzone';
import { ListItemControls } from '../../components/form/ListItemControls';
import { Section } from '../../components/Section';

type Props = { form: UseFormReturnType<z.output<typeof zNoticeWrite>> };

export function AttachmentFields({ form }: Props): ReactElement {
  const { t } = useTranslation('notices');
  const { attachments } = form.values;

  return (
    <Section
      title={t('attachments.title')}
      actions={
        <Button
          variant="light"
          leftSection={<IoLink aria-hidden />}
          onClick={() => form.insertListItem('attachments', { name: '', sourceUrl: '' })}
        >
          {t('attachments.addLink')}
        </Button>
      }
    >
      {attachments.map(({ documentId }, index) => (
        <Group key={index} align="flex-start" gap="xs" wrap="nowrap" mb="xs">
          <Stack gap="xs" flex={1} miw={0}>
            <TextInput
              label={t('attachments.name', { number: index + 1 })}
              {...form.getInputProps(`attachments.${index}.name`)}
            />
            {documentId ? (
              <DocumentSummary documentId={documentId} />
            ) : (
              <TextInput
                type="url"
                label={t('attachments.link', { number: index + 1 })}
                {...form.getInputProps(`attachments.${index}.sourceUrl`)}
              />
            )}
          </Stack>
          <ListItemControls
            name={t('attachments.item', { number: index + 1 })}
            index={index}
            itemCount={attachments.length}
            onMove={(move) => form.reorderListItem('attachments', move)}
            onRemove={() => form.removeListItem('attachments', index)}
          />
        </Group>
      ))}
      <PdfDropzone
        onUploaded={(document, file) =>
          form.insertListItem('attachments', {
            name: file.name.replace(/\.pdf$/i, ''),
            documentId: document.id,
          })
        }
      />
    </Section>
  );
}
