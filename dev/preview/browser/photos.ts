export { createFakePhotos as createPreviewPhotos } from '../standIns/photos';
