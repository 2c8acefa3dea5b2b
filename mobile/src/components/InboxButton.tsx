import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { useInboxEntries } from './notifications/useInboxEntries';

export function InboxButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useInboxEntries().filter((entry) => !entry.isRead).length;

  return (
    <IconButton
      icon="notifications-outline"
      label={unreadCount > 0 ? t('inbox.unreadLabel', { count: unreadCount }) : t('inbox.title')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
