import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlaceRead, PlaceType } from '../../api/generated';
import { useActivePlaces } from '../../api/placeQueries';
import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState, NoMatchesState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { useResultAnnouncement } from '../../components/hooks/accessibility';
import { useNow } from '../../components/hooks/useNow';
import { useOrigin } from '../../components/hooks/useOrigin';
import { IconButton } from '../../components/IconButton';
import { createPlaceSearch } from '../../components/places/placeSearch';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useSettingsStore } from '../../storage/settingsStore';
import { formatRelativeDay } from '../../utils/dateFormat';
import { getDistanceMeters } from '../../utils/distance';
import { ContainerRow } from './ContainerRow';
import { groupContainersByDay } from './containerSchedule';

/** About as far as one carries an old armchair. */
const NEARBY_RADIUS_METERS = 500;

function getContainerKey(container: PlaceRead): string {
  return container.id;
}

export function ContainersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const placesQuery = useActivePlaces();
  const origin = useOrigin();
  const now = useNow();
  const savedStreet = useSettingsStore((settings) => settings.savedStreet);
  const [searchText, setSearchText] = useState('');
  const [isNearbyOnly, setIsNearbyOnly] = useState(false);

  const containers = useMemo(
    () => (placesQuery.data ?? []).filter((place) => place.type === 'large_container'),
    [placesQuery.data],
  );
  const searchContainers = useMemo(() => createPlaceSearch(containers), [containers]);
  const matches = searchContainers(searchText).filter(
    (place) => !isNearbyOnly || getDistanceMeters(origin.position, place) <= NEARBY_RADIUS_METERS,
  );
  const sections = groupContainersByDay(matches, now).map(({ day, containers: items }) => ({
    title: formatRelativeDay(day, now, 'long'),
    items,
  }));
  useResultAnnouncement(matches.length < containers.length ? matches.length : undefined);

  function showLayer(layer: PlaceType): void {
    navigation.navigate('Tabs', { screen: 'Map', params: { layer } }, { pop: true });
  }

  function clearFilters(): void {
    setSearchText('');
    setIsNearbyOnly(false);
  }

  const header = containers.length > 0 && (
    <>
      <SearchField label={t('containers.search')} value={searchText} onChangeText={setSearchText} />
      {origin.source !== 'district' && (
        <ChipRow>
          <Chip
            role="checkbox"
            icon={isNearbyOnly ? 'checkmark' : 'location-outline'}
            title={
              origin.source === 'user'
                ? t('containers.nearUser')
                : t('locationPicker.near', { street: savedStreet })
            }
            isSelected={isNearbyOnly}
            onPress={() => setIsNearbyOnly(!isNearbyOnly)}
          />
        </ChipRow>
      )}
    </>
  );
  const emptyState =
    containers.length > 0 ? (
      <NoMatchesState onClearFilters={clearFilters} />
    ) : (
      <EmptyState
        artwork={{ icon: 'cube', palette: 'rust' }}
        title={t('containers.emptyTitle')}
        message={t('containers.emptyMessage')}
        action={{ title: t('containers.showWasteYards'), onPress: () => showLayer('waste_yard') }}
      />
    );

  return (
    <Screen
      title={t('containers.title')}
      isScrollable={false}
      actions={
        <IconButton
          icon="map-outline"
          label={t('map.showOnMap')}
          onPress={() => showLayer('large_container')}
        />
      }
    >
      <QueryBoundary query={placesQuery}>
        {() => (
          <GroupedList
            sections={sections}
            getKey={getContainerKey}
            header={header}
            emptyState={emptyState}
            onRefresh={placesQuery.refetch}
            renderRow={(container) => (
              <ContainerRow container={container} origin={origin.position} now={now} />
            )}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
