import { divIcon, DomEvent } from 'leaflet';
import { type ReactElement, type ReactNode, useState } from 'react';
import { createPortal } from 'react-dom';
import { Marker } from 'react-leaflet';

import classes from './DistrictMap.module.css';
import type { Position } from './mapPin';

type OverlayMarkerProps = { position: Position; zIndexOffset?: number; children: ReactNode };

function createOverlay() {
  const element = document.createElement('div');
  element.className = classes.overlay ?? '';
  DomEvent.disableClickPropagation(element);
  return { element, icon: divIcon({ html: element, className: '', iconSize: [0, 0] }) };
}

/** Centres `children` on `position`. React renders them, so users' text is never parsed as HTML. */
export function OverlayMarker({
  position: { lat, lng },
  zIndexOffset = 0,
  children,
}: OverlayMarkerProps): ReactElement {
  const [{ element, icon }] = useState(createOverlay);

  return (
    <>
      <Marker
        position={[lat, lng]}
        icon={icon}
        interactive={false}
        keyboard={false}
        zIndexOffset={zIndexOffset}
      />
      {createPortal(children, element)}
    </>
  );
}
