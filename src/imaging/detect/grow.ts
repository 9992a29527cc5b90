import type { Corners } from "@/types"
import type { Edges } from "./edges"
import type { Evidence } from "./evidence"
import { distance, fromTopLeft, isNear, isSound, quadBetween, sideOf, SIDES, withSide } from "./geometry"
import { bestStops, slideSide, snap } from "./slide"

const ROUNDS = 6
/** Corners this close, in pixels, make the same shape. */
const SAME = 2
const ALREADY_GROWN = 6

export interface Candidate {
  quad: Corners
  score: number
}

/** The shapes one move away: a side goes out past a band or in from a shadow, or all go out past a frame. */
const movesFrom = (edges: Edges, quad: Corners): Corners[] => {
  const stopsBySide = SIDES.map((side) => {
    const length = distance(...sideOf(quad, side)), depth = distance(...sideOf(quad, side + 1))
    return slideSide(edges, quad, side, Math.round(0.35 * depth), Math.round(Math.max(0.6 * depth, length - 0.6 * depth)))
  })
  const outer = stopsBySide.map((stops) => bestStops(stops.filter(({ offset }) => offset > 1), 3, 0.004))
  const inner = stopsBySide.map((stops) => bestStops(stops.filter(({ offset }) => offset < -1), 1, 0.01))
  const level = stopsBySide.map((stops) => bestStops(stops.filter(({ offset }) => Math.abs(offset) <= 1), 1, 0))
  const pushed = (sides: number[]): Corners => (
    quadBetween(SIDES.map((side) => (sides.includes(side) && outer[side][0]?.line) || sideOf(quad, side)))
  )
  return [
    ...SIDES.flatMap((side) => [...outer[side], ...inner[side], ...level[side]].map(({ line }) => withSide(quad, side, line))),
    pushed(SIDES), pushed([0, 2]), pushed([1, 3]),
  ]
}

/** Snaps the seeds to edges, then keeps moving the sides of the best shape so far. Gives all it tried, best first. */
export function* grow({ edges }: Evidence, seeds: Corners[], scoreOf: (quad: Corners) => number): Generator<void, Candidate[]> {
  const tried: Candidate[] = [], grown: Corners[] = []
  const consider = (shape: Corners): void => {
    if (!isSound(shape, edges)) return
    const quad = fromTopLeft(shape)
    if (!tried.some((other) => isNear(other.quad, quad, SAME))) tried.push({ quad, score: scoreOf(quad) })
  }
  const bestFirst = (): Candidate[] => tried.sort((a, b) => b.score - a.score)

  for (const seed of seeds) {
    snap(edges, seed).forEach(consider)
    yield
  }
  for (let round = 0; round < ROUNDS; round++) {
    const next = bestFirst().find(({ quad }) => !grown.some((other) => isNear(other, quad, ALREADY_GROWN)))
    if (!next) break
    grown.push(next.quad)
    snap(edges, next.quad).forEach(consider)
    movesFrom(edges, next.quad).forEach(consider)
    yield
  }
  return bestFirst()
}
