import { Alert, Autocomplete, Button, Grid, Group, SimpleGrid, Stack, Text } from '@mantine/core';
import { type FormErrors, useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCheckmarkCircle } from 'react-icons/io5';

import type { ImportOptions, ImportUploadRead } from '../../api/generated';
import { Section } from '../../components/Section';
import { FieldSourceInput } from './FieldSourceInput';
import { listMissingPaths, toImportOptions, toMappingValues } from './mappingForm';
import { RowFilters } from './RowFilters';

const POSITION_FIELD_NAMES = ['lat', 'lng', 'position'];

type Props = {
  upload: ImportUploadRead;
  onBack: () => void;
  onContinue: (options: ImportOptions) => void;
};

export function MappingStep({ upload, onBack, onContinue }: Props): ReactElement {
  const { t } = useTranslation(['imports', 'common']);
  const form = useForm({
    initialValues: toMappingValues(upload),
    validate: (values) =>
      Object.fromEntries(
        listMissingPaths(values, upload).map((path) => [path, t('common:validation.required')]),
      ),
  });

  function focusFirstError(errors: FormErrors): void {
    const [path] = Object.keys(errors);
    if (path) form.getInputNode(path)?.focus();
  }

  return (
    <form
      noValidate
      onSubmit={form.onSubmit((values) => onContinue(toImportOptions(values)), focusFirstError)}
    >
      <Grid gap="sm">
        <Grid.Col span={{ lg: 8 }}>
          <Section title={t('mapping.title')}>
            <Text c="dimmed">{t(upload.hasGeometry ? 'mapping.hasGeometry' : 'mapping.text')}</Text>
            {upload.isMappingRemembered && (
              <Alert color="green" icon={<IoCheckmarkCircle size={20} aria-hidden />}>
                {t('mapping.remembered')}
              </Alert>
            )}
            <SimpleGrid cols={{ sm: 2 }} spacing="sm">
              {upload.fields.map(
                (field, index) =>
                  !(upload.hasGeometry && POSITION_FIELD_NAMES.includes(field.name)) && (
                    <FieldSourceInput
                      key={field.name}
                      form={form}
                      index={index}
                      field={field}
                      columns={upload.columns}
                    />
                  ),
              )}
            </SimpleGrid>
          </Section>
        </Grid.Col>
        <Grid.Col span={{ lg: 4 }}>
          <Stack gap="sm">
            <RowFilters form={form} columns={upload.columns} />
            <Section title={t('mapping.sourceTitle')}>
              <Text size="sm" c="dimmed">
                {t('mapping.sourceHint')}
              </Text>
              <Autocomplete
                label={t('mapping.source')}
                data={upload.knownSources}
                filter={({ options }) => options}
                maxLength={300}
                {...form.getInputProps('source')}
              />
            </Section>
            <Group gap="xs" grow preventGrowOverflow={false}>
              <Button variant="default" onClick={onBack}>
                {t('mapping.otherFile')}
              </Button>
              <Button type="submit">{t('mapping.continue')}</Button>
            </Group>
          </Stack>
        </Grid.Col>
      </Grid>
    </form>
  );
}
