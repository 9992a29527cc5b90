import { existsSync, readFileSync } from "node:fs"
import { basename, dirname, join } from "node:path"
import { decodeImage, withSkia } from "@/imaging/canvas"
import type { Pixels } from "@/imaging/pixels"
import { pyramidOf, type Pyramid } from "@/imaging/outline/pyramid"
import type { Point } from "@/types"
import { runAtOnce } from "@testing/runAtOnce"
import { workingPixels } from "@testing/workingPixels"
import { runWithoutJit } from "../cornersWithoutJit"

export interface Task {
  pyramid: Pyramid
  cornerPixels: Pixels | null
  isJpeg: boolean
  trace?: Point[]
}

export interface TimedOutline {
  outline: Point[] | null
  /** Processor time. Decoding and scaling are left out, and the corner detector is counted where it is used. */
  ms: number
}

/** The outline that the app offers for a photo, or snaps `trace` to. Throws if the bytes are no image. */
export const outlineWithoutJit = (bytes: Uint8Array, trace?: Point[]): Promise<TimedOutline> => {
  const pyramid = withSkia((hold) => runAtOnce(pyramidOf(decodeImage(bytes, hold), hold)))
  const task: Task = { pyramid, cornerPixels: trace ? null : workingPixels(bytes), isJpeg: bytes[0] === 0xff, trace }
  return runWithoutJit("scripts/outlines/timed.ts", task)
}

export interface Label {
  file: string
  outline: Point[]
  trace: Point[]
}

/** What the outlines.json beside a photo says about it. */
export const labelOf = (path: string): Label => {
  const labelsPath = join(dirname(path), "outlines.json")
  const labels: Label[] = existsSync(labelsPath) ? JSON.parse(readFileSync(labelsPath, "utf8")) : []
  const label = labels.find(({ file }) => file === basename(path))
  if (!label?.trace) throw new Error("No outlines.json beside this photo gives its trace.")
  return label
}
