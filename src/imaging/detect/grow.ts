import type { Corners } from "@/types"
import { distanceBetween } from "@/utils/shape/geometry"
import { mainDirection, type Edges } from "./edges"
import { fromTopLeft, isNear, isSound, quadBetween, sideOf, SIDES, withSide } from "./geometry"
import { bestStops, slideSide, snap } from "./slide"

const FIRST_SEEDS = 12
const FIRST_ROUNDS = 4
const FURTHER_ROUNDS = 9
/** Below this score the search goes on, for about as long again. */
const SURE = 3
/** Corners this close, in pixels, make the same shape. */
const SAME = 2
const ALREADY_GROWN = 8
/** Half the side of each square that is tried in the photo's middle, as a fraction of the photo's short side. */
const MIDDLE_SQUARES = [0.17, 0.3]

export interface Candidate {
  quad: Corners
  score: number
}

/** The shapes one move away. One side goes out past a band or in from a shadow, or several go out past a frame. */
const movesFrom = (edges: Edges, quad: Corners): { oneSide: Corners[]; severalSides: Corners[] } => {
  const stopsBySide = SIDES.map((side) => {
    const length = distanceBetween(...sideOf(quad, side))
    const depth = distanceBetween(...sideOf(quad, side + 1))
    // A narrow shape may be one band of the bib, so its long sides go further.
    return slideSide(edges, quad, side, Math.round(depth / 2), Math.round(Math.max(0.9 * depth, length - depth / 2)))
  })
  const outer = stopsBySide.map((stops) =>
    bestStops(
      stops.filter(({ offset }) => offset > 1),
      3,
      0.004,
    ),
  )
  const inner = stopsBySide.map((stops) =>
    bestStops(
      stops.filter(({ offset }) => offset < -1),
      2,
      0.01,
    ),
  )
  const level = stopsBySide.map((stops) =>
    bestStops(
      stops.filter(({ offset }) => Math.abs(offset) <= 1),
      1,
      0,
    ),
  )
  const pushed = (sides: number[]): Corners =>
    quadBetween(SIDES.map((side) => (sides.includes(side) && outer[side][0]?.line) || sideOf(quad, side)))
  return {
    oneSide: SIDES.flatMap((side) =>
      [...outer[side], ...inner[side], ...level[side]].map(({ line }) => withSide(quad, side, line)),
    ),
    severalSides: [pushed(SIDES), pushed([0, 2]), pushed([1, 3])],
  }
}

/** Seeds for a bib that no patch gives away: squares in the middle, turned as the print there is. */
const middleSquares = (edges: Edges): Corners[] => {
  const { width, height } = edges
  const angle = mainDirection(edges)
  return MIDDLE_SQUARES.map(
    (fraction) =>
      SIDES.map((corner) => {
        const radius = Math.SQRT2 * fraction * Math.min(width, height)
        const bearing = angle + ((corner + 0.5) * Math.PI) / 2
        return [width / 2 + radius * Math.cos(bearing), height / 2 + radius * Math.sin(bearing)]
      }) as Corners,
  )
}

/** Snaps the seeds to edges, then keeps moving the sides of the best shape so far. Gives all it tried, best first. */
export function* grow(edges: Edges, seeds: Corners[], scoreOf: (quad: Corners) => number): Generator<void, Candidate[]> {
  const tried: Candidate[] = []
  const grown: Corners[] = []
  const consider = (shape: Corners): void => {
    if (!isSound(shape, edges)) return
    const quad = fromTopLeft(shape)
    if (!tried.some((other) => isNear(other.quad, quad, SAME))) tried.push({ quad, score: scoreOf(quad) })
  }
  const bestFirst = (): Candidate[] => tried.sort((a, b) => b.score - a.score)

  function* search(starts: Corners[], rounds: number): Generator<void, void> {
    for (const start of starts) {
      snap(edges, start).forEach(consider)
      yield
    }
    for (let round = 0; round < rounds; round++) {
      const next = bestFirst().find(({ quad }) => !grown.some((other) => isNear(other, quad, ALREADY_GROWN)))
      if (!next) return
      grown.push(next.quad)
      snap(edges, next.quad).forEach(consider)
      const { oneSide, severalSides } = movesFrom(edges, next.quad)
      yield
      oneSide.concat(severalSides).forEach(consider)
      yield
    }
  }

  yield* search(seeds.slice(0, FIRST_SEEDS), FIRST_ROUNDS)
  if (tried.some(({ score }) => score >= SURE)) return bestFirst()
  const guesses = middleSquares(edges)
    .flatMap((square) => movesFrom(edges, square).severalSides)
    .filter((quad) => isSound(quad, edges))
  yield* search([...seeds.slice(FIRST_SEEDS), ...guesses], FURTHER_ROUNDS)
  return bestFirst()
}
