// Importing this file gives a test file a real server, and each test a fresh install and database.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakeAdapters, type FakeAdapters } from '../../../dev/preview/standIns';
import {
  sendServerCommand,
  startTestServer,
  type TestServer,
} from '../../../dev/testing/testServer';
import { queryClient } from '../../src/api/queryClient';
import { App } from '../../src/App';
import { useDialogStore } from '../../src/components/Dialog';
import { useToastStore } from '../../src/components/Toast';
import { openDeepLink } from '../../src/navigation/deepLinks';
import { useConnectionStore } from '../../src/storage/connectionStore';
import type { Settings } from '../../src/storage/settingsStore';
import { startNetworkProxy } from './networkProxy';

const WRITE_SETTLE_MS = 50;

let server: TestServer;

/** The test's network and device. They outlive `restartApp`, as a phone's do. */
export let network: Awaited<ReturnType<typeof startNetworkProxy>>;
export let device: FakeAdapters;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.stopServer());

beforeEach(async () => {
  await runServerCommand('reset_database');
  await AsyncStorage.clear();
  network = await startNetworkProxy(server.apiUrl);
  device = createFakeAdapters();
});

afterEach(async () => {
  network.stopProxy();
  await stopApp();
});

/** Calls a function of `dev/testing/commands`, which writes through the server's services. */
export function runServerCommand<Result = { id: string }>(name: string, values?: object) {
  return sendServerCommand<Result>(server.commandUrl, name, values);
}

/** Discards everything in memory, as killing the app does. Storage stays. */
export async function stopApp() {
  const waitForWrites = () => new Promise((resolve) => setTimeout(resolve, WRITE_SETTLE_MS));
  await act(waitForWrites);
  cleanup();
  await queryClient.cancelQueries();
  await waitForWrites();
  queryClient.clear();
  useDialogStore.setState({ dialog: undefined });
  useToastStore.setState({ toast: undefined });
}

export async function restartApp() {
  await stopApp();
  await startApp();
}

async function startApp() {
  useConnectionStore.setState(useConnectionStore.getInitialState());
  onlineManager.setOnline(true);
  // A new adapters object makes the app initialize again.
  render(<App apiUrl={network.url} platformAdapters={{ ...device }} />);
  await screen.findAllByRole('heading');
}

type RenderOptions = { path?: string; settings?: Partial<Settings> };

/** Launches a fresh install, past the welcome screen, and opens the deep link `path`. */
export async function renderApp({ path, settings }: RenderOptions = {}) {
  const state = { hasCompletedWelcome: true, ...settings };
  await AsyncStorage.setItem('store:settings', JSON.stringify({ version: 1, state }));
  await startApp();
  if (path) openPath(path);
}

export function openPath(path: string) {
  act(() => openDeepLink(path));
}

/** Airplane mode: the device reports no network, and no request gets through. */
export function setOnline(isOnline: boolean) {
  network.setFault(isOnline ? undefined : 'unreachable');
  act(() => device.connectivity.setConnected(isOnline));
}

type Role = 'button' | 'link' | 'radio' | 'checkbox' | 'switch' | 'tab';

/** Waits for the control with this accessible name, and presses it. */
export async function pressControl(name: string | RegExp, role: Role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export function pressTab(name: string) {
  return pressControl(name, Platform.OS === 'ios' ? 'button' : 'tab');
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
