const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite loads a WebAssembly file in the browser. The gazetteer and outlines load on demand.
config.resolver.assetExts.push('wasm', 'tsv', 'topojson');

module.exports = config;
