const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const phoneConfig = require('../metro.config.cjs');
const { withRelay } = require('./server/relay.js');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.assetExts.push('wasm');
config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;
config.server.enhanceMiddleware = withRelay;

module.exports = config;
