import { Anchor, Button, Stack } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useLocation, useNavigate } from 'react-router';

import { resetPassword } from '../../api/generated';
import { zPasswordReset } from '../../api/generated/zod.gen';
import { ErrorAlert } from '../../components/ErrorAlert';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { AuthLayout } from './AuthLayout';
import { NewPasswordInput } from './NewPasswordInput';

/** The target of invitation and reset links, which carry the token as their fragment. */
export function SetPasswordPage(): ReactElement {
  const { t } = useTranslation('shell');
  const { hash } = useLocation();
  const navigate = useNavigate();
  const { form, submitForm, isSubmitting, submitError } = useSchemaForm({
    schema: zPasswordReset.omit({ token: true }),
    initialValues: { newPassword: '' },
    onSubmit: (values) => resetPassword({ body: { ...values, token: hash.slice(1) } }),
    onSuccess: () => void navigate('/', { replace: true }),
  });

  return (
    <AuthLayout title={t('setPassword')} text={t('setPasswordText')}>
      <form onSubmit={submitForm} noValidate>
        <Stack gap="sm">
          <NewPasswordInput form={form} />
          <ErrorAlert error={submitError} />
          <Button type="submit" size="md" radius="md" loading={isSubmitting}>
            {t('saveAndSignIn')}
          </Button>
        </Stack>
      </form>
      <Anchor component={Link} to="/forgot-password" ta="center">
        {t('requestNewLink')}
      </Anchor>
    </AuthLayout>
  );
}
