export { LocationPicker } from './LocationPicker';
export type { PickedLocation } from './pickedLocation';
