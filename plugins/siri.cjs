const { IOSConfig } = require('expo/config-plugins');
const { nativeSource } = require('./projectFiles.cjs');

const SOURCE = 'SiriShortcuts.swift';

/** Offers "Play Today" to Siri, Shortcuts and the Action button. */
module.exports = function withSiri(config) {
  return IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: SOURCE,
    contents: nativeSource(config, SOURCE),
    overwrite: true,
  });
};
