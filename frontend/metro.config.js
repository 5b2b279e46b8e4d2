const { getDefaultConfig } = require('expo/metro-config');

const { assertPublicUrl } = require('./config/store-build');

const config = getDefaultConfig(__dirname);
// The web build serves its own copy of the QR decoder.
config.resolver.assetExts.push('wasm');

// Every Xcode or Gradle release build bundles through Metro, which knows the target platform.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = (entryPoints, options, getDependencies) => {
  if (['ios', 'android'].includes(options.platform)) assertPublicUrl();
  return getTransformOptions(entryPoints, options, getDependencies);
};

module.exports = config;
