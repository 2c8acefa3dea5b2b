import type { PlaceRead } from '../../api/generated';
import { PLACE_APPEARANCES } from '../../components/places/placeAppearance';
import type { Position } from '../../utils/distance';

export type Venue = Position & { name: string };
export type Destination = PlaceRead | Venue;

/** What the map's sheet shows. Several places are listed, and one is described. */
export type Selection = { venue: Venue } | { placeIds: string[] };

export function isPlace(destination: Destination): destination is PlaceRead {
  return 'type' in destination;
}

export function getAppearance(destination: Destination): (typeof PLACE_APPEARANCES)['sport'] {
  return isPlace(destination)
    ? PLACE_APPEARANCES[destination.type]
    : { icon: 'calendar', tone: 'tertiary' };
}

/** Omits a place that has ended or been deleted since it was selected. */
export function resolveSelection(selection: Selection | null, places: PlaceRead[]): Destination[] {
  if (!selection) return [];
  if ('venue' in selection) return [selection.venue];
  const placeIds = new Set(selection.placeIds);
  return places.filter((place) => placeIds.has(place.id));
}
