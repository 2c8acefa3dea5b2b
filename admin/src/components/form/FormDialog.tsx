import { Button, Group, Stack } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';

import { Dialog } from '../Dialog';
import { ErrorAlert } from '../ErrorAlert';
import { showSuccess } from '../toasts';
import { useSchemaForm } from './useSchemaForm';

type Props<Schema extends z.ZodObject, Values = z.output<Schema>> = {
  title: string;
  schema: Schema;
  initialValues: Values;
  onSubmit: (values: Values) => Promise<unknown>;
  submitLabel?: string;
  successMessage?: string;
  onClose: () => void;
  children: (form: UseFormReturnType<Values>) => ReactNode;
};

/** A short form in a dialog. Render it only while it is open. */
export function FormDialog<Schema extends z.ZodObject>(props: Props<Schema>): ReactElement {
  const { t } = useTranslation();
  const { form, submitForm, isSubmitting, submitError } = useSchemaForm({
    schema: props.schema,
    initialValues: props.initialValues,
    onSubmit: props.onSubmit,
    onSuccess: () => {
      showSuccess(props.successMessage ?? t('saved'));
      props.onClose();
    },
  });

  return (
    <Dialog
      onClose={props.onClose}
      title={props.title}
      closeOnClickOutside={!form.isDirty()}
      closeOnEscape={!form.isDirty()}
    >
      <form onSubmit={submitForm} noValidate>
        <Stack gap="sm">
          {props.children(form)}
          <ErrorAlert error={submitError} />
          <Group justify="flex-end" gap="xs" mt="xs">
            <Button variant="default" onClick={props.onClose}>
              {t('actions.cancel')}
            </Button>
            <Button type="submit" loading={isSubmitting}>
              {props.submitLabel ?? t('actions.save')}
            </Button>
          </Group>
        </Stack>
      </form>
    </Dialog>
  );
}
