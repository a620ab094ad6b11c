import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { AppError } from '../i18n/AppError.js';
import { resolveAddress } from '../text/addresses.js';

/**
 * Links
 * - `open(url)` shows an http or https address in the browser.
 * - `openVoiceSettings()` goes as near to the system's voice downloads as an app may.
 * - `onLink(listener)` passes it each earleaf:// link, starting with the one that launched the app,
 *   and returns its own cancel function.
 */
export function createLinks() {
  return {
    async open(url) {
      if (!resolveAddress(url)) throw new AppError('invalidAddress');
      await Linking.openURL(url);
    },
    openVoiceSettings: () =>
      Platform.OS === 'android'
        ? Linking.sendIntent('com.android.settings.TTS_SETTINGS')
        : Linking.openSettings(),
    onLink(listener) {
      Linking.getInitialURL().then((url) => url && listener(url));
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
