import { type ReactElement, useId } from 'react';

import type { StreetRead } from '../../../../mobile/src/api/generated';
import type { MapPalette } from '../../../../mobile/src/platform/map';
import { type Camera, projectPosition, type Size } from './camera';
import { PARKS, RIVER } from './landscape';

const METERS_PER_LNG_DEGREE = 71_400;
const MAIN_STREET_VERTEX_COUNT = 30;
const MIN_LABEL_PIXELS_PER_METER = 0.7;

type StreetPlanProps = { streets: StreetRead[]; camera: Camera; size: Size; palette: MapPalette };

function getStreetLines({ geometry }: StreetRead): [number, number][][] {
  if (!geometry) return [];
  return geometry.type === 'MultiPoint'
    ? geometry.coordinates.map((point) => [point, point])
    : geometry.coordinates;
}

/** A label on the far side of a closed line would be upside down. */
function isSquare(street: StreetRead): boolean {
  const vertices = getStreetLines(street).flat();
  return String(vertices[0]) === String(vertices.at(-1));
}

export function StreetPlan({ streets, camera, size, palette }: StreetPlanProps): ReactElement {
  const idPrefix = useId();
  const pixelsPerMeter = camera.pixelsPerLngDegree / METERS_PER_LNG_DEGREE;

  function buildPath(line: [number, number][]): string {
    const points = line.map(([lng, lat]) => projectPosition(camera, size, { lat, lng }));
    return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  }

  return (
    <svg {...size} fill="none" strokeLinecap="round" strokeLinejoin="round" aria-hidden>
      <path d={PARKS.map(buildPath).join('')} fill={palette.park} />
      <path d={buildPath(RIVER)} stroke={palette.water} strokeWidth={90 * pixelsPerMeter} />
      {streets.map((street) => {
        const lines = getStreetLines(street);
        const widthMeters = lines.flat().length > MAIN_STREET_VERTEX_COUNT ? 26 : 14;
        return (
          <path
            key={street.id}
            id={idPrefix + street.id}
            d={lines.map(buildPath).join('')}
            stroke={palette.road}
            strokeWidth={Math.max(2, widthMeters * pixelsPerMeter)}
          />
        );
      })}
      {pixelsPerMeter > MIN_LABEL_PIXELS_PER_METER &&
        streets.flatMap((street) =>
          (isSquare(street) ? ['6%'] : ['20%', '45%', '70%']).map((startOffset) => (
            <text
              key={street.id + startOffset}
              fill={palette.label}
              fontFamily="Geologica_400Regular, sans-serif"
              fontSize={10}
              dy={3.5}
            >
              <textPath href={`#${idPrefix}${street.id}`} startOffset={startOffset}>
                {street.name}
              </textPath>
            </text>
          )),
        )}
    </svg>
  );
}
