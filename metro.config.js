const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

const WEB_MODULE_NAMES = {
  'react-native': 'react-native-web',
  [defaultConfig.transformer.assetRegistryPath]:
    'react-native-web/dist/modules/AssetRegistry',
};

/** The browser preview renders through react-native-web. No other module is mapped. */
function resolveRequest(context, moduleName, platform) {
  if (platform !== 'web') {
    return context.resolveRequest(context, moduleName, platform);
  }
  const webContext = {
    ...context,
    preferNativePlatform: false,
    mainFields: ['browser', 'module', 'main'],
  };
  const webModuleName = WEB_MODULE_NAMES[moduleName] ?? moduleName;
  return context.resolveRequest(webContext, webModuleName, platform);
}

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    platforms: [...defaultConfig.resolver.platforms, 'web'],
    blockList: ['server', '.dev', 'build', 'test-results'].map(
      directory => new RegExp(`^${path.join(__dirname, directory)}/`),
    ),
    resolveRequest,
  },
});
