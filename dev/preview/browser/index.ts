import type { PlatformAdapters } from '../../../mobile/src/platform';
import { createFakeAdapters } from '../standIns';
import { createPreviewDownloads } from './downloads';
import { createPreviewFiles } from './files';
import { createPreviewLocalNotifications } from './localNotifications';
import { createPreviewMap } from './map';
import { createPreviewPdf } from './pdf';
import { createPreviewPhotos } from './photos';
import { createPreviewPush } from './push';

/** The tests' stand-ins, with a browser version wherever a person needs to see or pick something. */
export function createPreviewAdapters(): PlatformAdapters {
  const fakeAdapters = createFakeAdapters();
  window.addEventListener('online', () => fakeAdapters.connectivity.setConnected(true));
  window.addEventListener('offline', () => fakeAdapters.connectivity.setConnected(false));

  return {
    ...fakeAdapters,
    downloads: createPreviewDownloads(),
    files: createPreviewFiles(),
    links: {
      ...fakeAdapters.links,
      openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
      shareText: ({ message }) => navigator.clipboard.writeText(message),
      async shareJsonFile({ fileName, json }) {
        const href = `data:application/json,${encodeURIComponent(json)}`;
        Object.assign(document.createElement('a'), { href, download: fileName }).click();
      },
    },
    localNotifications: createPreviewLocalNotifications(),
    map: createPreviewMap(),
    pdf: createPreviewPdf(),
    photos: createPreviewPhotos(),
    push: createPreviewPush(),
  };
}
