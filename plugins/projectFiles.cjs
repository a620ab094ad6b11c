const { mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { AndroidConfig, withDangerousMod, withStringsXml } = require('expo/config-plugins');

/** A file of plugins/native, with the app's Android package in place of {package}. */
function nativeSource(config, name) {
  const path = join(config._internal.projectRoot, 'plugins/native', name);
  return readFileSync(path, 'utf8').replaceAll('{package}', config.android.package);
}

/** Copies a file of plugins/native into a folder of the Android app's src/main. */
function withAndroidFile(config, name, folder) {
  return withDangerousMod(config, [
    'android',
    (mod) => {
      const path = join(mod.modRequest.platformProjectRoot, 'app/src/main', folder, name);
      mkdirSync(dirname(path), { recursive: true });
      writeFileSync(path, nativeSource(config, name));
      return mod;
    },
  ]);
}

/** Adds @string/play_today. */
function withPlayLabel(config) {
  return withStringsXml(config, (mod) => {
    const label = { $: { name: 'play_today' }, _: 'Play today' };
    AndroidConfig.Strings.setStringItem([label], mod.modResults);
    return mod;
  });
}

/** Adds a manifest element to `parent`, in place of any that an earlier prebuild added. */
function setElement(parent, tag, element) {
  const isOther = ({ $ }) => $['android:name'] !== element.$['android:name'];
  parent[tag] = [...(parent[tag] ?? []).filter(isOther), element];
}

module.exports = { nativeSource, withAndroidFile, withPlayLabel, setElement };
