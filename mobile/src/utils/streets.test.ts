import fc from 'fast-check';

import type { StreetRead } from '../api/generated';
import { getDistanceMeters, getSegmentDistanceMeters, type LngLat } from './distance';
import { findNearestStreet, findStreetInAddress } from './streets';

function createStreet(name: string, geometry: StreetRead['geometry'] = null): StreetRead {
  return { id: name, name, geometry };
}

const WEST_END: LngLat = [14.35, 50.08];
const EAST_END: LngLat = [14.36, 50.08];
const LINE_STREET = createStreet('Lipová', {
  type: 'MultiLineString',
  coordinates: [[WEST_END, EAST_END]],
});
const POINT_STREET = createStreet('Úzká', { type: 'MultiPoint', coordinates: [[14.355, 50.082]] });

describe('getDistanceMeters', () => {
  it('gives 184 km from Prague to Brno', () => {
    const distance = getDistanceMeters(
      { lat: 50.0755, lng: 14.4378 },
      { lat: 49.1951, lng: 16.6068 },
    );

    expect(distance / 1000).toBeCloseTo(184.3, 0);
  });
});

describe('getSegmentDistanceMeters', () => {
  it('never exceeds the distance to either end', () => {
    const lat = fc.double({ min: 50, max: 50.1, noNaN: true });
    const lng = fc.double({ min: 14.3, max: 14.4, noNaN: true });
    const vertex = fc.tuple(lng, lat);
    const property = fc.property(fc.record({ lat, lng }), vertex, vertex, (from, start, end) => {
      const endDistances = [start, end].map(([lng, lat]) => getDistanceMeters(from, { lat, lng }));

      expect(getSegmentDistanceMeters(from, start, end)).toBeLessThan(
        Math.min(...endDistances) + 0.01,
      );
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('findNearestStreet', () => {
  const streets = [createStreet('Polní'), LINE_STREET, POINT_STREET];

  it.each([
    ['between the vertices of a line', 50.0805, 'Lipová'],
    ['near an address point', 50.0815, 'Úzká'],
    ['289 m away', 50.0774, 'Lipová'],
    ['311 m away', 50.0772, undefined],
  ])('resolves a position %s', (_description, lat, expectedName) => {
    expect(findNearestStreet(streets, { lat, lng: 14.355 })?.name).toBe(expectedName);
  });
});

describe('findStreetInAddress', () => {
  const streets = ['Bělohorská', 'Míru', 'náměstí Míru', 'Lipová', 'Lípová'].map((name) =>
    createStreet(name),
  );

  it.each([
    ['belohorska 12', 'Bělohorská'],
    ['Nám. Míru 14, by the bench', 'náměstí Míru'],
    ['lípová 3', 'Lípová'],
    ['Podbělohorská 1', undefined],
  ])('resolves %s to %s', (address, expectedName) => {
    expect(findStreetInAddress(streets, address)?.name).toBe(expectedName);
  });
});
