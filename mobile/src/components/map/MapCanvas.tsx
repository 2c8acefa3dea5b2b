import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { getPlatformAdapters } from '../../platform';
import type { MapPalette, MapViewProps } from '../../platform/map';
import { useTheme } from '../../theme';

const PALETTES: Record<MapViewProps['colorScheme'], MapPalette> = {
  light: { land: '#E8EBE3', road: '#FFFFFF', park: '#CBE4C6', water: '#BBD7EE', label: '#525B55' },
  dark: { land: '#1C2120', road: '#363D39', park: '#213828', water: '#1C2D41', label: '#A9B2AC' },
};

type MapCanvasProps = Omit<MapViewProps, 'palette' | 'colorScheme' | 'isAnimated'>;

export function isMapAvailable(): boolean {
  return getPlatformAdapters().map.isAvailable;
}

/** The device's map in the app's theme. It fills its parent; check `isMapAvailable` first. */
export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { MapView } = getPlatformAdapters().map;
  const { isDark, isHighContrast } = useTheme();
  const colorScheme = isDark ? 'dark' : 'light';
  const isAnimated = !useReducedMotion();

  return (
    <MapView
      // Google Maps reads the colour scheme, and draws the markers' bitmaps, only once.
      key={`${colorScheme}:${isHighContrast}`}
      palette={PALETTES[colorScheme]}
      colorScheme={colorScheme}
      isAnimated={isAnimated}
      {...props}
    />
  );
}
