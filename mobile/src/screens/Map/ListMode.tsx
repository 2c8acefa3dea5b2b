import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PlaceRead } from '../../api/generated';
import type { PlacesQuery } from '../../api/placeQueries';
import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { EmptyState, NoMatchesState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { useResultAnnouncement } from '../../components/hooks/accessibility';
import { useNow } from '../../components/hooks/useNow';
import type { Origin } from '../../components/hooks/useOrigin';
import { IconButton } from '../../components/IconButton';
import { LocationFailureBanner } from '../../components/map/LocationFailureBanner';
import { isMapAvailable } from '../../components/map/MapCanvas';
import { createPlaceSearch } from '../../components/places/placeSearch';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SPACING, useTheme } from '../../theme';
import { DestinationActions } from './DestinationActions';
import { DestinationHeader } from './DestinationHeader';
import { resetFilter } from './filterStore';
import { LayerControls } from './LayerControls';
import { sortByDistance } from './placeFilters';
import { PlaceRow } from './PlaceRow';
import type { Destination } from './selection';
import { useUserLocator } from './useUserLocator';

type ListModeProps = {
  placesQuery: PlacesQuery;
  filteredPlaces: PlaceRead[];
  /** What another screen asked to show; it stands above the list. */
  linkedDestination?: Destination;
  origin: Origin;
  onShowMap: () => void;
};

function getPlaceKey(place: PlaceRead): string {
  return place.id;
}

function SortingCaption({ origin }: { origin: Origin }): ReactElement {
  const { t } = useTranslation();
  const { locateUser, isLocating, failure } = useUserLocator();

  return (
    <>
      <View style={styles.caption}>
        <AppText variant="secondary" color="foregroundMuted">
          {t(`map.sortedFrom.${origin.source}`)}
        </AppText>
        {origin.source !== 'user' && (
          <TextButton
            title={t(isLocating ? 'map.locating' : 'map.myLocation')}
            onPress={locateUser}
          />
        )}
      </View>
      {failure && (
        <LocationFailureBanner failure={failure} message={t('map.worksWithoutLocation')} />
      )}
    </>
  );
}

export function ListMode(props: ListModeProps): ReactElement {
  const { placesQuery, filteredPlaces, linkedDestination, origin, onShowMap } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const now = useNow();
  const [searchText, setSearchText] = useState('');

  const searchPlaces = useMemo(
    () => createPlaceSearch(sortByDistance(filteredPlaces, origin.position)),
    [filteredPlaces, origin.position],
  );
  const items = useMemo(() => searchPlaces(searchText), [searchPlaces, searchText]);
  const sections = useMemo(() => [{ items }], [items]);
  const isFiltered = placesQuery.data !== undefined && items.length < placesQuery.data.length;
  useResultAnnouncement(isFiltered ? items.length : undefined);

  const header = (
    <>
      {linkedDestination && (
        <Card style={styles.linkedCard}>
          <DestinationHeader destination={linkedDestination} origin={origin.position} />
          <DestinationActions destination={linkedDestination} />
        </Card>
      )}
      <SearchField label={t('map.search')} value={searchText} onChangeText={setSearchText} />
      <LayerControls />
      {items.length > 0 && <SortingCaption origin={origin} />}
    </>
  );
  const openShareForm = (): void => navigation.navigate('SharePlace');
  const emptyState = isFiltered ? (
    <NoMatchesState
      onClearFilters={() => {
        setSearchText('');
        resetFilter();
      }}
    />
  ) : (
    <EmptyState
      artwork={{ icon: 'map', palette: 'green' }}
      title={t('map.emptyTitle')}
      message={t('map.emptyMessage')}
      action={{ title: t('sharedPlaces.shareTitle'), onPress: openShareForm }}
    />
  );

  return (
    <Screen
      title={t('map.listTitle')}
      isScrollable={false}
      actions={
        <>
          <IconButton icon="add" label={t('sharedPlaces.shareTitle')} onPress={openShareForm} />
          {isMapAvailable() && isLargeText && (
            <IconButton icon="map-outline" label={t('map.showMap')} onPress={onShowMap} />
          )}
          {isMapAvailable() && !isLargeText && (
            <Chip
              icon="map-outline"
              title={t('map.map')}
              label={t('map.showMap')}
              onPress={onShowMap}
            />
          )}
        </>
      }
    >
      <QueryBoundary query={placesQuery}>
        {() => (
          <GroupedList
            sections={sections}
            getKey={getPlaceKey}
            header={header}
            emptyState={emptyState}
            onRefresh={placesQuery.refetch}
            renderRow={(place) => (
              <PlaceRow
                place={place}
                origin={origin.position}
                now={now}
                onPress={() => navigation.navigate('PlaceDetail', { id: place.id })}
              />
            )}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  linkedCard: { gap: SPACING.md },
  caption: {
    minHeight: SPACING.xxl,
    marginVertical: -SPACING.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
