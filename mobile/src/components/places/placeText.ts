import i18next from 'i18next';

import type { PlaceRead } from '../../api/generated';
import { formatDateTime, formatRelativeDay, formatTime } from '../../utils/dateFormat';
import { getDistanceMeters, type Position } from '../../utils/distance';
import { getDistrictDay } from '../../utils/districtTime';
import { formatDistance } from '../../utils/positionFormat';
import { joinDetails } from '../../utils/text';

/** Returns "14:00–18:00", or null unless the window lies within one day. */
export function formatWindowWithinDay({ validFrom, validTo }: PlaceRead): string | null {
  if (!validFrom || !validTo) return null;
  // A window that ends at midnight belongs to the day before.
  if (getDistrictDay(validFrom) !== getDistrictDay(Date.parse(validTo) - 1)) return null;
  return `${formatTime(validFrom)}–${formatTime(validTo).replace(/^0:00$/, '24:00')}`;
}

/** Returns "Tomorrow, 14:00–18:00", with both dates when the window spans several days. */
export function formatPlaceWindow(place: PlaceRead, now: Date): string | null {
  const { validFrom, validTo } = place;
  if (!validFrom || !validTo) return null;
  const times = formatWindowWithinDay(place);
  return times
    ? `${formatRelativeDay(getDistrictDay(validFrom), now)}, ${times}`
    : `${formatDateTime(validFrom, now)} – ${formatDateTime(validTo, now)}`;
}

/** Returns a container's window, or else the opening hours as the office wrote them. */
export function formatPlaceHours(place: PlaceRead, now: Date): string {
  return joinDetails(formatPlaceWindow(place, now), place.hours);
}

/** Returns "Collection point · Lipová 14 · 120 m". */
export function formatPlaceSummary(place: PlaceRead, origin: Position): string {
  return joinDetails(formatPlaceKind(place), formatDistance(getDistanceMeters(origin, place)));
}

/** Returns the place's type, and its address unless that is also its name. */
export function formatPlaceKind(place: PlaceRead): string {
  return joinDetails(
    i18next.t(`map.types.${place.type}`),
    place.address !== place.name && place.address,
  );
}

export function formatPlaceWaste({ wasteDescription, wasteTypes }: PlaceRead): string {
  const names = wasteTypes.map((wasteType) => i18next.t(`map.wasteTypes.${wasteType}`));
  return joinDetails(wasteDescription, names.join(', '));
}
