import { describe, expect, it } from 'vitest';

import { appendPosition, type Geometry, type LngLat, removeLastPosition } from './geometryEdits';

const WEST: LngLat = [14.35, 50.08];
const EAST: LngLat = [14.36, 50.08];
const NORTH: LngLat = [14.355, 50.09];
const LINE: Geometry = { type: 'MultiLineString', coordinates: [[WEST, EAST]] };
const POINTS: Geometry = { type: 'MultiPoint', coordinates: [WEST] };

describe('appendPosition', () => {
  it('makes one line of the first two positions', () => {
    expect(appendPosition(appendPosition(null, WEST, false), EAST, false)).toEqual(LINE);
  });

  it('starts a separate line on request', () => {
    expect(appendPosition(LINE, NORTH, true)?.coordinates).toEqual([
      [WEST, EAST],
      [NORTH, NORTH],
    ]);
  });

  it('keeps address points as points', () => {
    expect(appendPosition(POINTS, EAST, false)).toEqual({ ...POINTS, coordinates: [WEST, EAST] });
  });
});

describe('removeLastPosition', () => {
  it.each([
    ['the first position', null, false],
    ['a second position', appendPosition(null, WEST, false), false],
    ['a further position', LINE, false],
    ['a new line', LINE, true],
    ['an address point', POINTS, false],
  ])('undoes %s', (_description, geometry, startsNewLine) => {
    expect(removeLastPosition(appendPosition(geometry, NORTH, startsNewLine))).toEqual(geometry);
  });
});
