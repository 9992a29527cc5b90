import { Skia, type SkCanvas } from "@shopify/react-native-skia"
import { drawOffscreen, encodeImage, withSkia } from "@/imaging/canvas"
import { drawLettering, type Fonts } from "@/imaging/lettering"
import theme from "@/theme"
import type { BibStyle, Distance, EncodedImage, Size, Unit } from "@/types"
import { THUMBNAIL_EDGE } from "@/utils/images/imageLimits"
import { distanceName } from "@/utils/race/distances"
import { shortDateText, type RaceDate } from "@/utils/race/raceDates"
import { shrinkToEdge } from "@/utils/shape/geometry"

/** The bib is laid out at this size and scaled to wherever it is drawn. */
export const GENERATED_SIZE: Size = { width: 1600, height: 1200 }

const MARGIN = 130
const FOOTER_TOP = 940
const PIN_HOLE_INSET = 66
const PIN_HOLE_RADIUS = 18

/** Everything that a generated bib shows. */
export interface GeneratedBibContent {
  style: BibStyle
  name: string
  number: string | null
  footer: string
}

export type PrintedDetails = Partial<Distance & RaceDate> & { name: string; bibNumber: string | null }

/** The date and the distance may be missing while a form is being filled in. */
export const generatedContentOf = (
  { name, bibNumber, date, datePrecision = "DAY", distanceCategory, distanceMeters }: PrintedDetails,
  style: BibStyle,
  unit: Unit,
): GeneratedBibContent => {
  const distance = distanceCategory && distanceMeters && distanceName({ distanceCategory, distanceMeters }, unit)
  const when = date && shortDateText({ date, datePrecision })
  return { style, name, number: bibNumber, footer: [when, distance].filter(Boolean).join("  ·  ") }
}

/** Draws the bib from the origin, that many pixels wide. */
export const drawGeneratedBib = (canvas: SkCanvas, content: GeneratedBibContent, drawnWidth: number, fonts: Fonts): void =>
  withSkia((hold) => {
    const { width, height } = GENERATED_SIZE
    const { background, ink } = theme.bibStyles[content.style]
    const paint = hold(Skia.Paint())
    paint.setAntiAlias(true)
    const letter = (text: string, top: number, bottom: number, size: number, mostLines: number): void => {
      const box = Skia.XYWHRect(MARGIN, top, width - 2 * MARGIN, bottom - top)
      drawLettering(canvas, { text, box, color: ink, size, mostLines, isBold: true }, fonts)
    }

    canvas.save()
    canvas.scale(drawnWidth / width, drawnWidth / width)
    paint.setColor(Skia.Color(background))
    canvas.drawRect(Skia.XYWHRect(0, 0, width, height), paint)

    paint.setColor(Skia.Color(ink))
    canvas.drawRect(Skia.XYWHRect(MARGIN, FOOTER_TOP, width - 2 * MARGIN, 10), paint)
    for (const x of [PIN_HOLE_INSET, width - PIN_HOLE_INSET]) {
      for (const y of [PIN_HOLE_INSET, height - PIN_HOLE_INSET]) canvas.drawCircle(x, y, PIN_HOLE_RADIUS, paint)
    }

    if (content.number) {
      letter(content.name, 70, 350, 150, 3)
      letter(content.number, 350, FOOTER_TOP - 10, 500, 1)
    } else {
      letter(content.name, 100, FOOTER_TOP - 50, 250, 5)
    }
    letter(content.footer, FOOTER_TOP + 30, height - 60, 100, 1)
    canvas.restore()
  })

export const renderGeneratedBib = (content: GeneratedBibContent, longEdge: number, fonts: Fonts): EncodedImage =>
  withSkia((hold) => {
    const size = shrinkToEdge(GENERATED_SIZE, longEdge)
    return encodeImage(
      drawOffscreen(size, hold, (canvas) => drawGeneratedBib(canvas, content, size.width, fonts)),
      // A large one is only for the screen, which waits four times as long for a PNG.
      longEdge > THUMBNAIL_EDGE ? "jpg" : "png",
    )
  })
