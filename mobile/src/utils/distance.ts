export type Position = { lat: number; lng: number };

/** A GeoJSON position. */
export type LngLat = [number, number];

const METERS_PER_LATITUDE_DEGREE = 111_195;

/** Returns metres east and north of `origin`, in a planar approximation that holds in a city. */
function projectToMeters(origin: Position, lat: number, lng: number): [number, number] {
  const longitudeScale = Math.cos((((origin.lat + lat) / 2) * Math.PI) / 180);
  return [
    (lng - origin.lng) * METERS_PER_LATITUDE_DEGREE * longitudeScale,
    (lat - origin.lat) * METERS_PER_LATITUDE_DEGREE,
  ];
}

export function getDistanceMeters(from: Position, to: Position): number {
  return Math.hypot(...projectToMeters(from, to.lat, to.lng));
}

/** Returns the distance to the nearest point of the segment, which can have zero length. */
export function getSegmentDistanceMeters(from: Position, start: LngLat, end: LngLat): number {
  const [startX, startY] = projectToMeters(from, start[1], start[0]);
  const [endX, endY] = projectToMeters(from, end[1], end[0]);
  const deltaX = endX - startX;
  const deltaY = endY - startY;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const projection = squaredLength === 0 ? 0 : -(startX * deltaX + startY * deltaY) / squaredLength;
  const fraction = Math.min(1, Math.max(0, projection));
  return Math.hypot(startX + fraction * deltaX, startY + fraction * deltaY);
}
