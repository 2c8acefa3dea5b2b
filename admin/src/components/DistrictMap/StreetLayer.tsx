import type { LatLngTuple } from 'leaflet';
import { type ReactElement, useMemo } from 'react';
import { Polyline } from 'react-leaflet';

import type { StreetRead } from '../../api/generated';
import classes from './DistrictMap.module.css';
import { OverlayMarker } from './OverlayMarker';
import { useViewport } from './useViewport';

const MIN_LABEL_ZOOM = 16;
const MAX_LABEL_COUNT = 60;

/** An address point becomes a line of zero length, which a round line cap draws as a dot. */
export function getStreetLines({ geometry }: Pick<StreetRead, 'geometry'>): LatLngTuple[][] {
  if (!geometry) return [];
  const lines =
    geometry.type === 'MultiPoint'
      ? geometry.coordinates.map((point) => [point, point])
      : geometry.coordinates;
  return lines.map((line) => line.map(([lng, lat]) => [lat, lng]));
}

function StreetLabels({ streets }: { streets: StreetRead[] }): ReactElement[] {
  const { zoom, bounds } = useViewport();
  if (zoom < MIN_LABEL_ZOOM) return [];

  const labels = streets.flatMap((street) => {
    const visiblePoints = getStreetLines(street)
      .flat()
      .filter((point) => bounds.contains(point));
    const middlePoint = visiblePoints[Math.floor(visiblePoints.length / 2)];
    return middlePoint ? [{ street, position: { lat: middlePoint[0], lng: middlePoint[1] } }] : [];
  });
  return labels.slice(0, MAX_LABEL_COUNT).map(({ street, position }) => (
    <OverlayMarker key={street.id} position={position} zIndexOffset={-1000}>
      <span className={classes.streetName} aria-hidden>
        {street.name}
      </span>
    </OverlayMarker>
  ));
}

/** The district's own streets, for an office that has no tile server. */
export function StreetLayer({ streets }: { streets: StreetRead[] }): ReactElement {
  const { zoom } = useViewport();
  const lines = useMemo(() => streets.flatMap(getStreetLines), [streets]);
  const weight = Math.max(1.5, 11 * 1.6 ** (zoom - 16));

  return (
    <>
      <Polyline
        positions={lines}
        className={classes.street}
        interactive={false}
        pathOptions={{ weight }}
      />
      <StreetLabels streets={streets} />
    </>
  );
}
