import i18next from 'i18next';

import type { PlaceRead } from '../../api/generated';
import { buildSearchIndex, queryIndex, type SearchIndex } from '../../utils/searchIndex';
import { formatPlaceWaste } from './placeText';

export function indexPlaces(places: PlaceRead[]): SearchIndex<PlaceRead> {
  // One translation for each type and waste combination, rather than several for each place.
  const termsByKey = new Map<string, string>();
  return buildSearchIndex(places, (place) => {
    const key = `${place.type}:${place.wasteTypes.join()}:${place.wasteDescription}`;
    const terms =
      termsByKey.get(key) ?? `${i18next.t(`map.types.${place.type}`)} ${formatPlaceWaste(place)}`;
    termsByKey.set(key, terms);
    return [place.name, place.address, terms];
  });
}

/** Returns a search by name, address, type and waste, which keeps the order of `places`. */
export function createPlaceSearch(places: PlaceRead[]): (query: string) => PlaceRead[] {
  // Built on the first search: most visits to a list never need it.
  let index: SearchIndex<PlaceRead> | undefined;
  return (query) => {
    if (query.trim() === '') return places;
    index ??= indexPlaces(places);
    const matches = new Set(queryIndex(index, query));
    return places.filter((place) => matches.has(place));
  };
}
