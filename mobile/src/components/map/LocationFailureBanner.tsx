import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PositionResult } from '../../platform/location';
import { Banner } from '../Banner';
import { openAppSettings } from '../deviceActions';
import { useAnnouncement } from '../hooks/accessibility';

export type LocationFailure = Exclude<PositionResult['status'], 'found'>;

type LocationFailureBannerProps = {
  failure: LocationFailure;
  /** What works without the position. */
  message: string;
};

export function LocationFailureBanner(props: LocationFailureBannerProps): ReactElement {
  const { failure, message } = props;
  const { t } = useTranslation();
  const title = t(`locationPicker.${failure}`);
  const settingsAction = { actionTitle: t('common.openSettings'), onPress: openAppSettings };
  useAnnouncement(`${title}. ${message}`);

  return (
    <Banner
      icon="locate"
      title={title}
      message={message}
      {...(failure === 'denied' && settingsAction)}
    />
  );
}
