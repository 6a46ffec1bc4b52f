const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { transformer } = require('../metro.config.cjs');

const config = getDefaultConfig(__dirname);
config.watchFolders = [...config.watchFolders, path.dirname(__dirname)];
config.transformer.getTransformOptions = transformer.getTransformOptions;

module.exports = config;
