import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { openAppSettings } from '../../components/deviceActions';
import {
  requestNotificationPermission,
  useNotificationPermissionStore,
} from '../../sync/notificationPermission';

/** Messages and reminders share one permission, which is read again on each return to the app. */
export function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { permission } = useNotificationPermissionStore();
  if (permission === undefined || permission === 'granted') return null;
  const isDenied = permission === 'denied';

  return (
    <Banner
      icon={isDenied ? 'notifications-off' : 'notifications'}
      tone={isDenied ? 'warning' : 'info'}
      title={t(`notifications.permission.${permission}.title`)}
      message={t(`notifications.permission.${permission}.message`)}
      actionTitle={t(
        isDenied ? 'common.openSettings' : 'notifications.permission.undetermined.action',
      )}
      onPress={isDenied ? openAppSettings : requestNotificationPermission}
    />
  );
}
