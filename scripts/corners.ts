// Usage: npm run -s corners -- PHOTO...
// Prints a line of JSON for each photo: the corners that the app would offer, and the time taken with the JIT off.
import { existsSync, readFileSync, statSync } from "node:fs"
import { resolve } from "node:path"
import type { Pixels } from "@/imaging/pixels"
import { workingPixels } from "@testing/workingPixels"
import { runWithoutJit, type TimedAnswer } from "./cornersWithoutJit"

const readPhoto = (file: string): Pixels | null => {
  const path = resolve(process.env.INIT_CWD ?? "", file)
  if (!existsSync(path)) throw new Error("There is no such file.")
  if (statSync(path).isDirectory()) throw new Error("This is a folder. Name the photos in it.")
  const bytes = new Uint8Array(readFileSync(path))
  try {
    return workingPixels(bytes)
  } catch {
    throw new Error("This isn't an image that can be read. Use a JPEG, PNG or WebP file.")
  }
}

const main = async (files: string[]): Promise<void> => {
  if (files.length === 0) {
    console.error("Usage: npm run -s corners -- PHOTO...")
    process.exitCode = 2
    return
  }
  const photos = files.flatMap((file) => {
    try {
      return [{ file, pixels: readPhoto(file) }]
    } catch (error) {
      console.error(`${file}: ${error instanceof Error ? error.message : error}`)
      process.exitCode = 1
      return []
    }
  })
  const answers = await runWithoutJit<TimedAnswer[]>(
    "scripts/cornersTimed.ts",
    photos.map(({ pixels }) => pixels),
  )
  for (const [index, { corners, ms }] of answers.entries()) {
    const rounded = corners && corners.map((corner) => corner.map((value) => Number(value.toFixed(5))))
    console.log(JSON.stringify({ file: photos[index].file, corners: rounded, ms: Math.round(ms) }))
  }
}

main(process.argv.slice(2))
