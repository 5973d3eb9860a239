const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const productionConfig = require('../metro.config');

// Not passed in the app config: Metro caches that in the browser's bundle, which would keep an earlier PORT.
process.env.EXPO_PUBLIC_SERVER_PORT = process.env.PORT ?? '3000';

const config = getDefaultConfig(__dirname);

// Metro sees only watched files, and the app's source and jsconfig.json are outside this project root.
config.watchFolders = [path.dirname(__dirname)];
config.resolver.blockList = productionConfig.resolver.blockList;

module.exports = config;
