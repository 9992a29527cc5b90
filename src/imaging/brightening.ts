import { Skia, TileMode, type SkColorFilter, type SkImage } from "@shopify/react-native-skia"
import { readRgba, type Hold } from "@/imaging/canvas"
import { drawInSrgb } from "@/imaging/drawInSrgb"
import { pathOf, rectifyingPaint } from "@/imaging/rectify"
import { WHOLE_PHOTO } from "@/utils/shape/corners"
import type { Cut } from "@/utils/shape/cutPlan"
import { lightGains } from "@/utils/shape/lightGains"

const SAMPLE = { width: 80, height: 60 }
/** Less than this can't be seen, and would still make a PNG larger and slower to write. */
const FAINTEST_GAIN = 1.015

/** The filter that corrects a cut's light, or null where that is good. Only the bib is judged, since a table may be any colour. */
export const brightening = (photo: SkImage, { corners, mask }: Cut, hold: Hold): SkColorFilter | null => {
  const paint = rectifyingPaint(photo, corners, SAMPLE, hold, TileMode.Decal)
  const sample = drawInSrgb(SAMPLE, hold, (canvas) => canvas.drawPath(pathOf(mask ?? WHOLE_PHOTO, SAMPLE, hold), paint))
  const [red, green, blue] = lightGains(readRgba(sample))
  if (Math.max(red, green, blue) < FAINTEST_GAIN) return null
  const rows = [
    [red, 0, 0, 0, 0],
    [0, green, 0, 0, 0],
    [0, 0, blue, 0, 0],
    [0, 0, 0, 1, 0],
  ]
  return hold(Skia.ColorFilter.MakeMatrix(rows.flat()))
}
