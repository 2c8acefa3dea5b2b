import type { Position } from '../../../../mobile/src/utils/distance';
import type { MapRegion } from '../../../../mobile/src/utils/mapRegion';

export type Size = { width: number; height: number };
export type Point = { x: number; y: number };
/** An equirectangular projection, which is accurate enough for one district. */
export type Camera = Position & { pixelsPerLngDegree: number };

function getPixelsPerLatDegree(camera: Camera): number {
  return camera.pixelsPerLngDegree / Math.cos((camera.lat * Math.PI) / 180);
}

/** Fits a square region, as `createRegion` makes them, into the map's shorter side. */
export function createCamera({ lat, lng, lngDelta }: MapRegion, size: Size): Camera {
  return { lat, lng, pixelsPerLngDegree: Math.min(size.width, size.height) / lngDelta };
}

export function getCameraRegion(camera: Camera, size: Size): MapRegion {
  return {
    lat: camera.lat,
    lng: camera.lng,
    latDelta: size.height / getPixelsPerLatDegree(camera),
    lngDelta: size.width / camera.pixelsPerLngDegree,
  };
}

export function projectPosition(camera: Camera, size: Size, { lat, lng }: Position): Point {
  return {
    x: size.width / 2 + (lng - camera.lng) * camera.pixelsPerLngDegree,
    y: size.height / 2 - (lat - camera.lat) * getPixelsPerLatDegree(camera),
  };
}

/** Returns the position that lies `offset` pixels from the centre of the map. */
export function getOffsetPosition(camera: Camera, offset: Point): Position {
  return {
    lat: camera.lat - offset.y / getPixelsPerLatDegree(camera),
    lng: camera.lng + offset.x / camera.pixelsPerLngDegree,
  };
}
