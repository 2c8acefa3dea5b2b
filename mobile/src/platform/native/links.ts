import * as Linking from 'expo-linking';
import { Platform, Share } from 'react-native';

import type { LinksAdapter } from '../links';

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
};
