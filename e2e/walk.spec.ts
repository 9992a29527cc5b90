// A seeded random walk through the real screens. After every step the wall, Bests and Stats must match a plain model.
// WALK_SEED takes another path, and WALK_ROUNDS a longer one. WALK_SIZES names the walls to start from.
import * as fc from "fast-check"
import { test } from "./support/app"
import { checkScreens } from "./walk/checks"
import { CORE_COMMANDS } from "./walk/coreCommands"
import { LATER_COMMANDS } from "./walk/laterCommands"
import { Model, raceIdeas, recordOf } from "./walk/model"
import { QUESTION_COMMANDS } from "./walk/questionCommands"

const SEED = Number(process.env.WALK_SEED ?? 1)
const ROUNDS = Number(process.env.WALK_ROUNDS ?? 1)
// A wall of 2 can be emptied, and 7, 25 and 61 are one bib more than fits two, three and four to a row.
const START_SIZES = (process.env.WALK_SIZES ?? "7").split(",").map(Number)

// A round is every command in a random order, so that even a short walk leaves none out.
const round = fc
  .tuple(...CORE_COMMANDS, ...LATER_COMMANDS, ...QUESTION_COMMANDS)
  .chain((commands) => fc.shuffledSubarray(commands, { minLength: commands.length }))

for (const size of START_SIZES) {
  test(`a random walk from ${size} bibs, seed ${SEED}`, async ({ app, page }) => {
    test.setTimeout(ROUNDS * 600_000)
    const sample = (arbitrary, numRuns) => fc.sample(fc.noBias(arbitrary), { seed: SEED * 100 + size, numRuns })
    const model = new Model(size)
    sample(raceIdeas, size).forEach((idea, index) => model.add(idea, index < 2 ? { runner: model.runners[index] } : {}))

    const real = { app, page }
    await app.startWith({ races: model.races.map((race) => ({ ...recordOf(race), runner: race.runner })) })
    await checkScreens(model, real)
    await fc.asyncModelRun(() => ({ model, real }), sample(round, ROUNDS).flat(2))
  })
}
