import type { Point, Size } from "@/types"
import { distanceBetween, longEdgeOf, meanOf, normalisePoint, scalePoint } from "@/utils/shape/geometry"
import { closePath, isOutlineTooSmall, lengthOf, spreadAround } from "@/utils/shape/outline"
import { smoothPath } from "@/utils/shape/smoothing"
import { easeEnds, endsOf, isLoop, joinStrokes, nearestPlace, replaceStretch, turnsAround } from "@/utils/shape/strokes"

/** What Trace shows, from 0 to 1 across the photo. */
export interface Trace {
  /** Always closed, as it would be saved. */
  outline: Point[]
  /** The strokes of an outline that further ones may still carry on. Empty once their ends have met. */
  openStrokes: Point[][]
  isTooSmall: boolean
}

export const BLANK_TRACE: Trace = { outline: [], openStrokes: [], isTooSmall: true }

export const closedTrace = (outline: Point[]): Trace => ({ outline, openStrokes: [], isTooSmall: false })

export interface StrokeSettings {
  photo: Size
  /** A fingertip, as a fraction of the photo's long edge. */
  reach: number
  /** Moves a path to the bib's edge. Without it, the path is only smoothed. */
  snap?: (path: Point[], options: { reach: number; isClosed: boolean }) => Promise<Point[]>
}

/** Strokes that together go further round than this are two tries at an outline, not one. */
const MOST_TURNS = 1.15
const CENTRE_POINTS = 64

const centreOf = (ring: Point[]): Point => meanOf(spreadAround(ring, CENTRE_POINTS))

/** The trace after one more stroke, which replaces it, redraws a stretch of it, carries it on or starts a new one. */
export const addStroke = async (trace: Trace, fingerPath: Point[], { photo, reach, snap }: StrokeSettings): Promise<Trace> => {
  const toPixels = (path: Point[]): Point[] => path.map((point) => scalePoint(point, photo))
  const toFractions = (path: Point[]): Point[] => path.map((point) => normalisePoint(point, photo))
  const refine = async (path: Point[], isClosed: boolean): Promise<Point[]> =>
    snap ? snap(path, { reach, isClosed }) : smoothPath(path, isClosed)

  const fingertip = reach * longEdgeOf(photo)
  const stroke = toPixels(fingerPath)
  const ring = toPixels(trace.outline)
  const earlier = trace.openStrokes.map(toPixels)
  const meetsStroke = (path: Point[]): boolean =>
    endsOf(path).some((end) => endsOf(stroke).some((other) => distanceBetween(end, other) < 2 * fingertip))

  const drawnWith = async (strokes: Point[][]): Promise<Trace> => {
    const { path, widestGap } = joinStrokes(strokes)
    const drawn = closePath(toFractions(path))
    const isTooSmall = isOutlineTooSmall(path.length, drawn)
    const isClosed = strokes.length === 1 ? isLoop(path, fingertip) : widestGap < 2 * fingertip && !isTooSmall
    const outline = isTooSmall ? drawn : closePath(await refine(drawn, true))
    return { outline, openStrokes: isClosed ? [] : strokes.map(toFractions), isTooSmall }
  }

  // A tab drawn out from the outline and back ends near its start too, but encloses next to nothing.
  const [from, to] = trace.isTooSmall ? [] : endsOf(stroke).map((end) => nearestPlace(ring, end))
  const joinsOutline = from && Math.max(from.distance, to.distance) < 1.25 * fingertip
  const isTab =
    joinsOutline && distanceBetween(from.at, to.at) > fingertip && isOutlineTooSmall(stroke.length, closePath(fingerPath))

  if ((isLoop(stroke, fingertip) && !isTab) || (trace.isTooSmall && earlier.length === 0)) return drawnWith([stroke])

  const soFar = earlier.length > 0 ? joinStrokes(earlier).path : null
  const centre = centreOf(soFar ? [...soFar, ...stroke] : ring)
  const turns = turnsAround(stroke, centre)
  const turnsSoFar = earlier.reduce((sum, path) => sum + turnsAround(path, centre), 0)
  const carriesOn = earlier.some(meetsStroke) && turns + turnsSoFar < MOST_TURNS
  if (turns > 0.5 && !carriesOn) return drawnWith([stroke])

  if (joinsOutline && !carriesOn && (!soFar || turnsSoFar > 0.5)) {
    const stretch = await refine(toFractions(easeEnds(stroke, [from.at, to.at], fingertip)), false)
    const outline = closePath(toFractions(replaceStretch(ring, toPixels(stretch), from, to)))
    return { outline, openStrokes: [], isTooSmall: isOutlineTooSmall(ring.length + stroke.length, outline) }
  }

  // A lone slip of the finger would pull a spike out of the outline.
  const isSlip = earlier.length === 1 && lengthOf(earlier[0]) < 2 * fingertip && !carriesOn
  return drawnWith(isSlip ? [stroke] : [...earlier, stroke])
}
