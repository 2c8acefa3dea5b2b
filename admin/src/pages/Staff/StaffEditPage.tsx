import { Button, NativeSelect, Radio, Stack, Switch, TextInput } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getStaffMember, inviteStaffMember, updateStaffMember } from '../../api/generated';
import { resendInvitationMutation } from '../../api/generated/@tanstack/react-query.gen';
import { zStaffMemberWrite, zStaffRole } from '../../api/generated/zod.gen';
import { useSession } from '../../api/session';
import { EditPage } from '../../components/form/EditPage';
import { Section } from '../../components/Section';
import { showSuccess } from '../../components/toasts';
import { LANGUAGE_OPTIONS } from '../../i18n/languages';

export function StaffEditPage(): ReactElement {
  const { t } = useTranslation(['staff', 'common']);
  const language = useSession().district.officeLanguage;
  const invitation = useMutation({
    ...resendInvitationMutation(),
    onSuccess: () => showSuccess(t('invitationSent')),
  });

  return (
    <EditPage
      schema={zStaffMemberWrite}
      getItem={getStaffMember<true>}
      createItem={inviteStaffMember}
      updateItem={updateStaffMember}
      defaultValues={{ name: '', email: '', role: 'editor', language, isActive: true }}
      createTitle={t('create')}
      createLabel={t('sendInvitation')}
      getTitle={(staffMember) => staffMember.name}
      renderActions={({ id, isActive, hasPassword }) =>
        isActive &&
        !hasPassword && (
          <Button
            variant="default"
            loading={invitation.isPending}
            onClick={() => invitation.mutate({ path: { id } })}
          >
            {t('resendInvitation')}
          </Button>
        )
      }
      renderAside={(form) => (
        <Section title={t('fields.role')}>
          <Radio.Group aria-label={t('fields.role')} {...form.getInputProps('role')}>
            <Stack gap="sm">
              {zStaffRole.options.map((role) => (
                <Radio
                  key={role}
                  value={role}
                  label={t(`common:roles.${role}`)}
                  description={t(`roleHints.${role}`)}
                />
              ))}
            </Stack>
          </Radio.Group>
        </Section>
      )}
    >
      {(form, staffMember) => (
        <Section>
          <TextInput label={t('fields.name')} {...form.getInputProps('name')} />
          <TextInput type="email" label={t('fields.email')} {...form.getInputProps('email')} />
          <NativeSelect
            label={t('fields.language')}
            data={LANGUAGE_OPTIONS}
            {...form.getInputProps('language')}
          />
          {staffMember && (
            <Switch
              label={t('fields.isActive')}
              description={t('fields.isActiveHint')}
              {...form.getInputProps('isActive', { type: 'checkbox' })}
            />
          )}
        </Section>
      )}
    </EditPage>
  );
}
