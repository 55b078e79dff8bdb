// Expo's tools call this, and Node 20 lacks it.
Promise.withResolvers ??= function withResolvers() {
  const parts = {};
  parts.promise = new Promise((resolve, reject) => Object.assign(parts, { resolve, reject }));
  return parts;
};

const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** The Metro configuration of the app, and of any other project that shows it. */
module.exports = function metroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  const sources = ['.', '../../packages/core', '../../node_modules'].map((folder) =>
    path.join(__dirname, folder),
  );
  config.watchFolders = [...new Set([projectRoot, ...sources])];
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
