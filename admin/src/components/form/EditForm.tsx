import { Button, Group, Stack, Text } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { useIsMutating } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';

import { getProblem } from '../../api/problems';
import { ErrorAlert } from '../ErrorAlert';
import { showSuccess } from '../toasts';
import { ConflictNotice } from './ConflictNotice';
import classes from './EditForm.module.css';
import { mergeEdits, type FieldConflict } from './mergeEdits';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';
import { useSchemaForm } from './useSchemaForm';
import { UPLOAD_MUTATION_KEY } from './useUpload';

export type Revision<Values> = { values: Values; version: number };

type Props<Schema extends z.ZodObject, Values = z.output<Schema>> = {
  schema: Schema;
  initialRevision: Revision<Values>;
  /** Stores `values`, edited from `version`, and returns what the server now has. */
  saveRevision: (values: Values, version: number) => Promise<Revision<Values>>;
  /** Loads what someone else has saved, after an edit conflict. */
  fetchRevision: () => Promise<Revision<Values>>;
  onSaved?: () => void;
  saveLabel?: string;
  /** Buttons beside Save. */
  actions?: ReactNode;
  /** Sections in a narrow second column. */
  renderAside?: (form: UseFormReturnType<Values>) => ReactNode;
  children: (form: UseFormReturnType<Values>) => ReactNode;
};

/** Edits one versioned record: validation, unsaved changes and concurrent edits. */
export function EditForm<Schema extends z.ZodObject>(props: Props<Schema>): ReactElement {
  const { t } = useTranslation();
  const [baseRevision, setBaseRevision] = useState(props.initialRevision);
  const [conflicts, setConflicts] = useState<FieldConflict[]>();
  const isUploading = useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0;

  const { form, submitForm, isSubmitting, submitError } = useSchemaForm({
    schema: props.schema,
    initialValues: props.initialRevision.values,
    onSubmit: saveValues,
    onSuccess: () => {
      showSuccess(t('saved'));
      props.onSaved?.();
    },
  });

  /** Continues from `revision`, keeping what was typed since `baseValues`. */
  function rebaseForm(
    baseValues: z.output<Schema>,
    revision: typeof baseRevision,
  ): FieldConflict[] {
    const merge = mergeEdits(baseValues, form.getValues(), revision.values);
    setBaseRevision(revision);
    form.resetDirty(revision.values);
    form.setValues(merge.values);
    return merge.conflicts;
  }

  async function saveValues(values: z.output<Schema>): Promise<void> {
    const submittedValues = form.getValues();
    try {
      rebaseForm(submittedValues, await props.saveRevision(values, baseRevision.version));
      setConflicts(undefined);
    } catch (error) {
      if (getProblem(error)?.code === 'edit_conflict') {
        setConflicts(rebaseForm(baseRevision.values, await props.fetchRevision()));
      }
      throw error;
    }
  }

  function applySavedValue(conflict: FieldConflict): void {
    form.setValues({ ...form.getValues(), [conflict.field]: conflict.savedValue });
    setConflicts(conflicts?.filter((other) => other !== conflict));
  }

  const isDirty = JSON.stringify(form.values) !== JSON.stringify(baseRevision.values);
  const hasFieldErrors = Object.keys(form.errors).length > 0;

  return (
    <form onSubmit={submitForm} noValidate>
      <Stack>
        {conflicts && (
          <ConflictNotice
            key={baseRevision.version}
            conflicts={conflicts}
            onUseSavedValue={applySavedValue}
          />
        )}
        <div className={classes.columns}>
          <Stack flex="3 1 28rem" miw={0}>
            {props.children(form)}
          </Stack>
          {props.renderAside && (
            <Stack flex="1 1 17rem" miw={0}>
              {props.renderAside(form)}
            </Stack>
          )}
        </div>
      </Stack>
      <Stack className={classes.footer} gap="xs">
        {getProblem(submitError)?.code !== 'edit_conflict' && <ErrorAlert error={submitError} />}
        <Group gap="xs">
          <Button type="submit" size="md" px="xl" loading={isSubmitting} disabled={isUploading}>
            {props.saveLabel ?? t('actions.save')}
          </Button>
          <Text role="status" c="red" size="sm" flex={1}>
            {hasFieldErrors && t('validation.summary')}
          </Text>
          {props.actions}
        </Group>
      </Stack>
      <UnsavedChangesGuard isDirty={isDirty} />
    </form>
  );
}
