const { getDefaultConfig } = require("expo/metro-config")

const config = getDefaultConfig(__dirname)

// In the browser, SQLite and Skia are WebAssembly files that ship with the build.
config.resolver.assetExts.push("wasm")

// Modules load when first used, so the wall doesn't wait for the zip and chart libraries.
config.transformer.getTransformOptions = async () => ({ transform: { experimentalImportSupport: true, inlineRequires: true } })

module.exports = config
