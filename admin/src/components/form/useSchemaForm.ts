import { useForm, type UseFormReturnType } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import type { SyntheticEvent } from 'react';
import type * as z from 'zod';

import { getProblem } from '../../api/problems';
import { convertInputValues, validateFormValues } from './formValues';

/** What a group of fields needs from any form that has them. */
export type FormFields = Pick<UseFormReturnType<Record<string, unknown>>, 'getInputProps'>;

type Options<Schema extends z.ZodObject, Result> = {
  schema: Schema;
  initialValues: z.output<Schema>;
  onSubmit: (values: z.output<Schema>) => Promise<Result>;
  onSuccess?: (result: Result) => void;
};

export type SchemaForm<Values> = {
  form: UseFormReturnType<Values>;
  submitForm: (event?: SyntheticEvent<HTMLFormElement>) => void;
  isSubmitting: boolean;
  /** The last request's error, for `ErrorAlert`, unless it is already shown beside its field. */
  submitError: unknown;
};

/** A form that validates with `schema` and shows the server's errors beside their fields. */
export function useSchemaForm<Schema extends z.ZodObject, Result>(
  options: Options<Schema, Result>,
): SchemaForm<z.output<Schema>> {
  const { schema, initialValues, onSubmit, onSuccess } = options;
  const form = useForm<z.output<Schema>>({
    initialValues,
    validate: (values) => validateFormValues(schema, values),
    // React treats a null value as an uncontrolled input.
    enhanceGetInputProps: ({ inputProps }) =>
      'value' in inputProps ? { value: inputProps.value ?? '' } : {},
  });

  function findInvalidInput(errors: object): HTMLElement | undefined {
    const inputs = Object.keys(errors).map((path) => form.getInputNode(path));
    return inputs.find((input) => input !== null);
  }

  const mutation = useMutation({
    mutationFn: (values: z.output<Schema>) =>
      onSubmit(schema.parse(convertInputValues(schema, values))),
    onSuccess: (result) => onSuccess?.(result),
    onError: (error) => {
      const fieldErrors = getProblem(error)?.errors ?? {};
      form.setErrors(fieldErrors);
      findInvalidInput(fieldErrors)?.focus();
    },
  });
  const isErrorBesideField = findInvalidInput(getProblem(mutation.error)?.errors ?? {});

  return {
    form,
    submitForm: (event) => {
      // React bubbles a dialog's submit event through its portal to the page's form.
      event?.stopPropagation();
      form.onSubmit(
        (values) => {
          if (!mutation.isPending) mutation.mutate(values);
        },
        (errors) => findInvalidInput(errors)?.focus(),
      )(event);
    },
    isSubmitting: mutation.isPending,
    submitError: isErrorBesideField ? null : mutation.error,
  };
}
