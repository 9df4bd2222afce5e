const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
    watchFolders: [path.resolve(__dirname, '..')],
    // The address is compiled in, so a cached transform must not outlive a change to it.
    cacheVersion: `api:${process.env.DAMSON_API_URL}`,
});
