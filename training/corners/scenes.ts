import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { deserialize, serialize } from "node:v8"
import type { SkImage } from "@shopify/react-native-skia"
import { readRgba, sizeOf, withSkia } from "@/imaging/canvas"
import { workingSize } from "@/imaging/detect/findCorners"
import type { Pixels } from "@/imaging/pixels"
import type { Corners } from "@/types"
import { KIND_NAMES, type KindName } from "@training/scenes/kinds"
import { drawScene } from "@training/scenes/renderScene"

const CACHE = ".cache/scenes"
/** The kinds that runners take the most, or that vary the most, come up more often. */
const ROTA: KindName[] = [
  ...KIND_NAMES,
  "table",
  "table",
  "shirt",
  "shirt",
  "sameColorBand",
  "medal",
  "medal",
  "cutOff",
  "cutOff",
  "crop",
  "draped",
  "draped",
  "held",
  "close",
  "joints",
  "page",
]

export interface TrainingScene {
  kind: KindName
  pixels: Pixels
  corners: Corners | null
}

export const drawnScene = (seed: number, kind: KindName, photos: SkImage[]): TrainingScene =>
  withSkia((hold) => {
    const { image, corners } = drawScene(seed, kind, (frame) => workingSize(frame) ?? frame, hold, photos)
    return { kind, pixels: { ...sizeOf(image), rgba: readRgba(image) }, corners }
  })

/** A scene at the size that the detector sees. It is drawn once and then kept on disk, by its seed. */
export const trainingScene = (seed: number, photos: SkImage[]): TrainingScene => {
  const path = join(CACHE, String(seed))
  if (!existsSync(path)) {
    mkdirSync(CACHE, { recursive: true })
    writeFileSync(path, serialize(drawnScene(seed, ROTA[seed % ROTA.length], photos)))
  }
  return deserialize(readFileSync(path))
}
