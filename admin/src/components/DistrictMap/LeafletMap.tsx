import 'leaflet/dist/leaflet.css';

import { type FitBoundsOptions, latLng, latLngBounds, type LatLngBounds } from 'leaflet';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MapContainer,
  Polyline,
  TileLayer,
  useMap,
  useMapEvents,
  ZoomControl,
} from 'react-leaflet';

import type { BaseMapRead, StreetRead } from '../../api/generated';
import classes from './DistrictMap.module.css';
import type { MapPin, Position } from './mapPin';
import { PinLayer } from './PinLayer';
import { getStreetLines, StreetLayer } from './StreetLayer';

const MAX_ZOOM = 19;
const DISTRICT_VIEW_HEIGHT_METERS = 380;
const FIT_OPTIONS: FitBoundsOptions = { padding: [32, 32], maxZoom: 17, animate: false };
const HIGHLIGHT_STYLE = { color: 'var(--mantine-primary-color-filled)', weight: 7 };

export type MapContentProps = {
  /** Keep the array's identity between renders when it is large: each new one is clustered. */
  pins: MapPin[];
  selectedPinId?: string | null;
  onSelectPin?: (pinId: string) => void;
  /** Called for a click on the map, and with the map's centre for Enter. */
  onPickPosition?: (position: Position) => void;
  /** What the map starts with: all pins (the default), or the district's centre. */
  initialView?: 'pins' | 'district';
  highlightedGeometry?: StreetRead['geometry'];
};

function getInitialBounds(baseMap: BaseMapRead, pins: MapPin[]): LatLngBounds {
  if (pins.length > 0) return latLngBounds(pins);
  if (baseMap.lat !== null && baseMap.lng !== null) {
    return latLng(baseMap.lat, baseMap.lng).toBounds(DISTRICT_VIEW_HEIGHT_METERS);
  }
  const streetPoints = baseMap.streets.flatMap(getStreetLines).flat();
  return streetPoints.length > 0 ? latLngBounds(streetPoints) : latLngBounds([35, -10], [60, 30]);
}

type MapBehaviorProps = Pick<MapContentProps, 'pins' | 'onPickPosition'> & {
  selectedPin?: MapPin;
};

/** Keeps the selection, or else at least one pin, in view; and reports picked positions. */
function MapBehavior({ pins, selectedPin, onPickPosition }: MapBehaviorProps): null {
  const map = useMap();

  const revealPins = useEffectEvent(() => {
    if (selectedPin) {
      map.panInside(selectedPin, FIT_OPTIONS);
    } else if (pins.length > 0 && !pins.some((pin) => map.getBounds().contains(pin))) {
      map.fitBounds(latLngBounds(pins), FIT_OPTIONS);
    }
  });
  useEffect(() => revealPins(), [selectedPin?.lat, selectedPin?.lng, pins.length]);

  useEffect(() => {
    // Leaflet tracks only the window's size, but a side panel resizes the map too.
    const observer = new ResizeObserver(() => map.invalidateSize());
    observer.observe(map.getContainer());
    return () => observer.disconnect();
  }, [map]);

  useMapEvents({
    click: ({ latlng }) => onPickPosition?.(latlng.wrap()),
    keydown: ({ originalEvent }) => {
      const isMapFocused = originalEvent.target === map.getContainer();
      if (isMapFocused && originalEvent.key === 'Enter') onPickPosition?.(map.getCenter().wrap());
    },
  });
  return null;
}

export default function LeafletMap({
  baseMap,
  pins,
  selectedPinId,
  onSelectPin,
  onPickPosition,
  initialView = 'pins',
  highlightedGeometry,
}: MapContentProps & { baseMap: BaseMapRead }): ReactElement {
  const { t } = useTranslation('map');
  const [initialBounds] = useState(() =>
    getInitialBounds(baseMap, initialView === 'pins' ? pins : []),
  );
  const selectedPin = pins.find((pin) => pin.id === selectedPinId);

  return (
    <>
      <MapContainer
        className={classes.map}
        bounds={initialBounds}
        boundsOptions={FIT_OPTIONS}
        maxZoom={MAX_ZOOM}
        zoomSnap={0.5}
        scrollWheelZoom={false}
        zoomControl={false}
        attributionControl={false}
      >
        {baseMap.tileUrl ? (
          <TileLayer url={baseMap.tileUrl} maxZoom={MAX_ZOOM} referrerPolicy="origin" />
        ) : (
          <StreetLayer streets={baseMap.streets} />
        )}
        {highlightedGeometry && (
          <Polyline
            positions={getStreetLines({ geometry: highlightedGeometry })}
            pathOptions={HIGHLIGHT_STYLE}
            interactive={false}
          />
        )}
        <PinLayer pins={pins} selectedPin={selectedPin} onSelect={onSelectPin} />
        <ZoomControl position="topright" zoomInTitle={t('zoomIn')} zoomOutTitle={t('zoomOut')} />
        <MapBehavior pins={pins} selectedPin={selectedPin} onPickPosition={onPickPosition} />
      </MapContainer>
      {/* Leaflet's own attribution control would parse this text as HTML. */}
      {baseMap.tileUrl && baseMap.tileAttribution && (
        <span className={classes.attribution}>{baseMap.tileAttribution}</span>
      )}
    </>
  );
}
