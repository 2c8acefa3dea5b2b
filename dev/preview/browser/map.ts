export { createFakeMap as createPreviewMap } from '../standIns/map';
