// Usage: node scripts/run.mjs FILE.ts [ARGUMENT...]
// Runs a file that uses the app's code, with real Skia and SQLite loaded as they are for the tests.
import { createRequire } from "node:module"
import { bundle } from "./bundle.mjs"

const require = createRequire(import.meta.url)
const [entry] = process.argv.splice(2, 1)

globalThis.CanvasKit = await require("canvaskit-wasm/bin/full/canvaskit")()
globalThis.SqlJs = await require("sql.js")()
require(await bundle(entry))
