import fc from 'fast-check';

import { createRegion } from '../../utils/mapRegion';
import {
  type Cluster,
  createClusterIndex,
  expandCluster,
  getVisibleFeatures,
  MAX_FEATURE_COUNT,
} from './clustering';

const CENTER = { lat: 50.08, lng: 14.35 };
const PHONE_WIDTH = 390;

/** 5,000 positions, about 30 m apart. */
const GRID = Array.from({ length: 5000 }, (_, index) => ({
  lat: CENTER.lat + (Math.floor(index / 70) - 35) * 0.00027,
  lng: CENTER.lng + ((index % 70) - 35) * 0.00042,
}));
const gridIndex = createClusterIndex(GRID);

function createPortraitRegion(center: typeof CENTER, zoom: number, mapWidth = PHONE_WIDTH) {
  const region = createRegion(center, zoom, mapWidth);
  return { ...region, latDelta: region.latDelta * 2.2 };
}

test('5,000 places stay within the feature limit at any zoom, position and map width', () => {
  fc.assert(
    fc.property(
      fc.double({ min: 0, max: 21, noNaN: true }),
      fc.constantFrom(...GRID),
      fc.integer({ min: 320, max: 1400 }),
      (zoom, center, mapWidth) => {
        const region = createPortraitRegion(center, zoom, mapWidth);

        const features = getVisibleFeatures(gridIndex, region, mapWidth);

        expect(features.length).toBeLessThanOrEqual(MAX_FEATURE_COUNT);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test('clusters account for every place when the whole district is visible', () => {
  const features = getVisibleFeatures(gridIndex, createPortraitRegion(CENTER, 13), PHONE_WIDTH);

  const itemCount = features.reduce(
    (sum, feature) => sum + (feature.kind === 'cluster' ? feature.itemCount : 1),
    0,
  );

  expect(itemCount).toBe(GRID.length);
});

test('a place outside the region has no feature', () => {
  const index = createClusterIndex([CENTER, { lat: 50.2, lng: 14.35 }]);

  const features = getVisibleFeatures(index, createPortraitRegion(CENTER, 16), PHONE_WIDTH);

  expect(features).toEqual([{ kind: 'item', item: CENTER }]);
});

test('the expansion zoom of a cluster shows its places separately', () => {
  const index = createClusterIndex([CENTER, { ...CENTER, lng: CENTER.lng + 0.001 }]);
  const region = createPortraitRegion(CENTER, 13);
  const [cluster] = getVisibleFeatures(index, region, PHONE_WIDTH) as [Cluster];

  const { zoom } = expandCluster(index, cluster, region, PHONE_WIDTH) as { zoom: number };

  const features = getVisibleFeatures(
    index,
    createPortraitRegion(cluster.position, zoom),
    PHONE_WIDTH,
  );
  expect(features.map((feature) => feature.kind)).toEqual(['item', 'item']);
});

test.each([12, 21])('places at one coordinate expand to a list at zoom %d', (zoom) => {
  const items = ['Clinic', 'Dentist', 'Pharmacy'].map((name) => ({ name, ...CENTER }));
  const index = createClusterIndex(items);
  const region = createPortraitRegion(CENTER, zoom);
  const [cluster] = getVisibleFeatures(index, region, PHONE_WIDTH) as [Cluster];

  const expansion = expandCluster(index, cluster, region, PHONE_WIDTH);

  expect(expansion).toEqual({ items: expect.arrayContaining(items) });
});
