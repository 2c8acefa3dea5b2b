import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OfficerAreaRead } from '../../api/generated';
import { useOfficerAreas } from '../../api/streets';
import { Banner } from '../../components/Banner';
import { ListGroup } from '../../components/Card';
import type { Artwork } from '../../components/CoverImage';
import { callPhoneNumber } from '../../components/deviceActions';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { StreetScope } from '../../components/StreetScope';
import { joinSpokenParts, spellCharacters } from '../../utils/text';
import { OfficerCard } from './OfficerCard';

const ARTWORK: Artwork = { icon: 'shield', palette: 'blue' };
const MUNICIPAL_POLICE_PHONE = '156';

function callMunicipalPolice(): void {
  callPhoneNumber(MUNICIPAL_POLICE_PHONE);
}

type StreetOfficersProps = { areas: OfficerAreaRead[]; streetName: string };

function StreetOfficers({ areas, streetName }: StreetOfficersProps): ReactElement {
  const { t } = useTranslation();
  const streetAreas = areas.filter(({ streets }) => streets.includes(streetName));
  const phone = MUNICIPAL_POLICE_PHONE;

  if (streetAreas.length === 0) {
    return (
      <EmptyState
        artwork={ARTWORK}
        title={t('officers.emptyTitle')}
        message={t('officers.emptyMessage', { street: streetName })}
        action={{ title: t('officers.call', { phone }), onPress: callMunicipalPolice }}
      />
    );
  }
  return (
    <>
      {streetAreas.length > 1 && (
        <Banner icon="information-circle" tone="info" message={t('officers.severalAreas')} />
      )}
      {streetAreas.map((area) => (
        <OfficerCard key={area.id} area={area} />
      ))}
      <ListGroup>
        <ListRow
          icon="call"
          tone="error"
          title={t('officers.urgent', { phone })}
          subtitle={t('officers.urgentHint')}
          label={joinSpokenParts(
            t('officers.urgent', { phone: spellCharacters(phone) }),
            t('officers.urgentHint'),
          )}
          onPress={callMunicipalPolice}
        />
      </ListGroup>
    </>
  );
}

export function OfficerScreen(): ReactElement {
  const { t } = useTranslation();
  const areasQuery = useOfficerAreas();

  return (
    <Screen title={t('officers.title')} onRefresh={areasQuery.refetch}>
      <QueryBoundary query={areasQuery} skeleton={<ListSkeleton rowCount={4} />}>
        {(areas) => (
          <StreetScope prompt={{ artwork: ARTWORK, message: t('officers.prompt') }}>
            {(streetName) => <StreetOfficers areas={areas} streetName={streetName} />}
          </StreetScope>
        )}
      </QueryBoundary>
    </Screen>
  );
}
