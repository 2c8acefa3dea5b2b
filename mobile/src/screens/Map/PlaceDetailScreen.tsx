import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PlaceRead } from '../../api/generated';
import { useActivePlaces } from '../../api/placeQueries';
import { Card, TouchableCard } from '../../components/Card';
import { useOrigin } from '../../components/hooks/useOrigin';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { isMapAvailable } from '../../components/map/MapCanvas';
import { MapThumbnail } from '../../components/map/MapThumbnail';
import { PLACE_APPEARANCES } from '../../components/places/placeAppearance';
import { NotFoundState, QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { DetailSkeleton } from '../../components/Skeleton';
import { SPACING } from '../../theme';
import { DestinationActions } from './DestinationActions';
import { DestinationHeader } from './DestinationHeader';
import { PlaceDetails } from './PlaceDetails';

function PlaceContent({ place }: { place: PlaceRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const origin = useOrigin();
  const appearance = PLACE_APPEARANCES[place.type];

  function showOnMap(): void {
    navigation.navigate('Tabs', { screen: 'Map', params: { placeId: place.id } }, { pop: true });
  }

  return (
    <>
      <Card style={styles.card}>
        <DestinationHeader destination={place} origin={origin.position} />
        <PlaceDetails place={place} />
      </Card>
      {isMapAvailable() && (
        <TouchableCard label={t('map.showOnMap')} onPress={showOnMap}>
          <MapThumbnail position={place} {...appearance} />
          <View aria-hidden>
            <ListRow
              isAlwaysInline
              title={t('map.showOnMap')}
              trailing={<Icon name="chevron-forward" size={18} color="foregroundMuted" />}
            />
          </View>
        </TouchableCard>
      )}
    </>
  );
}

export function PlaceDetailScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  const { t } = useTranslation();
  const placesQuery = useActivePlaces();
  const place = placesQuery.data?.find(({ id }) => id === route.params.id);

  return (
    <Screen
      title={place ? t(`map.types.${place.type}`) : t('map.place')}
      footer={place && <DestinationActions destination={place} />}
    >
      <QueryBoundary query={placesQuery} skeleton={<DetailSkeleton />}>
        {() => (place ? <PlaceContent place={place} /> : <NotFoundState />)}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
