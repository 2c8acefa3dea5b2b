import { Alert, Anchor, Button, Stack, TextInput } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoMail } from 'react-icons/io5';
import { Link } from 'react-router';

import { requestPasswordReset } from '../../api/generated';
import { zPasswordResetRequest } from '../../api/generated/zod.gen';
import { ErrorAlert } from '../../components/ErrorAlert';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { AuthLayout } from './AuthLayout';

export function ForgotPasswordPage(): ReactElement {
  const { t } = useTranslation('shell');
  const [isSent, setIsSent] = useState(false);
  const { form, submitForm, isSubmitting, submitError } = useSchemaForm({
    schema: zPasswordResetRequest,
    initialValues: { email: '' },
    onSubmit: (body) => requestPasswordReset({ body }),
    onSuccess: () => setIsSent(true),
  });

  return (
    <AuthLayout title={t('forgotPassword')} text={t('forgotPasswordText')}>
      {isSent ? (
        <Alert icon={<IoMail size={20} aria-hidden />}>{t('linkSent')}</Alert>
      ) : (
        <form onSubmit={submitForm} noValidate>
          <Stack gap="sm">
            <TextInput
              type="email"
              label={t('email')}
              autoComplete="username"
              {...form.getInputProps('email')}
            />
            <ErrorAlert error={submitError} />
            <Button type="submit" size="md" radius="md" loading={isSubmitting}>
              {t('sendLink')}
            </Button>
          </Stack>
        </form>
      )}
      <Anchor component={Link} to="/" ta="center">
        {t('backToSignIn')}
      </Anchor>
    </AuthLayout>
  );
}
