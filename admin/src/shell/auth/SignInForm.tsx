import { Button, PasswordInput, Stack, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { signIn } from '../../api/generated';
import { zCredentials } from '../../api/generated/zod.gen';
import { ErrorAlert } from '../../components/ErrorAlert';
import { useSchemaForm } from '../../components/form/useSchemaForm';

/** With `email`, only that account can sign in. */
export function SignInForm({ email }: { email?: string }): ReactElement {
  const { t } = useTranslation('shell');
  const { form, submitForm, isSubmitting, submitError } = useSchemaForm({
    schema: zCredentials,
    initialValues: { email: email ?? '', password: '' },
    onSubmit: (body) => signIn({ body }),
  });

  return (
    <form onSubmit={submitForm} noValidate>
      <Stack gap="sm">
        <TextInput
          type="email"
          label={t('email')}
          autoComplete="username"
          readOnly={email !== undefined}
          {...form.getInputProps('email')}
        />
        <PasswordInput
          label={t('password')}
          autoComplete="current-password"
          data-autofocus
          visibilityToggleButtonProps={{ 'aria-label': t('showPassword') }}
          {...form.getInputProps('password')}
        />
        <ErrorAlert error={submitError} />
        <Button type="submit" size="md" radius="md" loading={isSubmitting}>
          {t('signIn')}
        </Button>
      </Stack>
    </form>
  );
}
