import type { StreetRead } from '../api/generated';
import { getSegmentDistanceMeters, type LngLat, type Position } from './distance';
import { splitSearchWords } from './searchText';

const NEAREST_STREET_RADIUS_METERS = 300;

const WORDS_BY_ABBREVIATION = new Map([
  ['nam', 'namesti'],
  ['nabr', 'nabrezi'],
  ['sidl', 'sidliste'],
  ['tr', 'trida'],
]);

/** Returns the street's lines. An address point is a line with one vertex. */
function listLines({ geometry }: StreetRead): LngLat[][] {
  if (!geometry) return [];
  return geometry.type === 'MultiPoint'
    ? geometry.coordinates.map((point) => [point])
    : geometry.coordinates;
}

function getStreetDistanceMeters(street: StreetRead, position: Position): number {
  let distance = Infinity;
  for (const line of listLines(street)) {
    line.forEach((vertex, index) => {
      const nextVertex = line[index + 1] ?? vertex;
      distance = Math.min(distance, getSegmentDistanceMeters(position, vertex, nextVertex));
    });
  }
  return distance;
}

/** Returns the nearest street within 300 m of `position`. */
export function findNearestStreet(
  streets: readonly StreetRead[],
  position: Position,
): StreetRead | undefined {
  let nearestStreet: StreetRead | undefined;
  let nearestDistance = NEAREST_STREET_RADIUS_METERS;
  for (const street of streets) {
    const distance = getStreetDistanceMeters(street, position);
    if (distance <= nearestDistance) [nearestStreet, nearestDistance] = [street, distance];
  }
  return nearestStreet;
}

/** Returns the street's middle vertex, or undefined for a street without geometry. */
export function getStreetPosition(street: StreetRead): Position | undefined {
  const vertices = listLines(street).flat();
  const vertex = vertices[Math.floor(vertices.length / 2)];
  return vertex && { lat: vertex[1], lng: vertex[0] };
}

function normalizeStreetName(name: string): string {
  const words = splitSearchWords(name).map((word) => WORDS_BY_ABBREVIATION.get(word) ?? word);
  return ` ${words.join(' ')} `;
}

/** Returns the street that a typed address such as "Nám. Míru 14, by the bench" names. */
export function findStreetInAddress(
  streets: readonly StreetRead[],
  address: string,
): StreetRead | undefined {
  const normalizedAddress = normalizeStreetName(address);
  const matches = streets.filter(({ name }) =>
    normalizedAddress.includes(normalizeStreetName(name)),
  );
  // The longest name is the most specific; diacritics decide between otherwise equal names.
  const composedAddress = address.normalize('NFC').toLowerCase();
  const countDiacriticMatch = ({ name }: StreetRead) =>
    Number(composedAddress.includes(name.toLowerCase()));
  return matches.sort(
    (first, second) =>
      second.name.length - first.name.length ||
      countDiacriticMatch(second) - countDiacriticMatch(first),
  )[0];
}
