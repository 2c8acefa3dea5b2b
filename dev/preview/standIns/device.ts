import type { CalendarAdapter, CalendarEvent } from '../../../mobile/src/platform/calendar';
import type { ConnectivityAdapter } from '../../../mobile/src/platform/connectivity';
import type { LinksAdapter } from '../../../mobile/src/platform/links';
import type { LocationAdapter, PositionResult } from '../../../mobile/src/platform/location';
import type { ScreenReaderAdapter } from '../../../mobile/src/platform/screenReader';

type Listener = (value: boolean) => void;

function createObservableFlag(initialValue: boolean): {
  setValue: Listener;
  subscribe: (listener: Listener) => () => void;
} {
  const listeners = new Set<Listener>();
  let currentValue = initialValue;
  return {
    setValue(value) {
      currentValue = value;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(currentValue);
      return () => void listeners.delete(listener);
    },
  };
}

export function createFakeConnectivity(): ConnectivityAdapter & { setConnected: Listener } {
  const { subscribe, setValue } = createObservableFlag(true);
  return { subscribeToConnectivity: subscribe, setConnected: setValue };
}

type FakeScreenReader = ScreenReaderAdapter & {
  setEnabled: Listener;
  announcements: string[];
  focusedElements: unknown[];
};

export function createFakeScreenReader(): FakeScreenReader {
  const { subscribe, setValue } = createObservableFlag(false);
  const announcements: string[] = [];
  const focusedElements: unknown[] = [];
  return {
    announcements,
    focusedElements,
    setEnabled: setValue,
    subscribeToScreenReader: subscribe,
    announceText: (text) => void announcements.push(text),
    focusElement: (element) => void focusedElements.push(element),
  };
}

export function createFakeLinks(): LinksAdapter & {
  openedUrls: string[];
  sharedMessages: string[];
  sharedJsonFiles: string[];
} {
  const openedUrls: string[] = [];
  const sharedMessages: string[] = [];
  const sharedJsonFiles: string[] = [];
  return {
    openedUrls,
    sharedMessages,
    sharedJsonFiles,
    openUrl: async (url) => void openedUrls.push(url),
    openMapsApp: async ({ lat, lng }) => void openedUrls.push(`geo:${lat},${lng}`),
    openAppSettings: async () => void openedUrls.push('app-settings:'),
    shareText: async ({ message }) => void sharedMessages.push(message),
    shareJsonFile: async ({ json }) => void sharedJsonFiles.push(json),
    deleteSharedFiles: () => void sharedJsonFiles.splice(0),
  };
}

export function createFakeCalendar(): CalendarAdapter & { addedEvents: CalendarEvent[] } {
  const addedEvents: CalendarEvent[] = [];
  return { addedEvents, addCalendarEvent: async (event) => void addedEvents.push(event) };
}

type FakeLocation = LocationAdapter & {
  /** The answer once permission has been requested. A pending promise never finds a position. */
  result: PositionResult | Promise<PositionResult>;
  hasRequestedPermission: boolean;
};

export function createFakeLocation(): FakeLocation {
  const location: FakeLocation = {
    result: { status: 'found', coordinates: { lat: 50.0842, lng: 14.3531 } },
    hasRequestedPermission: false,
    async getPosition({ requestPermission }) {
      location.hasRequestedPermission ||= requestPermission;
      return location.hasRequestedPermission ? location.result : { status: 'denied' };
    },
  };
  return location;
}
