const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Returns the Metro configuration for the Expo project in `projectDirectory`: the root, or a dev entry point. */
module.exports = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  // Expo watches the workspaces only, and the app's own sources lie outside those of the dev entry points.
  config.watchFolders.push(...['app', 'src', 'dev'].map((directory) => path.join(__dirname, directory)));
  const { assetExts, sourceExts } = config.resolver;
  config.resolver.assetExts = [...assetExts.filter((extension) => extension !== 'svg'), 'pmtiles', 'pbf'];
  config.resolver.sourceExts = [...sourceExts, 'svg'];
  config.transformer.babelTransformerPath = require.resolve('react-native-svg-transformer/expo');

  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
