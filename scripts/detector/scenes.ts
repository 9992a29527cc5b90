import { createHash } from "node:crypto"
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { deserialize, serialize } from "node:v8"
import type { Pixels } from "@/imaging/detect/planes"
import { workingPixels } from "@/imaging/detectCorners"
import { randomFrom, type Random } from "@testing/scenes/random"
import { renderScene, type Scene } from "@testing/scenes/renderScene"

const RENDERER = "testing/scenes"
/** Twice what the detector sees, and much quicker to render than a full photo. */
const LONG_SIDE = 512

const rendererHash = readdirSync(RENDERER).reduce(
  (hash, file) => hash.update(readFileSync(join(RENDERER, file))),
  createHash("sha1"),
)
const CACHE = join(".cache/scenes", rendererHash.digest("hex").slice(0, 12))

/** A lamp, a flash or the lens makes the middle brighter and of another tint than the border, on the very same surface. */
const underLamp = ({ width, height, rgba }: Pixels, random: Random): Pixels => {
  const [lampX, lampY] = [(0.5 + random.around(0.3)) * width, (0.5 + random.around(0.3)) * height]
  const [spread, depth] = [random.between(0.2, 0.6) * Math.max(width, height), random.between(0.1, 0.5)]
  const depths = [depth + random.around(0.08), depth + random.around(0.08), depth + random.around(0.08), 0]
  const lit = new Uint8ClampedArray(rgba)
  for (let pixel = 0; pixel < width * height; pixel++) {
    const gloom = 1 - Math.exp(-(((pixel % width) - lampX) ** 2 + (pixel / width - lampY) ** 2) / spread ** 2)
    for (let channel = 0; channel < 4; channel++) lit[4 * pixel + channel] *= 1 - gloom * depths[channel]
  }
  return { width, height, rgba: new Uint8Array(lit) }
}

/** Of twenty scenes, five show a page, one a close-up and one nothing. They are kept on disk until the renderer changes. */
export const sceneOf = (seed: number): Scene & { pixels: Pixels } => {
  const path = join(CACHE, String(seed))
  if (!existsSync(path)) {
    const subject = seed % 20 === 19 ? "nothing" : seed % 20 === 9 ? "closeUp" : seed % 4 === 0 ? "page" : "bib"
    mkdirSync(CACHE, { recursive: true })
    writeFileSync(path, serialize(renderScene(seed, { subject, longSide: LONG_SIDE })))
  }
  const scene: Scene = deserialize(readFileSync(path))
  const pixels = workingPixels(scene.photo.bytes)
  if (!pixels) throw new Error(`Scene ${seed} gave no pixels.`)
  const random = randomFrom(-1 - seed)
  return { ...scene, pixels: random.chance(0.4) ? underLamp(pixels, random) : pixels }
}
