import { createFakeFiles } from '../../../dev/preview/standIns/files';
import { SAMPLE_PHOTO_URI } from '../../../dev/preview/standIns/photos';
import { type PlatformAdapters, setPlatformAdapters } from '../platform';
import { createUploadOptions } from './upload';

test('the form omits null fields and missing files', () => {
  const files = createFakeFiles({ 'uploads/stored.jpg': SAMPLE_PHOTO_URI });
  setPlatformAdapters({ files } as unknown as PlatformAdapters);
  const options = createUploadOptions('photos', ['uploads/stored.jpg', 'uploads/missing.jpg']);

  const form = options.bodySerializer({ lat: 0, address: null }) as unknown as URLSearchParams;

  expect([...form.keys()]).toEqual(['lat', 'photos']);
});
