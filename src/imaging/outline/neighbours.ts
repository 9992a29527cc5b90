import { colorDistance, type Band } from "./band"
import type { Candidate } from "./candidates"
import { ONE } from "./colors"

/** In cells. Candidates of neighbouring rays that lie further apart are no one edge. */
const LONGEST_JUMP = 5
/** How much of a run carries over from one ray to the next. */
const FADE = 0.9

/** What leads up to a candidate from one side, each from 0 to 1. */
interface Run {
  /** How far the same two colours have met. A sheet's edge runs on for long, unlike grain and lettering. */
  sameness: number
  /** How likely the candidates in line with it are. */
  probability: number
}

const runsOf = (band: Band, rays: Candidate[][]): Run[][] => {
  const runs: Run[][] = []
  rays.forEach((onRay, ray) => {
    const earlier = rays[ray - 1] ?? []
    runs.push(
      onRay.map((candidate) => {
        const at = candidate.ray * band.cells + candidate.cell
        const contrast = colorDistance(band, at - 1, at + 1) + 8
        const run = { sameness: 0, probability: 0 }
        for (let index = 0; index < earlier.length; index++) {
          const other = earlier[index]
          const jump = Math.abs(other.cell - candidate.cell)
          if (jump > LONGEST_JUMP) continue
          const otherAt = other.ray * band.cells + other.cell
          const change = (colorDistance(band, at - 2, otherAt - 2) + colorDistance(band, at + 2, otherAt + 2)) / contrast
          const closeness = 1 - (jump * jump * jump) / 250
          const before = runs[ray - 1][index]
          run.sameness = Math.max(run.sameness, (closeness * (1 - FADE + FADE * before.sameness)) / (1 + 0.4 * change * change))
          run.probability = Math.max(run.probability, closeness * ((1 - FADE) * other.probability + FADE * before.probability))
        }
        return run
      }),
    )
  })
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
      const fractions = [
        probability,
        Math.min(one.sameness, other.sameness),
        Math.max(one.sameness, other.sameness),
        Math.min(one.probability, other.probability),
        Math.max(one.probability, other.probability),
        totalOf(onRay.filter((rival) => rival.cell > cell)),
        totalOf(onRay.filter((rival) => rival.cell < cell)),
        anywhere,
        onGuide,
        onGuide / (1 + (cell - (band.cells >> 1)) ** 2 / 4),
      ]
      for (let at = 0; at < fractions.length; at++) features.push((ONE * fractions[at]) | 0)
    }),
  )
}
