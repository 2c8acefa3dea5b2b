import type { StreetRead } from '../../api/generated';

export type Geometry = StreetRead['geometry'];

/** A GeoJSON position. */
export type LngLat = [number, number];

/** GeoJSON needs two positions for a line, so a line with one vertex repeats it. */
function createLine(vertex: LngLat): LngLat[] {
  return [vertex, vertex];
}

function listVertices(line: LngLat[]): LngLat[] {
  const isSingleVertex = line.length === 2 && String(line[0]) === String(line[1]);
  return isSingleVertex ? line.slice(1) : line;
}

function createLineGeometry(lines: LngLat[][]): Geometry {
  return lines.length > 0 ? { type: 'MultiLineString', coordinates: lines } : null;
}

export function appendPosition(
  geometry: Geometry,
  position: LngLat,
  startsNewLine: boolean,
): Geometry {
  if (geometry?.type === 'MultiPoint') {
    return { ...geometry, coordinates: [...geometry.coordinates, position] };
  }
  const lines = geometry?.coordinates ?? [];
  const lastLine = lines.at(-1);
  if (!lastLine || startsNewLine) return createLineGeometry([...lines, createLine(position)]);
  return createLineGeometry([...lines.slice(0, -1), [...listVertices(lastLine), position]]);
}

export function removeLastPosition(geometry: Geometry): Geometry {
  if (geometry?.type === 'MultiPoint') {
    const coordinates = geometry.coordinates.slice(0, -1);
    return coordinates.length > 0 ? { ...geometry, coordinates } : null;
  }
  const lines = geometry?.coordinates ?? [];
  const vertices = listVertices(lines.at(-1) ?? []).slice(0, -1);
  const [firstVertex] = vertices;
  if (!firstVertex) return createLineGeometry(lines.slice(0, -1));
  const shortenedLine = vertices.length === 1 ? createLine(firstVertex) : vertices;
  return createLineGeometry([...lines.slice(0, -1), shortenedLine]);
}

export function listPositions(geometry: Geometry): LngLat[] {
  if (!geometry) return [];
  return geometry.type === 'MultiPoint'
    ? geometry.coordinates
    : geometry.coordinates.flatMap(listVertices);
}
