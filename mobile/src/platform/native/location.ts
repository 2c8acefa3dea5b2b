import * as Location from 'expo-location';

import type { LocationAdapter, PositionResult } from '../location';

const POSITION_TIMEOUT_MS = 15_000;
const RECENT_POSITION = { maxAge: 30_000, requiredAccuracy: 50 };

async function readPosition(mayShowUserSettingsDialog: boolean): Promise<PositionResult> {
  const { coords } =
    (await Location.getLastKnownPositionAsync(RECENT_POSITION)) ??
    (await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog,
    }));
  return { status: 'found', coordinates: { lat: coords.latitude, lng: coords.longitude } };
}

export const nativeLocation: LocationAdapter = {
  async getPosition({ requestPermission }) {
    let timer: ReturnType<typeof setTimeout> | undefined;
    try {
      const permission = await (requestPermission
        ? Location.requestForegroundPermissionsAsync()
        : Location.getForegroundPermissionsAsync());
      if (!permission.granted) return { status: 'denied' };
      // getCurrentPositionAsync has no timeout, and can stay pending indoors.
      const timeout = new Promise<PositionResult>((resolve) => {
        timer = setTimeout(() => resolve({ status: 'unavailable' }), POSITION_TIMEOUT_MS);
      });
      return await Promise.race([readPosition(requestPermission), timeout]);
    } catch {
      return { status: 'unavailable' };
    } finally {
      clearTimeout(timer);
    }
  },
};
