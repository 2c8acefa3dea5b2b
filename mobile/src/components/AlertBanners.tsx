import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AlertRead, AlertSeverity } from '../api/generated';
import type { Tone } from '../theme';
import { formatUpdateTime } from '../utils/dateFormat';
import { Banner } from './Banner';
import { useNow } from './hooks/useNow';
import type { IconName } from './Icon';

export const SEVERITY_APPEARANCE: Record<AlertSeverity, { icon: IconName; tone: Tone }> = {
  info: { icon: 'information-circle', tone: 'info' },
  warning: { icon: 'warning', tone: 'warning' },
  critical: { icon: 'alert-circle', tone: 'error' },
};

/** Validity is checked on the device too: `alerts` may be an old offline copy. */
export function AlertBanners({ alerts }: { alerts: AlertRead[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const validAlerts = alerts.filter((alert) => new Date(alert.validTo) > now);

  return (
    <>
      {validAlerts.map((alert) => (
        <Banner
          key={alert.id}
          {...SEVERITY_APPEARANCE[alert.severity]}
          title={alert.title}
          message={t('alerts.bannerMessage', {
            severity: t(`alerts.severities.${alert.severity}`),
            time: formatUpdateTime(alert.validTo, now),
          })}
          onPress={() => navigation.navigate('AlertDetail', { id: alert.id })}
        />
      ))}
    </>
  );
}
