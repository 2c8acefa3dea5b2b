import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo, useState } from 'react';

import type { PlaceRead, PlaceType } from '../../api/generated';
import { useActivePlaces } from '../../api/placeQueries';
import { useIsScreenReaderEnabled } from '../../components/hooks/accessibility';
import { useOrigin } from '../../components/hooks/useOrigin';
import { isMapAvailable } from '../../components/map/MapCanvas';
import { PLACE_TYPES } from '../../components/places/placeAppearance';
import { useDistrictStore } from '../../storage/districtStore';
import { STREET_ZOOM } from '../../utils/mapRegion';
import { setLayers, useFilterStore } from './filterStore';
import { ListMode } from './ListMode';
import { MapMode } from './MapMode';
import { filterPlaces } from './placeFilters';
import { resolveSelection, type Selection, type Venue } from './selection';
import { useMapCamera } from './useMapCamera';

/** Wide enough for a layer of a few scattered places. */
const LAYER_OVERVIEW_ZOOM = 14;
const NO_PLACES: PlaceRead[] = [];

/** A link from another screen: a venue or a place to show, or the only layer to show. */
type MapParams = { venue?: Venue; placeId?: string; layer?: PlaceType };

function getLinkedSelection({ venue, placeId }: MapParams = {}): Selection | null {
  if (venue) return { venue };
  return placeId ? { placeIds: [placeId] } : null;
}

export function MapScreen({ route }: StaticScreenProps<MapParams | undefined>): ReactElement {
  const { params } = route;
  const placesQuery = useActivePlaces();
  const places = placesQuery.data ?? NO_PLACES;
  const filter = useFilterStore();
  const filteredPlaces = useMemo(() => filterPlaces(places, filter), [places, filter]);
  const origin = useOrigin();
  const district = useDistrictStore();
  const camera = useMapCamera(origin.source === 'user' ? origin.position : district);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const [chosenMode, setChosenMode] = useState<'map' | 'list'>();
  const [selection, setSelection] = useState<Selection | null>(null);
  const [appliedParams, setAppliedParams] = useState<MapParams>();

  // Each link brings a new `params` object. One with a `placeId` waits here for the places.
  const linkedSelection = params === appliedParams ? null : getLinkedSelection(params);
  const [linkedDestination] = resolveSelection(linkedSelection, places);
  if (linkedDestination) {
    setAppliedParams(params);
    setSelection(linkedSelection);
    setChosenMode(params?.placeId ? 'map' : undefined);
    camera.showAboveSheet(linkedDestination, STREET_ZOOM);
  } else if (params !== appliedParams && params?.layer) {
    setAppliedParams(params);
    setSelection(null);
    camera.centerOn(district, LAYER_OVERVIEW_ZOOM);
  }

  useEffect(() => {
    if (params?.layer && PLACE_TYPES.includes(params.layer)) setLayers([params.layer]);
  }, [params]);

  const destinations = useMemo(() => resolveSelection(selection, places), [selection, places]);
  const mode = chosenMode ?? (isScreenReaderEnabled ? 'list' : 'map');
  const sharedProps = { placesQuery, filteredPlaces, origin };

  if (mode === 'list' || !isMapAvailable()) {
    return (
      <ListMode
        {...sharedProps}
        linkedDestination={destinations[0]}
        onShowMap={() => setChosenMode('map')}
      />
    );
  }
  return (
    <MapMode
      {...sharedProps}
      camera={camera}
      destinations={destinations}
      onSelect={setSelection}
      onShowList={() => {
        setSelection(null);
        setChosenMode('list');
        // The map unmounts, and later starts again from its target.
        camera.centerOn(camera.visibleRegion);
      }}
    />
  );
}
