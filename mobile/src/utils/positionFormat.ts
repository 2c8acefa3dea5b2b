import { getLanguage } from '../i18n';
import type { Position } from './distance';

/** Returns "120 m", "1.2 km" ("1,2 km" in Czech) or "35 km". */
export function formatDistance(meters: number): string {
  const roundedMeters = Math.max(10, Math.round(meters / 10) * 10);
  if (roundedMeters < 1000) return `${roundedMeters}\u00a0m`;
  const kilometers = (meters / 1000).toFixed(meters < 9950 ? 1 : 0);
  return `${getLanguage() === 'cs' ? kilometers.replace('.', ',') : kilometers}\u00a0km`;
}

/** Returns the form that map apps accept as a search. */
export function formatCoordinates({ lat, lng }: Position): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
