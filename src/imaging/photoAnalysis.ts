import type { Corners, EncodedImage, Point } from "@/types"
import { decodeImage, withSkia, type Hold } from "./canvas"
import { runInTurns } from "@/imaging/stages"
import { cornersIn } from "./detectCorners"
import { findCutOutOutline } from "./outline/cutOutOutline"
import { findOutline } from "./outline/findOutline"
import { surveyPhoto } from "./outline/overview"
import { pyramidOf } from "./outline/pyramid"
import { snapPath, type SnapOptions } from "./outline/snapPath"

/**
 * Points run from 0 to 1 across the unturned photo, and null means unsure. Once the analysis is cancelled, every answer
 * is null and `snap` gives its path back. A photo that can't be read rejects.
 */
export interface PhotoAnalysis {
  corners: () => Promise<Corners | null>
  /** The corners of the bib at this point. */
  cornersAround: (point: Point) => Promise<Corners | null>
  /** Null unless the image has a transparent surround. */
  cutOutOutline: () => Promise<Point[] | null>
  outline: () => Promise<Point[] | null>
  /** A finger's path, moved to the bib's edge where that is within reach, and smoothed elsewhere. */
  snap: (path: Point[], options: SnapOptions) => Promise<Point[]>
}

const once = <T>(make: () => T): (() => T) => {
  let made: { value: T } | undefined
  return () => (made ??= { value: make() }).value
}

/** Does nothing until asked, and then works in short turns. The decoded photo stays in memory until `signal` aborts. */
export const analysePhoto = (photo: EncodedImage, signal: AbortSignal): PhotoAnalysis => {
  const holdUntilCancelled: Hold = (resource) => {
    signal.addEventListener("abort", () => withSkia((hold) => hold(resource)))
    return resource
  }
  const image = once(() => decodeImage(photo.bytes, holdUntilCancelled))

  function* untilCancelled<T>(start: () => Generator<void, T>): Generator<void, T | null> {
    for (let stages; !signal.aborted; yield) {
      const stage = (stages ??= start()).next()
      if (stage.done) return stage.value
    }
    return null
  }
  const run = <T>(start: () => Generator<void, T>): Promise<T | null> => runInTurns(untilCancelled(start))
  const runOn = async <Input, T>(
    input: Promise<Input | null>,
    start: (input: Input) => Generator<void, T>,
  ): Promise<T | null> => {
    const ready = await input
    return ready && run(() => start(ready))
  }

  const corners = once(() => run(() => cornersIn(image())))
  const pyramid = once(() => run(() => pyramidOf(image(), holdUntilCancelled)))
  const overview = once(() => runOn(pyramid(), surveyPhoto))
  const cutOutOutline = once(async () =>
    photo.extension === "jpg" ? null : runOn(pyramid(), ([pixels]) => findCutOutOutline(pixels)),
  )
  const searchOutline = async (): Promise<Point[] | null> => {
    const found = await corners()
    return runOn(overview(), (ready) => findOutline(ready, found, () => cornersIn(image(), undefined, true)))
  }

  return {
    corners,
    cornersAround: (point) => run(() => cornersIn(image(), point)),
    cutOutOutline,
    outline: once(async () => (await cutOutOutline()) ?? searchOutline()),
    snap: async (path, options) => (await runOn(overview(), (ready) => snapPath(ready, path, options))) ?? path,
  }
}
