import type { Corners, Point } from "@/types"
import { fromTopLeft, isWithinCorners } from "@/utils/shape/corners"
import { areaOf, cornersOf, distanceBetween, mapCorners, meanOf, pointBetween } from "@/utils/shape/geometry"
import { isSound, mirrored, quadBetween, sideOf, SIDES, type Line } from "./geometry"
import { guessesFrom } from "./guesses"
import { agreement, maskOf } from "./mask"
import { runNetwork } from "./network"
import type { Pixels } from "@/imaging/pixels"
import { fitSides } from "./sides"
import { intoView, outOfView, sampleView, standardise, UNIT_SQUARE, windowAround, windowOn, type ViewFrame } from "./view"

const MOST_LOOKS = 3
/** Two looks agree if their corners are this close, as a fraction of the shape's mean side. */
const SETTLED = 0.04
/** From this confidence, one look is enough. */
const PLAIN = 0.92
/** Below this confidence the next guess is tried too. */
const SURE = 0.87
/** A later guess has to beat an earlier one by this, because a bib's panel can look very like a bib. */
const LEAD = 0.03
const HEART_SCALE = 0.7
/** The zoomed view around a tap, as a fraction of the photo's short side. */
const TAP_ZOOM = 0.7

/** A shape in the photo's pixels, and how sure the network is of it, from 0 to 1. */
export interface Candidate {
  quad: Corners
  confidence: number
}

function* look(pixels: Pixels, window: ViewFrame): Generator<void, Float32Array> {
  return yield* runNetwork(standardise(yield* sampleView(pixels, window)))
}

function* guessesIn(pixels: Pixels, part: Corners): Generator<void, Corners[]> {
  const window = windowOn(part)
  return guessesFrom(maskOf(yield* look(pixels, window)), pixels, window)
}

/** One close look at a guess. Seen in a mirror, the same guess gets a second opinion. */
function* fitOnce(pixels: Pixels, guess: Corners, isMirrored: boolean): Generator<void, Candidate> {
  const asSeen = isMirrored ? mirrored(guess) : guess
  const window = windowAround(asSeen)
  const output = yield* look(pixels, window)
  const { quad, certainty } = fitSides(output, intoView(window, asSeen))
  yield
  const inPhoto = outOfView(window, quad)
  return { quad: isMirrored ? mirrored(inPhoto) : inPhoto, confidence: agreement(maskOf(output), quad) * certainty }
}

/** How far the furthest corner moved, as a fraction of the shape's mean side. */
const movement = (from: Corners, to: Corners): number =>
  Math.max(...SIDES.map((corner) => distanceBetween(from[corner], to[corner]))) / Math.sqrt(areaOf(to))

/** Each side's mean where two fits agree on it, and otherwise the later one's. */
const merged = (earlier: Corners, later: Corners): Corners => {
  const reach = SETTLED * Math.sqrt(areaOf(later))
  return quadBetween(
    SIDES.map((side): Line => {
      const [a, b] = [sideOf(earlier, side), sideOf(later, side)]
      const isAgreed = a.every((end, at) => distanceBetween(end, b[at]) < reach)
      return isAgreed ? [pointBetween(a[0], b[0], 0.5), pointBetween(a[1], b[1], 0.5)] : b
    }),
  )
}

/** Looks again at each answer until it stays put. One that keeps moving is doubted. */
function* refine(pixels: Pixels, guess: Corners): Generator<void, Candidate> {
  let earlier = yield* fitOnce(pixels, fromTopLeft(guess, UNIT_SQUARE), false)
  if (earlier.confidence >= PLAIN && isSound(earlier.quad)) return earlier
  for (let looks = 2; isSound(earlier.quad); looks++) {
    const later = yield* fitOnce(pixels, earlier.quad, looks % 2 === 0)
    if (!isSound(later.quad)) break
    const moved = movement(earlier.quad, later.quad)
    if (moved < SETTLED || looks === MOST_LOOKS)
      return { quad: merged(earlier.quad, later.quad), confidence: later.confidence - moved }
    earlier = later
  }
  return { quad: guess, confidence: 0 }
}

function* bestOf(pixels: Pixels, guesses: Corners[], isAllowed: (quad: Corners) => boolean): Generator<void, Candidate | null> {
  let best: Candidate | null = null
  for (const guess of guesses.filter(isSound)) {
    const candidate = yield* refine(pixels, guess)
    if (isAllowed(candidate.quad) && candidate.confidence > (best ? best.confidence + LEAD : 0)) best = candidate
    if (best && best.confidence >= SURE) break
  }
  return best
}

export const frameOf = ({ width, height }: Pixels): Corners => cornersOf({ left: 0, top: 0, width, height })

export function* searchPhoto(pixels: Pixels): Generator<void, Candidate | null> {
  const guesses = yield* guessesIn(pixels, frameOf(pixels))
  if (guesses.length === 0) return null
  // A region that has spread over a shirt's lettering or nearby kit still has the bib at its heart.
  const heart = mapCorners(guesses[0], (corner) => pointBetween(meanOf(guesses[0]), corner, HEART_SCALE))
  return yield* bestOf(pixels, [...guesses.slice(0, 2), heart], () => true)
}

/** The best shape that holds the point. The zoomed view goes first, as it leaves out most of what misled the first search. */
export function* searchAround(pixels: Pixels, point: Point): Generator<void, Candidate | null> {
  const holdsPoint = (quad: Corners): boolean => isWithinCorners(quad, point)
  const squareOf = (fraction: number): Corners => {
    const side = fraction * Math.min(pixels.width, pixels.height)
    return cornersOf({ left: point[0] - side / 2, top: point[1] - side / 2, width: side, height: side })
  }
  const guesses = [...(yield* guessesIn(pixels, squareOf(TAP_ZOOM))), ...(yield* guessesIn(pixels, frameOf(pixels)))]
  return yield* bestOf(pixels, [...guesses.filter(holdsPoint), squareOf(TAP_ZOOM / 2)], holdsPoint)
}
