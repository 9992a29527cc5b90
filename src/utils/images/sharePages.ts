import type { Bib, Box, Runner, Size } from "@/types"
import { yearOf } from "@/utils/race/days"
import { runnersText } from "@/utils/race/runners"

export const SHARE_FORMATS = ["PORTRAIT", "SQUARE"] as const
export type ShareFormat = (typeof SHARE_FORMATS)[number]

export const PAGE_SIZES: Record<ShareFormat, Size> = {
  PORTRAIT: { width: 1080, height: 1350 },
  SQUARE: { width: 1080, height: 1080 },
}
const MOST_BIBS_PER_PAGE: Record<ShareFormat, number> = { PORTRAIT: 12, SQUARE: 9 }
const MOST_COLUMNS = 3
const USUAL_BIB_ASPECT = 4 / 3

export const BAND_HEIGHT = 170
export const PAGE_MARGIN = 40
const GUTTER = 24

export interface SharePage {
  format: ShareFormat
  /** One runner's name, or "3 runners". */
  who: string
  /** "2022", or "2004–2024". */
  when: string
  /** From 1. */
  number: number
  pageCount: number
  bibs: Bib[]
}

/** For bibs that come newest first. */
export const planPages = (bibs: Bib[], runners: Runner[], format: ShareFormat): SharePage[] => {
  if (bibs.length === 0) return []
  const runnerIds = new Set(bibs.map(({ runnerId }) => runnerId))
  const who = runnersText(runners.filter(({ id }) => runnerIds.has(id)))
  const [oldest, newest] = [bibs[bibs.length - 1], bibs[0]].map(({ date }) => yearOf(date))
  const when = oldest === newest ? String(newest) : `${oldest}–${newest}`
  const pageCount = Math.ceil(bibs.length / MOST_BIBS_PER_PAGE[format])
  // Spread evenly, and the first pages take one more where it doesn't come out even.
  const startOf = (index: number): number =>
    index * Math.floor(bibs.length / pageCount) + Math.min(index, bibs.length % pageCount)
  return Array.from({ length: pageCount }, (_, index) => ({
    format,
    who,
    when,
    number: index + 1,
    pageCount,
    bibs: bibs.slice(startOf(index), startOf(index + 1)),
  }))
}

/** "2/3". A single page has none. */
export const pageNumberText = ({ number, pageCount }: SharePage): string | null =>
  pageCount > 1 ? `${number}/${pageCount}` : null

/** Padded, so that the files sort in page order. */
export const pageFileName = ({ when, number, pageCount }: SharePage): string => {
  const position = pageCount > 1 ? `-${String(number).padStart(String(pageCount).length, "0")}-of-${pageCount}` : ""
  return `bib-wall-${when.replace("–", "-")}${position}.jpg`
}

/** A cell for each bib. The grid is the one that shows them largest, and a short last row is centred. */
export const cellsOf = ({ format, bibs }: SharePage): Box[] => {
  const page = PAGE_SIZES[format]
  const places = bibs.length
  const partOf = (length: number, parts: number): number => (length - 2 * PAGE_MARGIN - (parts - 1) * GUTTER) / parts

  const grids = Array.from({ length: MOST_COLUMNS }, (_, index) => {
    const columns = index + 1
    const width = partOf(page.width, columns)
    const height = partOf(page.height - BAND_HEIGHT, Math.ceil(places / columns))
    return { columns, width, height, bibWidth: Math.min(width, height * USUAL_BIB_ASPECT) }
  })
  const { columns, width, height } = grids.reduce((best, grid) => (grid.bibWidth > best.bibWidth ? grid : best))

  return bibs.map((_, index) => {
    const row = Math.floor(index / columns)
    const emptyPlaces = Math.max(0, (row + 1) * columns - places)
    return {
      left: PAGE_MARGIN + ((index % columns) + emptyPlaces / 2) * (width + GUTTER),
      top: BAND_HEIGHT + PAGE_MARGIN + row * (height + GUTTER),
      width,
      height,
    }
  })
}
