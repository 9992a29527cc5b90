import type { SkCanvas } from "@shopify/react-native-skia"
import { withSkia } from "@/imaging/canvas"
import { layOutText } from "@/imaging/letteringEngine"
import type { Fonts, Lettering, TextBlock } from "@/imaging/letteringLayout"

export { createFonts, type Fonts } from "@/imaging/letteringLayout"

const SHRINK_STEP = 0.93
const SMALLEST_SIZE = 8

/** Draws text midway down its box, at the largest size at which it fits with no word broken. */
export const drawLettering = (canvas: SkCanvas, lettering: Lettering, fonts: Fonts): void =>
  withSkia((hold) => {
    const { box, mostLines = 1 } = lettering
    const text = lettering.text.replace(/\s+/g, " ")
    const fits = ({ height, lineCount, longestWord }: TextBlock): boolean =>
      height <= box.height && lineCount <= mostLines && longestWord <= box.width

    let { size } = lettering
    let block = layOutText({ ...lettering, text }, fonts, hold)
    while (size > SMALLEST_SIZE && !fits(block)) {
      size *= SHRINK_STEP
      block = layOutText({ ...lettering, text, size }, fonts, hold)
    }
    block.draw(canvas, box.y + (box.height - block.height) / 2)
  })
