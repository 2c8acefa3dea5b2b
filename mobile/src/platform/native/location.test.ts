import * as Location from 'expo-location';

import { nativeLocation } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
});

afterEach(() => jest.useRealTimers());

test('a position has the app’s field names', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 50, longitude: 14 } });

  const result = await nativeLocation.getPosition({ requestPermission: true });

  expect(result).toEqual({ status: 'found', coordinates: { lat: 50, lng: 14 } });
});

test('without requestPermission no prompt is shown', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  const result = await nativeLocation.getPosition({ requestPermission: false });

  expect(result).toEqual({ status: 'denied' });
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('disabled location services give "unavailable"', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await nativeLocation.getPosition({ requestPermission: true })).toEqual({
    status: 'unavailable',
  });
});

test('a position that never arrives gives "unavailable"', async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = nativeLocation.getPosition({ requestPermission: true });
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toEqual({ status: 'unavailable' });
});
