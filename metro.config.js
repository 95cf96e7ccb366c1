const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Other libraries reach these through both `import` and `require`, so Metro would bundle two builds of each.
const DUAL_PACKAGE_PATTERN = /^(@reduxjs\/toolkit|react-hook-form|victory-(?!native))/;

/** Resolves each dual package to its ES module build. */
function resolveRequest(context, moduleName, platform) {
  if (!DUAL_PACKAGE_PATTERN.test(moduleName)) return context.resolveRequest(context, moduleName, platform);
  const esmContext = { ...context, isESMImport: true, mainFields: ['module', ...context.mainFields] };
  return context.resolveRequest(esmContext, moduleName, platform);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Every release build resets its cache. The default directory is shared with `npm run dev`, which may be running.
  cacheStores: ({ FileStore }) => [new FileStore({ root: path.join(__dirname, 'build/metro-cache') })],
  resolver: { resolveRequest },
});
