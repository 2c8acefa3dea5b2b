// The production adapter needs only HTTP and a WebSocket, so the preview gets real notifications.
export { createNativePush as createPreviewPush } from '../../../mobile/src/platform/native/push';
