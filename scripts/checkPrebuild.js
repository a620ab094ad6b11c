// Generates both native projects in a scratch copy, and checks what they declare. Compiles nothing.
import assert from 'node:assert/strict';
import { execFileSync, execSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const ANDROID = 'android/app/src/main';
const MANIFEST = `${ANDROID}/AndroidManifest.xml`;
const KOTLIN = `${ANDROID}/java/app/earleaf`;
const XCODE = 'ios/Earleaf.xcodeproj/project.pbxproj';
const PLAY_LINK = '"earleaf://play"';

const strings = (...values) => values.map((value) => `<string>${value}</string>`).join('');
const list = (key, ...values) => `<key>${key}</key><array>${strings(...values)}</array>`;
// The whole dictionary, so that the push entitlement can't creep back.
const ONLY_APP_GROUP = `<dict>${list('com.apple.security.application-groups', 'group.app.earleaf')}</dict>`;

// What each file must contain.
const ALWAYS = {
  'ios/Earleaf/Earleaf.entitlements': [ONLY_APP_GROUP],
  'ios/Earleaf/Info.plist': [
    list('UIBackgroundModes', 'audio', 'processing'),
    list('BGTaskSchedulerPermittedIdentifiers', 'com.expo.modules.backgroundtask.processing'),
    list('CFBundleURLSchemes', 'earleaf', 'app.earleaf'),
    // Any other key beside this one would switch it off.
    '<dict><key>NSAllowsArbitraryLoads</key><true/></dict>',
    strings('UIInterfaceOrientationMaskAll'),
    'UIApplicationSceneManifest',
  ],
  [MANIFEST]: [
    'android:allowBackup="false"',
    'android:usesCleartextTraffic="true"',
    'android:screenOrientation="unspecified"',
    '<data android:scheme="earleaf"/>',
  ],
  [`${KOTLIN}/MainActivity.kt`]: ['FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY'],
  // The playback notification and the tile find their icon by this name.
  [`${ANDROID}/res/drawable-xxxhdpi/notification_icon.png`]: ['PNG'],
};

// What each optional line of app.json adds, and must take away again.
const OPTIONAL = {
  './plugins/shareSheet.cjs': {
    [XCODE]: ['expo-sharing-extension.appex in Embed'],
    'ios/expo-sharing-extension/expo-sharing-extension.entitlements': [ONLY_APP_GROUP],
    'ios/expo-sharing-extension/Info.plist': [
      strings('Earleaf'),
      'SupportsText',
      'SupportsWebURL',
      'SupportsFile',
    ],
    [MANIFEST]: [
      '"android.intent.action.SEND"',
      '"text/*"',
      '"application/pdf"',
      '"application/xml"',
    ],
  },
  './plugins/siri.cjs': {
    [XCODE]: ['SiriShortcuts.swift in Sources'],
    'ios/Earleaf/SiriShortcuts.swift': [PLAY_LINK],
  },
  '@bacons/apple-targets': {
    [XCODE]: ['EarleafWidgets.appex in Embed', '_shared/PlayControlIntent.swift'],
    'ios/.targets/EarleafWidgets/generated.entitlements': [ONLY_APP_GROUP],
  },
  './plugins/androidWidget.cjs': {
    [MANIFEST]: ['".widget.DailyPicks"', 'APPWIDGET_UPDATE'],
    [`${KOTLIN}/widget/DailyPicks.java`]: ['RNWidgetProvider'],
  },
  './plugins/androidTile.cjs': {
    [MANIFEST]: ['".PlayTile"', 'QS_TILE'],
    [`${KOTLIN}/PlayTile.kt`]: ['package app.earleaf', PLAY_LINK],
    [`${ANDROID}/res/values/strings.xml`]: ['"play_today"'],
  },
  './plugins/androidShortcut.cjs': {
    [MANIFEST]: ['"@xml/shortcuts"'],
    [`${ANDROID}/res/xml/shortcuts.xml`]: ['"app.earleaf.MainActivity"', PLAY_LINK],
  },
};

const PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.WAKE_LOCK',
  'com.android.vending.BILLING',
];

const packageJson = JSON.parse(read('package.json'));

checkPatches();
afterPrebuild([], (root) => {
  for (const files of [ALWAYS, ...Object.values(OPTIONAL)]) checkFiles(root, files, true);
  checkPermissions(root);
});
afterPrebuild(Object.keys(OPTIONAL), (root) => {
  checkFiles(root, ALWAYS, true);
  for (const files of Object.values(OPTIONAL)) checkFiles(root, files, false);
});
console.log('The patches are applied, and both projects generate with and without their extras.');

function read(...path) {
  const file = join(...path);
  return fs.existsSync(file) ? fs.readFileSync(file, 'utf8').replace(/>\s+</g, '><') : '';
}

function afterPrebuild(pluginsLeftOut, check) {
  const root = fs.mkdtempSync(join(tmpdir(), 'earleaf-prebuild-'));
  try {
    for (const name of ['package.json', 'assets', 'plugins', 'targets']) {
      fs.cpSync(name, join(root, name), { recursive: true });
    }
    fs.symlinkSync(resolve('node_modules'), join(root, 'node_modules'), 'junction');
    const { expo } = JSON.parse(read('app.json'));
    expo.plugins = expo.plugins.filter((plugin) => !pluginsLeftOut.includes(plugin));
    fs.writeFileSync(join(root, 'app.json'), JSON.stringify({ expo }));
    execSync('npm run -s expo -- prebuild --no-install', { cwd: root, stdio: 'pipe' });
    check(root);
  } finally {
    fs.rmSync(root, { recursive: true });
  }
}

function checkFiles(root, files, isWanted) {
  for (const [path, texts] of Object.entries(files)) {
    for (const text of texts) {
      const fault = `${path} ${isWanted ? 'lacks' : 'still has'} ${text}`;
      assert.equal(read(root, path).includes(text), isWanted, fault);
    }
  }
}

// Gradle merges each library's manifest into the app's. Those that it downloads can't be seen here.
function checkPermissions(root) {
  const libraries = Object.keys(packageJson.dependencies).map((name) =>
    read('node_modules', name, 'android/src/main/AndroidManifest.xml'),
  );
  const tags = [read(root, MANIFEST), ...libraries].join().match(/<uses-permission [^>]+>/g);
  const nameOf = (tag) => tag.match(/android:name="(.+?)"/)[1];
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
  const asked = [...new Set(tags.map(nameOf))].filter((name) => !removed.includes(name));
  assert.deepEqual(asked.sort(), PERMISSIONS);
  assert.deepEqual(read(root, 'ios/Earleaf/Info.plist').match(/\w+UsageDescription/g), null);
}

function checkPatches() {
  for (const patch of fs.readdirSync('patches')) {
    const [, name, version] = patch.replace(/^(@[^+]+)\+/, '$1/').match(/(.+)\+(.+)\.patch/);
    assert.equal(packageJson.dependencies[name], version, `${name} must be pinned to ${version}.`);
    // Only a patch that has been applied can be reversed.
    execFileSync('git', ['apply', '--reverse', '--check', join('patches', patch)]);
    const isPrebuilt = read('node_modules', name, 'expo-module.config.json').includes(
      '"publication"',
    );
    assert(
      !isPrebuilt || packageJson.expo.autolinking.android.buildFromSource.includes(name),
      `Android ignores ${patch} unless ${name} is listed under buildFromSource.`,
    );
  }
}
