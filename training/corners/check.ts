// Usage: node scripts/run.mjs training/corners/check.ts [SCENES_OF_EACH_KIND] [PHOTO_FOLDER]
// Scores the corner detector on rendered scenes that it wasn't trained on.
import { findCorners } from "@/imaging/detect/findCorners"
import { meanOf } from "@/utils/shape/geometry"
import { isFound, tally } from "@testing/overlap"
import { runAtOnce } from "@testing/runAtOnce"
import { KIND_NAMES } from "@training/scenes/kinds"
import { readPhotos } from "@training/scenes/photos"
import { UNSEEN_SEED } from "@training/scenes/renderScene"
import { drawnScene } from "./scenes"

const count = Number(process.argv[2] ?? 50)
const photos = process.argv[3] ? readPhotos(process.argv[3]) : []

const rows = KIND_NAMES.map((kind, index) => {
  const results = Array.from({ length: count }, (_, scene) => {
    const { pixels, corners } = drawnScene(UNSEEN_SEED + scene * KIND_NAMES.length + index, kind, photos)
    return { pixels, truth: corners, answer: runAtOnce(findCorners(pixels)) }
  })
  if (kind === "nothing") return [kind, { "declined %": (100 * results.filter(({ answer }) => !answer).length) / count }]
  const attempts = results.flatMap(({ truth, ...rest }) => (truth ? [{ truth, ...rest }] : []))
  const afterTaps = attempts.map(({ pixels, truth, answer }) => ({
    truth,
    answer: isFound({ truth, answer }) ? answer : runAtOnce(findCorners(pixels, meanOf(truth))),
  }))
  return [kind, { ...tally(attempts), "found after a tap %": tally(afterTaps)["found %"] }]
})
console.table(Object.fromEntries(rows))
