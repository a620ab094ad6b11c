const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const { setElement, withAndroidFile, withPlayLabel } = require('./projectFiles.cjs');

const SERVICE = {
  $: {
    'android:name': '.PlayTile',
    'android:label': '@string/play_today',
    'android:icon': '@drawable/notification_icon',
    'android:exported': 'true',
    'android:permission': 'android.permission.BIND_QUICK_SETTINGS_TILE',
  },
  'intent-filter': [
    { action: [{ $: { 'android:name': 'android.service.quicksettings.action.QS_TILE' } }] },
  ],
};

/** Adds the "Play today" quick-settings tile. */
module.exports = function withAndroidTile(config) {
  const folder = `java/${config.android.package.replaceAll('.', '/')}`;
  config = withAndroidFile(withPlayLabel(config), 'PlayTile.kt', folder);
  return withAndroidManifest(config, (mod) => {
    setElement(
      AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults),
      'service',
      SERVICE,
    );
    return mod;
  });
};
