import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs"
import { deserialize, serialize } from "node:v8"
import type { SkImage } from "@shopify/react-native-skia"
import type { Pyramid } from "@/imaging/outline/pyramid"
import { renderShapedScene, type ShapedScene } from "@training/outlines/shapedScene"
import type { Random } from "@training/scenes/random"

const FOLDER = ".cache/shaped-scenes"

/** Rendering is the slow part of fitting. Delete the folder after changing the renderer or the photos. */
export const cachedScene = (seed: number, photos: SkImage[]): ShapedScene => {
  const path = `${FOLDER}/${seed}`
  if (!existsSync(path)) {
    mkdirSync(FOLDER, { recursive: true })
    // Photos replace most backdrops, and plain surfaces have to stay common.
    writeFileSync(path, serialize(renderShapedScene(seed, { photos: seed % 3 === 0 ? [] : photos })))
  }
  return deserialize(readFileSync(path))
}

/** The scene as another camera might give it: brighter or darker, with more or less contrast, and in other colours. */
export const retouched = (pyramid: Pyramid, random: Random): Pyramid => {
  const [gain, gamma, haze] = [random.between(0.95, 1.4), random.between(0.75, 1.35), random.pick([0, 0, 25])]
  const tones = Uint8ClampedArray.from({ length: 256 }, (_, level) => haze + (255 - haze) * ((gain * level) / 255) ** gamma)
  const [red, blue] = random.chance(0.3) ? [2, 0] : [0, 2]
  return pyramid.map((level) => {
    const rgba = level.rgba.slice()
    for (let byte = 0; byte < rgba.length; byte += 4) {
      rgba[byte] = tones[level.rgba[byte + red]]
      rgba[byte + 1] = tones[level.rgba[byte + 1]]
      rgba[byte + 2] = tones[level.rgba[byte + blue]]
    }
    return { ...level, rgba }
  })
}
