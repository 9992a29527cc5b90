import { Skia, TextAlign, type SkCanvas, type SkImage, type SkRect } from "@shopify/react-native-skia"
import { decodeImage, drawScaled, encodeImage, sizeOf, withSkia, type Hold } from "@/imaging/canvas"
import { drawGeneratedBib, generatedContentOf, GENERATED_SIZE } from "@/imaging/generatedBib"
import { drawLettering, type Fonts } from "@/imaging/lettering"
import theme from "@/theme"
import type { Bib, Box, EncodedImage, Size, Unit } from "@/types"
import { PlainError } from "@/utils/failures"
import { fitInside } from "@/utils/shape/geometry"
import { BAND_HEIGHT, cellsOf, PAGE_MARGIN, PAGE_SIZES, pageNumberText, type SharePage } from "@/utils/images/sharePages"

const { colors } = theme

const NUMBER_WIDTH = 200

/** In the middle of the cell, on whole pixels, and never enlarged. */
const placeIn = (cell: Box, size: Size): SkRect => {
  const fitted = fitInside(size, cell)
  const { width, height } = fitted.width < size.width ? fitted : size
  return Skia.XYWHRect(
    Math.round(cell.left + (cell.width - width) / 2),
    Math.round(cell.top + (cell.height - height) / 2),
    Math.max(1, Math.round(width)),
    Math.max(1, Math.round(height)),
  )
}

const fill = (canvas: SkCanvas, box: SkRect, color: string): void =>
  withSkia((hold) => {
    const paint = hold(Skia.Paint())
    paint.setColor(Skia.Color(color))
    canvas.drawRect(box, paint)
  })

const drawBand = (canvas: SkCanvas, page: SharePage, fonts: Fonts): void => {
  const { width } = PAGE_SIZES[page.format]
  const line = (top: number, height: number): SkRect => Skia.XYWHRect(PAGE_MARGIN, top, width - 2 * PAGE_MARGIN, height)
  fill(canvas, Skia.XYWHRect(0, 0, width, BAND_HEIGHT), colors.backgroundRaised)
  drawLettering(canvas, { text: page.who, box: line(20, 78), color: colors.gold, size: 64, isBold: true }, fonts)
  drawLettering(canvas, { text: page.when, box: line(98, 52), color: colors.onBackground, size: 40 }, fonts)

  const text = pageNumberText(page)
  const box = Skia.XYWHRect(width - PAGE_MARGIN - NUMBER_WIDTH, 98, NUMBER_WIDTH, 52)
  if (text)
    drawLettering(canvas, { text, box, color: colors.onBackground, size: 40, isBold: true, align: TextAlign.Right }, fonts)
}

const drawNamePlate = (canvas: SkCanvas, name: string, plate: SkRect, fonts: Fonts): void => {
  const inset = plate.width / 16
  const box = Skia.XYWHRect(plate.x + inset, plate.y + inset, plate.width - 2 * inset, plate.height - 2 * inset)
  fill(canvas, plate, colors.row)
  drawLettering(canvas, { text: name, box, color: colors.text, size: plate.width / 8, isBold: true, mostLines: 5 }, fonts)
}

// One damaged photo shouldn't stop the rest from being shared.
const decodeIfSound = (bytes: Uint8Array | null, hold: Hold): SkImage | null => {
  try {
    return bytes && decodeImage(bytes, hold)
  } catch (error) {
    if (error instanceof PlainError) return null
    throw error
  }
}

export interface PageSupplies {
  unit: Unit
  fonts: Fonts
  /** Null where the bib has no file, or it is past saving. */
  readPhoto: (bib: Bib) => Promise<Uint8Array | null>
}

const drawBib = (canvas: SkCanvas, bib: Bib, bytes: Uint8Array | null, cell: Box, { unit, fonts }: PageSupplies): void =>
  withSkia((hold) => {
    const photo = decodeIfSound(bytes, hold)
    if (photo) return drawScaled(canvas, photo, placeIn(cell, sizeOf(photo)))

    const place = placeIn(cell, GENERATED_SIZE)
    if (!bib.front.style) return drawNamePlate(canvas, bib.name, place, fonts)
    canvas.save()
    canvas.translate(place.x, place.y)
    drawGeneratedBib(canvas, generatedContentOf(bib, bib.front.style, unit), place.width, fonts)
    canvas.restore()
  })

/** Each photo is read, drawn and freed before the next, so a page needs memory for only one. */
export const renderSharePage = async (page: SharePage, supplies: PageSupplies): Promise<EncodedImage> => {
  const { width, height } = PAGE_SIZES[page.format]
  const surface = Skia.Surface.Make(width, height)
  if (!surface) throw new PlainError("There isn't enough memory to draw this page.")
  try {
    const canvas = surface.getCanvas()
    canvas.clear(Skia.Color(colors.background))
    drawBand(canvas, page, supplies.fonts)
    const cells = cellsOf(page)
    for (const [index, bib] of page.bibs.entries()) drawBib(canvas, bib, await supplies.readPhoto(bib), cells[index], supplies)
    return withSkia((hold) => encodeImage(hold(surface.makeImageSnapshot()), "jpg"))
  } finally {
    surface.dispose()
  }
}
