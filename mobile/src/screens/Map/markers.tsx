import i18next from 'i18next';

import type { PlaceRead } from '../../api/generated';
import { ClusterPin, IconPin, UserPin } from '../../components/map/MapPins';
import { PLACE_APPEARANCES } from '../../components/places/placeAppearance';
import type { MapMarker } from '../../platform/map';
import type { Position } from '../../utils/distance';
import { joinSpokenParts } from '../../utils/text';
import type { Cluster } from './clustering';
import { type Destination, getAppearance } from './selection';

const Z_INDEXES = { user: 1, feature: 2, selection: 3 };

export function createPlaceMarker(place: PlaceRead, onPress: () => void): MapMarker {
  return {
    id: `place:${place.id}:${place.type}`,
    position: place,
    label: joinSpokenParts(place.name, i18next.t(`map.types.${place.type}`)),
    content: <IconPin {...PLACE_APPEARANCES[place.type]} />,
    zIndex: Z_INDEXES.feature,
    onPress,
  };
}

export function createClusterMarker(cluster: Cluster, onPress: () => void): MapMarker {
  return {
    id: `cluster:${cluster.clusterId}:${cluster.itemCount}`,
    position: cluster.position,
    label: i18next.t('map.placeCount', { count: cluster.itemCount }),
    content: <ClusterPin itemCount={cluster.itemCount} />,
    zIndex: Z_INDEXES.feature,
    onPress,
  };
}

export function createSelectionMarker(destination: Destination): MapMarker {
  const appearance = getAppearance(destination);
  return {
    id: `selection:${appearance.icon}`,
    position: destination,
    label: destination.name,
    content: <IconPin isSelected {...appearance} />,
    zIndex: Z_INDEXES.selection,
  };
}

export function createUserMarker(position: Position): MapMarker {
  return {
    id: 'user',
    position,
    label: i18next.t('map.youAreHere'),
    content: <UserPin />,
    zIndex: Z_INDEXES.user,
  };
}
