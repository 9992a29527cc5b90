import { centreOf } from "@testing/touch"
import { expect, test } from "./support/app"

const FIVE_K = { distanceCategory: "5K" }
const COUPLE = {
  races: [
    { ...FIVE_K, name: "My Park Run", date: "2021-03-06", finishSeconds: 1500 },
    { ...FIVE_K, name: "Her Slow Run", date: "2023-01-07", finishSeconds: 1441, runner: "Zoë" },
    { ...FIVE_K, name: "Her Fast Run", date: "2023-06-03", finishSeconds: 1320, runner: "Zoë" },
    { ...FIVE_K, name: "Her Fun Run", date: "2023-06-10", runner: "Zoë" },
  ],
}

const bestRows = (page) => page.getByTestId("bests").getByRole("button", { name: /·/ })

test("6. Unit switch", async ({ app, page }) => {
  await app.startWith({ races: [{ name: "City Marathon", distanceCategory: "MARATHON", finishSeconds: 12600 }] })
  await app.tab("Stats")
  await expect(page.getByTestId("totals")).toContainText("42.2 km")
  await app.tab("Wall")
  await app.tap("Settings")
  await expect(app.text("There is no cloud sync", false)).toBeVisible()
  await app.text("mi").tap()
  await app.tap("Back")
  await app.tab("Stats")
  await expect(page.getByTestId("totals")).toContainText("26.2 mi")
  await expect(page.getByTestId("finish-times")).toContainText("Fastest3:30:008:01 /mi")

  await app.start("/bests")
  await expect(bestRows(page)).toHaveAccessibleName("Marathon · Road, City Marathon, Apr 2, 2023, 3:30:00, 8:01 /mi")
})

test("7. Runner separation", async ({ app, page }) => {
  await app.startWith(COUPLE)
  await app.tab("Bests")
  await expect(bestRows(page)).toHaveText([/My Park Run.*0:25:00/s, /Her Fast Run.*0:22:00/s])

  await app.tab("Wall")
  for (const name of ["Filters", "Zoë", "Apply"]) await app.tap(name)
  await expect(app.tiles).toHaveCount(3)
  await expect(page.getByRole("button", { name: /^Her .*Zoë/ })).toHaveCount(3)
  await app.tab("Bests")
  await expect(bestRows(page)).toHaveText([/Her Fast Run/])
  await app.tab("Stats")
  await expect(page.getByTestId("totals")).toContainText("Races3")
})

test("Bests has its own picker, and a row opens its bib", async ({ app, page }) => {
  await app.startWith(COUPLE)
  await app.tab("Bests")
  await app.tap("Runner: All runners")
  await app.tap("Me")
  await bestRows(page).tap()
  await expect(await app.flip()).toContainText("0:25:00")
  await app.tap("Back")
  await expect(bestRows(page)).toHaveText([/My Park Run/])
  await app.tab("Wall")
  await expect(app.tiles).toHaveCount(4)
})

test("Stats covers all years or the months of one, with the empty periods", async ({ app, page }) => {
  await app.startWith(COUPLE)
  await app.tab("Stats")
  const chart = page.getByTestId("distance-chart")
  await expect(page.getByTestId("totals")).toHaveText("Races4Total distance20.0 km3 timed races · 15.0 km")
  await expect(chart).toHaveAccessibleName("2021: 5.0 km; 2022: 0.0 km; 2023: 15.0 km")
  await expect(page.getByTestId("finish-times")).toContainText(
    "Fastest0:22:004:24 /kmAverage0:23:404:44 /kmMedian0:24:014:48 /km",
  )

  await app.tap("Year: All years")
  await app.tap("2023")
  await expect(chart).toHaveAccessibleName(/^Jan: 5.0 km; Feb: 0.0 km; .* Jun: 10.0 km; .* Dec: 0.0 km$/)
  await expect(page.getByTestId("finish-times")).toContainText("Median0:23:01")

  await chart.getByText("Jan").tap()
  await expect(app.text("Jan: 5.0 km")).toBeVisible()
  const [[january], [july]] = await Promise.all(["Jan", "Jul"].map((month) => centreOf(chart.getByText(month))))
  await page.touchscreen.tap(january + ((july - january) * 5) / 6, (await centreOf(chart))[1])
  await expect(app.text("Jun: 10.0 km")).toBeVisible()

  for (const name of ["Runner: All runners", "Me"]) await app.tap(name)
  await expect(app.text("No races in 2023 for Me.")).toBeVisible()
  await expect(app.button("Year: 2023")).toBeVisible()
})

test.describe("in a language that writes the day first", () => {
  test.use({ locale: "en-GB" })

  test("a best's date reads in order under an Arabic name, and only as far as it is known", async ({ app, page }) => {
    const arabic = { name: "ماراثون دبي", date: "2023-04-25", finishSeconds: 3000 }
    await app.startWith({ races: [arabic, { ...FIVE_K, date: "2009-01-01", datePrecision: "YEAR", finishSeconds: 1500 }] })
    await app.tab("Bests")
    await expect(bestRows(page).first()).toHaveAccessibleName(/, 2009, 0:25:00/)
    const lefts = await app.text("25 Apr 2023", false).evaluate(({ firstChild: text }) =>
      ["25", "Apr", "2023"].map((word) => {
        const range = new Range()
        range.setStart(text, text.data.indexOf(word))
        range.setEnd(text, text.data.indexOf(word) + word.length)
        return range.getBoundingClientRect().left
      }),
    )
    expect(lefts).toEqual([...lefts].sort((one, other) => one - other))
  })
})

test("a long list of bests mounts only the rows near the view, also after the tab was hidden", async ({ app, page }) => {
  const races = Array.from({ length: 150 }, (_, index) => ({ distanceMeters: 1000 + index * 100, finishSeconds: 600 + index }))
  await app.startWith({ races })
  for (const name of ["Bests", "Wall", "Bests"]) await app.tab(name)
  await expect(bestRows(page).first()).toContainText("1.0 km")
  await expect(async () => {
    await page.getByTestId("bests").evaluate((list) => (list.scrollTop = list.scrollHeight))
    await expect(app.text("15.9 km · Road")).toBeInViewport({ timeout: 300 })
  }).toPass()
  await expect.poll(() => bestRows(page).count()).toBeLessThan(75)
})

test("with no races, Bests and Stats say what to do", async ({ app }) => {
  await app.start("/stats")
  await expect(app.text("Add a race to see stats")).toBeVisible()
  await app.tab("Bests")
  await expect(app.text("No bests yet")).toBeVisible()
})

for (const years of [[2023], [2021, 2022, 2023]]) {
  test(`the bars of ${years} stand over their labels`, async ({ app, page }) => {
    await app.startWith({ races: years.map((year) => ({ date: `${year}-04-02` })) })
    await app.tab("Stats")
    const labels = await Promise.all(years.map(async (year) => (await centreOf(app.text(String(year))))[0]))
    const bars = await page.evaluate(() =>
      [...document.querySelectorAll("div")]
        .filter((view) => getComputedStyle(view).backgroundColor === "rgb(0, 91, 191)" && view.clientHeight > 50)
        .map((bar) => bar.getBoundingClientRect())
        .map(({ x, width }) => Math.round(x + width / 2)),
    )
    expect([...new Set(bars)].map((x, index) => Math.abs(x - labels[index]) <= 2)).toEqual(years.map(() => true))
  })
}
