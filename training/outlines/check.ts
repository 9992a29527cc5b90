// Usage: node scripts/run.mjs training/outlines/check.ts [SCENES_OF_EACH_KIND] [PHOTO_FOLDER]
// Scores the outline that Trace offers on rendered carpets that it wasn't fitted to.
import { analysePhoto } from "@/imaging/photoAnalysis"
import { readPhotos } from "@training/scenes/photos"
import { renderShapedScene, UNSEEN_SEED } from "./shapedScene"
import { tallyOutlines } from "./stray"

const FIRST_SEED = UNSEEN_SEED + 5000
const KINDS = {
  "a rectangle on a carpet": { setting: "carpet", isClear: true, dieCut: "square" },
  "any cut on a carpet": { setting: "carpet", isClear: true },
} as const

const main = async (count: number, folder?: string): Promise<void> => {
  const photos = folder ? readPhotos(folder) : []
  for (const [kind, options] of Object.entries(KINDS)) {
    const attempts = []
    for (let scene = 0; scene < count; scene++) {
      const { photo, outline } = renderShapedScene(FIRST_SEED + scene, { ...options, photos })
      const analysing = new AbortController()
      attempts.push({ found: await analysePhoto(photo, analysing.signal).outline(), truth: outline })
      analysing.abort()
    }
    console.log(kind, tallyOutlines(attempts))
  }
}

main(Number(process.argv[2] ?? 100), process.argv[3])
