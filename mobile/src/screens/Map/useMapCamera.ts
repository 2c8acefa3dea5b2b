import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { getDistanceMeters, type Position } from '../../utils/distance';
import { createRegion, DISTRICT_ZOOM, getRegionZoom, type MapRegion } from '../../utils/mapRegion';

/** How far above the map's centre a selected pin stands, as a share of the map's width. */
const SHEET_CLEARANCE = 0.4;
/** A reported centre this far from the home position means that the user has moved the map. */
const MIN_PAN_METERS = 30;

export type MapCamera = {
  mapWidth: number;
  targetRegion: MapRegion;
  visibleRegion: MapRegion;
  setVisibleRegion: (region: MapRegion) => void;
  /** Without `zoom`, both keep the current one. */
  centerOn: (position: Position, zoom?: number) => void;
  showAboveSheet: (position: Position, zoom?: number) => void;
};

type CameraState = { targetRegion: MapRegion; reportedRegion?: MapRegion; isMoved: boolean };

/** The camera follows `home`, which can arrive late, until the user or a link has moved it. */
export function useMapCamera({ lat, lng }: Position): MapCamera {
  const { width, height } = useWindowDimensions();
  const homeRegion = useMemo(
    () => createRegion({ lat, lng }, DISTRICT_ZOOM, width),
    [lat, lng, width],
  );
  const [state, setState] = useState<CameraState>({ targetRegion: homeRegion, isMoved: false });
  const { targetRegion, reportedRegion, isMoved } = state;
  if (!isMoved && getDistanceMeters(targetRegion, homeRegion) > MIN_PAN_METERS) {
    setState({ targetRegion: homeRegion, isMoved: false });
  }

  // Apple Maps does not report its first region, and no map reports one during a move.
  const visibleRegion = reportedRegion ?? {
    ...targetRegion,
    latDelta: (targetRegion.latDelta * height) / width,
  };
  const currentZoom = getRegionZoom(visibleRegion, width);

  return {
    mapWidth: width,
    targetRegion,
    visibleRegion,
    setVisibleRegion(region) {
      setState((current) => ({
        ...current,
        reportedRegion: region,
        isMoved:
          current.isMoved || getDistanceMeters(region, current.targetRegion) > MIN_PAN_METERS,
      }));
    },
    centerOn(position, zoom = currentZoom) {
      setState({ targetRegion: createRegion(position, zoom, width), isMoved: true });
    },
    showAboveSheet(position, zoom = currentZoom) {
      const region = createRegion(position, zoom, width);
      const shiftedLat = region.lat - region.latDelta * SHEET_CLEARANCE;
      setState({ targetRegion: { ...region, lat: shiftedLat }, isMoved: true });
    },
  };
}
