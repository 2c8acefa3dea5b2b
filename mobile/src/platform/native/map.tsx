import Constants from 'expo-constants';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type MapStyleElement, Marker, type Region } from 'react-native-maps';

import type { MapRegion } from '../../utils/mapRegion';
import type { MapAdapter, MapPalette, MapViewProps } from '../map';

const ANIMATION_DURATION_MS = 350;
/** Apple Maps can report a marker's tap to the map too, after its double-tap timeout. */
const DUPLICATE_PRESS_INTERVAL_MS = 600;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toNativeRegion({ lat, lng, latDelta, lngDelta }: MapRegion): Region {
  return { latitude: lat, longitude: lng, latitudeDelta: latDelta, longitudeDelta: lngDelta };
}

function fromNativeRegion(region: Region): MapRegion {
  return {
    lat: region.latitude,
    lng: region.longitude,
    latDelta: region.latitudeDelta,
    // Google Maps gives a negative width for a region across the antimeridian.
    lngDelta: region.longitudeDelta < 0 ? region.longitudeDelta + 360 : region.longitudeDelta,
  };
}

/** Google Maps takes this style. Apple Maps ignores it and follows `userInterfaceStyle`. */
function createGoogleMapStyle(palette: MapPalette): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: palette.land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: palette.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: palette.land }] },
    { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: palette.park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: palette.road }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: palette.water }] },
  ];
}

function NativeMapView({
  targetRegion,
  markers,
  palette,
  colorScheme,
  isInteractive,
  isAnimated,
  onRegionChange,
  onPress,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const markerPressTimeRef = useRef(0);
  const [initialRegion] = useState(targetRegion);
  // Android drops a move that is requested before the map is ready.
  const [isReady, setIsReady] = useState(false);

  const moveToRegion = useEffectEvent((region: MapRegion) => {
    const duration = isAnimated ? ANIMATION_DURATION_MS : 0;
    mapRef.current?.animateToRegion(toNativeRegion(region), duration);
  });

  useEffect(() => {
    if (isReady && targetRegion !== initialRegion) moveToRegion(targetRegion);
  }, [isReady, targetRegion, initialRegion]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={toNativeRegion(initialRegion)}
      customMapStyle={createGoogleMapStyle(palette)}
      userInterfaceStyle={colorScheme}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      // A region describes only an upright, flat map.
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(region) => onRegionChange?.(fromNativeRegion(region))}
      onPress={({ nativeEvent: { coordinate } }) => {
        if (Date.now() - markerPressTimeRef.current < DUPLICATE_PRESS_INTERVAL_MS) return;
        onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
      }}
    >
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          coordinate={{ latitude: marker.position.lat, longitude: marker.position.lng }}
          anchor={CENTER_ANCHOR}
          zIndex={marker.zIndex}
          accessibilityLabel={marker.label}
          onPress={() => {
            markerPressTimeRef.current = Date.now();
            marker.onPress?.();
          }}
        >
          {marker.content}
        </Marker>
      ))}
    </MapView>
  );
}

export function createNativeMap(): MapAdapter {
  return {
    // The Google Maps SDK crashes the app without a key. iOS uses Apple Maps, which needs none.
    isAvailable: Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true,
    MapView: NativeMapView,
  };
}
