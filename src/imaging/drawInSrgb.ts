import { FilterMode, Skia, TileMode, type SkCanvas, type SkImage } from "@shopify/react-native-skia"
import { drawOffscreen, withSkia, type Hold } from "@/imaging/canvas"
import type { Size } from "@/types"

/**
 * `drawOffscreen` for a photo that may have a colour profile, such as an iPhone's Display P3. A phone's surface has no
 * colour space, so its pixels would be neither converted nor tagged, and look dull. Skia renders a picture's shader in
 * sRGB there, which converts them. That keeps its full resolution up to 2048 px square.
 */
export const drawInSrgb = (size: Size, hold: Hold, draw: (canvas: SkCanvas) => void): SkImage =>
  drawOffscreen(size, hold, (canvas) =>
    withSkia((holdBriefly) => {
      const bounds = Skia.XYWHRect(0, 0, size.width, size.height)
      const recorder = holdBriefly(Skia.PictureRecorder())
      draw(recorder.beginRecording(bounds))
      const picture = holdBriefly(recorder.finishRecordingAsPicture())
      const paint = holdBriefly(Skia.Paint())
      paint.setShader(
        holdBriefly(picture.makeShader(TileMode.Clamp, TileMode.Clamp, FilterMode.Nearest, holdBriefly(Skia.Matrix()), bounds)),
      )
      canvas.drawPaint(paint)
    }),
  )
