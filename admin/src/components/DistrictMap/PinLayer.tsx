import { Menu } from '@mantine/core';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { IoLocation } from 'react-icons/io5';
import { useMap } from 'react-leaflet';
import Supercluster from 'supercluster';

import classes from './DistrictMap.module.css';
import type { MapPin } from './mapPin';
import { OverlayMarker } from './OverlayMarker';
import { useViewport } from './useViewport';

/** Pins that still overlap at this zoom stay a cluster, which opens as a menu. */
const MAX_CLUSTER_ZOOM = 18;
const MAX_MENU_ITEM_COUNT = 50;

type PinIndex = Supercluster<MapPin, Record<never, never>>;
type SelectPin = (pinId: string) => void;

function createPinIndex(pins: MapPin[]): PinIndex {
  const index: PinIndex = new Supercluster({ extent: 256, radius: 48, maxZoom: MAX_CLUSTER_ZOOM });
  return index.load(
    pins.map((pin) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
      properties: pin,
    })),
  );
}

type PinProps = { pin: MapPin; isSelected?: boolean; onSelect?: SelectPin };

function Pin({ pin, isSelected = false, onSelect }: PinProps): ReactElement {
  const Icon = pin.icon ?? IoLocation;
  const sharedProps = {
    className: classes.pin,
    title: pin.label,
    'aria-label': pin.label,
    style: { background: `var(--mantine-color-${pin.tone ?? 'green'}-filled)` },
    'data-selected': isSelected || undefined,
    children: <Icon aria-hidden />,
  };

  return (
    <OverlayMarker position={pin} zIndexOffset={isSelected ? 1000 : 0}>
      {onSelect ? (
        <button type="button" onClick={() => onSelect(pin.id)} {...sharedProps} />
      ) : (
        <span role="img" {...sharedProps} />
      )}
    </OverlayMarker>
  );
}

type ClusterProps = {
  index: PinIndex;
  coordinates: number[];
  clusterId: number;
  pinCount: number;
  onSelect?: SelectPin;
};

function Cluster({
  index,
  coordinates,
  clusterId,
  pinCount,
  onSelect,
}: ClusterProps): ReactElement {
  const { t } = useTranslation('map');
  const map = useMap();
  const [lng, lat] = coordinates as [number, number];
  const expansionZoom = index.getClusterExpansionZoom(clusterId);
  const buttonProps = {
    className: classes.cluster,
    'aria-label': t('cluster', { count: pinCount }),
    children: pinCount,
  };

  return (
    <OverlayMarker position={{ lat, lng }}>
      {expansionZoom <= MAX_CLUSTER_ZOOM ? (
        <button
          type="button"
          onClick={() => map.setView([lat, lng], expansionZoom)}
          {...buttonProps}
        />
      ) : (
        // Inside the marker, the menu would be clipped by the map and receive no clicks.
        <Menu withinPortal>
          <Menu.Target>
            <button type="button" {...buttonProps} />
          </Menu.Target>
          <Menu.Dropdown className={classes.menu}>
            {index.getLeaves(clusterId, MAX_MENU_ITEM_COUNT).map(({ properties: pin }) => (
              <Menu.Item key={pin.id} onClick={() => onSelect?.(pin.id)}>
                {pin.label}
              </Menu.Item>
            ))}
          </Menu.Dropdown>
        </Menu>
      )}
    </OverlayMarker>
  );
}

type PinLayerProps = { pins: MapPin[]; selectedPin?: MapPin; onSelect?: SelectPin };

export function PinLayer({ pins, selectedPin, onSelect }: PinLayerProps): ReactElement {
  const { zoom, bounds } = useViewport();
  const index = useMemo(() => createPinIndex(pins), [pins]);
  const features = index.getClusters(
    [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
    Math.min(zoom, MAX_CLUSTER_ZOOM),
  );

  return (
    <>
      {features.map(({ properties, geometry }) =>
        'cluster_id' in properties ? (
          <Cluster
            key={properties.cluster_id}
            index={index}
            coordinates={geometry.coordinates}
            clusterId={properties.cluster_id}
            pinCount={properties.point_count}
            onSelect={onSelect}
          />
        ) : (
          properties.id !== selectedPin?.id && (
            <Pin key={properties.id} pin={properties} onSelect={onSelect} />
          )
        ),
      )}
      {selectedPin && <Pin pin={selectedPin} isSelected />}
    </>
  );
}
