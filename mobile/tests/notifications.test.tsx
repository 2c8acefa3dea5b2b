import { act, screen, waitFor } from '@testing-library/react-native';

import { createNativePush } from '../src/platform/native/push';
import { addDiaryEntry, useDiaryStore } from '../src/storage/diaryStore';
import { useInboxStore } from '../src/storage/inboxStore';
import { useSettingsStore } from '../src/storage/settingsStore';
import { registerDevice } from '../src/sync/notificationSync';
import { runBackgroundSync } from '../src/sync/runBackgroundSync';
import {
  device,
  network,
  openPath,
  pressControl,
  renderApp,
  restartApp,
  runServerCommand,
  setOnline,
  stopApp,
} from './support/appHarness';

const HOUR_MS = 3_600_000;

const shiftNow = (hours: number) => new Date(Date.now() + hours * HOUR_MS).toISOString();
const listShownTitles = () =>
  device.localNotifications.shownNotifications.map(({ title }) => title);
const listInboxTitles = () => useInboxStore.getState().entries.map(({ title }) => title);

function publishNews(title: string) {
  return runServerCommand('create_news_item', { title, notifyResidents: true });
}

function publishEvent(title: string) {
  const times = { startsAt: shiftNow(24), endsAt: shiftNow(26) };
  const values = { title, category: 'culture', notifyResidents: true, ...times };
  return runServerCommand('create_event', values);
}

function publishAlert(title: string) {
  return runServerCommand('create_alert', { title, body: 'Use the tanker.', validTo: shiftNow(5) });
}

describe('with the fake PushService', () => {
  test('acceptance check 12: an event push is not delivered once its topic is off', async () => {
    device.localNotifications.permission = 'granted';
    await renderApp({ path: 'notification-settings' });

    await pressControl(/^Events/, 'switch');
    await act(() =>
      device.push.emitMessages(
        { topic: 'events', title: 'Concert' },
        { topic: 'news', title: 'Budget' },
      ),
    );

    expect(listShownTitles()).toEqual(['Budget']);
    expect(listInboxTitles()).toEqual(['Budget']);
  });

  test('a topic toggle has the role switch and its checked state', async () => {
    await renderApp({ path: 'notification-settings', settings: { topics: ['news'] } });

    expect(await screen.findByRole('switch', { name: /^News/ })).toBeChecked();
    expect(screen.getByRole('switch', { name: /^Events/ })).not.toBeChecked();
  });

  test('a refused permission is shown, with a link to the system settings', async () => {
    device.localNotifications.promptAnswer = 'denied';
    await renderApp({ path: 'notification-settings', settings: { topics: [] } });

    await pressControl(/^News/, 'switch');
    await pressControl(/^Your phone blocks notifications/);

    expect(device.links.openedUrls).toEqual(['app-settings:']);
  });

  test('a tap on a cold start opens an item that is not cached', async () => {
    const { id } = await runServerCommand('create_event', {
      title: 'Last year’s fair',
      category: 'social',
      description: '<p>Stalls on the square</p>',
      startsAt: shiftNow(-9000),
      endsAt: shiftNow(-8990),
    });
    device.localNotifications.tapNotification(`events/${id}`);

    await renderApp();

    expect(await screen.findByText('Stalls on the square')).toBeOnTheScreen();
  });

  test('opening a message from the inbox lowers the badge on Home, also after a restart', async () => {
    const { id } = await runServerCommand('create_news_item', {
      title: 'Budget',
      body: 'Approved',
    });
    await renderApp();
    await act(() => device.push.emitMessages({ title: 'Budget', path: `news/${id}` }, {}));

    await pressControl('Inbox, 2 unread messages');
    await pressControl(/^Unread, Budget/);
    await screen.findByText('Approved');
    await restartApp();

    expect(
      await screen.findByRole('button', { name: 'Inbox, 1 unread message' }),
    ).toBeOnTheScreen();
  });

  test('a repeated message and an expired emergency are not shown', async () => {
    device.localNotifications.permission = 'granted';
    await renderApp();
    const message = { id: 'repeated', title: 'Budget' };
    await act(() => device.push.emitMessages(message));

    await act(() =>
      device.push.emitMessages(message, { topic: 'emergencies', expiresAt: shiftNow(-1) }),
    );

    expect(listShownTitles()).toEqual(['Budget']);
  });

  test('an alert that arrives appears on Home, and opens offline after a restart', async () => {
    await renderApp();
    await waitFor(() => expect(network.requests).toContain('GET /api/v1/places'));
    const { id } = await publishAlert('Water outage');

    await act(() => device.push.emitMessages({ topic: 'emergencies', path: `alerts/${id}` }));
    await screen.findByText('Water outage');
    setOnline(false);
    await restartApp();
    await pressControl(/^Water outage/);

    expect(await screen.findByText('Use the tanker.')).toBeOnTheScreen();
  });
});

describe('with the production PushService', () => {
  // Node 20 has no WebSocket; e2e/app/notifications.spec.ts covers the signal in a browser.
  class SilentWebSocket {
    close() {}
  }

  async function renderRegisteredApp(options?: Parameters<typeof renderApp>[0]) {
    Object.assign(globalThis, { WebSocket: SilentWebSocket });
    Object.assign(device, { push: createNativePush() });
    device.localNotifications.permission = 'granted';
    await renderApp(options);
    await act(registerDevice);
  }

  test('an event push is not delivered once its topic is off', async () => {
    await renderRegisteredApp({ path: 'notification-settings' });

    await pressControl(/^Events/, 'switch');
    await publishEvent('Concert');
    await publishNews('Budget');
    await act(registerDevice);

    expect(listShownTitles()).toEqual(['Budget']);
  });

  test('a topic that was turned on offline reaches the server on reconnect', async () => {
    await renderRegisteredApp({ path: 'notification-settings', settings: { topics: [] } });
    setOnline(false);

    await pressControl(/^Events/, 'switch');
    await publishEvent('Concert');
    setOnline(true);

    await waitFor(() => expect(listShownTitles()).toEqual(['Concert']));
  });

  test('a background run shows each missed message once, summarizing all but the alert', async () => {
    await publishNews('Before the install');
    await renderRegisteredApp();
    await stopApp();
    await publishAlert('Storm');
    for (const title of ['A', 'B', 'C', 'D']) await publishNews(title);

    const platformAdapters = { ...device, push: createNativePush() };
    await runBackgroundSync({ apiUrl: network.url, platformAdapters });
    await restartApp();
    await act(registerDevice);

    expect(listShownTitles()).toEqual(['4 new messages', 'Storm']);
    expect(listInboxTitles()).toEqual(['D', 'C', 'B', 'A', 'Storm']);
  });
});

describe('the welcome screen', () => {
  test('is skipped for good without a permission prompt', async () => {
    await renderApp({ settings: { hasCompletedWelcome: false } });

    await pressControl('Skip');
    await restartApp();

    expect(await screen.findByRole('button', { name: 'Inbox' })).toBeOnTheScreen();
    expect(device.localNotifications.permission).toBe('undetermined');
  });

  test('subscribes to the chosen topics and then asks for the permission', async () => {
    await renderApp({ settings: { hasCompletedWelcome: false, topics: ['news'] } });

    await pressControl(/^Emergencies/, 'switch');
    await pressControl('Continue');

    expect(await screen.findByRole('button', { name: 'Inbox' })).toBeOnTheScreen();
    expect(device.push.getRegistration().topics).toEqual(['news', 'emergencies']);
    expect(device.localNotifications.permission).toBe('granted');
  });
});

describe('My data', () => {
  const installId = '0b0e7c1c-5d2a-4f6e-9a3b-7c8d9e0f1a2b';

  async function renderResident() {
    const counter = await runServerCommand('create_counter', { name: 'ID cards', room: '104' });
    await runServerCommand('create_appointment', { counterId: counter.id, installId });
    device.localNotifications.permission = 'granted';
    await renderApp({ settings: { installId, savedStreet: 'Lipová' } });
    await act(() => addDiaryEntry({ id: 'event', title: 'Jazz night', startsAt: shiftNow(-48) }));
    openPath('my-data');
    await screen.findByLabelText('Appointments, 1');
  }

  async function confirmErase() {
    await pressControl('Erase my data');
    await pressControl('Erase everything');
  }

  test('the export has the diary and the office’s records, but not the install ID', async () => {
    await renderResident();

    await pressControl('Export my data');

    await waitFor(() => expect(device.links.sharedJsonFiles).toHaveLength(1));
    const [json = ''] = device.links.sharedJsonFiles;
    expect(JSON.parse(json)).toMatchObject({
      device: { diary: { entries: [{ eventTitle: 'Jazz night' }] } },
      office: { appointments: [{ name: 'Jana Nováková' }] },
    });
    expect(json).not.toContain(installId);
  });

  test('erasing cancels the booking and its reminder, and starts a new install', async () => {
    await renderResident();
    await waitFor(() => expect(device.localNotifications.pendingNotifications).toHaveLength(1));

    await confirmErase();
    await screen.findByText('Your data has been erased');
    await waitFor(() => expect(device.localNotifications.pendingNotifications).toEqual([]));
    await restartApp();

    expect(await runServerCommand('count_appointments')).toBe(0);
    expect(useDiaryStore.getState().entries).toEqual([]);
    expect(useSettingsStore.getState().savedStreet).toBeNull();
    expect(useSettingsStore.getState().installId).not.toBe(installId);
  });

  test('an erase that the server did not confirm keeps the install ID and the diary', async () => {
    await renderResident();
    network.setFault(({ method }) => (method === 'DELETE' ? 'lostResponse' : undefined));

    await confirmErase();
    await screen.findByText(/We could not reach the office/);

    expect(useSettingsStore.getState().installId).toBe(installId);
    expect(useDiaryStore.getState().entries).toHaveLength(1);
  });
});
