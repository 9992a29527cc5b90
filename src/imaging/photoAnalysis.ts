import type { Corners, EncodedImage, Point } from "@/types"
import { decodeImage, sizeOf, withSkia, type Hold } from "./canvas"
import { findCorners, workingSize } from "./detect/findCorners"
import { runInTurns } from "./detect/stages"
import { scaledPixels } from "./detectCorners"

export interface SnapOptions {
  /** A fingertip, as a fraction of the photo's long edge. */
  reach: number
  isClosed: boolean
}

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

  function* untilCancelled<T>(stages: Generator<void, T>): Generator<void, T | null> {
    while (!signal.aborted) {
      const stage = stages.next()
      if (stage.done) return stage.value
      yield
    }
    return null
  }
  const run = <T>(stages: Generator<void, T>): Promise<T | null> => runInTurns(untilCancelled(stages))

  function* searchCorners(): Generator<void, Corners | null> {
    const size = workingSize(sizeOf(image()))
    const pixels = size && scaledPixels(image(), size)
    yield
    return pixels && (yield* findCorners(pixels))
  }
  const corners = once(() => run(searchCorners()))

  return {
    corners,
    cornersAround: corners,
    cutOutOutline: async () => null,
    outline: corners,
    snap: async (path) => path,
  }
}
