// Runs `index.ts` with the native adapters, on the libraries' own Jest mocks.
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as BackgroundTask from 'expo-background-task';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { sendServerCommand, startTestServer } from '../../dev/testing/testServer';
import { openMapsApp } from '../src/components/deviceActions';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(async () => {}),
  BackgroundTaskResult: { Success: 1, Failed: 2 },
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-location', () => ({ requestForegroundPermissionsAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  setNotificationChannelAsync: async () => null,
  setNotificationHandler() {},
  getPermissionsAsync: async () => ({ granted: false, status: 'undetermined', canAskAgain: true }),
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-pdf', () => ({}));

// Only the app's reaction to a signal needs a real socket, and notifications.test.tsx covers that.
globalThis.WebSocket = class {
  close() {}
};

let server;

beforeAll(async () => {
  server = await startTestServer();
  await sendServerCommand(server.commandUrl, 'create_news_item', { title: 'New lindens' });
  await AsyncStorage.setItem(
    'store:settings',
    JSON.stringify({ version: 1, state: { hasCompletedWelcome: true } }),
  );
  process.env.EXPO_PUBLIC_API_URL = server.apiUrl;
  require('../index');
});

afterAll(() => server.stopServer());

async function launchApp() {
  const [[RootComponent]] = registerRootComponent.mock.calls;
  render(<RootComponent />);
  return screen.findByText('New lindens');
}

test('a background run succeeds without any screen', async () => {
  const [[, runTask]] = TaskManager.defineTask.mock.calls;

  expect(await runTask()).toBe(BackgroundTask.BackgroundTaskResult.Success);
});

test('the app shows content from EXPO_PUBLIC_API_URL', async () => {
  expect(await launchApp()).toBeOnTheScreen();
});

test('the launch registers the task that the entry point defined', async () => {
  await launchApp();

  const [[taskName]] = TaskManager.defineTask.mock.calls;
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test('the launch requests no permission', async () => {
  await launchApp();

  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('a destination opens in the platform’s maps app', async () => {
  await launchApp();

  openMapsApp({ name: 'Mill & Park (east)', lat: 50.1, lng: 14.2 });

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?ll=50.1,14.2&q=Mill%20%26%20Park%20east',
      android: 'geo:50.1,14.2?q=50.1,14.2(Mill%20%26%20Park%20east)',
    }),
  );
});

test('losing the network shows the offline banner', async () => {
  await launchApp();
  const [reportState] = NetInfo.addEventListener.mock.lastCall;

  act(() => reportState({ isConnected: false }));

  expect(await screen.findByText(/^Offline – last updated/)).toBeOnTheScreen();
});
