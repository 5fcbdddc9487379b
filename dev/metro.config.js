const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const phone = require('../metro.config');
const { extra } = require('./app.config');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.dirname(__dirname)];
config.resolver.assetExts.push('wasm');
config.transformer.getTransformOptions = phone.transformer.getTransformOptions;
// These are compiled into the page, so a cached build must not outlive them.
config.cacheVersion = JSON.stringify(extra);

module.exports = config;
