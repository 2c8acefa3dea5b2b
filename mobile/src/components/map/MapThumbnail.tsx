import { type ComponentProps, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Position } from '../../utils/distance';
import { createRegion, STREET_ZOOM } from '../../utils/mapRegion';
import { isMapAvailable, MapCanvas } from './MapCanvas';
import { IconPin } from './MapPins';

const THUMBNAIL_HEIGHT = 96;

type MapThumbnailProps = ComponentProps<typeof IconPin> & { position: Position };

/** A still map around one pin. It is decoration: the text beside it names the position. */
export function MapThumbnail({ position, ...pinProps }: MapThumbnailProps): ReactElement | null {
  const { lat, lng } = position;
  const region = useMemo(
    () => createRegion({ lat, lng }, STREET_ZOOM - 1, THUMBNAIL_HEIGHT),
    [lat, lng],
  );
  if (!isMapAvailable()) return null;

  return (
    <View aria-hidden style={styles.thumbnail}>
      <MapCanvas targetRegion={region} markers={[]} isInteractive={false} />
      <IconPin {...pinProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    height: THUMBNAIL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
