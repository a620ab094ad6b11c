const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const { setElement, withAndroidFile, withPlayLabel } = require('./projectFiles.cjs');

/** Adds "Play today" to the menu of the app's icon, and offers it to Google Assistant. */
module.exports = function withAndroidShortcut(config) {
  config = withAndroidFile(withPlayLabel(config), 'shortcuts.xml', 'res/xml');
  return withAndroidManifest(config, (mod) => {
    setElement(AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults), 'meta-data', {
      $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' },
    });
    return mod;
  });
};
