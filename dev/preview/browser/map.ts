import type { MapAdapter } from '../../../mobile/src/platform/map';
import { SchematicMapView } from './schematicMap/SchematicMapView';

export function createPreviewMap(): MapAdapter {
  return { isAvailable: true, MapView: SchematicMapView };
}
