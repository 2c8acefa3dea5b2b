import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { StreetRead } from '../api/generated';
import { getPlatformAdapters } from '../platform';
import { useTheme } from '../theme';
import { findNearestStreet } from '../utils/streets';
import { Banner } from './Banner';
import { ListGroup } from './Card';
import { openAppSettings } from './deviceActions';
import { useAnnouncement } from './hooks/accessibility';
import { ListRow } from './ListRow';

type LookupResult =
  { status: 'found'; street: StreetRead } | { status: 'denied' | 'unavailable' | 'outside' };

async function locateStreet(streets: StreetRead[]): Promise<LookupResult> {
  const position = await getPlatformAdapters().location.getPosition({ requestPermission: true });
  if (position.status !== 'found') return position;
  const street = findNearestStreet(streets, position.coordinates);
  return street ? { status: 'found', street } : { status: 'outside' };
}

type NearestStreetRowProps = { streets: StreetRead[]; onFound: (street: StreetRead) => void };

/** "Use my location", with the reason when that finds no street. */
export function NearestStreetRow({ streets, onFound }: NearestStreetRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { data, isPending, mutate } = useMutation({ mutationFn: () => locateStreet(streets) });
  const failure = data?.status === 'found' ? undefined : data?.status;
  const failureMessage = failure && t(`streets.locationFailures.${failure}`);
  useAnnouncement(failureMessage);

  // A callback of `mutate` is dropped on unmount, so a late position cannot replace a typed street.
  const findStreet = (): void =>
    mutate(undefined, {
      onSuccess: (result) => result.status === 'found' && onFound(result.street),
    });

  return (
    <>
      <ListGroup>
        <ListRow
          icon="navigate"
          title={t(isPending ? 'streets.locating' : 'streets.useLocation')}
          aria-busy={isPending}
          disabled={isPending}
          trailing={isPending && <ActivityIndicator aria-hidden color={colors.primary} />}
          onPress={findStreet}
        />
      </ListGroup>
      {failure && (
        <Banner
          icon="location"
          message={failureMessage}
          {...(failure === 'denied' && {
            actionTitle: t('common.openSettings'),
            onPress: openAppSettings,
          })}
        />
      )}
    </>
  );
}
