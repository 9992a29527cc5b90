const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env")
const loadCanvasKit = require("canvaskit-wasm/bin/full/canvaskit")
const loadSqlJs = require("sql.js")

const engines = Promise.all([loadCanvasKit(), loadSqlJs()])

/** Gives every test real Skia and real SQLite, both as WebAssembly. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup()
    const [CanvasKit, SqlJs] = await engines
    // The engines check their arguments with instanceof, so tests share their typed arrays.
    Object.assign(this.global, { CanvasKit, SqlJs, ArrayBuffer, Uint8Array, Float32Array })
  }
}
