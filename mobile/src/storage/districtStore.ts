import { lat, lng, name, timeZone } from '../../district.json';
import type { DistrictRead } from '../api/generated';
import { createPersistedStore } from './createPersistedStore';

export type District = {
  name: string;
  lat: number;
  lng: number;
  timeZone: string;
  officeEmail: string | null;
};

/** The bundled district until the server has described its own. */
export const useDistrictStore = createPersistedStore<District>({
  name: 'district',
  version: 1,
  initialState: { name, lat, lng, timeZone, officeEmail: null },
});

export function saveDistrict(district: DistrictRead): void {
  useDistrictStore.setState({
    ...district,
    name: district.name ?? name,
    lat: district.lat ?? lat,
    lng: district.lng ?? lng,
  });
}
