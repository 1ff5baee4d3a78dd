const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite loads a WebAssembly file in the browser. The gazetteer and outlines load on demand.
config.resolver.assetExts.push('wasm', 'tsv', 'topojson');

// Runs each module at its first use instead of at start-up. A module that is needed only for its
// side effects must therefore be imported without bindings.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
