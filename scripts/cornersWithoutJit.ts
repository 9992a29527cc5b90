import { execFileSync } from "node:child_process"
import { dirname, resolve } from "node:path"
import { pathToFileURL } from "node:url"
import { serialize } from "node:v8"
import type { Corners } from "@/types"

export interface TimedAnswer {
  corners: Corners | null
  ms: number
}

/** Runs `entry` with the JIT off, as on Hermes. That also turns WebAssembly off, so photos go in already decoded. */
export const runWithoutJit = async <T>(entry: string, input: unknown): Promise<T> => {
  // The bundler finds the project from its own path, so it can't be bundled into this script.
  const { bundle } = await import(pathToFileURL(resolve(dirname(process.argv[1]), "bundle.mjs")).href)
  const output = execFileSync(process.execPath, ["--jitless", await bundle(entry)], {
    input: serialize(input),
    stdio: "pipe",
    maxBuffer: Infinity,
  })
  return JSON.parse(output.toString())
}
