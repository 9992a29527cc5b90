import type { SkImage } from "@shopify/react-native-skia"
import { rectifiedPixels } from "@/imaging/rectify"
import type { Box, Corners, Size } from "@/types"
import { clamp } from "@/utils/numbers"
import { partOf, type Patch } from "@/utils/shape/cutPlan"

// Each side is looked at in a strip that lies across it. Depths are fractions of the patch's short edge.
const ROW_DEPTH = 0.001
const ROWS_OUTSIDE = 16
const ROWS_INSIDE = 36
const DEEPEST_ROW = 28
const STATIONS = 32
const COLUMNS_PER_STATION = 6
/** Rounded corners lie beyond this. */
const END_MARGIN = 0.04
const LEAST_CONTRAST = 24
/** How much of the way to the bib's colour a row has to be for the table to have ended. */
const ENDED = 0.6
/** A medal or a nick in the edge shouldn't decide for the whole side. */
const TRIMMED_STATIONS = 0.92
/** An edge is blurred over this many rows, and at least this many pixels. */
const BLUR_ROWS = 3
const BLUR_PIXELS = 1.5

type Color = number[]

const difference = (one: Color, other: Color): number => Math.hypot(one[0] - other[0], one[1] - other[1], one[2] - other[2])

/** How many rows of table lie inside the side at one station. Null where the photo ends there, or nothing changes. */
const tableRows = (strip: Uint8Array, station: number): number | null => {
  const meanColor = (firstRow: number, rows: number): Color => {
    const sum = [0, 0, 0, 0]
    for (let row = firstRow; row < firstRow + rows; row++) {
      const start = 4 * COLUMNS_PER_STATION * (row * STATIONS + station)
      for (let byte = 0; byte < 4 * COLUMNS_PER_STATION; byte++) sum[byte % 4] += strip[start + byte]
    }
    return sum.map((total) => total / (rows * COLUMNS_PER_STATION))
  }
  // As far out as the photo goes, since the side may itself lie a little inside the bib.
  const table = [0, 0.25, 0.5, 0.75]
    .map((part) => meanColor(part * ROWS_OUTSIDE, ROWS_OUTSIDE / 4))
    .find((color) => color[3] === 255)
  if (!table) return null

  const differences = Array.from({ length: ROWS_INSIDE }, (_, row) => difference(meanColor(ROWS_OUTSIDE + row, 1), table))
  const contrast = Math.max(...differences)
  if (contrast < LEAST_CONTRAST) return null
  // A thin white margin may differ less from the table than the print beyond it does, and is the bib all the same.
  const rows = differences.findIndex((value) => value > ENDED * Math.min(contrast, 5 * LEAST_CONTRAST))
  return rows <= DEEPEST_ROW ? rows : null
}

/** The pixels to take off the top side of a patch. */
const topTrim = (photo: SkImage, patch: Patch): number => {
  const rowPixels = ROW_DEPTH * Math.min(patch.size.width, patch.size.height)
  const row = rowPixels / patch.size.height
  const rows = ROWS_OUTSIDE + ROWS_INSIDE
  const { corners } = partOf(patch, { left: END_MARGIN, top: -ROWS_OUTSIDE * row, width: 1 - 2 * END_MARGIN, height: rows * row })
  const strip = rectifiedPixels(photo, corners, { width: STATIONS * COLUMNS_PER_STATION, height: rows })

  const depths = Array.from({ length: STATIONS }, (_, station) => tableRows(strip, station))
    .filter((depth) => depth !== null)
    .sort((one, other) => one - other)
  if (depths.length < STATIONS / 3) return 0
  return (
    depths[Math.floor(TRIMMED_STATIONS * (depths.length - 1))] * rowPixels +
    clamp(BLUR_PIXELS, BLUR_ROWS * rowPixels, ROWS_OUTSIDE * rowPixels)
  )
}

/**
 * The part of a patch that is left once any line of table along its sides is trimmed off, from 0 to 1. Handles are never
 * placed exactly, and a bib's edges are never quite straight.
 */
export const withoutSlivers = (photo: SkImage, { corners, size }: Patch): Box => {
  const [top, right, bottom, left] = corners.map((_, side) => {
    const seen: Size = side % 2 === 0 ? size : { width: size.height, height: size.width }
    const fromSide = corners.map((__, index) => corners[(side + index) % 4]) as Corners
    return topTrim(photo, { corners: fromSide, size: seen }) / seen.height
  })
  return { left, top, width: 1 - left - right, height: 1 - top - bottom }
}
