import { PasswordInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { changePassword } from '../../api/generated';
import { zPasswordChange } from '../../api/generated/zod.gen';
import { FormDialog } from '../../components/form/FormDialog';
import { NewPasswordInput } from './NewPasswordInput';

export function ChangePasswordDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('shell');

  return (
    <FormDialog
      title={t('changePassword')}
      schema={zPasswordChange}
      initialValues={{ currentPassword: '', newPassword: '' }}
      onSubmit={(body) => changePassword({ body })}
      successMessage={t('passwordChanged')}
      onClose={onClose}
    >
      {(form) => (
        <>
          <PasswordInput
            label={t('currentPassword')}
            autoComplete="current-password"
            visibilityToggleButtonProps={{ 'aria-label': t('showPassword') }}
            {...form.getInputProps('currentPassword')}
          />
          <NewPasswordInput form={form} />
        </>
      )}
    </FormDialog>
  );
}
