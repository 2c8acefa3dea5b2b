import type { Position } from './distance';

/** The visible area: its centre, and its height and width in degrees. */
export type MapRegion = Position & { latDelta: number; lngDelta: number };

/** At zoom 0 the world is this many points wide; each zoom level doubles it. */
export const TILE_SIZE = 256;
export const DISTRICT_ZOOM = 16;
export const STREET_ZOOM = 17;

/** Returns a square region that fills a map `mapWidth` points wide at `zoom`. */
export function createRegion({ lat, lng }: Position, zoom: number, mapWidth: number): MapRegion {
  const lngDelta = (360 * mapWidth) / (TILE_SIZE * 2 ** zoom);
  return { lat, lng, latDelta: lngDelta * Math.cos((lat * Math.PI) / 180), lngDelta };
}

export function getRegionZoom(region: MapRegion, mapWidth: number): number {
  return Math.log2((360 * mapWidth) / (TILE_SIZE * region.lngDelta));
}
