import { colorDistance, type Band } from "./band"
import type { Candidate } from "./candidates"
import { ONE } from "./colors"

/** In cells. Candidates of neighbouring rays that lie further apart are no one edge. */
const LONGEST_JUMP = 5
/** How much of a run carries over from one ray to the next. */
const FADE = 0.9
/** How much of it outlasts a ray on which the edge doesn't show. */
const SKIPPING = 0.8

/** What leads up to a candidate from one side, each from 0 to 1. */
interface Run {
  /** How far the same two colours have met. A sheet's edge runs on for long, unlike grain and lettering. */
  sameness: number
  /** How far one colour has lain inside a smooth line. On a patterned surface, that is all that stays the same. */
  evenness: number
  /** How likely the candidates in line with it are. */
  probability: number
  /** The way that the even line runs, of length 1 or less. */
  headingX: number
  headingY: number
}

/** Lengthens `run` by the one that ends at `other`, `gap` rays before its candidate. */
const extend = (band: Band, run: Run, candidate: Candidate, other: Candidate, before: Run, gap: number): void => {
  const jump = Math.abs(other.cell - candidate.cell)
  if (jump > LONGEST_JUMP) return
  const at = candidate.ray * band.cells + candidate.cell
  const otherAt = other.ray * band.cells + other.cell
  const contrast = colorDistance(band, at - 1, at + 1) + 8
  const innerChange = colorDistance(band, at - 2, otherAt - 2) / contrast
  const change = innerChange + colorDistance(band, at + 2, otherAt + 2) / contrast
  const closeness = (1 - (jump * jump * jump) / 250) * (gap > 1 ? SKIPPING : 1)
  run.sameness = Math.max(run.sameness, (closeness * (1 - FADE + FADE * before.sameness)) / (1 + 0.4 * change * change))
  run.probability = Math.max(run.probability, closeness * ((1 - FADE) * other.probability + FADE * before.probability))

  const dx = candidate.point[0] - other.point[0]
  const dy = candidate.point[1] - other.point[1]
  const length = Math.sqrt(dx * dx + dy * dy) + 1e-6
  const turn = (dx * before.headingY - dy * before.headingX) / length
  const evenness = (closeness * (1 - FADE + FADE * before.evenness)) / (1 + 0.3 * innerChange * innerChange + 4 * turn * turn)
  if (evenness <= run.evenness) return
  run.evenness = evenness
  run.headingX = (before.headingX + dx / length) / 2
  run.headingY = (before.headingY + dy / length) / 2
}

const runsOf = (band: Band, rays: Candidate[][]): Run[][] => {
  const runs: Run[][] = []
  rays.forEach((onRay, ray) =>
    runs.push(
      onRay.map((candidate) => {
        const run = { sameness: 0, evenness: 0, probability: 0, headingX: 0, headingY: 0 }
        for (let gap = 1; gap <= 2 && gap <= ray; gap++) {
          const earlier = rays[ray - gap]
          for (let index = 0; index < earlier.length; index++)
            extend(band, run, candidate, earlier[index], runs[ray - gap][index], gap)
        }
        return run
      }),
    ),
  )
  return runs
}

/** Adds to each candidate's features what a first look made of it and of the others. */
export function* addNeighbours(band: Band, rays: Candidate[][]): Generator<void, void> {
  const before = runsOf(band, rays)
  yield
  const after = runsOf(band, [...rays].reverse()).reverse()
  yield
  const totalOf = (candidates: Candidate[]): number => candidates.reduce((sum, { probability }) => sum + probability, 0)
  const all = rays.flat()
  const anywhere = totalOf(all) / rays.length
  const onGuide = totalOf(all.filter(({ cell }) => Math.abs(cell - (band.cells >> 1)) <= 2)) / rays.length
  rays.forEach((onRay, ray) =>
    onRay.forEach(({ features, cell, probability }, index) => {
      const one = before[ray][index]
      const other = after[ray][index]
      // Where the colour outside runs on to another even line, this is the inner edge of a band.
      let [outerLine, outerBand] = [0, 0]
      onRay.forEach((rival, place) => {
        if (rival.cell <= cell + 1) return
        const evenness = (before[ray][place].evenness + after[ray][place].evenness) / 2
        const change = colorDistance(band, ray * band.cells + cell + 2, ray * band.cells + rival.cell - 2)
        outerLine = Math.max(outerLine, evenness)
        outerBand = Math.max(outerBand, (30 * evenness) / (30 + change))
      })
      const fractions = [
        probability,
        Math.min(one.sameness, other.sameness),
        Math.max(one.sameness, other.sameness),
        Math.min(one.evenness, other.evenness),
        Math.max(one.evenness, other.evenness),
        Math.min(one.probability, other.probability),
        Math.max(one.probability, other.probability),
        totalOf(onRay.filter((rival) => rival.cell > cell)),
        totalOf(onRay.filter((rival) => rival.cell < cell)),
        outerLine,
        outerBand,
        anywhere,
        onGuide,
        onGuide / (1 + (cell - (band.cells >> 1)) ** 2 / 4),
      ]
      for (let at = 0; at < fractions.length; at++) features.push((ONE * fractions[at]) | 0)
    }),
  )
}
