const { getDefaultConfig } = require('expo/metro-config');
const { resolve } = require('node:path');

const rootConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.watchFolders = [resolve(__dirname, '..')];
config.resolver.blockList = rootConfig.resolver.blockList;

module.exports = config;
