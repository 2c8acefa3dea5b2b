import type { PlaceType, WasteType } from '../../api/generated';
import { PLACE_TYPES } from '../../components/places/placeAppearance';
import { createPersistedStore } from '../../storage/createPersistedStore';
import type { PlaceFilter } from './placeFilters';

const DEFAULT_FILTER: PlaceFilter = { layers: PLACE_TYPES, wasteTypes: [] };

export const useFilterStore = createPersistedStore<PlaceFilter>({
  name: 'mapFilter',
  version: 1,
  initialState: DEFAULT_FILTER,
});

function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

export function toggleLayer(layer: PlaceType): void {
  useFilterStore.setState(({ layers }) => ({ layers: toggleValue(layers, layer) }));
}

export function toggleWasteType(wasteType: WasteType): void {
  useFilterStore.setState(({ wasteTypes }) => ({ wasteTypes: toggleValue(wasteTypes, wasteType) }));
}

export function setLayers(layers: PlaceType[]): void {
  useFilterStore.setState({ layers });
}

export function resetFilter(): void {
  useFilterStore.setState(DEFAULT_FILTER);
}
