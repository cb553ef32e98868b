const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// The web build serves Skia itself, not from a CDN.
config.resolver.assetExts.push("wasm");

module.exports = config;
