import * as Linking from 'expo-linking';
import { Platform, Share } from 'react-native';
import { AppError } from '../i18n/AppError.js';
import { resolveAddress } from '../text/addresses.js';
import { onArrival } from './arrivals.js';

/**
 * Links
 * - `open(url)` shows an http or https address in the browser.
 * - `share({ url, title })` offers an address on the share sheet.
 * - `openVoiceSettings()` goes as near to the system's voice downloads as an app may.
 * - `onLink(listener)` passes it each earleaf:// link once, starting with the one that launched the
 *   app, and returns its own cancel function.
 */
export function createLinks({ foreground }) {
  return {
    async open(url) {
      if (!resolveAddress(url)) throw new AppError('invalidAddress');
      await Linking.openURL(url);
    },
    // Android sends only the message.
    share: ({ url, title }) =>
      Share.share(Platform.OS === 'ios' ? { url } : { message: url, title }),
    openVoiceSettings: () =>
      Platform.OS === 'android'
        ? Linking.sendIntent('com.android.settings.TTS_SETTINGS')
        : Linking.openSettings(),
    onLink: (listener) =>
      onArrival(foreground, () => {
        // Despite the second name, these hold the latest link and not only the first.
        const url = Linking.getLinkingURL();
        if (!url) return;
        Linking.clearInitialURL();
        listener(url);
      }),
  };
}
