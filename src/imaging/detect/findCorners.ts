import type { Corners, Point, Size } from "@/types"
import { areaOf, scalePoint, turnOf } from "@/utils/shape/geometry"
import { gatherClues } from "./clues"
import { gatherEvidence } from "./evidence"
import { fromTopLeft, isSound } from "./geometry"
import { grow } from "./grow"
import { judge, type Rule } from "./judge"
import type { Pixels } from "./planes"
import { polish } from "./polish"
import fittedRules from "./rules.json"
import { findSeeds } from "./seeds"

/** Every length in the detector is tuned to photos of this many pixels. */
const WORKING_AREA = 256 * 192
const SHORTEST_PHOTO_SIDE = 32
/** Even odds. A wrong shape is worse than none. */
const LEAST_SCORE = 0
/** A shape under this share of the photo is more often a digit or a logo than the bib, so it needs better odds. */
const SMALL_SHARE = 0.08
const LEAST_SCORE_IF_SMALL = 2

/** The size to scale a photo to before `findCorners` sees it, or null when it is too small or thin to hold a bib. */
export const workingSize = ({ width, height }: Size): Size | null => {
  const scale = Math.sqrt(WORKING_AREA / (width * height))
  if (Math.min(width, height) * Math.min(1, scale) < SHORTEST_PHOTO_SIDE) return null
  return { width: Math.round(width * scale), height: Math.round(height * scale) }
}

/**
 * The bib's corners from 0 to 1, clockwise from the top left, or null when unsure. With `around`, it is the bib at that point.
 * It yields wherever its caller may pause.
 */
export function* findCorners(pixels: Pixels, around?: Point, rules: Rule[] = fittedRules): Generator<void, Corners | null> {
  const evidence = yield* gatherEvidence(pixels)
  yield
  const seeds = yield* findSeeds(evidence.patchwork, evidence.surface)
  const tried = yield* grow(evidence.edges, seeds, (quad) => judge(rules, gatherClues(evidence, quad)))
  const tap = around && scalePoint(around, pixels)
  const best = tried.find(({ quad }) => !tap || quad.every((corner, at) => turnOf(corner, quad[(at + 1) % 4], tap) >= 0))
  if (!best) return null

  const { width, height } = pixels
  if (best.score < (areaOf(best.quad) < SMALL_SHARE * width * height ? LEAST_SCORE_IF_SMALL : LEAST_SCORE)) return null

  const within = (value: number, limit: number): number => Math.min(Math.max(value + 0.5, 0), limit)
  const quad = polish(evidence.edges, best.quad).map(([x, y]) => [within(x, width), within(y, height)]) as Corners
  return isSound(quad, pixels) ? (fromTopLeft(quad).map(([x, y]) => [x / width, y / height]) as Corners) : null
}
