// Usage: npm run -s outlines -- [--traces] PHOTO...
// Prints a line of JSON for each photo: the outline that the app would offer, and the time taken with the JIT off.
// With --traces, it is the outline that the photo's `trace` snaps to, from an outlines.json beside it.
import { readFileSync } from "node:fs"
import { resolve } from "node:path"
import { labelOf, outlineWithoutJit } from "./outlines/withoutJit"

const main = async (words: string[]): Promise<void> => {
  const files = words.filter((word) => word !== "--traces")
  if (files.length === 0) {
    console.error("Usage: npm run -s outlines -- [--traces] PHOTO...")
    process.exitCode = 2
  }
  for (const file of files) {
    try {
      const path = resolve(process.env.INIT_CWD ?? "", file)
      const bytes = new Uint8Array(readFileSync(path))
      const trace = words.includes("--traces") ? labelOf(path).trace : undefined
      console.log(JSON.stringify({ file, ...(await outlineWithoutJit(bytes, trace)) }))
    } catch (error) {
      console.error(`${file}: ${error instanceof Error ? error.message : error}`)
      process.exitCode = 1
    }
  }
}

main(process.argv.slice(2))
