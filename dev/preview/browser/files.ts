export { createFakeFiles as createPreviewFiles } from '../standIns/files';
