// Usage: node scripts/run.mjs training/corners/examples.ts SCENES PHOTO_FOLDER
// Writes training examples to standard output without end, for train.py: a view, then the bib's corners in it.
import { writeSync } from "node:fs"
import { intoView, sampleView, standardise, VIEW_SIDE, windowAround, windowOn, type ViewFrame } from "@/imaging/detect/view"
import type { Corners, Size } from "@/types"
import { WHOLE_PHOTO } from "@/utils/shape/corners"
import { cornersOf, mapCorners, meanOf, scalePoint } from "@/utils/shape/geometry"
import { transformPoint } from "@/utils/shape/homography"
import { runAtOnce } from "@testing/runAtOnce"
import { KINDS } from "@training/scenes/kinds"
import { readPhotos } from "@training/scenes/photos"
import { randomFrom } from "@training/scenes/random"
import { trainingScene, type TrainingScene } from "./scenes"

const sceneCount = Number(process.argv[2])
const photos = readPhotos(process.argv[3])
/** More scenes are drawn as it goes, so that the network can't learn them by heart. */
const EXAMPLES_PER_NEW_SCENE = 200
const random = randomFrom(Date.now() | 0)
const LEVELS = Float32Array.from({ length: 256 }, (_, level) => level / 255)
const grain = Float32Array.from({ length: 2 * 4 * VIEW_SIDE ** 2 }, () => random.around(1))

const between = (left: number, top: number, right: number, bottom: number): Corners =>
  cornersOf({ left, top, width: right - left, height: bottom - top })

const inPixels = (corners: Corners, size: Size): Corners => mapCorners(corners, (corner) => scalePoint(corner, size))

/** The same window mirrored, or now and then turned by quarters. */
const reoriented = (quad: Corners): Corners => {
  const start = random.chance(0.12) ? random.pick([1, 2, 3, 1, 3]) : 0
  const [a, b, c, d] = [0, 1, 2, 3].map((corner) => quad[(start + corner) % 4])
  return random.chance(0.4) ? [b, a, d, c] : [a, b, c, d]
}

/** The whole photo, or a part that still holds nearly all of the bib, now and then askew. */
const locatingWindow = ({ kind, pixels, corners }: TrainingScene): ViewFrame => {
  const limits = [0, 1].map((axis) => (corners ?? [[0.5, 0.5]]).map((corner) => corner[axis]))
  const slack = random.pick([0, 0, 0.02])
  const trim = (room: number): number => random.between(0, 1) ** 2 * Math.min(0.3, Math.max(0, room + slack))
  const [left, top] = limits.map((values) => trim(Math.min(...values)))
  const [right, bottom] = limits.map((values) => 1 - trim(1 - Math.max(...values)))
  const box = inPixels(between(left, top, right, bottom), pixels)
  const [middleX, middleY] = meanOf(box)
  const angle = !KINDS[kind].backdrops?.includes("blank") && random.chance(0.2) ? random.around(0.9) : 0
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)]
  const turned = box.map(([x, y]) => [
    middleX + (x - middleX) * cos - (y - middleY) * sin,
    middleY + (x - middleX) * sin + (y - middleY) * cos,
  ])
  return windowOn(reoriented(turned as Corners))
}

/** A window around a guess that is wrong as first guesses are: a little everywhere, and often by a band on some sides. */
const fittingWindow = ({ pixels, corners }: TrainingScene): ViewFrame => {
  const onBib = windowOn(inPixels(corners ?? between(0.25, 0.3, 0.75, 0.7), pixels))
  const error = random.pick([0.04, 0.08, 0.14])
  const [left, top, right, bottom] = [0, 1, 0, 1].map(
    (isBand) => random.around(error) + (random.chance(isBand ? 0.22 : 0.12) ? random.between(-0.25, 0.26) : 0),
  )
  const twist = random.around(error * random.pick([1, 2.8]))
  const guess = between(left, top, 1 - right, 1 - bottom).map(([x, y]) =>
    transformPoint(onBib, [x + twist * (y - 0.5) + random.around(error), y - twist * (x - 0.5) + random.around(error)]),
  )
  return windowAround(reoriented(guess as Corners))
}

/** Other dyes, lamps, filters and lenses. */
const rephotographed = (view: Uint8Array): Uint8Array => {
  const [first, second, third] = random.chance(0.5)
    ? [0, 1, 2]
    : random.pick([
        [0, 2, 1],
        [1, 0, 2],
        [1, 2, 0],
        [2, 0, 1],
        [2, 1, 0],
      ])
  const [gamma, gain, punch] = [Math.exp(random.around(0.6)), Math.exp(random.around(0.35)), random.pick([0, 0, 0.4, 0.8])]
  const tones = LEVELS.map((level) => level ** gamma).map((value) => value + punch * (value * value * (3 - 2 * value) - value))
  const [red, green, blue] = [0, 1, 2].map(() => {
    const [cast, fog] = [gain * (1 + random.around(0.14)), Math.max(0, random.around(0.12))]
    return tones.map((tone) => 255 * (fog + cast * tone))
  })
  const [saturation, noise, blur] = [Math.exp(random.around(0.7)), random.pick([1, 3, 8]), random.pick([0, 0.08, 0.2])]
  const [lampX, lampY] = [random.between(0, VIEW_SIDE), random.between(0, VIEW_SIDE)]
  const falloff = (random.pick([0, 0.4, 1.2]) * random.between(0, 1)) / VIEW_SIDE ** 2
  const offset = Math.floor(random.between(0, view.length))
  const result = new Uint8ClampedArray(view)
  const side = VIEW_SIDE
  for (let row = 0, byte = 0; row < side; row++) {
    for (let column = 0; column < side; column++, byte += 4) {
      const next = row < side - 1 && column < side - 1 && view[byte + 4 * side + 7] > 0 ? byte + 4 * side + 4 : byte
      const r = red[(view[byte + first] * (1 - blur) + view[next + first] * blur) | 0]
      const g = green[(view[byte + second] * (1 - blur) + view[next + second] * blur) | 0]
      const b = blue[(view[byte + third] * (1 - blur) + view[next + third] * blur) | 0]
      const light = 1 / (1 + falloff * ((column - lampX) * (column - lampX) + (row - lampY) * (row - lampY)))
      const base = ((r + g + b) / 3) * (1 - saturation) * light + noise * grain[offset + byte]
      result[byte] = base + r * saturation * light
      result[byte + 1] = base + g * saturation * light
      result[byte + 2] = base + b * saturation * light
    }
  }
  return new Uint8Array(result.buffer)
}

/** Clockwise from the top left as the view shows them, whichever way it was mirrored or turned. */
const asSeen = (quad: Corners): Corners => {
  const [x, y] = meanOf(quad)
  return quad.sort((a, b) => Math.atan2(a[1] - y, a[0] - x) - Math.atan2(b[1] - y, b[0] - x))
}

const scenes = Array.from({ length: sceneCount }, (_, seed) => trainingScene(seed, photos))
for (let count = 1; ; count++) {
  if (count % EXAMPLES_PER_NEW_SCENE === 0) scenes.push(trainingScene(scenes.length, photos))
  const scene = random.pick(scenes)
  const isFitting = random.chance(0.55)
  const window = isFitting ? fittingWindow(scene) : locatingWindow(scene)
  const input = standardise(rephotographed(runAtOnce(sampleView(scene.pixels, window))))
  const corners = scene.corners && asSeen(intoView(window, inPixels(scene.corners, scene.pixels)))
  const labels = Float32Array.of(Number(corners !== null), Number(isFitting), ...(corners ?? WHOLE_PHOTO).flat())
  writeSync(1, Buffer.concat([new Uint8Array(input.buffer), new Uint8Array(labels.buffer)]))
}
