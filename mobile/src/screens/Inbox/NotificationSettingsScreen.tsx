import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/Card';
import { TopicSwitches } from '../../components/notifications/TopicSwitches';
import { SavedStreetRow } from '../../components/SavedStreetRow';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { requestNotificationPermission } from '../../sync/notificationPermission';
import { PermissionBanner } from './PermissionBanner';

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen title={t('notifications.title')}>
      <PermissionBanner />
      <TopicSwitches onTurnOn={requestNotificationPermission} />
      <AppText variant="secondary" color="foregroundMuted">
        {t('notifications.deliveryNote')}
      </AppText>
      <SectionHeader title={t('notifications.streetTitle')} />
      <ListGroup>
        <SavedStreetRow />
      </ListGroup>
      <AppText variant="secondary" color="foregroundMuted">
        {t('notifications.streetNote')}
      </AppText>
    </Screen>
  );
}
