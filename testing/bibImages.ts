import { ClipOp, Skia } from "@shopify/react-native-skia"
import { drawOffscreen, encodeImage, withSkia } from "@/imaging/canvas"
import { drawLettering } from "@/imaging/lettering"
import { INSET_CORNERS } from "@/utils/shape/corners"
import { testFonts } from "@testing/fonts"

const COLORS = ["#5B2A86", "#FF6A00", "#C8102E", "#0057B8", "#00843D", "#111111", "#E6007E", "#00A3AD", "#B8860B"]
const HEIGHTS = [270, 282, 300, 300, 320, 340]
const DIAMOND = [
  [0.5, 0],
  [1, 0.5],
  [0.5, 1],
  [0, 0.5],
]

/** An invented bib, 400 px wide, ready to be saved as a shaped photo. A traced one is oval. */
export const inventBibImage = ({ name = "City 10K", bibNumber = "1", isTraced = false } = {}, random = () => 0) =>
  withSkia((hold) => {
    const width = 400
    const height = HEIGHTS[Math.floor(random() * HEIGHTS.length)]
    const color = COLORS[Math.floor(random() * COLORS.length)]
    const border = random() < 0.5 ? 0 : 22
    const letter = (canvas, text, top, share, ink, size, inset) =>
      drawLettering(
        canvas,
        { text, box: Skia.XYWHRect(inset, height * top, width - 2 * inset, height * share), color: ink, size, isBold: true },
        testFonts(),
      )

    const picture = drawOffscreen({ width, height }, hold, (canvas) => {
      if (isTraced)
        canvas.clipRRect(Skia.RRectXY(Skia.XYWHRect(0, 0, width, height), width / 2, height / 2), ClipOp.Intersect, true)
      canvas.drawColor(Skia.Color(color))
      const paint = hold(Skia.Paint())
      paint.setColor(Skia.Color("#FBFAF5"))
      canvas.drawRect(Skia.XYWHRect(border, height * 0.24, width - 2 * border, height * 0.6), paint)
      letter(canvas, name.toUpperCase(), isTraced ? 0.07 : 0.02, isTraced ? 0.16 : 0.2, "#FFFFFF", 30, isTraced ? 95 : 20)
      letter(canvas, bibNumber ?? "1", 0.25, 0.58, "#111111", 130, 40)
    })
    const image = encodeImage(picture, isTraced ? "png" : "jpg")
    const shape = isTraced ? { mode: "TRACE", outline: DIAMOND } : { mode: "CORNERS", corners: INSET_CORNERS }
    return { kind: "PHOTO", photo: { shape, placeInFrame: null, image, thumbnail: image, original: image } }
  })
