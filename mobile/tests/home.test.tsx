import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { getDistrictDay, shiftDay } from '../src/utils/districtTime';
import {
  device,
  network,
  openPath,
  pressControl,
  pressTab,
  renderApp,
  restartApp,
  runServerCommand,
  setOnline,
  stopApp,
} from './support/appHarness';

const HOUR_MS = 3_600_000;
const OFFLINE_BANNER = /^Offline – last updated /;

function publishWeather(ageHours = 0) {
  const now = {
    temp: 18,
    symbol: 'partly_cloudy',
    updatedAt: new Date(Date.now() - ageHours * HOUR_MS),
  };
  const date = shiftDay(getDistrictDay(Date.now()), 1);
  const days = [{ date, tempMin: 9, tempMax: 21, symbol: 'rain', precipMm: 2.5 }];
  return runServerCommand('replace_weather', { now, days });
}

async function launchWithCachedNews() {
  await runServerCommand('create_news_item', { title: 'New lindens' });
  await renderApp();
  await screen.findByText('New lindens');
}

test('acceptance check 1: a fresh install loads Home and has an empty diary', async () => {
  const startsAt = new Date(Date.now() + 24 * HOUR_MS);
  await runServerCommand('create_news_item', { title: 'New lindens' });
  await runServerCommand('create_event', {
    title: 'Jazz',
    category: 'culture',
    startsAt,
    endsAt: startsAt,
  });
  await publishWeather();

  await renderApp();

  expect(await screen.findByText('New lindens')).toBeOnTheScreen();
  expect(screen.getByText('Jazz')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /^Weather, 18 degrees, Partly cloudy/ }),
  ).toBeOnTheScreen();
  await pressTab('Events');
  await pressControl('Diary');
  expect(await screen.findByText('No events recorded yet')).toBeOnTheScreen();
});

test('acceptance check 9: offline, SOS lists every number and a tap opens the dialer', async () => {
  network.setFault('unreachable');
  await renderApp();
  setOnline(false);

  await pressControl('SOS, emergency numbers');
  await pressControl('Ambulance, call 1 5 5');

  for (const phone of ['112', '150', '155', '158', '156', '840 111 112', '1239', '1236']) {
    expect(screen.getByText(phone)).toBeOnTheScreen();
  }
  expect(device.links.openedUrls).toEqual(['tel:155']);
});

test('weather older than three hours is flagged', async () => {
  await publishWeather(3.1);

  await renderApp();

  expect(await screen.findByText(/^Out of date – updated/)).toBeOnTheScreen();
});

test('the weather card opens the forecast with precipitation', async () => {
  await publishWeather();
  await renderApp();

  await pressControl(/^Weather/);

  expect(await screen.findByText('Rain · 2.5 mm')).toBeOnTheScreen();
});

test('Home needs only its own request', async () => {
  await runServerCommand('create_news_item', { title: 'New lindens' });
  network.setFault(({ path }) => (path === '/api/v1/home' ? undefined : 'unreachable'));

  await renderApp();

  expect(await screen.findByText('New lindens')).toBeOnTheScreen();
});

test('a warm start shows the cached Home before any response', async () => {
  await launchWithCachedNews();
  network.setFault('noResponse');

  await restartApp();

  expect(await screen.findByText('New lindens')).toBeOnTheScreen();
  expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
});

test.each(['unreachable', 'captivePortal', 'serverError'] as const)(
  'a restart with the fault %s shows cached content and its age',
  async (fault) => {
    await launchWithCachedNews();
    network.setFault(fault);

    await restartApp();
    await screen.findByText(OFFLINE_BANNER);
    await restartApp();

    expect(await screen.findByText('New lindens')).toBeOnTheScreen();
    expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
  },
);

test('reconnecting refreshes the content and removes the banner', async () => {
  await launchWithCachedNews();
  setOnline(false);
  await restartApp();
  await screen.findByText(OFFLINE_BANNER);
  await runServerCommand('create_news_item', { title: 'Published meanwhile' });

  setOnline(true);

  expect(await screen.findByText('Published meanwhile')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText(OFFLINE_BANNER)).toBeNull());
});

test('a cache from an older version is refetched, and the diary and settings stay', async () => {
  await launchWithCachedNews();
  await stopApp();
  const homeKey = (await AsyncStorage.getAllKeys()).find((key) => key.includes('getHome'))!;
  const cachedHome = JSON.parse((await AsyncStorage.getItem(homeKey))!);
  const outdatedHome = {
    ...cachedHome,
    buster: '0.9.0',
    state: { ...cachedHome.state, data: { sections: [] } },
  };
  const entry = {
    id: '1',
    eventId: '2',
    eventTitle: 'Jazz',
    eventDate: '2026-05-11T17:00:00Z',
    note: null,
    rating: 4,
  };
  await AsyncStorage.setItem(homeKey, JSON.stringify(outdatedHome));
  await AsyncStorage.setItem(
    'store:diary',
    JSON.stringify({ version: 1, state: { entries: [entry] } }),
  );

  await renderApp({ settings: { language: 'cs' } });

  expect(await screen.findByText('New lindens')).toBeOnTheScreen();
  openPath('diary');
  expect(
    await screen.findByRole('button', { name: 'Jazz, 11. května 2026, 4 hvězdičky' }),
  ).toBeOnTheScreen();
});

test('the language setting applies at once and survives a restart', async () => {
  await renderApp({ path: 'display' });

  await pressControl('Čeština', 'radio');
  await screen.findByRole('heading', { name: 'Velikost písma' });
  await restartApp();

  expect(await screen.findByText('Nejbližší akce')).toBeOnTheScreen();
});

test('an alert that the office withdraws leaves an open Home within a minute', async () => {
  const values = {
    title: 'No water',
    body: 'Use the tanker.',
    validTo: new Date(Date.now() + HOUR_MS),
  };
  const { id } = await runServerCommand('create_alert', values);
  const intervalSpy = jest.spyOn(globalThis, 'setInterval');
  await renderApp();
  await screen.findByText('No water');
  await runServerCommand('delete_alert', { id });
  const [pollHome] = intervalSpy.mock.calls.findLast(([, delayMs]) => delayMs === 60_000)!;

  pollHome();

  await waitFor(() => expect(screen.queryByText('No water')).toBeNull());
});
