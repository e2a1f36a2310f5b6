// Configuration of the static preview export, whose project root is this directory.
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const appConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.assetExts = appConfig.resolver.assetExts;
config.resolver.blockList = appConfig.resolver.blockList;

module.exports = config;
