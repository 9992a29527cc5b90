import type { Box, Corners, Point } from "@/types"
import { areSoundCorners, isWithinCorners, WHOLE_PHOTO } from "@/utils/shape/corners"
import { canStraighten } from "@/utils/shape/cutPlan"
import { areaOf, boundsOf, cornersOf, fromBox, longEdgeOf, mapCorners, meanOf, withinBox } from "@/utils/shape/geometry"
import { roundPoint } from "@/utils/shape/outline"
import { printAngle, printWithin, squarenessOf, type Print, type Sample } from "@/utils/shape/print"
import { seenFrom, straightSides, type Side } from "@/utils/shape/straightSides"
import { USUAL_FOCAL_LENGTH } from "@/utils/shape/trueAspect"

// Points here are measured from the middle of the camera's frame, in its long edges.

/** A point or a line in homogeneous coordinates. The cross product joins two points, or finds where two lines meet. */
type Triple = [number, number, number]

const DEGREE = Math.PI / 180
/** Beyond these, a shape is more likely made that way than tilted. */
const MOST_TILT = 42 * DEGREE
const MOST_LEVELLING = 25 * DEGREE
const MOST_CONVERGENCE = 40 * DEGREE
/** Print that slopes more than this in the photo has no squareness to lose. */
const NEARLY_LEVEL = 10 * DEGREE
/** The cosine of a corner that still counts as square. */
const MOST_SKEW = 0.15
const FOCAL_RANGE = [0.7, 1, 1.5, 2.5]
const FILLS_CORNERS = 0.88
/** An outline with less of the corners' area than this is a shape drawn on the bib, whose own sides say nothing. */
const DRAWN_ON_BIB = 0.7
const LEVEL_SIDE = 0.7
/** How much squarer print has to come out to overrule a likelier way. Creases blur that measure, so straight sides count for more. */
const SQUARER = { thanSides: 1.3, thanOthers: 1.05 }

/** What straightening needs to know of a photo. */
export interface Scene {
  sample: Sample
  /** The camera's frame, from 0 to 1 across the photo. It is smaller in a screenshot, and larger round a cropped original. */
  picture: Box
}

const cross = ([a, b, c]: Triple, [d, e, f]: Triple): Triple => [b * f - c * e, c * d - a * f, a * e - b * d]

const lineOf = ({ through, angle }: Side): Triple => cross([...through, 1], [Math.cos(angle), Math.sin(angle), 0])

const meetings = (lines: Triple[]): Corners =>
  lines.map((line, index): Point => {
    const [x, y, depth] = cross(lines[(index + 3) % 4], line)
    return [x / depth, y / depth]
  }) as Corners

/** From the nearest of level and upright. */
const tiltOf = (angle: number): number => angle - (Math.PI / 2) * Math.round(angle / (Math.PI / 2))

const areOpposite = (one: Side, other: Side): boolean => Math.cos(one.angle - other.angle) < -Math.cos(MOST_CONVERGENCE)

/** In clockwise order, starting after `first`. */
const clockwiseFrom = (first: Side, sides: Side[]): Side[] => {
  const turnTo = ({ angle }: Side): number => (angle - first.angle + 4 * Math.PI) % (2 * Math.PI)
  return sides.filter((side) => side !== first).sort((one, other) => turnTo(one) - turnTo(other))
}

/** Whether some lens would see a rectangle so. */
const couldBeRectangle = (lines: Triple[]): boolean =>
  FOCAL_RANGE.some((factor) => {
    const [across, down] = [0, 1].map((index) => {
      const [x, y, depth] = cross(lines[index], lines[index + 2])
      return [x, y, depth * factor * USUAL_FOCAL_LENGTH]
    })
    const dot = across.reduce((sum, value, index) => sum + value * down[index], 0)
    return Math.abs(dot) < MOST_SKEW * Math.hypot(...across) * Math.hypot(...down)
  })

const fromFourSides = (sides: Side[], outline: Point[]): Corners | null => {
  // A single rough side is a tear, which may run any way.
  if (sides.length < 4 || sides.filter(({ isSolid }) => !isSolid).length === 1) return null
  const ring = [sides[0], ...clockwiseFrom(sides[0], sides)]
  const lines = ring.map(lineOf)
  const isRectangle = areOpposite(ring[0], ring[2]) && areOpposite(ring[1], ring[3]) && couldBeRectangle(lines)
  const corners = meetings(lines)
  const needed = sides.every(({ isSolid }) => isSolid) ? FILLS_CORNERS : DRAWN_ON_BIB
  return isRectangle && areaOf(outline) > needed * areaOf(corners) ? corners : null
}

/** A shield, or a bib with a torn foot. The fourth side is the one that makes a rectangle through the usual lens. */
const fromThreeSides = (sides: Side[], outline: Point[]): Corners | null => {
  for (const base of sides.length === 3 ? sides : []) {
    const [after, before] = clockwiseFrom(base, sides)
    if (!areOpposite(after, before)) continue
    const [x, y, depth] = cross(lineOf(after), lineOf(before))
    const vanishingPoint = cross(lineOf(base), [x, y, depth * USUAL_FOCAL_LENGTH ** 2])
    const see = seenFrom(base)
    const furthest = outline.reduce((best, point) => (see(point)[1] > see(best)[1] ? point : best))
    const [a, b, c] = cross(vanishingPoint, [...furthest, 1])
    const isNearlyParallel = Math.abs(Math.sin(Math.atan2(-a, b) - base.angle)) < Math.sin(MOST_CONVERGENCE / 2)
    if (isNearlyParallel) return meetings([lineOf(base), lineOf(after), [a, b, c], lineOf(before)])
  }
  return null
}

/** A true rectangle round the outline, tilted by the angle. */
const levelled = (outline: Point[], angle: number | undefined): Corners | null => {
  if (angle === undefined) return null
  const turnedBy = (turn: number): ((point: Point) => Point) => seenFrom({ through: [0, 0], angle: turn })
  return mapCorners(cornersOf(boundsOf(outline.map(turnedBy(tiltOf(angle))))), turnedBy(-tiltOf(angle)))
}

const isUprightEnough = ([a, b, c, d]: Corners): boolean =>
  Math.abs(tiltOf(Math.atan2(b[1] - a[1] + c[1] - d[1], b[0] - a[0] + c[0] - d[0]))) < MOST_TILT

/** The likelier of two ways to straighten, unless the other leaves the print squarer by the margin. */
const squarerOf = (print: Print, likelier: Corners | null, other: Corners | null, margin = SQUARER.thanOthers): Corners | null =>
  likelier && !(other && squarenessOf(print, other) > margin * squarenessOf(print, likelier)) ? likelier : other

const unlessItSkews = (print: Print, corners: Corners | null): Corners | null => {
  const isSquarerAsItIs = corners && squarerOf(print, corners, WHOLE_PHOTO) !== corners
  return isSquarerAsItIs && Math.abs(printAngle(print) ?? Infinity) < NEARLY_LEVEL ? null : corners
}

/**
 * The four points that should become an upright rectangle for the outline to hang straight, or null where that isn't plain.
 * `knownCorners` are the bib's own, as they were found or placed.
 */
export const straighteningCorners = (
  outline: Point[],
  knownCorners: Corners | null,
  { sample, picture }: Scene,
): Corners | null => {
  const frame = { width: picture.width * sample.width, height: picture.height * sample.height }
  const [width, height] = [frame.width / longEdgeOf(frame), frame.height / longEdgeOf(frame)]
  const aroundAxis: Box = { left: -width / 2, top: -height / 2, width, height }
  const centred = outline.map((point) => fromBox(withinBox(point, picture), aroundAxis))
  const ifSound = (corners: Corners | null): Corners | null =>
    corners && areSoundCorners(corners) && canStraighten(outline, corners) ? corners : null
  const onPhoto = (corners: Corners | null): Corners | null =>
    corners && isUprightEnough(corners)
      ? ifSound(mapCorners(corners, (corner) => roundPoint(fromBox(withinBox(corner, aroundAxis), picture))))
      : null

  const sides = straightSides(centred)
  const print = printWithin(sample, outline)
  const known = knownCorners && isWithinCorners(knownCorners, meanOf(outline)) ? ifSound(knownCorners) : null
  const bySides =
    onPhoto(fromFourSides(sides.slice(0, 4), centred)) ??
    (known && areaOf(outline) < DRAWN_ON_BIB * areaOf(known) ? known : onPhoto(fromThreeSides(sides.slice(0, 3), centred)))
  const longSide = sides.find(
    ({ length, isSolid, angle }) => isSolid && length > LEVEL_SIDE && Math.abs(tiltOf(angle)) < MOST_LEVELLING,
  )
  // A medal or a ribbon can bend a side, so the print has the last word. It leads only without sides, as it may be set aslant.
  return (
    unlessItSkews(print, bySides && squarerOf(print, bySides, known, SQUARER.thanSides)) ??
    unlessItSkews(print, squarerOf(print, known, onPhoto(levelled(centred, printAngle(print) ?? longSide?.angle))))
  )
}
