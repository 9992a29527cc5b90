import type { Box } from "@/types"
import { WHOLE_FRAME } from "@/utils/shape/geometry"
import type { Pixels } from "@/imaging/pixels"

const SAMPLES_PER_LINE = 16
/** In grey levels, over the three channels together. A photographed surface is never this even. */
const CANVAS_TOLERANCE = 9
const LEAST_PICTURE = 0.2
const LEAST_BARS = 0.15
/** No camera's frame is this long, so the image is a screenshot, whose bars may hold buttons and a caption. */
const SCREEN_ELONGATION = 1.9
const BLANK_ON_SCREEN = 0.75
const BLANK_ELSEWHERE = 0.98

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0)

/** For each row or column, the fraction of it that has the colour of the pixel at `canvas`. */
const blankFractions = ({ width, height, rgba }: Pixels, isByRow: boolean, canvas: number): number[] => {
  const [red, green, blue] = rgba.subarray(4 * canvas)
  const [lines, length, lineStep, pixelStep] = isByRow ? [height, width, width, 1] : [width, height, 1, width]
  const offsets = Array.from({ length: SAMPLES_PER_LINE }, (_, at) => Math.floor(((at + 0.5) * length) / SAMPLES_PER_LINE))
  return Array.from({ length: lines }, (_, line) => {
    let blank = 0
    for (let at = 0; at < SAMPLES_PER_LINE; at++) {
      const byte = 4 * (line * lineStep + offsets[at] * pixelStep)
      const difference = Math.abs(rgba[byte] - red) + Math.abs(rgba[byte + 1] - green) + Math.abs(rgba[byte + 2] - blue)
      if (difference <= CANVAS_TOLERANCE) blank++
    }
    return blank / SAMPLES_PER_LINE
  })
}

/** The longest run of lines that aren't mostly blank, if a bar ends sharply at each of its ends and the rest is blank enough. */
const runBetweenBars = (blanks: number[], leastBlank: number): [start: number, end: number] | null => {
  let [start, end, runStart] = [0, 0, 0]
  blanks.forEach((blank, line) => {
    if (blank > 0.8) runStart = line + 1
    else if (line + 1 - runStart > end - start) [start, end] = [runStart, line + 1]
  })
  const bars = [...blanks.slice(0, start), ...blanks.slice(end)]
  const isLetterbox =
    end - start >= LEAST_PICTURE * blanks.length &&
    bars.length >= LEAST_BARS * blanks.length &&
    sum(bars) >= leastBlank * bars.length &&
    blanks[start + 1] + blanks[end - 2] < 0.5
  // The line next to a bar is partly bar.
  return isLetterbox ? [start > 0 ? start + 1 : 0, end < blanks.length ? end - 1 : end] : null
}

/** A picture between bars reaches both edges of the image. A bib on a scanner's blank lid doesn't. */
const reachesBothEdges = (blanksAcross: number[], length: number): boolean =>
  [blanksAcross[1], blanksAcross[blanksAcross.length - 2]].every((blank) => 1 - blank > length / 4)

/** The part of an image, from 0 to 1, that a camera took: all of it, unless it is a screenshot or has bars added. */
export const findPictureArea = (pixels: Pixels): Box => {
  const { width, height } = pixels
  const isScreen = Math.max(width / height, height / width) > SCREEN_ELONGATION
  // The picture may touch one end of the canvas, so the canvas's colour is looked for at both.
  for (const canvas of [width * height - 1, 0]) {
    for (const isByRow of isScreen ? [height > width] : [true, false]) {
      const blanks = blankFractions(pixels, isByRow, canvas)
      const run = runBetweenBars(blanks, isScreen ? BLANK_ON_SCREEN : BLANK_ELSEWHERE)
      if (!run) continue
      const [start, length] = [run[0] / blanks.length, (run[1] - run[0]) / blanks.length]
      if (!isScreen && !reachesBothEdges(blankFractions(pixels, !isByRow, canvas), length)) continue
      return isByRow ? { ...WHOLE_FRAME, top: start, height: length } : { ...WHOLE_FRAME, left: start, width: length }
    }
  }
  return WHOLE_FRAME
}
