const ANDROID = 'android/app/src/main';
export const MANIFEST = `${ANDROID}/AndroidManifest.xml`;
const KOTLIN = `${ANDROID}/java/app/earleaf`;
const XCODE = 'ios/Earleaf.xcodeproj/project.pbxproj';
const PLAY_LINK = '"earleaf://play"';

const strings = (...values) => values.map((value) => `<string>${value}</string>`).join('');
const list = (key, ...values) => `<key>${key}</key><array>${strings(...values)}</array>`;
// The whole dictionary, so that the push entitlement can't creep back.
const ONLY_APP_GROUP = `<dict>${list('com.apple.security.application-groups', 'group.app.earleaf')}</dict>`;

const reasons = (category, ...codes) =>
  strings(`NSPrivacyAccessedAPICategory${category}`) +
  list('NSPrivacyAccessedAPITypeReasons', ...codes);

// What each file must contain.
export const ALWAYS = {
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
  'ios/Earleaf/AppDelegate.swift': ['initializeReactHost'],
  'ios/Earleaf/PrivacyInfo.xcprivacy': [
    reasons('UserDefaults', 'CA92.1', '1C8F.1'),
    reasons('FileTimestamp', 'C617.1', '3B52.1'),
    reasons('DiskSpace', 'E174.1'),
    reasons('SystemBootTime', '35F9.1'),
  ],
  // A precompiled module would lack our patches.
  'ios/Podfile.properties.json': ['"EXPO_USE_PRECOMPILED_MODULES": "false"'],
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
export const OPTIONAL = {
  './plugins/shareSheet.cjs': {
    [XCODE]: ['expo-sharing-extension.appex in Embed'],
    'ios/expo-sharing-extension/expo-sharing-extension.entitlements': [ONLY_APP_GROUP],
    'ios/expo-sharing-extension/Info.plist': [
      strings('Earleaf'),
      'SupportsText',
      'SupportsWebURL',
      'SupportsFile',
    ],
    'ios/expo-sharing-extension/PrivacyInfo.xcprivacy': [
      reasons('UserDefaults', '1C8F.1'),
      reasons('FileTimestamp', 'C617.1'),
    ],
    [MANIFEST]: [
      '"android.intent.action.SEND"',
      '"text/*"',
      '"application/pdf"',
      '"application/xml"',
      '"application/zip"',
      '"application/json"',
      '"application/epub+zip"',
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

// Native fixes that no JavaScript test can see, by a line of each that an upgrade must carry over.
export const PATCHED = {
  'expo-audio': [
    'setHandleAudioBecomingNoisy(true)',
    'REASON_AUDIO_BECOMING_NOISY) isPaused = false',
    '+      interruptedPlayers.removeAll()',
    'setWillPauseWhenDucked(true)',
    'check(focusAcquired)',
    'shouldRouteThroughEarpiece?.let',
    'isMeantToPlay == true',
  ],
  'expo-media-control': ['togglePlayPauseCommand', 'updateForeground()', '!= previousState'],
  'expo-sharing': ['getCharSequenceExtra'],
  'expo-speech': [
    'KEY_FEATURE_NOT_INSTALLED',
    'isNetworkConnectionRequired',
    'options.voice != currentVoice',
    'playSilentUtterance',
    'preUtteranceDelay',
  ],
  'react-native-android-widget': ['UUID.randomUUID()'],
};

export const PERMISSIONS = [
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
