const { getDefaultConfig } = require("expo/metro-config")

const config = getDefaultConfig(__dirname)

// In the browser, SQLite and Skia are WebAssembly files that ship with the build.
config.resolver.assetExts.push("wasm")

module.exports = config
