const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
// Writing a screenshot or a test result must not trigger Fast Refresh.
config.resolver.blockList.push(/[\\/](build[\\/](screenshots|metro-cache)|test-results)[\\/]/);
config.resolver.assetExts.push('wasm');
// As in the release configuration, a module is evaluated on first use.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
