import type { SharedPlaceForm, StreetRead } from '../../api/generated';
import type { PickedLocation } from '../../components/LocationPicker';
import { findNearestStreet, findStreetInAddress, getStreetPosition } from '../../utils/streets';

export type LocationFields = Pick<SharedPlaceForm, 'lat' | 'lng' | 'address' | 'isApproximate'>;

/** A pin needs a position, so a typed address is placed on its street, or not at all. */
export function resolveLocationFields(
  { position, address }: PickedLocation,
  streets: StreetRead[],
): LocationFields | undefined {
  if (position) {
    const nearestStreet = findNearestStreet(streets, position);
    return { ...position, address: nearestStreet?.name, isApproximate: false };
  }
  const street = findStreetInAddress(streets, address ?? '');
  const streetPosition = street && getStreetPosition(street);
  return streetPosition && { ...streetPosition, address, isApproximate: true };
}
