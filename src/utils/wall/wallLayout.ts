import type { Bib, Size } from "@/types"
import { yearOf } from "@/utils/race/days"

const COLUMN_STEPS = [
  { upTo: 6, columns: 2 },
  { upTo: 24, columns: 3 },
  { upTo: 60, columns: 4 },
]
const MOST_PHONE_COLUMNS = 5
const TABLET_EXTRA_COLUMNS = 2

// Most bibs are a little wider than tall, so this cell wastes least. A cell is never too small for a thumb.
const CELL_HEIGHT_RATIO = 0.82
const SMALLEST_CELL_HEIGHT = 44
const YEAR_LINE_HEIGHT = 30
const SUMMARY_LINE_HEIGHT = 17
const HEADER_PADDING = 16
// What a year and its summary need to share one line.
const HEADER_LINE_WIDTH = 240
const YEAR_WIDTH = 80
const SUMMARY_SIZE = 14
// As a fraction of the font size, with a little to spare.
const LETTER_WIDTH = 0.54

export interface WallWindow extends Size {
  isTablet: boolean
  textScale: number
  /** What the "+" covers of the lower right corner. */
  coveredCorner: Size
}

interface Placed {
  key: string
  top: number
  height: number
}

export interface YearSection extends Placed {
  type: "header"
  year: number
  count: number
  meters: number
  /** Large text puts the summary below the year. */
  isStacked: boolean
  summaryWidth: number
  textScale: number
}

export interface BibRow extends Placed {
  type: "row"
  cellWidth: number
  bibs: Bib[]
}

export type WallItem = YearSection | BibRow

export interface WallLayout {
  window: WallWindow
  bibCount: number
  columns: number
  cell: Size
  items: WallItem[]
  sections: YearSection[]
  /** With room below the oldest year, so that its header too can reach the top. */
  contentHeight: number
}

export const columnsFor = (bibCount: number, isTablet: boolean): number =>
  (COLUMN_STEPS.find(({ upTo }) => bibCount <= upTo)?.columns ?? MOST_PHONE_COLUMNS) + (isTablet ? TABLET_EXTRA_COLUMNS : 0)

/** The exact place of every header and row. `bibs` run newest first. Heights are whole, so that no rounding adds up. */
export const layOutWall = (bibs: Bib[], window: WallWindow): WallLayout => {
  const columns = columnsFor(bibs.length, window.isTablet)
  const isHeaderStacked = window.width < HEADER_LINE_WIDTH * window.textScale
  const headerText = YEAR_LINE_HEIGHT + (isHeaderStacked ? SUMMARY_LINE_HEIGHT : 0)
  const headerHeight = Math.round(headerText * window.textScale + HEADER_PADDING)
  const width = Math.floor(window.width / columns)
  // On a phone on its side, a whole row still fits below the pinned header.
  const tallest = Math.floor(window.height - headerHeight)
  const cell = { width, height: Math.max(SMALLEST_CELL_HEIGHT, Math.min(Math.round(width * CELL_HEIGHT_RATIO), tallest)) }

  const items: WallItem[] = []
  const sections: YearSection[] = []
  let top = 0
  let section: YearSection | undefined
  let row: BibRow | undefined
  for (const bib of bibs) {
    const year = yearOf(bib.date)
    if (year !== section?.year) {
      section = {
        type: "header",
        key: String(year),
        top,
        height: headerHeight,
        year,
        count: 0,
        meters: 0,
        isStacked: isHeaderStacked,
        summaryWidth: window.width - (isHeaderStacked ? 0 : YEAR_WIDTH * window.textScale),
        textScale: window.textScale,
      }
      items.push(section)
      sections.push(section)
      top += headerHeight
    }
    if (!row || section.count % columns === 0) {
      row = { type: "row", key: `${year}-${section.count / columns}`, top, height: cell.height, cellWidth: width, bibs: [] }
      items.push(row)
      top += cell.height
    }
    row.bibs.push(bib)
    section.count += 1
    section.meters += bib.distanceMeters
  }

  return {
    window,
    bibCount: bibs.length,
    columns,
    cell,
    items,
    sections,
    contentHeight: Math.max(top + window.coveredCorner.height, (section?.top ?? 0) + Math.ceil(window.height)),
  }
}

/** The font size of a year's summary: as large as the user wants text, as far as it then fits its line. */
export const summarySize = ({ summaryWidth, textScale }: YearSection, summary: string): number =>
  Math.min(SUMMARY_SIZE * textScale, summaryWidth / (summary.length * LETTER_WIDTH))
