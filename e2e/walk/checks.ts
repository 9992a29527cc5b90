import { expect } from "@playwright/test"
import { isWallDrawn } from "@testing/wallProbes"
import { clockText, dateText, distanceName, DISTANCES, metersOf, yearOf } from "./model"

/** The labels of the tiles that are in view, row by row. */
export const rowsInView = (page) =>
  page.evaluate(() => {
    const frame = document.querySelector("[data-testid=wall]")?.getBoundingClientRect()
    const tiles = [...document.querySelectorAll("[data-testid=wall] [data-testid=bib-tile]")]
      .map((tile) => ({ label: tile.ariaLabel, box: tile.getBoundingClientRect() }))
      .filter(({ box }) => box.bottom > frame.top && box.top < frame.bottom)
      .sort((one, other) => one.box.top - other.box.top || one.box.left - other.box.left)
    return [...Map.groupBy(tiles, ({ box }) => box.top).values()].map((row) => row.map(({ label }) => label))
  })

const eventually = (check) => expect(check).toPass({ timeout: 20_000, intervals: [50, 100, 250] })

/** A long list mounts only its first rows. */
const expectStartOf = (expected, seen) => expect(seen).toEqual(expected.slice(0, Math.max(seen.length, 3)))

const kmText = (races) =>
  `${(races.reduce((sum, race) => sum + metersOf(race), 0) / 1000).toLocaleString("en-US", { minimumFractionDigits: 1, maximumFractionDigits: 1 })} km`

export const checkWall = async (model, { app, page }) => {
  await app
    .text(/^Bib Wall$|ran into a problem/)
    .or(app.field("Search bibs"))
    .first()
    .waitFor()
  const { rows, races, waiting } = model
  await eventually(async () => {
    expect(await app.text("ran into a problem", false).allTextContents(), "the crash screen").toEqual([])
    const waitingText = waiting.length ? [`${waiting.length} ${waiting.length === 1 ? "bib" : "bibs"} waiting`] : []
    expect(await app.text(/ waiting$|^Preparing/).allTextContents()).toEqual(waitingText)
    const emptyText = races.length === 0 ? ["No bibs yet"] : rows.length === 0 ? ["No bibs match"] : []
    expect(await app.text(/^No bibs (yet|match)$/).allTextContents()).toEqual(emptyText)

    const seen = await rowsInView(page)
    const first = Math.max(
      0,
      rows.findIndex((row) => row.includes(seen[0]?.[0])),
    )
    expect(seen).toEqual(rows.slice(first, first + Math.max(seen.length, 1)))
    const captions = await app.tiles.evaluateAll((tiles) =>
      tiles.map((tile) => [tile.ariaLabel, tile.querySelector("[data-testid=bib-caption]")?.textContent ?? null]),
    )
    expect(captions).toEqual(captions.map(([label]) => [label, model.captionOf(label)]))
    if (rows.length) expect(await page.evaluate(isWallDrawn), "the wall is drawn without gaps").toBe(true)
  })
}

export const bestRows = (page) => page.getByTestId("bests").getByRole("button", { name: /·/ })

const checkBests = async (model, { app, page }) => {
  await app.tab("Bests")
  const expected = model.bests.map((race) =>
    [`${distanceName(race)} · ${race.course}`, race.name, dateText(race, "short"), clockText(race.seconds)].join(", "),
  )
  if (expected.length === 0) await expect(app.text("No bests yet")).toBeVisible()
  await eventually(async () => {
    const labels = await bestRows(page).evaluateAll((rows) => rows.map(({ ariaLabel }) => ariaLabel))
    expectStartOf(
      expected,
      labels.map((label) => label.replace(/\p{Cf}|, [^,]+\/km$/gu, "")),
    )
  })
}

const finishTimesOf = (races) =>
  Object.keys(DISTANCES).flatMap((distance) => {
    const times = races.filter((race) => race.distance === distance && race.seconds).map(({ seconds }) => seconds)
    if (times.length === 0) return []
    times.sort((one, other) => one - other)
    const average = times.reduce((sum, time) => sum + time) / times.length
    const median = (times[(times.length - 1) >> 1] + times[times.length >> 1]) / 2
    return [[distanceName({ distance }), ...[times[0], average, median].map(clockText)]]
  })

const checkStats = async (model, { app, page }) => {
  await app.tab("Stats")
  const races = model.races.filter(({ runner }) => model.scope.includes(runner))
  if (races.length === 0) return expect(app.text("Add a race to see stats")).toBeVisible()

  await expect(page.getByTestId("totals")).toContainText(`Races${races.length}Total distance${kmText(races)}`)
  const [firstYear, lastYear] = [Math.min(...races.map(yearOf)), Math.max(...races.map(yearOf))]
  const years = Array.from({ length: lastYear - firstYear + 1 }, (_, index) => firstYear + index)
  const bars = years.map((year) => `${year}: ${kmText(races.filter((race) => yearOf(race) === year))}`)
  await expect(page.getByTestId("distance-chart")).toHaveAccessibleName(bars.join("; "))
  await eventually(async () => {
    const panels = await page.getByTestId("finish-times").allInnerTexts()
    expectStartOf(
      finishTimesOf(races),
      panels.map((text) => [text.split("\n")[0], ...text.match(/\d:\d\d:\d\d/g)]),
    )
  })
}

/** Starts and ends on the wall. */
export const checkScreens = async (model, real) => {
  await checkWall(model, real)
  await checkBests(model, real)
  await checkStats(model, real)
  await real.app.tab("Wall")
  await checkWall(model, real)
}
