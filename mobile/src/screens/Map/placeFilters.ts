import type { PlaceRead, PlaceType, WasteType } from '../../api/generated';
import { getDistanceMeters, type Position } from '../../utils/distance';

export type PlaceFilter = { layers: PlaceType[]; wasteTypes: WasteType[] };

/** A collection point must accept every selected waste type; other layers ignore `wasteTypes`. */
export function filterPlaces(places: PlaceRead[], filter: PlaceFilter): PlaceRead[] {
  return places.filter(
    (place) =>
      filter.layers.includes(place.type) &&
      (place.type !== 'collection_point' ||
        filter.wasteTypes.every((wasteType) => place.wasteTypes.includes(wasteType))),
  );
}

export function sortByDistance(places: PlaceRead[], origin: Position): PlaceRead[] {
  return places
    .map((place) => ({ place, distance: getDistanceMeters(origin, place) }))
    .sort((first, second) => first.distance - second.distance)
    .map(({ place }) => place);
}
