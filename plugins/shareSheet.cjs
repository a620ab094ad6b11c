const { readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { withFinalizedMod, withPlugins, withXcodeProject } = require('expo/config-plugins');
const { nativeSource } = require('./projectFiles.cjs');

const EXTENSION = 'expo-sharing-extension';
const PRIVACY_MANIFEST = 'PrivacyInfo.xcprivacy';

// iOS offers every file. Android goes by type, and apps disagree on what to call each.
const ANDROID_TYPES = [
  'text/*',
  'application/csv',
  'application/epub+zip',
  'application/json',
  'application/octet-stream',
  'application/pdf',
  'application/x-zip-compressed',
  'application/xhtml+xml',
  'application/xml',
  'application/zip',
];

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
  const android = { enabled: true, singleShareMimeTypes: ANDROID_TYPES };
  // Changes to the Xcode project run last first, and the extension's target has to exist.
  return withPlugins(config, [
    withPrivacyManifest,
    ['expo-sharing', { ios, android }],
    withExtensionName,
  ]);
};

function withPrivacyManifest(config) {
  return withXcodeProject(config, (mod) => {
    const path = join(mod.modRequest.platformProjectRoot, EXTENSION, PRIVACY_MANIFEST);
    writeFileSync(path, nativeSource(config, 'ShareExtension.xcprivacy'));
    addExtensionResource(mod.modResults, PRIVACY_MANIFEST);
    return mod;
  });
}

// Expo's helper finds a build phase by its label, which expo-sharing gets wrong, and would add the
// file to the app instead.
function addExtensionResource(project, name) {
  const { children } = project.pbxGroupByName(EXTENSION);
  if (children.some(({ comment }) => comment === name)) return;

  const { objects } = project.hash.project;
  const [fileRef, buildFile] = [project.generateUuid(), project.generateUuid()];
  objects.PBXFileReference[fileRef] = {
    isa: 'PBXFileReference',
    path: name,
    sourceTree: '"<group>"',
  };
  objects.PBXBuildFile[buildFile] = { isa: 'PBXBuildFile', fileRef };
  children.push({ value: fileRef, comment: name });

  const { buildPhases } = project.pbxTargetByName(EXTENSION);
  const resources = buildPhases
    .map(({ value }) => objects.PBXResourcesBuildPhase[value])
    .find(Boolean);
  resources.files.push({ value: buildFile, comment: `${name} in Resources` });
}

// The extension would otherwise be shown as "expo-sharing-extension".
function withExtensionName(config) {
  return withFinalizedMod(config, [
    'ios',
    (mod) => {
      const path = join(mod.modRequest.platformProjectRoot, EXTENSION, 'Info.plist');
      const displayName = /(?<=<key>CFBundleDisplayName<\/key>\s*<string>)[^<]*/;
      writeFileSync(path, readFileSync(path, 'utf8').replace(displayName, config.name));
      return mod;
    },
  ]);
}
