import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import district from '../district.json';
import { listOwnSharedPlaces } from '../src/api/generated';
import type { PositionResult } from '../src/platform/location';
import { createRegion } from '../src/utils/mapRegion';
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
  typeText,
} from './support/appHarness';

const CENTER = { lat: district.lat, lng: district.lng };
/** About 150 m to the north. */
const NORTH = { ...CENTER, lat: CENTER.lat + 0.00135 };
const SOUTH = { ...CENTER, lat: CENTER.lat - 0.002 };
const HOUR_MS = 3_600_000;

const POOL = { type: 'sport', name: 'Pool', hours: 'Daily 6:00–21:30', ...NORTH };
const PLAYGROUND = { type: 'playground', name: 'Dragon', hours: 'Daily 8:00–20:00', ...SOUTH };

function createPlaces(...places: object[]) {
  return runServerCommand('create_places', { places });
}

/** Creates a container whose window ends at a full hour, at least two days from now. */
async function createContainer() {
  const endTime = (Math.ceil(Date.now() / HOUR_MS) + 50) * HOUR_MS;
  await createPlaces({
    ...CENTER,
    type: 'large_container',
    name: 'Lipová',
    wasteDescription: 'Bulky waste',
    validFrom: new Date(endTime - HOUR_MS).toISOString(),
    validTo: new Date(endTime).toISOString(),
  });
  return endTime;
}

/** Moves the app's clock and leaves its timers real. */
function setClock(time: number) {
  jest.useFakeTimers({
    now: time,
    doNotFake: [
      'setTimeout',
      'clearTimeout',
      'setInterval',
      'clearInterval',
      'setImmediate',
      'clearImmediate',
      'nextTick',
      'queueMicrotask',
      'performance',
      'hrtime',
      'requestAnimationFrame',
      'cancelAnimationFrame',
    ],
  });
}

function getLabels(testId: 'marker' | 'place-row'): string[] {
  return screen.queryAllByTestId(testId).map((element) => element.props.accessibilityLabel);
}

function waitForMarkers(...labels: string[]) {
  return waitFor(() => expect(getLabels('marker').sort()).toEqual(labels));
}

function waitForRows(...names: string[]) {
  return waitFor(() =>
    expect(getLabels('place-row').map((label) => label.split(',')[0])).toEqual(names),
  );
}

async function fillPlaceForm() {
  await typeText('Name of the place', 'Old well');
  await typeText('What makes it interesting?', 'Behind the mill.');
}

async function sharePlace() {
  await renderApp({ path: 'share-place' });
  await fillPlaceForm();
  await pressControl('Pick on the map');
  await pressControl('Use this position');
  await pressControl('Send for approval');
  await screen.findByRole('heading', { name: 'My places' });
}

afterEach(() => jest.useRealTimers());

describe('map', () => {
  test('acceptance check 5: without location permission the map centres on the district and the layers work', async () => {
    device.location.result = { status: 'denied' };
    await createPlaces(POOL, PLAYGROUND);
    await renderApp({ path: 'map' });
    await pressControl('My location');
    await screen.findByText('Location access is off');
    await waitForMarkers('Dragon, Playground', 'Pool, Sports facility');

    await pressControl('Playgrounds', 'checkbox');

    await waitForMarkers('Pool, Sports facility');
    expect(device.map.props?.targetRegion).toMatchObject(CENTER);
  });

  test('with permission the map centres on the user, and a control returns to the district', async () => {
    device.location.hasRequestedPermission = true;
    device.location.result = { status: 'found', coordinates: NORTH };
    await renderApp({ path: 'map' });
    await waitFor(() => expect(device.map.props?.targetRegion).toMatchObject(NORTH));

    await pressControl(`Back to ${district.name}`);

    expect(device.map.props?.targetRegion).toMatchObject(CENTER);
  });

  test('layer and waste filters are remembered after a restart', async () => {
    await createPlaces(
      POOL,
      { type: 'collection_point', name: 'Paper bins', wasteTypes: ['paper'], ...CENTER },
      { type: 'collection_point', name: 'Plastic bins', wasteTypes: ['plastic'], ...SOUTH },
    );
    await renderApp({ path: 'map' });
    await pressControl('Layers and filters');
    await pressControl('Sport', 'switch');
    await pressControl('Paper', 'checkbox');

    await restartApp();
    openPath('map');

    await waitForMarkers('Paper bins, Collection point');
  });

  test('Navigate in the place sheet hands the coordinates to the maps app', async () => {
    await createPlaces(POOL);
    await renderApp({ path: 'map' });
    await pressControl('Pool, Sports facility');
    await screen.findByText(/^Sports facility · 150\sm$/);

    await pressControl('Navigate');

    expect(device.links.openedUrls).toEqual([`geo:${NORTH.lat},${NORTH.lng}`]);
  });

  test('each of three places at one coordinate can be opened', async () => {
    const names = ['Clinic', 'Dentist', 'Pharmacy'];
    await createPlaces(...names.map((name) => ({ type: 'barrier_free', name, ...CENTER })));
    await renderApp({ path: 'map' });

    for (const name of names) {
      await pressControl('3 places here');
      await pressControl(new RegExp(`^${name}, `));

      expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
    }
  });

  test("an event's venue opens on the map", async () => {
    const event = await runServerCommand('create_event', {
      title: 'Jazz',
      category: 'culture',
      startsAt: '2100-05-11T17:00:00Z',
      endsAt: '2100-05-11T19:00:00Z',
      venueName: 'Old Mill',
      ...SOUTH,
    });
    await renderApp({ path: `events/${event.id}` });

    await pressControl(/^Old Mill/);

    await waitForMarkers('Old Mill');
    expect(screen.getByRole('heading', { name: 'Old Mill' })).toBeOnTheScreen();
  });

  test('5,000 places mount at most 150 markers and 40 rows', async () => {
    const places = Array.from({ length: 5000 }, (_, index) => ({
      type: 'collection_point',
      name: `Station ${index}`,
      lat: CENTER.lat + (Math.floor(index / 70) - 35) * 0.00027,
      lng: CENTER.lng + ((index % 70) - 35) * 0.00042,
    }));
    await runServerCommand('create_places', { places });
    await renderApp({ path: 'map' });
    await screen.findAllByTestId('marker');

    const markerCounts = [11, 14, 16, 17, 18, 20].map((zoom) => {
      const region = createRegion(CENTER, zoom, 750);
      act(() => device.map.props?.onRegionChange?.({ ...region, latDelta: region.latDelta * 2 }));
      return getLabels('marker').length;
    });
    await pressControl('List');

    expect(Math.min(...markerCounts)).toBeGreaterThan(0);
    expect(Math.max(...markerCounts)).toBeLessThanOrEqual(150);
    expect((await screen.findAllByTestId('place-row')).length).toBeLessThanOrEqual(40);
  });
});

describe('list view', () => {
  test('acceptance check 10: a screen reader gets the list, with each name and its hours', async () => {
    device.screenReader.setEnabled(true);
    await createPlaces(PLAYGROUND, POOL);
    await renderApp();

    await pressTab('Map');

    await waitForRows('Pool', 'Dragon');
    expect(screen.getByRole('button', { name: /^Pool, Daily 6:00–21:30, / })).toBeOnTheScreen();
    await pressControl(/^Dragon, Daily 8:00–20:00, /);
    expect(await screen.findByLabelText('Hours: Daily 8:00–20:00')).toBeOnTheScreen();
  });

  test('without a position, distances are measured from the saved street', async () => {
    const geometry = { type: 'MultiPoint', coordinates: [[SOUTH.lng, SOUTH.lat]] };
    await runServerCommand('create_street', { name: 'Lipová', geometry });
    await createPlaces(PLAYGROUND, POOL);
    await renderApp({ path: 'map', settings: { savedStreet: 'Lipová' } });

    await pressControl('List');

    expect(
      await screen.findByRole('button', { name: /Sports facility, 370\sm$/ }),
    ).toBeOnTheScreen();
  });

  test('a build without a map shows the searchable list', async () => {
    device.map.isAvailable = false;
    await createPlaces({ ...POOL, address: 'Bělohorská 12' }, PLAYGROUND);
    await renderApp({ path: 'map' });
    await waitForRows('Pool', 'Dragon');

    await typeText('Search places', 'belohorska');

    await waitForRows('Pool');
  });
});

describe('large containers', () => {
  async function restartOfflineAfterHome() {
    await renderApp();
    await waitFor(async () =>
      expect(String(await AsyncStorage.getAllKeys())).toMatch('listPlaces'),
    );
    setOnline(false);
    await restartApp();
  }

  test('the list view and containers work offline after a launch that showed only Home', async () => {
    await createContainer();
    await restartOfflineAfterHome();

    openPath('map');
    await pressControl('List');
    await waitForRows('Lipová');
    openPath('containers');

    expect(await screen.findByText('Bulky waste')).toBeOnTheScreen();
  });

  test('a container leaves the open screen when its window ends', async () => {
    const endTime = await createContainer();
    // The screen's timer for the next full minute then fires every 200 ms.
    setClock(endTime - 200);
    await renderApp({ path: 'containers' });
    await screen.findByText('In place now');

    jest.setSystemTime(endTime + 1);

    expect(await screen.findByText('No containers planned')).toBeOnTheScreen();
  });

  test('an ended container is not shown from the offline cache', async () => {
    const endTime = await createContainer();
    await restartOfflineAfterHome();

    setClock(endTime + 1);
    openPath('containers');

    expect(await screen.findByText('No containers planned')).toBeOnTheScreen();
  });

  test('Remind me schedules a notification', async () => {
    await createContainer();
    await renderApp({ path: 'containers' });

    await pressControl(/^Remind me/);

    await waitFor(() => expect(device.localNotifications.pendingNotifications).toHaveLength(1));
  });
});

describe('shared places', () => {
  test('acceptance check 11: a shared place is pending, and on the map only once approved', async () => {
    await sharePlace();
    expect(await screen.findByLabelText(/^Old well, Pending/)).toBeOnTheScreen();
    // A later place on the map proves that the list is not an older cached one.
    await createPlaces(PLAYGROUND);
    await restartApp();
    openPath('map');
    await waitForMarkers('Dragon, Playground');

    await runServerCommand('moderate_shared_place', { name: 'Old well' });
    await restartApp();
    openPath('map');

    await waitForMarkers('Dragon, Playground', 'Old well, Interesting place');
  });

  test('deleting an approved place removes it from the map', async () => {
    await createPlaces(PLAYGROUND);
    await sharePlace();
    await runServerCommand('moderate_shared_place', { name: 'Old well' });
    await restartApp();
    openPath('my-places');
    await screen.findByLabelText(/^Old well, On the map/);

    await pressControl('Delete Old well');
    fireEvent.press(await screen.findByLabelText('Delete'));
    await screen.findByText('No places shared yet');
    openPath('map');

    await waitForMarkers('Dragon, Playground');
  });

  test('a retry after a lost response and a restart stores one place, with its photo', async () => {
    await renderApp({ path: 'share-place' });
    await fillPlaceForm();
    await pressControl('Take photo');
    await screen.findByRole('button', { name: /^Remove photo/ });
    await pressControl('Use my location');
    await screen.findByLabelText(/^Location:/);
    network.setFault(({ path }) => (path.endsWith('/shared-places') ? 'lostResponse' : undefined));
    await pressControl('Send for approval');
    await screen.findByText(/^We could not reach the office/);
    network.setFault();

    await restartApp();
    openPath('share-place');
    await pressControl('Send for approval');
    await screen.findByRole('heading', { name: 'My places' });

    const { data } = await listOwnSharedPlaces();
    expect(data.items).toMatchObject([{ name: 'Old well', photoUrl: expect.any(String) }]);
  });

  test('a position that arrives late does not replace a typed address', async () => {
    let resolvePosition = (_result: PositionResult) => {};
    device.location.result = new Promise((resolve) => (resolvePosition = resolve));
    await renderApp({ path: 'share-place' });
    await pressControl('Use my location');
    await pressControl('Type an address');
    await typeText('Address', 'Lipová 14');

    await act(async () => resolvePosition({ status: 'found', coordinates: CENTER }));

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('Lipová 14');
  });
});
