import type { Size } from "@/types"
import type { Planes } from "./planes"

/** A patch of n cells takes in steps that exceed its roughest so far by this over n. */
const APPETITE = 40
/** Smaller patches are print, grain or the blur along an edge, and join a neighbour. */
const SMALLEST_PATCH = 16
const STEEPEST = 255

/** Where two patches touch. */
export interface Seam {
  a: number
  b: number
  length: number
  /** The colour steps across it, added up. */
  steps: number
}

export interface Patchwork extends Size {
  count: number
  /** The patch of each cell. */
  labels: Int32Array
  seams: Seam[]
}

/** Link 2n joins cell n to the cell on its right, and link 2n + 1 to the cell below. Each step's links form a chain. */
interface Links {
  firstOfStep: Int32Array
  next: Int32Array
}

const linkCells = ({ width, height, light, redness, blueness }: Planes): Links => {
  const count = width * height
  const steepest = STEEPEST
  const firstOfStep = new Int32Array(steepest + 1).fill(-1)
  const next = new Int32Array(2 * count)
  for (let cell = 0; cell < count; cell++) {
    const ownLight = light[cell]
    const ownRedness = redness[cell]
    const ownBlueness = blueness[cell]
    for (let down = cell % width === width - 1 ? 1 : 0, last = cell + width < count ? 1 : 0; down <= last; down++) {
      const other = down === 1 ? cell + width : cell + 1
      const l = light[other] - ownLight
      const r = redness[other] - ownRedness
      const b = blueness[other] - ownBlueness
      const sum = (l < 0 ? -l : l) + (r < 0 ? -r : r) + (b < 0 ? -b : b)
      const step = sum < steepest ? sum : steepest
      next[2 * cell + down] = firstOfStep[step]
      firstOfStep[step] = 2 * cell + down
    }
  }
  return { firstOfStep, next }
}

/** A union-find forest in which a root holds minus its size. */
type Forest = Int32Array

/** Joins cells from the smallest step up, as Felzenszwalb and Huttenlocher do. Gives the links it refused, as cell, cell, step. */
const joinSimilar = (forest: Forest, { firstOfStep, next }: Links, width: number): number[] => {
  const appetite = APPETITE
  const roughness = new Uint8Array(forest.length)
  const refused: number[] = []
  for (let step = 0; step <= STEEPEST; step++) {
    for (let link = firstOfStep[step]; link >= 0; link = next[link]) {
      let a = link >> 1
      let b = (link & 1) === 1 ? a + width : a + 1
      let upA = forest[a]
      let upB = forest[b]
      for (; upA >= 0; upA = forest[a]) a = upA
      for (; upB >= 0; upB = forest[b]) b = upB
      if (a === b) continue
      if ((roughness[a] - step) * upA > appetite || (roughness[b] - step) * upB > appetite) {
        refused.push(a, b, step)
        continue
      }
      const root = upA < upB ? a : b
      forest[a + b - root] = root
      forest[root] = upA + upB
      roughness[root] = step
    }
  }
  return refused
}

/** Gives the links that still lie between two patches. */
const absorbSmall = (forest: Forest, refused: number[]): number[] => {
  const smallest = SMALLEST_PATCH
  const kept: number[] = []
  for (let index = 0, end = refused.length; index < end; index += 3) {
    let a = refused[index]
    let b = refused[index + 1]
    let upA = forest[a]
    let upB = forest[b]
    for (; upA >= 0; upA = forest[a]) a = upA
    for (; upB >= 0; upB = forest[b]) b = upB
    if (a === b) continue
    if (-upA >= smallest && -upB >= smallest) {
      kept.push(a, b, refused[index + 2])
      continue
    }
    const root = upA < upB ? a : b
    forest[a + b - root] = root
    forest[root] = upA + upB
  }
  return kept
}

const labelCells = (forest: Forest): { count: number; labels: Int32Array } => {
  const labels = new Int32Array(forest.length).fill(-1)
  let count = 0
  for (let cell = 0, end = forest.length; cell < end; cell++) {
    let root = cell
    for (let up = forest[root]; up >= 0; up = forest[root]) root = up
    if (labels[root] < 0) labels[root] = count++
    labels[cell] = labels[root]
  }
  return { count, labels }
}

/** Adds a stretch of boundary to the seam between `a` and `b`. */
export const addToSeam = (seams: Map<number, Seam>, a: number, b: number, length: number, steps: number): void => {
  if (a === b) return
  const key = a < b ? (a << 14) + b : (b << 14) + a
  const seam = seams.get(key)
  if (!seam) {
    seams.set(key, { a, b, length, steps })
    return
  }
  seam.length += length
  seam.steps += steps
}

/** Splits the photo into patches of even colour or even texture. */
export function* findPatches(cells: Planes): Generator<void, Patchwork> {
  const { width, height } = cells
  const forest = new Int32Array(width * height).fill(-1)
  const links = linkCells(cells)
  yield
  const between = absorbSmall(forest, joinSimilar(forest, links, width))
  yield
  const { count, labels } = labelCells(forest)
  const seams = new Map<number, Seam>()
  for (let index = 0; index < between.length; index += 3) {
    addToSeam(seams, labels[between[index]], labels[between[index + 1]], 1, between[index + 2])
  }
  return { width, height, count, labels, seams: [...seams.values()] }
}
