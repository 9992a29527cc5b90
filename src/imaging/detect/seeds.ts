import type { Corners, Point } from "@/types"
import { areaOf } from "@/utils/shape/geometry"
import { fromTopLeft, hullOf, isNear, isSound, quadAround } from "./geometry"
import { addToSeam, type Patchwork, type Seam } from "./patches"
import type { Surface } from "./surface"

const MOST_SEEDS = 24
const SMALLEST_SHARE = 0.012
/** Patches merge across ever steeper seams, and the blobs at each stage are tried. */
const MERGE_STEPS = [0, 7, 14, 28, 56]
const STRANGENESS_FLOORS = [0.5, 0.85]
const ENCLOSURE_FLOORS = [85, 140, 195]

interface Patch {
  area: number
  strangeness: number
  borderContact: number
  /** Its cells on every other row, as triples: row, first column, column after the last. */
  runs: number[]
}

/** Patches that may together be the bib, or a rectangle printed on it. */
type Blob = Patch[]

const describePatches = ({ width, height, labels }: Patchwork, { strangeness, borderContact }: Surface): Patch[] => {
  const patches = Array.from(borderContact, (contact): Patch => ({ area: 0, strangeness: 0, borderContact: contact, runs: [] }))
  for (let row = 0; row < height; row += 2) {
    for (let start = row * width, end = start + width, cell = start; cell < end;) {
      const label = labels[cell]
      const first = cell
      const patch = patches[label]
      let sum = 0
      for (; cell < end && labels[cell] === label; cell++) sum += strangeness[cell]
      patch.area += 2 * (cell - first)
      patch.strangeness += 2 * sum
      patch.runs.push(row, first - start, cell - start)
    }
  }
  for (const patch of patches) patch.strangeness /= 255 * Math.max(1, patch.area)
  return patches
}

const rootOf = (parents: number[], label: number): number => {
  let root = label
  while (parents[root] !== root) root = parents[root] = parents[parents[root]]
  return root
}

const blobsOf = (patches: Patch[], parents: number[], smallest: number): Blob[] => {
  const blobs: Blob[] = []
  const areas = new Int32Array(patches.length)
  for (let label = 0; label < patches.length; label++) areas[rootOf(parents, label)] += patches[label].area
  const byRoot: Blob[] = new Array(patches.length)
  for (let label = 0; label < patches.length; label++) {
    const root = rootOf(parents, label)
    if (areas[root] < smallest) continue
    if (!byRoot[root]) blobs.push((byRoot[root] = []))
    byRoot[root].push(patches[label])
  }
  return blobs
}

/** Blobs of similar colour: a sheet of paper in a cluttered room, or a bib's panel or band. */
const evenBlobs = (patches: Patch[], firstSeams: Seam[], smallest: number): Blob[] => {
  const parents = patches.map((_, label) => label)
  let seams = firstSeams
  return MERGE_STEPS.flatMap((step) => {
    const merged = new Map<number, Seam>()
    for (const { a, b, length, steps } of seams) if (steps < step * length) parents[rootOf(parents, a)] = rootOf(parents, b)
    for (const { a, b, length, steps } of seams) addToSeam(merged, rootOf(parents, a), rootOf(parents, b), length, steps)
    seams = [...merged.values()]
    return blobsOf(patches, parents, smallest)
  })
}

/** Blobs of whatever isn't the surface, in any mix of colours. */
const foreignBlobs = (patches: Patch[], seams: Seam[], smallest: number, isForeign: boolean[]): Blob[] => {
  const parents = patches.map((_, label) => label)
  for (const { a, b } of seams) if (isForeign[a] && isForeign[b]) parents[rootOf(parents, a)] = rootOf(parents, b)
  return blobsOf(patches, parents, smallest)
}

const hullOfBlob = (blob: Blob, { width, height }: Patchwork): Point[] => {
  const lefts = new Int16Array(height).fill(width)
  const rights = new Int16Array(height)
  for (const { runs } of blob) {
    for (let index = 0; index < runs.length; index += 3) {
      const row = runs[index]
      if (runs[index + 1] < lefts[row]) lefts[row] = runs[index + 1]
      if (runs[index + 2] > rights[row]) rights[row] = runs[index + 2]
    }
  }
  const right: Point[] = []
  const left: Point[] = []
  for (let row = 0; row < height; row += 2) {
    if (rights[row] === 0) continue
    right.push([2 * rights[row] - 0.5, 2 * row + 0.5])
    left.push([2 * lefts[row] - 0.5, 2 * row + 0.5])
  }
  return hullOf(right, left.reverse())
}

/** Rough quadrilaterals, in pixels, around the most promising blobs. They need only fraction a side or two with the bib. */
export function* findSeeds(patchwork: Patchwork, surface: Surface): Generator<void, Corners[]> {
  const { width, height, seams } = patchwork
  const patches = describePatches(patchwork, surface)
  const smallest = SMALLEST_SHARE * width * height
  const foreignness = [
    ...STRANGENESS_FLOORS.map((floor) => patches.map((patch) => patch.strangeness > floor)),
    ...ENCLOSURE_FLOORS.map((floor) => patches.map((_, label) => surface.enclosure[label] > floor)),
  ]
  const blobs = [
    ...foreignness.flatMap((isForeign) => foreignBlobs(patches, seams, smallest, isForeign)),
    ...evenBlobs(patches, seams, smallest),
  ]
  yield

  const byArea = new Map<number, { blob: Blob; area: number; promise: number }>()
  for (const blob of blobs) {
    let area = 0
    let strangeness = 0
    let contact = 0
    for (const patch of blob) {
      area += patch.area
      strangeness += patch.area * patch.strangeness
      contact += patch.borderContact
    }
    const promise = (area ** 0.5 * (0.25 + strangeness / area)) / (1 + (3 * contact) / area ** 0.5)
    if (contact < width + height) byArea.set(area * patches.length + blob.length, { blob, area, promise })
  }

  const photo = { width: 2 * width, height: 2 * height }
  const shaped = [...byArea.values()]
    .sort((a, b) => b.promise - a.promise)
    .slice(0, 2 * MOST_SEEDS)
    .flatMap(({ blob, area, promise }) => {
      const hull = hullOfBlob(blob, patchwork)
      const quad = quadAround(hull)
      return quad && isSound(quad, photo) ? [{ quad: fromTopLeft(quad), promise: (promise * (4 * area)) / areaOf(hull) }] : []
    })
  const seeds: Corners[] = []
  for (const { quad } of shaped.sort((a, b) => b.promise - a.promise)) {
    if (seeds.length < MOST_SEEDS && !seeds.some((seed) => isNear(seed, quad, 6))) seeds.push(quad)
  }
  return seeds
}
