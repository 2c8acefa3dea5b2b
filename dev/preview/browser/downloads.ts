export { createFakeDownloads as createPreviewDownloads } from '../standIns/downloads';
