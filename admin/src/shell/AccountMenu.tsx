import {
  Avatar,
  Box,
  Group,
  Menu,
  Text,
  UnstyledButton,
  useMantineColorScheme,
} from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IoCheckmark,
  IoEllipsisHorizontal,
  IoKeyOutline,
  IoLanguage,
  IoLogOutOutline,
} from 'react-icons/io5';

import { signOutMutation } from '../api/generated/@tanstack/react-query.gen';
import { useSession } from '../api/session';
import { ChangePasswordDialog } from './auth/ChangePasswordDialog';
import classes from './Shell.module.css';
import { useLanguageToggle } from './useLanguageToggle';

const COLOR_SCHEMES = ['auto', 'light', 'dark'] as const;

export function AccountMenu(): ReactElement {
  const { t } = useTranslation(['shell', 'common']);
  const { account } = useSession();
  const { colorScheme, setColorScheme } = useMantineColorScheme();
  const languageToggle = useLanguageToggle();
  const [isPasswordDialogOpen, passwordDialog] = useDisclosure();
  // A full page load drops every cached record.
  const signOut = useMutation({
    ...signOutMutation(),
    onSuccess: () => window.location.assign('/'),
  });

  return (
    <>
      <Menu position="top" width={216} shadow="md">
        <Menu.Target>
          <UnstyledButton className={classes.account}>
            <Group gap={10} wrap="nowrap">
              <Avatar name={account.name} color="green" size={34} aria-hidden />
              <Box flex={1} miw={0}>
                <Text size="sm" fw={500} truncate>
                  {account.name}
                </Text>
                <Text size="xs" c="dimmed">
                  {t(`common:roles.${account.role}`)}
                </Text>
              </Box>
              <IoEllipsisHorizontal aria-hidden />
            </Group>
          </UnstyledButton>
        </Menu.Target>
        <Menu.Dropdown>
          {COLOR_SCHEMES.map((scheme) => (
            <Menu.Item
              key={scheme}
              aria-current={scheme === colorScheme}
              leftSection={<IoCheckmark opacity={scheme === colorScheme ? 1 : 0} aria-hidden />}
              onClick={() => setColorScheme(scheme)}
            >
              {t(`colorSchemes.${scheme}`)}
            </Menu.Item>
          ))}
          <Menu.Divider />
          <Menu.Item leftSection={<IoLanguage aria-hidden />} {...languageToggle} />
          <Menu.Item leftSection={<IoKeyOutline aria-hidden />} onClick={passwordDialog.open}>
            {t('changePassword')}
          </Menu.Item>
          <Menu.Item
            leftSection={<IoLogOutOutline aria-hidden />}
            onClick={() => signOut.mutate({})}
          >
            {t('signOut')}
          </Menu.Item>
        </Menu.Dropdown>
      </Menu>
      {isPasswordDialogOpen && <ChangePasswordDialog onClose={passwordDialog.close} />}
    </>
  );
}
