import type { LatLngBounds } from 'leaflet';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useMap } from 'react-leaflet';

/** The map's zoom and bounds, updated when a move ends. */
export function useViewport(): { zoom: number; bounds: LatLngBounds } {
  const map = useMap();
  const subscribeToMoves = useCallback(
    (onMove: () => void) => {
      map.on('moveend', onMove);
      return () => map.off('moveend', onMove);
    },
    [map],
  );
  const viewportKey = useSyncExternalStore(subscribeToMoves, () => map.getBounds().toBBoxString());
  return useMemo(
    () => ({ viewportKey, zoom: map.getZoom(), bounds: map.getBounds() }),
    [map, viewportKey],
  );
}
