// The child of outlineWithoutJit: times the search on the pixels that arrive on standard input.
import { readFileSync } from "node:fs"
import { deserialize } from "node:v8"
import { findCorners } from "@/imaging/detect/findCorners"
import { findCutOutOutline } from "@/imaging/outline/cutOutOutline"
import { findOutline } from "@/imaging/outline/findOutline"
import { surveyPhoto } from "@/imaging/outline/overview"
import { snapPath } from "@/imaging/outline/snapPath"
import type { Corners, Point } from "@/types"
import { runAtOnce } from "@testing/runAtOnce"
import { FINGERTIP } from "@training/outlines/fingers"
import type { Task } from "./withoutJit"

const { pyramid, cornerPixels, isJpeg, trace }: Task = deserialize(readFileSync(0))

// Deserialised bytes may start anywhere in their buffer, and the search reads them four at a time.
for (const level of pyramid) level.rgba = new Uint8Array(level.rgba)

function* corners(mayGuess: boolean): Generator<void, Corners | null> {
  return cornerPixels && (yield* findCorners(cornerPixels, undefined, mayGuess))
}

function* search(): Generator<void, Point[] | null> {
  const cutOut = trace || isJpeg ? null : yield* findCutOutOutline(pyramid[0])
  if (cutOut) return cutOut
  const overview = yield* surveyPhoto(pyramid)
  if (trace) return yield* snapPath(overview, trace, { reach: FINGERTIP, isClosed: true })
  return yield* findOutline(overview, yield* corners(false), () => corners(true))
}

const start = process.cpuUsage()
const outline = runAtOnce(search())
const { user, system } = process.cpuUsage(start)
console.log(JSON.stringify({ outline, ms: Math.round((user + system) / 1000) }))
