import { type ReactElement, useMemo } from 'react';

import type { PlaceRead } from '../../api/generated';
import { MapCanvas } from '../../components/map/MapCanvas';
import type { MapMarker } from '../../platform/map';
import type { Position } from '../../utils/distance';
import { type Cluster, createClusterIndex, expandCluster, getVisibleFeatures } from './clustering';
import {
  createClusterMarker,
  createPlaceMarker,
  createSelectionMarker,
  createUserMarker,
} from './markers';
import type { Destination, Selection } from './selection';
import type { MapCamera } from './useMapCamera';

type ClusteredMapProps = {
  places: PlaceRead[];
  camera: MapCamera;
  selectedDestination?: Destination;
  userPosition?: Position;
  onSelect: (selection: Selection | null) => void;
};

export function ClusteredMap(props: ClusteredMapProps): ReactElement {
  const { places, camera, selectedDestination, userPosition, onSelect } = props;
  const { visibleRegion, mapWidth } = camera;
  const index = useMemo(() => createClusterIndex(places), [places]);

  function selectPlaces(selectedPlaces: PlaceRead[], position: Position): void {
    onSelect({ placeIds: selectedPlaces.map((place) => place.id) });
    camera.showAboveSheet(position);
  }

  function openCluster(cluster: Cluster): void {
    const expansion = expandCluster(index, cluster, visibleRegion, mapWidth);
    if ('items' in expansion) return selectPlaces(expansion.items, cluster.position);
    onSelect(null);
    camera.centerOn(cluster.position, expansion.zoom);
  }

  const markers: MapMarker[] = getVisibleFeatures(index, visibleRegion, mapWidth).map((feature) =>
    feature.kind === 'cluster'
      ? createClusterMarker(feature, () => openCluster(feature))
      : createPlaceMarker(feature.item, () => selectPlaces([feature.item], feature.item)),
  );
  if (userPosition) markers.push(createUserMarker(userPosition));
  if (selectedDestination) markers.push(createSelectionMarker(selectedDestination));

  return (
    <MapCanvas
      isInteractive
      targetRegion={camera.targetRegion}
      markers={markers}
      onRegionChange={camera.setVisibleRegion}
      onPress={() => onSelect(null)}
    />
  );
}
