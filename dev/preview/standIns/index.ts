import type { PlatformAdapters } from '../../../mobile/src/platform';
import {
  createFakeCalendar,
  createFakeConnectivity,
  createFakeLinks,
  createFakeLocation,
  createFakeScreenReader,
} from './device';
import { createFakeDownloads } from './downloads';
import { createFakeFiles } from './files';
import { createFakeLocalNotifications } from './localNotifications';
import { createFakeMap } from './map';
import { createFakePdf } from './pdf';
import { createFakePhotos } from './photos';
import { createFakePush } from './push';

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;

/** A device that records what the app asks of it, and that a test can control. */
export function createFakeAdapters() {
  return {
    backgroundTasks: { registerPeriodicRun: async () => {} },
    calendar: createFakeCalendar(),
    connectivity: createFakeConnectivity(),
    downloads: createFakeDownloads(),
    files: createFakeFiles(),
    links: createFakeLinks(),
    localNotifications: createFakeLocalNotifications(),
    location: createFakeLocation(),
    map: createFakeMap(),
    pdf: createFakePdf(),
    photos: createFakePhotos(),
    push: createFakePush(),
    screenReader: createFakeScreenReader(),
  } satisfies PlatformAdapters;
}
