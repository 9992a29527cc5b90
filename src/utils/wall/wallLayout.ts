import type { Bib, Size } from "@/types"
import { yearOf } from "@/utils/race/days"

/** The most bibs at each step but the last. The first step has the largest tiles, and each further one adds a column. */
const STEP_LIMITS = [6, 24, 60]
export const LAST_STEP = STEP_LIMITS.length
const FEWEST_COLUMNS = 2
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
const LETTER_WIDTH = 0.56
const STEPS_WITH_CAPTIONS = 2
// Smaller letters in a narrow cell, so that more of the name fits.
const CAPTION_SIZES = { usual: 14, narrow: 12 }
const NARROW_CELL_WIDTH = 130
const CAPTION_LINE_RATIO = 1.3
const CAPTION_MARGIN = 8
// The rest keeps two names that fill their lines from reading as one.
const CAPTION_WIDTH_RATIO = 0.9
// Large text stops growing where a line would hold less than this, since three letters name no race.
const SHORTEST_CAPTION_LINE = "0:00:00"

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
  summarySize: number
}

/** The two lines at the foot of a cell. */
export interface Caption extends Size {
  fontSize: number
  lineHeight: number
}

export interface BibRow extends Placed {
  type: "row"
  cellWidth: number
  caption: Caption | undefined
  bibs: Bib[]
}

export type WallItem = YearSection | BibRow

export interface WallLayout {
  window: WallWindow
  bibCount: number
  step: number
  cell: Size
  items: WallItem[]
  sections: YearSection[]
  /** Equal for two layouts whose headers and rows lie at the same places, whichever bibs they hold. */
  arrangement: string
  rowsHeight: number
  /** With room below the oldest year, so that its header too can reach the top. */
  contentHeight: number
}

const captionAt = (step: number, cellWidth: number, textScale: number, tallestCell: number): Caption | undefined => {
  if (step >= STEPS_WITH_CAPTIONS) return undefined
  const width = Math.round(cellWidth * CAPTION_WIDTH_RATIO)
  const wantedSize = CAPTION_SIZES[cellWidth < NARROW_CELL_WIDTH ? "narrow" : "usual"] * textScale
  const fontSize = fittedSize(wantedSize, width, SHORTEST_CAPTION_LINE)
  const lineHeight = Math.round(fontSize * CAPTION_LINE_RATIO)
  const height = 2 * lineHeight + CAPTION_MARGIN
  // Where large text in a low window would leave no room for the bib, the bib comes first.
  return height + SMALLEST_CELL_HEIGHT <= tallestCell ? { width, height, fontSize, lineHeight } : undefined
}

/** The exact place of every header and row. `bibs` run newest first. Heights are whole, so that no rounding adds up. */
export const layOutWall = (bibs: Bib[], window: WallWindow, pinchedStep: number | null = null): WallLayout => {
  const step = pinchedStep ?? STEP_LIMITS.filter((most) => bibs.length > most).length
  const columns = FEWEST_COLUMNS + step + (window.isTablet ? TABLET_EXTRA_COLUMNS : 0)
  const isHeaderStacked = window.width < HEADER_LINE_WIDTH * window.textScale
  const headerText = YEAR_LINE_HEIGHT + (isHeaderStacked ? SUMMARY_LINE_HEIGHT : 0)
  const headerHeight = Math.round(headerText * window.textScale + HEADER_PADDING)
  const width = Math.floor(window.width / columns)
  // On a phone on its side, a whole row still fits below the pinned header.
  const tallest = Math.floor(window.height - headerHeight)
  const caption = captionAt(step, width, window.textScale, tallest)
  const wantedHeight = Math.max(SMALLEST_CELL_HEIGHT, Math.round(width * CELL_HEIGHT_RATIO)) + (caption?.height ?? 0)
  const cell = { width, height: Math.max(SMALLEST_CELL_HEIGHT, Math.min(wantedHeight, tallest)) }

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
        summarySize: SUMMARY_SIZE * window.textScale,
      }
      items.push(section)
      sections.push(section)
      top += headerHeight
    }
    if (!row || section.count % columns === 0) {
      row = {
        type: "row",
        key: `${year}-${section.count / columns}`,
        top,
        height: cell.height,
        cellWidth: width,
        caption,
        bibs: [],
      }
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
    step,
    cell,
    items,
    sections,
    arrangement: [window.width, window.height, headerHeight, cell.height, top, ...sections.map((year) => year.top)].join(),
    rowsHeight: top,
    contentHeight: Math.max(top + window.coveredCorner.height, (section?.top ?? 0) + Math.ceil(window.height)),
  }
}

/** The font size for a text that must be read whole: the wanted one, as far as it then fits its line. */
export const fittedSize = (fontSize: number, width: number, text: string): number =>
  Math.min(fontSize, width / (text.length * LETTER_WIDTH))
