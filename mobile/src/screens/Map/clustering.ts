import Supercluster from 'supercluster';

import type { Position } from '../../utils/distance';
import { getRegionZoom, type MapRegion, TILE_SIZE } from '../../utils/mapRegion';

/** Leaves room, within 150 markers, for the selection and the user's position. */
export const MAX_FEATURE_COUNT = 148;
/** Items that still overlap at this zoom stay a cluster, which opens as a list. */
const MAX_CLUSTER_ZOOM = 19;
const CLUSTER_RADIUS = 52;
/** The share of the region added on each side, so that a short pan reveals mounted markers. */
const REGION_MARGIN = 0.2;

export type ClusterIndex<Item> = Supercluster<{ item: Item }, Record<never, never>>;
export type Cluster = { kind: 'cluster'; clusterId: number; position: Position; itemCount: number };
export type MapFeature<Item> = Cluster | { kind: 'item'; item: Item };
export type ClusterExpansion<Item> = { zoom: number } | { items: Item[] };

export function createClusterIndex<Item extends Position>(items: Item[]): ClusterIndex<Item> {
  const index: ClusterIndex<Item> = new Supercluster({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_CLUSTER_ZOOM,
  });
  return index.load(
    items.map((item) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [item.lng, item.lat] },
      properties: { item },
    })),
  );
}

function getClusterZoom(region: MapRegion, mapWidth: number): number {
  return Math.min(Math.round(getRegionZoom(region, mapWidth)), MAX_CLUSTER_ZOOM);
}

function getBoundingBox(region: MapRegion): [number, number, number, number] {
  const latRadius = region.latDelta * (0.5 + REGION_MARGIN);
  const lngRadius = region.lngDelta * (0.5 + REGION_MARGIN);
  return [
    region.lng - lngRadius,
    region.lat - latRadius,
    region.lng + lngRadius,
    region.lat + latRadius,
  ];
}

/** Returns at most `MAX_FEATURE_COUNT` features, using coarser clusters rather than omitting any. */
export function getVisibleFeatures<Item>(
  index: ClusterIndex<Item>,
  region: MapRegion,
  mapWidth: number,
): MapFeature<Item>[] {
  const boundingBox = getBoundingBox(region);
  let zoom = getClusterZoom(region, mapWidth);
  let features = index.getClusters(boundingBox, zoom);
  while (features.length > MAX_FEATURE_COUNT && zoom > 0) {
    zoom -= 1;
    features = index.getClusters(boundingBox, zoom);
  }
  return features.map(({ properties, geometry }) => {
    if ('item' in properties) return { kind: 'item', item: properties.item };
    const [lng, lat] = geometry.coordinates as [number, number];
    return {
      kind: 'cluster',
      clusterId: properties.cluster_id,
      position: { lat, lng },
      itemCount: properties.point_count,
    };
  });
}

/** Returns the zoom that splits `cluster`, or its items when zooming in cannot split it. */
export function expandCluster<Item>(
  index: ClusterIndex<Item>,
  { clusterId }: Cluster,
  region: MapRegion,
  mapWidth: number,
): ClusterExpansion<Item> {
  const zoom = Math.max(
    index.getClusterExpansionZoom(clusterId),
    getClusterZoom(region, mapWidth) + 1,
  );
  if (zoom <= MAX_CLUSTER_ZOOM) return { zoom };
  return { items: index.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.item) };
}
