import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errors';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList, type ListSection } from '../../components/GroupedList';
import { useNow } from '../../components/hooks/useNow';
import { IconButton } from '../../components/IconButton';
import { useInboxEntries } from '../../components/notifications/useInboxEntries';
import { Screen } from '../../components/Screen';
import { showErrorToast, showSuccessToast } from '../../components/Toast';
import { type InboxEntry, markAllRead } from '../../storage/inboxStore';
import { registerDevice } from '../../sync/notificationSync';
import { formatRelativeDay } from '../../utils/dateFormat';
import { getDistrictDay } from '../../utils/districtTime';
import { InboxRow } from './InboxRow';
import { PermissionBanner } from './PermissionBanner';

function groupEntriesByDay(entries: InboxEntry[], now: Date): ListSection<InboxEntry>[] {
  const entriesByDay = new Map<string, InboxEntry[]>();
  for (const entry of entries) {
    const day = getDistrictDay(entry.createdAt);
    entriesByDay.set(day, [...(entriesByDay.get(day) ?? []), entry]);
  }
  return Array.from(entriesByDay, ([day, items]) => ({
    title: formatRelativeDay(day, now, 'long'),
    items,
  }));
}

function refreshInbox(): Promise<void> {
  return registerDevice().catch((error: unknown) => showErrorToast(getErrorMessage(error)));
}

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const entries = useInboxEntries();
  const openSettings = (): void => navigation.navigate('NotificationSettings');

  const handleMarkAllRead = (): void => {
    markAllRead();
    showSuccessToast(t('inbox.markedRead'));
  };

  return (
    <Screen
      title={t('inbox.title')}
      isScrollable={false}
      actions={
        <>
          {entries.some((entry) => !entry.isRead) && (
            <IconButton
              icon="checkmark-done"
              label={t('inbox.markAllRead')}
              onPress={handleMarkAllRead}
            />
          )}
          <IconButton icon="options-outline" label={t('inbox.settings')} onPress={openSettings} />
        </>
      }
    >
      <GroupedList
        sections={groupEntriesByDay(entries, now)}
        getKey={(entry) => entry.id}
        renderRow={(entry) => <InboxRow entry={entry} />}
        header={<PermissionBanner />}
        onRefresh={refreshInbox}
        emptyState={
          <EmptyState
            artwork={{ icon: 'notifications', palette: 'green' }}
            title={t('inbox.emptyTitle')}
            message={t('inbox.emptyMessage')}
            action={{ title: t('inbox.chooseTopics'), onPress: openSettings }}
          />
        }
      />
    </Screen>
  );
}
