import { NativeSelect, Stack, Text, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportColumnRead, ImportFieldRead } from '../../api/generated';
import { CONSTANT_OPTION, type MappingValues } from './mappingForm';
import { useValueLabel } from './useValueLabel';

type Props = {
  form: UseFormReturnType<MappingValues>;
  index: number;
  field: ImportFieldRead;
  columns: ImportColumnRead[];
};

/** Chooses the column, or the one value, that fills a field. */
export function FieldSourceInput({ form, index, field, columns }: Props): ReactElement {
  const { t } = useTranslation('imports');
  const getValueLabel = useValueLabel();
  const chosenColumn = form.values.fields[index]?.column;
  const samples = columns.find(({ name }) => name === chosenColumn)?.samples;
  const constantProps = {
    label: t('mapping.constantLabel', { field: field.label }),
    ...form.getInputProps(`fields.${index}.constant`),
  };

  return (
    <Stack gap={4} miw={0}>
      <NativeSelect
        label={field.label}
        required={field.isRequired}
        data={[
          { value: '', label: t(field.isRequired ? 'mapping.choose' : 'mapping.leaveOut') },
          { value: CONSTANT_OPTION, label: t('mapping.constant') },
          { group: t('mapping.columns'), items: columns.map(({ name }) => name) },
        ]}
        {...form.getInputProps(`fields.${index}.column`)}
      />
      {chosenColumn === CONSTANT_OPTION &&
        (field.choices.length > 0 ? (
          <NativeSelect
            data={[
              { value: '', label: t('mapping.choose') },
              ...field.choices.map((value) => ({ value, label: getValueLabel(value) })),
            ]}
            {...constantProps}
          />
        ) : (
          <TextInput {...constantProps} />
        ))}
      {samples && (
        <Text size="xs" c="dimmed" px="sm" truncate>
          {samples.join(' · ') || t('mapping.noSamples')}
        </Text>
      )}
    </Stack>
  );
}
