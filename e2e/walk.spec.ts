// A seeded random walk through the real screens. After every step the wall, Bests and Stats must match a plain model.
// WALK_SEED takes another path, and WALK_ROUNDS a longer one. WALK_FIRST_RELEASE=1 walks release 1.0.0, which fails.
import * as fc from "fast-check"
import { firstRelease } from "../bench/support/firstRelease"
import { test } from "./support/app"
import { checkScreens } from "./walk/checks"
import { CORE_COMMANDS } from "./walk/coreCommands"
import { LATER_COMMANDS } from "./walk/laterCommands"
import { Model, raceIdeas, recordOf } from "./walk/model"

const SEED = Number(process.env.WALK_SEED ?? 1)
const ROUNDS = Number(process.env.WALK_ROUNDS ?? 1)
const OLD_PROJECT = process.env.WALK_FIRST_RELEASE ? firstRelease() : undefined

test.use({ build: OLD_PROJECT && `${OLD_PROJECT}/dist` })

// One bib more than fits two, three and four to a row, and a wall that can be emptied.
const START_SIZES = [2, 7, 25, 61]

// A round is every command in a random order, so that even a short walk leaves none out.
const round = fc
  .tuple(...CORE_COMMANDS, ...(OLD_PROJECT ? [] : LATER_COMMANDS))
  .chain((commands) => fc.shuffledSubarray(commands, { minLength: commands.length }))

for (const size of START_SIZES) {
  test(`a random walk from ${size} bibs, seed ${SEED}`, async ({ app, page }) => {
    test.setTimeout(ROUNDS * 600_000)
    const sample = (arbitrary, numRuns) => fc.sample(fc.noBias(arbitrary), { seed: SEED * 100 + size, numRuns })
    const model = new Model(size)
    sample(raceIdeas, size).forEach((idea, index) => model.add(idea, index < 2 ? { runner: model.runners[index] } : {}))

    const real = { app, page }
    await app.startWith({ races: model.races.map((race) => ({ ...recordOf(race), runner: race.runner })) }, OLD_PROJECT)
    await checkScreens(model, real)
    await fc.asyncModelRun(() => ({ model, real }), sample(round, ROUNDS).flat(2))
  })
}
