import type { Point, Size } from "@/types"
import { colorDistance, sampleBand, type Band, type Ray } from "./band"
import { histogramOf, ONE, typicality } from "./colors"
import type { Pyramid } from "./pyramid"

const LONG_EDGE_CELLS = 64
const BORDER_CELLS = 2
/** Small samples across each cell. */
const SPECKS = 4

/** What the whole photo says about the surface under the bib, on a coarse grid. */
export interface Overview extends Size {
  pyramid: Pyramid
  /** A ray for each row. */
  grid: Band
  /** For each colour bin, how typical it is of the photo's border. */
  likeBorder: Uint8Array
  /** For each cell, from 0 to ONE for each of its specks: how untypical of the border they are. */
  unlikeBorder: Int32Array
  /** For each cell, from 0 to ONE: how much the colour changes on the gentlest way in from the border. */
  depth: Int32Array
  /** A change of colour that most steps from one cell to the next stay under. */
  grain: number
}

/** Steps no rougher than most of the photo's are the surface's grain, and count for nothing. */
function* measureDepth(grid: Band): Generator<void, Pick<Overview, "depth" | "grain">> {
  const { cells: columns, light } = grid
  const count = light.length
  const [across, down] = [1, columns].map((stride) =>
    light.map((_, cell) => (cell < stride ? 0 : colorDistance(grid, cell, cell - stride))),
  )
  const grain = 2 + ((3 * across.slice().sort()[count >> 1]) >> 1)
  const depth = new Int32Array(count)
  for (let row = 1; row < grid.rays.length - 1; row++) depth.fill(1e6, row * columns + 1, (row + 1) * columns - 1)
  for (const way of [1, -1, 1, -1]) {
    yield
    // A step is stored at the later of its two cells.
    const [stepAcross, stepDown] = way > 0 ? [0, 0] : [1, columns]
    for (let cell = way > 0 ? columns : count - columns - 1; cell >= 0 && cell < count; cell += way) {
      const sideways = across[cell + stepAcross] - grain
      const upright = down[cell + stepDown] - grain
      const fromSide = depth[cell - way] + (sideways > 0 ? sideways : 0)
      const fromRow = depth[cell - way * columns] + (upright > 0 ? upright : 0)
      const least = fromSide < fromRow ? fromSide : fromRow
      if (least < depth[cell]) depth[cell] = least
    }
  }
  return { grain, depth: depth.map((change) => (ONE * change) / (change + 60)) }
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
  // A whole cell would blend a pattern's colours into ones that no ray sees.
  const { bins, cells } = yield* sampleBand(pyramid, rays, SPECKS * columns, step / SPECKS, step / SPECKS)

  const atBorder = bins.filter((_, speck) => {
    const inRow = (speck + SPECKS * BORDER_CELLS) % cells
    return inRow < 2 * SPECKS * BORDER_CELLS || speck < BORDER_CELLS * cells || speck >= (rows - BORDER_CELLS) * cells
  })
  const likeBorder = typicality(histogramOf(atBorder), histogramOf(bins))
  const unlikeBorder = new Int32Array(grid.bins.length)
  bins.forEach((bin, speck) => (unlikeBorder[(speck / SPECKS) | 0] += ONE - likeBorder[bin]))
  yield
  return { width, height, pyramid, grid, likeBorder, unlikeBorder, ...(yield* measureDepth(grid)) }
}

export const depthAt = ({ grid: { step, cells, rays }, depth }: Overview, x: number, y: number): number => {
  const column = (x / step) | 0
  const row = (y / step) | 0
  return column < 0 || column >= cells || row < 0 || row >= rays.length ? 0 : depth[row * cells + column]
}

/** An oval over whatever stands out from the border, as a first guess at the bib. Null for an even photo. */
export const standoutOval = ({ grid, unlikeBorder, depth }: Overview): Point[] | null => {
  const standing = Array.from(depth, (value, cell) => Math.sqrt(value) * (0.05 * ONE + unlikeBorder[cell] / SPECKS))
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
