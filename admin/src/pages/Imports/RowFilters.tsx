import { Autocomplete, Button, CloseButton, Group, NativeSelect, Stack, Text } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd } from 'react-icons/io5';

import type { ImportColumnRead } from '../../api/generated';
import { Section } from '../../components/Section';
import type { MappingValues } from './mappingForm';

type Props = { form: UseFormReturnType<MappingValues>; columns: ImportColumnRead[] };

export function RowFilters({ form, columns }: Props): ReactElement {
  const { t } = useTranslation('imports');
  const { filters } = form.values;
  const freeColumns = columns
    .map(({ name }) => name)
    .filter((name) => !filters.some(({ column }) => column === name));

  return (
    <Section title={t('filters.title')}>
      <Text size="sm" c="dimmed">
        {t(filters.length > 0 ? 'filters.active' : 'filters.none')}
      </Text>
      {filters.map(({ column }, index) => (
        <Group key={index} gap="xs" wrap="nowrap">
          <Stack gap={4} flex={1} miw={0}>
            <NativeSelect
              label={t('filters.column')}
              data={[column, ...freeColumns]}
              {...form.getInputProps(`filters.${index}.column`)}
            />
            <Autocomplete
              label={t('filters.value')}
              data={columns.find(({ name }) => name === column)?.samples}
              {...form.getInputProps(`filters.${index}.value`)}
            />
          </Stack>
          <CloseButton
            size="lg"
            aria-label={t('filters.remove', { column })}
            onClick={() => form.removeListItem('filters', index)}
          />
        </Group>
      ))}
      {freeColumns[0] !== undefined && (
        <Button
          variant="light"
          leftSection={<IoAdd size={18} aria-hidden />}
          onClick={() => form.insertListItem('filters', { column: freeColumns[0]!, value: '' })}
        >
          {t('filters.add')}
        </Button>
      )}
    </Section>
  );
}
