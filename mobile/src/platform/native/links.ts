import { Directory, File, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import * as Sharing from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { LinksAdapter } from '../links';

const SHARED_FILE_DIRECTORY = 'shared';

export const nativeLinks: LinksAdapter = {
  async openUrl(url) {
    await Linking.openURL(url);
  },

  async openMapsApp({ lat, lng, name }) {
    // Parentheses delimit the label of a geo: URI.
    const label = encodeURIComponent(name.replace(/[()]/g, ''));
    await Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?ll=${lat},${lng}&q=${label}`
        : `geo:${lat},${lng}?q=${lat},${lng}(${label})`,
    );
  },

  openAppSettings: () => Linking.openSettings(),

  async shareText({ title, message }) {
    await Share.share({ title, message }, { subject: title });
  },

  async shareJsonFile({ fileName, json }) {
    const file = new File(Paths.cache, SHARED_FILE_DIRECTORY, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(json);
    await Sharing.shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  deleteSharedFiles() {
    const directory = new Directory(Paths.cache, SHARED_FILE_DIRECTORY);
    if (directory.exists) directory.delete();
  },
};
