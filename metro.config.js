const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser's SQLite is WebAssembly.
config.resolver.assetExts.push('wasm');

// A module runs when it is first used, so launch pays only for the Dashboard. Babel turns imports into
// requires, because Metro's own transform adds a getter for each export, and 0.2 MB of bytecode in all.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: true },
});

module.exports = config;
