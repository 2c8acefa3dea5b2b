import type { MapAdapter } from '../../../mobile/src/platform/map';

export function createFakeMap(): MapAdapter {
  return {};
}
