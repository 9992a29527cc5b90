// The child of cornersWithoutJit.ts: times the detector on the pixels that arrive on standard input.
import { readFileSync } from "node:fs"
import { deserialize } from "node:v8"
import { findCorners } from "@/imaging/detect/findCorners"
import type { Pixels } from "@/imaging/pixels"
import { runAtOnce } from "@testing/runAtOnce"

const photos: (Pixels | null)[] = deserialize(readFileSync(0))

console.log(
  JSON.stringify(
    photos.map((pixels) => {
      const start = performance.now()
      const corners = pixels && runAtOnce(findCorners(pixels))
      return { corners, ms: performance.now() - start }
    }),
  ),
)
