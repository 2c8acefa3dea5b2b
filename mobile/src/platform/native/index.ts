import type { PlatformAdapters } from '..';
import { nativeBackgroundTasks } from './backgroundTasks';
import { nativeCalendar } from './calendar';
import { nativeConnectivity } from './connectivity';
import { createNativeDownloads } from './downloads';
import { createNativeFiles } from './files';
import { nativeLinks } from './links';
import { createNativeLocalNotifications } from './localNotifications';
import { nativeLocation } from './location';
import { createNativeMap } from './map';
import { createNativePdf } from './pdf';
import { createNativePhotos } from './photos';
import { createNativePush } from './push';
import { nativeScreenReader } from './screenReader';

export function createNativeAdapters(): PlatformAdapters {
  return {
    backgroundTasks: nativeBackgroundTasks,
    calendar: nativeCalendar,
    connectivity: nativeConnectivity,
    downloads: createNativeDownloads(),
    files: createNativeFiles(),
    links: nativeLinks,
    localNotifications: createNativeLocalNotifications(),
    location: nativeLocation,
    map: createNativeMap(),
    pdf: createNativePdf(),
    photos: createNativePhotos(),
    push: createNativePush(),
    screenReader: nativeScreenReader,
  };
}
