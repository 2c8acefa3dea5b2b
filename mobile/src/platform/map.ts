import type { ComponentType, ReactElement } from 'react';

import type { Position } from '../utils/distance';
import type { MapRegion } from '../utils/mapRegion';

export type MapMarker = {
  /** Android draws `content` to a bitmap, so a marker that looks different needs another `id`. */
  id: string;
  position: Position;
  label: string;
  /** Centred on `position`. */
  content: ReactElement;
  zIndex?: number;
  onPress?: () => void;
};

export type MapPalette = { land: string; road: string; park: string; water: string; label: string };

export type MapViewProps = {
  /** The map starts here, and moves here whenever a new object is passed. */
  targetRegion: MapRegion;
  markers: MapMarker[];
  palette: MapPalette;
  colorScheme: 'light' | 'dark';
  isInteractive: boolean;
  isAnimated: boolean;
  /** Called when a move ends, whether a gesture or `targetRegion` caused it. */
  onRegionChange?: (region: MapRegion) => void;
  /** Called for a press outside all markers. */
  onPress?: (position: Position) => void;
};

export type MapAdapter = {
  /** False in an Android build without a Google Maps key, where `MapView` must not be rendered. */
  isAvailable: boolean;
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
};
