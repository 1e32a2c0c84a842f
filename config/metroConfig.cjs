// The Metro configuration of both entries.
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [path.resolve(__dirname, '..')];
  // Inline requires evaluate a module on first use, so start-up pays only for the first screen.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
