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
  /** Whether over a quarter of it is still undrawn. */
  isUnfinished?: boolean
}

export const BLANK_TRACE: Trace = { outline: [], openStrokes: [], isTooSmall: true }

export const closedTrace = (outline: Point[]): Trace => ({ outline, openStrokes: [], isTooSmall: false })

export interface StrokeSettings {
  photo: Size
  /** A cut-out's bounds, which stand in for the photo when an outline is measured. */
  whole?: Size
  /** A fingertip, as a fraction of the photo's long edge. */
  reach: number
  /** Moves a path to the bib's edge. Without it, the path is only smoothed. */
  snap?: (path: Point[], options: { reach: number; isClosed: boolean }) => Promise<Point[]>
}

/** Strokes that together go further round than this are two tries at an outline, not one. */
const MOST_TURNS = 1.15
const CENTRE_POINTS = 64
/** In fingertips. A shorter stroke is a slip of the finger, and a shorter loop its trembling. */
const SHORTEST_STROKE = 3
const SHORTEST_LOOP = 1.5
/** The straight line across a missing quarter of a ring is this much of what it closes. */
const MOST_UNDRAWN = 0.23

const centreOf = (ring: Point[]): Point => meanOf(spreadAround(ring, CENTRE_POINTS))

/** The trace after one more stroke, which replaces it, redraws a stretch of it, carries it on, starts a new one or is ignored. */
export const addStroke = async (trace: Trace, fingerPath: Point[], settings: StrokeSettings): Promise<Trace> => {
  const { photo, whole, reach, snap } = settings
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
    const { path, gaps } = joinStrokes(strokes)
    const drawn = closePath(toFractions(path))
    const outline = isOutlineTooSmall(path.length, drawn, whole) ? drawn : closePath(await refine(drawn, true))
    const isTooSmall = isOutlineTooSmall(path.length, outline, whole)
    const isClosed = strokes.length === 1 ? isLoop(path, fingertip) : Math.max(...gaps) < 2 * fingertip && !isTooSmall
    if (isClosed) return { outline, openStrokes: [], isTooSmall }
    const undrawn = gaps.reduce((sum, gap) => sum + gap) / lengthOf([...path, path[0]])
    return { outline, openStrokes: strokes.map(toFractions), isTooSmall, isUnfinished: undrawn > MOST_UNDRAWN }
  }

  // A tab drawn out from the outline and back ends near its start too, but encloses next to nothing.
  const [from, to] = trace.isTooSmall ? [] : endsOf(stroke).map((end) => nearestPlace(ring, end))
  const joinsOutline = from && Math.max(from.distance, to.distance) < 1.25 * fingertip
  const isTab =
    joinsOutline && distanceBetween(from.at, to.at) > fingertip && isOutlineTooSmall(stroke.length, closePath(fingerPath), whole)

  const isNewLoop = isLoop(stroke, fingertip) && !isTab && lengthOf(stroke) > SHORTEST_LOOP * fingertip
  if (isNewLoop || (trace.isTooSmall && earlier.length === 0)) return drawnWith([stroke])

  const soFar = earlier.length > 0 ? joinStrokes(earlier).path : null
  const centre = centreOf(soFar ? [...soFar, ...stroke] : ring)
  const turns = turnsAround(stroke, centre)
  const turnsSoFar = earlier.reduce((sum, path) => sum + turnsAround(path, centre), 0)
  const carriesOn = earlier.some(meetsStroke) && turns + turnsSoFar < MOST_TURNS
  const isSlip = (path: Point[]): boolean => !carriesOn && lengthOf(path) < SHORTEST_STROKE * fingertip
  const redraws = joinsOutline && !carriesOn && (!soFar || turnsSoFar > 0.5)
  // A slip across the outline has no stretch between its ends, and would cut a slit.
  const spansStretch = redraws && distanceBetween(from.at, to.at) > distanceBetween(...endsOf(stroke)) / 2
  if (isSlip(stroke) && (soFar || !spansStretch) && !trace.isTooSmall) return trace
  if (turns > 0.5 && !carriesOn) return drawnWith([stroke])

  if (redraws) {
    const stretch = await refine(toFractions(easeEnds(stroke, [from.at, to.at], fingertip)), false)
    const outline = closePath(toFractions(replaceStretch(ring, toPixels(stretch), from, to)))
    return { outline, openStrokes: [], isTooSmall: isOutlineTooSmall(ring.length + stroke.length, outline, whole) }
  }

  // A lone slip of the finger would pull a spike out of the outline.
  return drawnWith(earlier.length === 1 && isSlip(earlier[0]) ? [stroke] : [...earlier, stroke])
}
