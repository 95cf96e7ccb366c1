const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Every release build resets its cache. The default directory is shared with `npm run dev`, which may be running.
  cacheStores: ({ FileStore }) => [new FileStore({ root: path.join(__dirname, 'build/metro-cache') })],
  resolver: {
    // victory-native imports Victory's ES modules by path. Without `module`, its CommonJS build is bundled as well.
    resolverMainFields: ['react-native', 'browser', 'module', 'main'],
  },
});
