import { Button, Group, Text, Textarea } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd } from 'react-icons/io5';
import type * as z from 'zod';

import type { zLifeSituationWrite } from '../../api/generated/zod.gen';
import { ListItemControls } from '../../components/form/ListItemControls';
import { Section } from '../../components/Section';

type Props = {
  form: UseFormReturnType<z.output<typeof zLifeSituationWrite>>;
  field: 'steps' | 'documents';
};

export function TextListFields({ form, field }: Props): ReactElement {
  const { t } = useTranslation('situations');
  const labels = form.values[field].map((_, index) => t(`${field}.item`, { number: index + 1 }));

  function addItem(): void {
    form.clearFieldError(field);
    form.insertListItem(field, '');
  }

  return (
    <Section title={t(`${field}.title`)}>
      {labels.map((label, index) => (
        <Group key={label} align="flex-start" gap="xs" wrap="nowrap">
          <Textarea
            label={label}
            minRows={1}
            flex={1}
            {...form.getInputProps(`${field}.${index}`)}
          />
          <ListItemControls
            name={label}
            index={index}
            itemCount={labels.length}
            onMove={(move) => form.reorderListItem(field, move)}
            onRemove={() => form.removeListItem(field, index)}
          />
        </Group>
      ))}
      {form.errors[field] && (
        <Text role="alert" c="red" size="sm">
          {form.errors[field]}
        </Text>
      )}
      <Button variant="light" me="auto" leftSection={<IoAdd aria-hidden />} onClick={addItem}>
        {t(`${field}.add`)}
      </Button>
    </Section>
  );
}
