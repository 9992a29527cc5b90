// Usage, from the project's root: node scripts/run.mjs scripts/detector/fit.ts [--check]
// Fits the corner detector's rules to rendered scenes, then scores it on other scenes. With --check it only scores.
import { writeFileSync } from "node:fs"
import { gatherClues } from "@/imaging/detect/clues"
import { gatherEvidence } from "@/imaging/detect/evidence"
import { findCorners } from "@/imaging/detect/findCorners"
import { grow } from "@/imaging/detect/grow"
import { judge, type Rule } from "@/imaging/detect/judge"
import savedRules from "@/imaging/detect/rules.json"
import { findSeeds } from "@/imaging/detect/seeds"
import { runAtOnce } from "@/imaging/detect/stages"
import type { Corners } from "@/types"
import { overlap, tally } from "@testing/overlap"
import { SURFACE_NAMES, UNSEEN_SEED } from "@testing/scenes/renderScene"
import { fitRules, type Lesson } from "./descent"
import { sceneOf } from "./scenes"

const RULES_FILE = "src/imaging/detect/rules.json"
/** Each pass learns from the shapes that the rules of the pass before lead the search to. */
const SCENES_BY_PASS = [600, 2600]
const CHECKED_SCENES = 520

const seedsFrom = (first: number, count: number): number[] => Array.from({ length: count }, (_, index) => first + index)

/** With no rules yet, the true outline leads the search. */
const lessonFrom = (seed: number, rules: Rule[] | null): Lesson => {
  const { pixels, corners } = sceneOf(seed)
  const truth = corners && (corners.map(([x, y]) => [x * pixels.width - 0.5, y * pixels.height - 0.5]) as Corners)
  const evidence = runAtOnce(gatherEvidence(pixels))
  const lesson: Lesson = []
  runAtOnce(
    grow(evidence.edges, runAtOnce(findSeeds(evidence.patchwork, evidence.surface)), (quad) => {
      const shape = { clues: gatherClues(evidence, quad), overlap: truth ? overlap(quad, truth) : 0 }
      lesson.push(shape)
      return rules ? judge(rules, shape.clues) : shape.overlap
    }),
  )
  return lesson
}

const fit = (): Rule[] => {
  let rules: Rule[] = []
  for (const [pass, count] of SCENES_BY_PASS.entries()) {
    console.log(`Fitting to ${count} scenes`)
    const guide = pass === 0 ? null : rules
    rules = fitRules(
      seedsFrom(0, count)
        .map((seed) => lessonFrom(seed, guide))
        .filter((lesson) => lesson.length > 0),
    )
  }
  writeFileSync(RULES_FILE, `[\n${rules.map((rule) => `  ${JSON.stringify(rule)}`).join(",\n")}\n]\n`)
  return rules
}

const check = (rules: Rule[]): void => {
  const results = seedsFrom(UNSEEN_SEED, CHECKED_SCENES).map((seed) => {
    const { pixels, corners, surface } = sceneOf(seed)
    return { surface, truth: corners, answer: runAtOnce(findCorners(pixels, undefined, rules)) }
  })
  const rowOf = (surfaces: string[]) => {
    const attempts = results.flatMap(({ surface, truth, answer }) =>
      truth && surfaces.includes(surface) ? [{ truth, answer }] : [],
    )
    return { scenes: attempts.length, ...tally(attempts) }
  }
  console.table({ ...Object.fromEntries(SURFACE_NAMES.map((surface) => [surface, rowOf([surface])])), all: rowOf(SURFACE_NAMES) })
  const empty = results.filter(({ truth }) => !truth)
  console.log(`Declined ${empty.filter(({ answer }) => !answer).length} of ${empty.length} scenes with no outline to find`)
}

check(process.argv.includes("--check") ? savedRules : fit())
