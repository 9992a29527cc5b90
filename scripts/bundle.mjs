// Bundles a TypeScript file that uses the app's code, so that plain Node can run it.
import { build } from "esbuild"
import { randomUUID } from "node:crypto"
import { renameSync } from "node:fs"
import { relative, resolve } from "node:path"
import { fileURLToPath } from "node:url"

const ROOT = fileURLToPath(new URL("..", import.meta.url))
const ALIASES = { "@/*": ["src/*"], "@testing/*": ["testing/*"], "@training/*": ["training/*"] }

const skiaOnCanvasKit = {
  name: "skia-on-canvaskit",
  setup: (bundler) => {
    bundler.onResolve({ filter: /^@shopify\/react-native-skia$/ }, () => ({ path: resolve(ROOT, "testing/skia.js") }))
  },
}

/** Resolves to the path of a CommonJS bundle of `entry`. */
export const bundle = async (entry) => {
  const source = resolve(ROOT, entry)
  const outfile = resolve(ROOT, ".cache/bundles", `${relative(ROOT, source).replace(/[^\w.-]/g, "_")}.cjs`)
  // Another process may be loading the same bundle, so it is replaced whole.
  const unfinished = `${outfile}.${randomUUID()}`
  await build({
    entryPoints: [source],
    outfile: unfinished,
    bundle: true,
    platform: "node",
    packages: "external",
    tsconfigRaw: { compilerOptions: { baseUrl: ROOT, paths: ALIASES } },
    absWorkingDir: ROOT,
    plugins: [skiaOnCanvasKit],
    logLevel: "error",
  })
  renameSync(unfinished, outfile)
  return outfile
}
