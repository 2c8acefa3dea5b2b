import { PasswordInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FormFields } from '../../components/form/useSchemaForm';

export function NewPasswordInput({ form }: { form: FormFields }): ReactElement {
  const { t } = useTranslation('shell');

  return (
    <PasswordInput
      label={t('newPassword')}
      description={t('newPasswordHint')}
      autoComplete="new-password"
      visibilityToggleButtonProps={{ 'aria-label': t('showPassword'), tabIndex: 0 }}
      {...form.getInputProps('newPassword')}
    />
  );
}
