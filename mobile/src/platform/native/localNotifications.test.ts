import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNativeLocalNotifications } from './localNotifications';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const NOTIFICATION = {
  title: 'Title',
  body: 'Body',
  channel: 'reminders',
  path: 'cleaning',
} as const;

beforeEach(() => jest.clearAllMocks());

test.each([
  ['a grant', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [
    'a new iOS install',
    { status: 'undetermined', granted: false, canAskAgain: true },
    'undetermined',
  ],
  [
    'a new Android 13 install',
    { status: 'denied', granted: false, canAskAgain: true },
    'undetermined',
  ],
  ['a final refusal', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ['Android’s switch being off', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('getPermission converts %s', async (_name, response, expectedPermission) => {
  library.getPermissionsAsync.mockResolvedValue(response as never);

  expect(await createNativeLocalNotifications().getPermission()).toBe(expectedPermission);
});

test('a scheduled notification has its ID, instant, channel and path', async () => {
  const date = new Date('2027-03-28T16:00Z');

  await createNativeLocalNotifications().scheduleNotification('cleaning:1', NOTIFICATION, date);

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'cleaning:1',
    content: { title: 'Title', body: 'Body', data: { path: 'cleaning' }, sound: true },
    trigger: { type: 'date', date, channelId: 'reminders' },
  });
});

test('channels are created on Android only', async () => {
  await createNativeLocalNotifications().configureChannels({ emergencies: 'Emergencies' } as never);

  const channel = { name: 'Emergencies', importance: Notifications.AndroidImportance.MAX };
  const expectedCalls = Platform.OS === 'android' ? [['emergencies', channel]] : [];
  expect(library.setNotificationChannelAsync.mock.calls).toEqual(expectedCalls);
});

test('the tap that launched the app is reported and then cleared', () => {
  const response = { notification: { request: { content: { data: { path: 'news/1' } } } } };
  library.getLastNotificationResponse.mockReturnValue(response as never);
  const listener = jest.fn();

  createNativeLocalNotifications().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['news/1']]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});
