import { createHash } from "node:crypto"
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { deserialize, serialize } from "node:v8"
import type { Pixels } from "@/imaging/detect/planes"
import { workingPixels } from "@/imaging/detectCorners"
import { renderScene, type Scene } from "@testing/scenes/renderScene"

const RENDERER = "testing/scenes"
/** Twice what the detector sees, and much quicker to render than a full photo. */
const LONG_SIDE = 512

const rendererHash = readdirSync(RENDERER).reduce((hash, file) => hash.update(readFileSync(join(RENDERER, file))), createHash("sha1"))
const CACHE = join(".cache/scenes", rendererHash.digest("hex").slice(0, 12))

/** One in four shows a page, and one in twenty nothing. Scenes are kept on disk until the renderer changes. */
export const sceneOf = (seed: number): Scene & { pixels: Pixels } => {
  const path = join(CACHE, String(seed))
  if (!existsSync(path)) {
    const subject = seed % 20 === 19 ? "nothing" : seed % 4 === 0 ? "page" : "bib"
    mkdirSync(CACHE, { recursive: true })
    writeFileSync(path, serialize(renderScene(seed, { subject, longSide: LONG_SIDE })))
  }
  const scene: Scene = deserialize(readFileSync(path))
  const pixels = workingPixels(scene.photo.bytes)
  if (!pixels) throw new Error(`Scene ${seed} gave no pixels.`)
  return { ...scene, pixels }
}
