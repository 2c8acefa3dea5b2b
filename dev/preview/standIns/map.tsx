import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { MapAdapter, MapViewProps } from '../../../mobile/src/platform/map';

type FakeMap = MapAdapter & {
  /** The props of the map that rendered last. A test moves it by calling `onRegionChange`. */
  props?: MapViewProps;
};

/** A map that renders its markers as a list. */
export function createFakeMap(): FakeMap {
  const map: FakeMap = { isAvailable: true, MapView: MarkerList };

  function MarkerList(props: MapViewProps): ReactElement {
    return (
      <View testID="map" ref={() => void (map.props = props)}>
        {props.markers.map(({ id, label, content, onPress }) => (
          <Pressable key={id} testID="marker" role="button" aria-label={label} onPress={onPress}>
            {content}
          </Pressable>
        ))}
      </View>
    );
  }

  return map;
}
