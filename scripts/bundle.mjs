// Bundles a TypeScript file that uses the app's code, so that plain Node can run it.
import { build } from "esbuild"
import { relative, resolve } from "node:path"
import { fileURLToPath } from "node:url"

const ROOT = fileURLToPath(new URL("..", import.meta.url))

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
  await build({
    entryPoints: [source],
    outfile,
    bundle: true,
    platform: "node",
    packages: "external",
    tsconfigRaw: { compilerOptions: { baseUrl: ROOT, paths: { "@/*": ["src/*"], "@testing/*": ["testing/*"] } } },
    absWorkingDir: ROOT,
    plugins: [skiaOnCanvasKit],
    logLevel: "error",
  })
  return outfile
}
