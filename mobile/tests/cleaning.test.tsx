import { act, screen, waitFor } from '@testing-library/react-native';

import { runSyncTasks } from '../src/sync/syncTasks';
import { createDistrictInstant, getDistrictDay, shiftDay } from '../src/utils/districtTime';
import {
  device,
  openPath,
  pressControl,
  pressTab,
  renderApp,
  restartApp,
  runServerCommand,
  setOnline,
  typeText,
} from './support/appHarness';

const ALWAYS_REMIND = /^Always remind me for my street/;

// Only `Date` is faked: requests to the real server need real timeouts.
const REAL_TIMER_APIS = [
  ...(['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'] as const),
  ...(['setImmediate', 'clearImmediate', 'nextTick', 'queueMicrotask'] as const),
  ...(['requestAnimationFrame', 'cancelAnimationFrame', 'performance', 'hrtime'] as const),
];

// The server lists dates from its own today on, so the app's clock starts at noon tomorrow.
const today = shiftDay(getDistrictDay(Date.now()), 1);

function setClock(time: string) {
  jest.useFakeTimers({
    now: createDistrictInstant(today, time),
    advanceTimers: true,
    doNotFake: REAL_TIMER_APIS,
  });
}

function buildSlot(dayOffset: number, street = 'Lipová') {
  return { street, date: shiftDay(today, dayOffset), fromTime: '08:00', toTime: '14:00' };
}

function createSlot(dayOffset: number, street?: string) {
  return runServerCommand('create_cleaning_slot', buildSlot(dayOffset, street));
}

function getEvening(dayOffset: number) {
  return createDistrictInstant(shiftDay(today, dayOffset), '18:00');
}

function expectReminderTimes(expectedTimes: Date[]) {
  return waitFor(() => {
    const times = device.localNotifications.pendingNotifications.map(({ time }) => time);
    expect(times).toEqual(expectedTimes);
  });
}

function renderCleaning() {
  return renderApp({ path: 'cleaning', settings: { savedStreet: 'Lipová' } });
}

function runBackgroundSync() {
  return act(() => runSyncTasks('background'));
}

beforeEach(async () => {
  setClock('12:00');
  await runServerCommand('create_street', { name: 'Lipová' });
  await runServerCommand('create_street', {
    name: 'Bělohorská',
    geometry: { type: 'MultiPoint', coordinates: [[14.353, 50.084]] },
  });
});

afterEach(() => jest.useRealTimers());

test('acceptance check 8: a reminder for tomorrow’s cleaning fires this evening', async () => {
  await createSlot(1);
  await renderCleaning();

  await pressControl('Remind me');
  await expectReminderTimes([getEvening(0)]);
  device.localNotifications.deliverDueNotifications(getEvening(0));

  expect(device.localNotifications.shownNotifications).toEqual([
    expect.objectContaining({ title: 'Move your car: Lipová will be cleaned' }),
  ]);
});

test('a reminder for another street opens that street', async () => {
  await createSlot(5, 'Bělohorská');
  await renderCleaning();
  await pressControl('Lipová, My street, Change');
  await pressControl('Bělohorská');
  await pressControl('Remind me');
  await expectReminderTimes([getEvening(4)]);
  await restartApp();

  openPath(device.localNotifications.pendingNotifications[0]!.path);

  expect(await screen.findByText('In 5 days')).toBeOnTheScreen();
});

test('the saved street can be forgotten in Settings', async () => {
  await renderApp({ settings: { savedStreet: 'Lipová' } });
  await pressTab('More');
  await pressControl('Lipová, My street, Change');

  await pressControl('Forget my street');

  expect(await screen.findByRole('button', { name: /^My street, .+, Choose$/ })).toBeOnTheScreen();
});

test('a reminder follows a date that the office moves', async () => {
  const { id } = await createSlot(20);
  await renderCleaning();
  await pressControl('Remind me');
  await expectReminderTimes([getEvening(19)]);

  await runServerCommand('update_cleaning_slot', { id, ...buildSlot(25) });
  await runBackgroundSync();

  await expectReminderTimes([getEvening(24)]);
});

test('a reminder is cancelled when the office deletes its date', async () => {
  const { id } = await createSlot(20);
  await renderCleaning();
  await pressControl('Remind me');
  await expectReminderTimes([getEvening(19)]);

  await runServerCommand('delete_cleaning_slot', { id });
  await runBackgroundSync();

  await expectReminderTimes([]);
});

test('“Always remind me” covers a date that is published later', async () => {
  await renderCleaning();
  await pressControl(ALWAYS_REMIND, 'switch');

  await createSlot(30);
  await createSlot(31, 'Bělohorská');
  await runBackgroundSync();

  await expectReminderTimes([getEvening(29)]);
});

test('“Always remind me” follows a change of the saved street', async () => {
  await createSlot(30);
  await createSlot(40, 'Bělohorská');
  await renderCleaning();
  await pressControl(ALWAYS_REMIND, 'switch');
  await expectReminderTimes([getEvening(29)]);

  await pressControl('Lipová, My street, Change');
  await pressControl('Bělohorská');
  await pressControl('Make this my street');

  await expectReminderTimes([getEvening(39)]);
});

test('a reminder without permission is scheduled once the permission is given', async () => {
  device.localNotifications.promptAnswer = 'denied';
  await createSlot(20);
  await renderCleaning();
  await pressControl('Remind me');
  await pressControl('Open Settings');
  expect(device.localNotifications.pendingNotifications).toEqual([]);

  device.localNotifications.permission = 'granted';
  await act(() => runSyncTasks('foreground'));

  await expectReminderTimes([getEvening(19)]);
});

test('a cleaning that starts within an hour says why there is no reminder', async () => {
  setClock('07:30');
  await createSlot(0);

  await renderCleaning();

  expect(await screen.findByText(/within an hour, so it is too late/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Remind me' })).toBeNull();
});

test('Home has a banner for a cleaning in 7 days', async () => {
  await createSlot(7);
  await renderApp({ settings: { savedStreet: 'Lipová' } });

  await pressControl(/^Move your car by .+ 8:00, Lipová is cleaned 8:00–14:00$/);

  expect(await screen.findByText('In 7 days')).toBeOnTheScreen();
});

test('offline, a street typed without diacritics shows its cleaning', async () => {
  await createSlot(3, 'Bělohorská');
  await renderApp({ path: 'cleaning' });
  await pressControl('Choose a street');
  await screen.findByRole('button', { name: 'Lipová' });
  setOnline(false);
  await restartApp();
  openPath('cleaning');

  await pressControl('Choose a street');
  await typeText('Search streets', 'belohorska');
  await pressControl('Bělohorská');

  expect(await screen.findByText('In 3 days')).toBeOnTheScreen();
});

describe('the police officer', () => {
  beforeEach(() =>
    runServerCommand('create_officer_area', {
      name: 'Old Town',
      streets: ['Bělohorská'],
      officerRole: 'Senior area officer',
      phone: '555 010 201',
    }),
  );

  test('is found by location and can be called', async () => {
    await renderApp({ path: 'officer' });
    await pressControl('Choose a street');
    await pressControl('Use my location');

    await pressControl('Call 5 5 5, 0 1 0, 2 0 1');

    expect(device.links.openedUrls).toEqual(['tel:555010201']);
  });

  test('can be found from the list when location is denied', async () => {
    device.location.result = { status: 'denied' };
    await renderApp({ path: 'officer' });
    await pressControl('Choose a street');
    await pressControl('Use my location');
    await screen.findByText(/Location is not allowed/);

    await pressControl('Bělohorská');

    expect(await screen.findByText('Old Town area')).toBeOnTheScreen();
  });

  test('is shown offline after a launch that showed only Home', async () => {
    await renderApp({ settings: { savedStreet: 'Bělohorská' } });
    await act(() => runSyncTasks('launch'));

    setOnline(false);
    await restartApp();
    openPath('officer');

    expect(await screen.findByText('Senior area officer')).toBeOnTheScreen();
  });

  test('is replaced by 156 for a street without one', async () => {
    await renderApp({ path: 'officer', settings: { savedStreet: 'Lipová' } });

    await pressControl('Call 156');

    expect(device.links.openedUrls).toEqual(['tel:156']);
  });
});
