export { createFakePush as createPreviewPush } from '../standIns/push';
