const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// server/domain must resolve its libraries from the app's node_modules, or the bundle would hold two copies of each.
config.resolver.blockList = [...config.resolver.blockList, /[/\\]server[/\\]node_modules[/\\]/];

module.exports = config;
