const config = require('../metro.base.config');

// expo-sqlite runs on WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');

module.exports = config;
