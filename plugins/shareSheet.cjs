const { readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { withFinalizedMod, withPlugins } = require('expo/config-plugins');

/** Puts Earleaf on both share sheets, for links, text and files. */
module.exports = function withShareSheet(config) {
  const [appGroupId] = config.ios.entitlements['com.apple.security.application-groups'];
  const ios = {
    enabled: true,
    appGroupId,
    extensionBundleIdentifier: `${config.ios.bundleIdentifier}.share`,
    activationRule: {
      supportsText: true,
      supportsWebUrlWithMaxCount: 1,
      supportsFileWithMaxCount: 1,
    },
  };
  const android = {
    enabled: true,
    // Apps send OPML as text, as XML or as bytes of no known type.
    singleShareMimeTypes: [
      'text/*',
      'application/pdf',
      'application/xml',
      'application/octet-stream',
    ],
  };
  return withPlugins(config, [['expo-sharing', { ios, android }], withExtensionName]);
};

// The extension would otherwise be shown as "expo-sharing-extension".
function withExtensionName(config) {
  return withFinalizedMod(config, [
    'ios',
    (mod) => {
      const path = join(mod.modRequest.platformProjectRoot, 'expo-sharing-extension/Info.plist');
      const displayName = /(?<=<key>CFBundleDisplayName<\/key>\s*<string>)[^<]*/;
      writeFileSync(path, readFileSync(path, 'utf8').replace(displayName, config.name));
      return mod;
    },
  ]);
}
