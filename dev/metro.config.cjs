const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The development bundle for the browser also holds expo-sqlite, although it never runs it.
config.resolver.assetExts.push("wasm");

module.exports = config;
