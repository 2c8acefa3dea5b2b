export { createFakeLocalNotifications as createPreviewLocalNotifications } from '../standIns/localNotifications';
