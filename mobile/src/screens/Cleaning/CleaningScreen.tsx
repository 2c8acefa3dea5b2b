import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CleaningSlotRead } from '../../api/generated';
import { useCleaningSlots } from '../../api/streets';
import { ListGroup } from '../../components/Card';
import type { Artwork } from '../../components/CoverImage';
import { EmptyState } from '../../components/EmptyState';
import { useNow } from '../../components/hooks/useNow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { ListSkeleton } from '../../components/Skeleton';
import { StreetScope } from '../../components/StreetScope';
import { listUpcomingSlots } from '../../utils/cleaning';
import { AlwaysRemindSwitch } from './AlwaysRemindSwitch';
import { LaterCleaningRow, NextCleaningCard } from './CleaningSlots';

const ARTWORK: Artwork = { icon: 'car', palette: 'green' };

type StreetScheduleProps = { slots: CleaningSlotRead[]; streetName: string; isSaved: boolean };

function StreetSchedule({ slots, streetName, isSaved }: StreetScheduleProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [nextSlot, ...laterSlots] = listUpcomingSlots(slots, streetName, now);

  return (
    <>
      {nextSlot && <NextCleaningCard slot={nextSlot} now={now} />}
      {isSaved && <AlwaysRemindSwitch />}
      {!nextSlot && (
        <EmptyState
          artwork={ARTWORK}
          title={t('cleaning.emptyTitle')}
          message={t('cleaning.emptyMessage', { street: streetName })}
        />
      )}
      {laterSlots.length > 0 && (
        <>
          <SectionHeader title={t('cleaning.later')} />
          <ListGroup>
            {laterSlots.map((slot) => (
              <LaterCleaningRow key={slot.id} slot={slot} />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}

type CleaningScreenProps = StaticScreenProps<{ street?: string } | undefined>;

export function CleaningScreen({ route }: CleaningScreenProps): ReactElement {
  const { t } = useTranslation();
  const slotsQuery = useCleaningSlots();

  return (
    <Screen title={t('cleaning.title')} onRefresh={slotsQuery.refetch}>
      <QueryBoundary query={slotsQuery} skeleton={<ListSkeleton rowCount={4} />}>
        {(slots) => (
          <StreetScope
            key={route.params?.street}
            initialStreet={route.params?.street}
            prompt={{ artwork: ARTWORK, message: t('cleaning.prompt') }}
          >
            {(streetName, isSaved) => (
              <StreetSchedule slots={slots} streetName={streetName} isSaved={isSaved} />
            )}
          </StreetScope>
        )}
      </QueryBoundary>
    </Screen>
  );
}
