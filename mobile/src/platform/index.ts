import type { BackgroundTasksAdapter } from './backgroundTasks';
import type { CalendarAdapter } from './calendar';
import type { ConnectivityAdapter } from './connectivity';
import type { DownloadsAdapter } from './downloads';
import type { FilesAdapter } from './files';
import type { LinksAdapter } from './links';
import type { LocalNotificationsAdapter } from './localNotifications';
import type { LocationAdapter } from './location';
import type { MapAdapter } from './map';
import type { PdfAdapter } from './pdf';
import type { PhotosAdapter } from './photos';
import type { PushService } from './push';
import type { ScreenReaderAdapter } from './screenReader';

/** Everything that needs a device. An entry point passes one implementation to `App`. */
export type PlatformAdapters = {
  backgroundTasks: BackgroundTasksAdapter;
  calendar: CalendarAdapter;
  connectivity: ConnectivityAdapter;
  downloads: DownloadsAdapter;
  files: FilesAdapter;
  links: LinksAdapter;
  localNotifications: LocalNotificationsAdapter;
  location: LocationAdapter;
  map: MapAdapter;
  pdf: PdfAdapter;
  photos: PhotosAdapter;
  push: PushService;
  screenReader: ScreenReaderAdapter;
};

let currentAdapters: PlatformAdapters | undefined;

export function setPlatformAdapters(adapters: PlatformAdapters): void {
  currentAdapters = adapters;
}

export function getPlatformAdapters(): PlatformAdapters {
  if (!currentAdapters) throw new Error('getPlatformAdapters was called before initializeApp');
  return currentAdapters;
}
