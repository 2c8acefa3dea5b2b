import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoChevronForward, IoMailUnread, IoPartlySunny, IoSettings, IoSync } from 'react-icons/io5';

import type { TodayRead } from '../../api/generated';
import { hasRole, useSession } from '../../api/session';
import { ListRow, RowList } from '../../components/list/ListRow';

export function Warnings({ today }: { today: TodayRead }): ReactElement | null {
  const { t } = useTranslation('today');
  const { account, district } = useSession();
  const isEditor = hasRole(account, ['editor']);
  const isAdministrator = account.role === 'administrator';
  const isSetUp = district.name !== null && district.lat !== null && district.officeEmail !== null;

  const warnings = [
    {
      isActive: isAdministrator && !isSetUp,
      to: '/settings',
      icon: IoSettings,
      title: t('setup'),
      subtitle: t('setupText'),
    },
    {
      isActive: isEditor && today.isForecastStale,
      to: '/weather',
      icon: IoPartlySunny,
      title: t('staleForecast'),
      subtitle: t('staleForecastText'),
    },
    {
      isActive: isEditor && today.failingFeedCount > 0,
      to: isAdministrator ? '/feeds' : undefined,
      icon: IoSync,
      title: t('failingFeeds', { count: today.failingFeedCount }),
      subtitle: t('failingFeedsText'),
    },
    {
      isActive: today.undeliveredMailCount > 0,
      icon: IoMailUnread,
      title: t('undeliveredMail', { count: today.undeliveredMailCount }),
      subtitle: t('undeliveredMailText'),
    },
  ].filter((warning) => warning.isActive);

  if (warnings.length === 0) return null;
  return (
    <RowList>
      {warnings.map(({ isActive, ...rowProps }) => (
        <ListRow key={rowProps.title} tone="yellow" {...rowProps}>
          {rowProps.to && <IoChevronForward aria-hidden />}
        </ListRow>
      ))}
    </RowList>
  );
}
