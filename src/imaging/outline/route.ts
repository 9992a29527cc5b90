import type { Candidate } from "./candidates"

const LEAST_PROBABILITY = 0.02
/** Costs are in units of one certain candidate. */
const CANDIDATE_COST = 0.2
const DETOUR_COST = 0.2
const RESTART_COST = 2.5
/** Over a longer gap, the route starts anew. */
const LONGEST_LINK = 6

interface Stop {
  candidate: Candidate
  score: number
  previous: Stop | null
  /** The way that the route runs as it arrives, or zero at a start. */
  headingX: number
  headingY: number
}

const arriveAt = (candidate: Candidate, recent: Stop[][], restart: Stop | null, spacing: number, turnCost: number): Stop => {
  const stop = { candidate, score: (restart?.score ?? 0) - RESTART_COST, previous: restart, headingX: 0, headingY: 0 }
  const x = candidate.point[0]
  const y = candidate.point[1]
  for (let gap = 1; gap <= LONGEST_LINK && gap <= recent.length; gap++) {
    for (const previous of recent[recent.length - gap]) {
      if (previous.score <= stop.score) continue
      const dx = x - previous.candidate.point[0]
      const dy = y - previous.candidate.point[1]
      const length = Math.sqrt(dx * dx + dy * dy) + 1e-6
      const { headingX, headingY } = previous
      const isStart = headingX === 0 && headingY === 0
      const turn = isStart ? 0 : Math.sqrt(Math.abs(2 - (2 * (dx * headingX + dy * headingY)) / length) + 0.04) - 0.2
      const score = previous.score - turnCost * turn - DETOUR_COST * Math.max(0, length / spacing - gap)
      if (score <= stop.score) continue
      stop.score = score
      stop.previous = previous
      stop.headingX = dx / length
      stop.headingY = dy / length
    }
  }
  stop.score += (1 + CANDIDATE_COST) * Math.sqrt(candidate.probability) - CANDIDATE_COST
  return stop
}

/** A loop is opened in its surest stretch, where the two ends are bound to meet. */
const surestRay = (candidates: Candidate[][]): number => {
  const best = candidates.map((onRay) => Math.max(0, ...onRay.map(({ probability }) => probability)))
  const nearby = best.map((_, ray) =>
    [-4, -2, -1, 0, 1, 3].reduce((sum, step) => sum + (best.at((ray + step) % best.length) ?? 0), 0),
  )
  return nearby.indexOf(Math.max(...nearby))
}

/** At most one candidate of each ray, in order: the likeliest ones that also line up. Found by dynamic programming. */
export function* bestRoute(
  candidates: Candidate[][],
  isClosed: boolean,
  spacing: number,
  turnCost: number,
): Generator<void, Candidate[]> {
  const first = isClosed ? surestRay(candidates) : 0
  const stops: Stop[][] = []
  const better = (one: Stop | null, other: Stop): Stop | null => (other.score > (one?.score ?? 0) ? other : one)
  let restart: Stop | null = null
  for (const onRay of [...candidates.slice(first), ...candidates.slice(0, first)]) {
    restart = (stops[stops.length - LONGEST_LINK - 1] ?? []).reduce(better, restart)
    const likely = onRay.filter(({ probability }) => probability > LEAST_PROBABILITY)
    stops.push(likely.map((candidate) => arriveAt(candidate, stops, restart, spacing, turnCost)))
    if (stops.length % 64 === 0) yield
  }
  const route: Candidate[] = []
  for (let stop = stops.flat().reduce(better, null); stop; stop = stop.previous) route.push(stop.candidate)
  return route.reverse()
}
