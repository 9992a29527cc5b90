import type { Point, Size } from "@/types"
import { clamp } from "@/utils/numbers"
import { colorDistance, sampleBand, type Band, type Ray } from "./band"
import { emptyHistogram, typicality } from "./colors"
import type { Pyramid } from "./pyramid"

const LONG_EDGE_CELLS = 72
const BORDER_CELLS = 2

/** What the whole photo says about the surface under the bib, on a coarse grid. */
export interface Overview extends Size {
  pyramid: Pyramid
  /** A ray for each row. */
  grid: Band
  /** For each colour bin, how typical it is of the photo's border. */
  likeBorder: Float32Array
  /** For each cell, from 0 to 1: how much the colour changes on the gentlest way in from the border. */
  depth: Float32Array
}

/** Steps no rougher than most of the photo's are the surface's grain, and count for nothing. */
function* measureDepth(grid: Band): Generator<void, Float32Array> {
  const { cells: columns, light } = grid
  const count = light.length
  const [toLeft, toAbove] = [1, columns].map((stride) =>
    light.map((_, cell) => (cell < stride ? 0 : colorDistance(grid, cell, cell - stride))),
  )
  const grain = 1 + 1.5 * toLeft.slice().sort()[count >> 1]
  const [across, down] = [toLeft, toAbove].map((steps) => steps.map((step) => (step > grain ? step - grain : 0)))
  const depth = new Float32Array(count)
  for (let row = 1; row < grid.rays.length - 1; row++) depth.fill(Infinity, row * columns + 1, (row + 1) * columns - 1)
  for (let round = 0; round < 2; round++) {
    yield
    for (let cell = columns; cell < count; cell++) {
      depth[cell] = Math.min(depth[cell], depth[cell - 1] + across[cell], depth[cell - columns] + down[cell])
    }
    for (let cell = count - columns - 1; cell >= 0; cell--) {
      depth[cell] = Math.min(depth[cell], depth[cell + 1] + across[cell + 1], depth[cell + columns] + down[cell + columns])
    }
  }
  return depth.map((change) => change / (change + 30))
}

export function* surveyPhoto(pyramid: Pyramid): Generator<void, Overview> {
  const { width, height } = pyramid[0]
  const step = Math.max(width, height) / LONG_EDGE_CELLS
  const [columns, rows] = [Math.ceil(width / step), Math.ceil(height / step)]
  const rays = Array.from({ length: rows }, (_, row): Ray => ({
    middle: [(columns * step) / 2, (row + 0.5) * step],
    outward: [1, 0],
  }))
  const grid = yield* sampleBand(pyramid, rays, columns, step, step)

  const [border, whole] = [emptyHistogram(), emptyHistogram()]
  grid.bins.forEach((bin, cell) => {
    const [column, row] = [cell % columns, Math.floor(cell / columns)]
    whole.counts[bin]++
    whole.total++
    if (Math.min(column, row, columns - 1 - column, rows - 1 - row) >= BORDER_CELLS) return
    border.counts[bin]++
    border.total++
  })
  yield
  return { width, height, pyramid, grid, likeBorder: typicality(border, whole), depth: yield* measureDepth(grid) }
}

export const depthAt = ({ grid, depth }: Overview, x: number, y: number): number =>
  depth[clamp((y / grid.step) | 0, 0, grid.rays.length - 1) * grid.cells + clamp((x / grid.step) | 0, 0, grid.cells - 1)]

/** An oval over whatever stands out from the border, as a first guess at the bib. Null for an even photo. */
export const standoutOval = ({ grid, likeBorder, depth }: Overview): Point[] | null => {
  const standing = Array.from(depth, (value, cell) => Math.sqrt(value) * (1.05 - likeBorder[grid.bins[cell]]))
  const least = 0.35 * [...standing].sort((a, b) => b - a)[Math.floor(standing.length * 0.04)]
  const places = standing.flatMap((value, cell): Point[] =>
    value > least ? [[cell % grid.cells, Math.floor(cell / grid.cells)]] : [],
  )
  if (places.length < 20) return null
  const mean = (of: (place: Point) => number): number => places.reduce((sum, place) => sum + of(place), 0) / places.length
  const [middleX, middleY] = [mean(([x]) => x), mean(([, y]) => y)]
  // The Cholesky factor of the covariance stretches a circle to the places' spread.
  const wide = Math.sqrt(mean(([x]) => (x - middleX) ** 2) + 1)
  const slant = mean(([x, y]) => (x - middleX) * (y - middleY)) / wide
  const tall = Math.sqrt(mean(([, y]) => (y - middleY) ** 2) + 1 - slant ** 2)
  return Array.from({ length: 32 }, (_, index) => {
    const [x, y] = [2 * Math.cos((index * Math.PI) / 16), 2 * Math.sin((index * Math.PI) / 16)]
    return [(middleX + 0.5 + wide * x) * grid.step, (middleY + 0.5 + slant * x + tall * y) * grid.step]
  })
}
