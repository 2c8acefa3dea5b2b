import { Button, Group, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoDownloadOutline } from 'react-icons/io5';

import { type ImportUploadRead, type KindName, uploadImportFile } from '../../api/generated';
import { FileDropzone } from '../../components/form/FileDropzone';
import { Section } from '../../components/Section';

const EXTENSIONS_BY_FORMAT = {
  table: '.csv,.tsv,.txt,.xlsx,.json,.geojson',
  news: '.xml,.rss,.atom',
  notices: '.json,.jsonld',
};

type Props = { kind: KindName; onUploaded: (upload: ImportUploadRead) => void };

export function FileStep({ kind, onUploaded }: Props): ReactElement {
  const { t, i18n } = useTranslation('imports');
  const format = kind === 'news' || kind === 'notices' ? kind : 'table';

  return (
    <Section title={t('file.title')}>
      <Text c="dimmed" maw={720}>
        {t(`kindInstructions.${kind}`)}
      </Text>
      <FileDropzone<ImportUploadRead>
        label={t('file.drop')}
        hint={t(`file.formats.${format}`)}
        accept={EXTENSIONS_BY_FORMAT[format]}
        upload={({ body: { file }, onUploadProgress }) =>
          uploadImportFile({ body: file, query: { kind, fileName: file.name }, onUploadProgress })
        }
        onUploaded={onUploaded}
      />
      <Group justify="space-between">
        <Text size="sm" c="dimmed">
          {t('file.reassurance')}
        </Text>
        {format === 'table' && (
          <Button
            component="a"
            href={`/api/v1/admin/imports/templates/${kind}?language=${i18n.resolvedLanguage}`}
            download
            variant="light"
            leftSection={<IoDownloadOutline size={18} aria-hidden />}
          >
            {t('file.template')}
          </Button>
        )}
      </Group>
    </Section>
  );
}
