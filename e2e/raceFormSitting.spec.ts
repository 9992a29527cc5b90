import { readRows } from "@testing/browserStorage"
import { expect, test } from "./support/app"
import { smallPhoto } from "./walk/steps"

const [HALF, MARATHON, TEN_MILES] = [21097.5, 42195, 16093.44]

// Typed: name, date and time. Then the guess beside Save, the answers to its questions, and what is stored.
const RACES = [
  ["Elmford Marathon", "4/14/2013", "1:27", "Marathon · Road", [/^1:27:00/, "Half marathon"], "2013-04-14", HALF, 5220],
  ["Elmford Marathon", "2014", "3:28", "Marathon · Road", [/^3:28:00/, "Marathon"], "2014", MARATHON, 12480],
  ["Elmford Marathon 2015", "Apr 2015", "44:10", "Marathon · Road", ["10K"], "2015-04", 10000, 2650],
  ["Elmford Marathon", "2016-04-10", "", "Marathon · Road", ["Half marathon, as in 2013"], "2016-04-10", HALF, null],
  ["Bay 12K", "5/2016", "5830", "12 km · Road", [], "2016-05", 12000, 3510],
  ["Heron Classic", "6/5/16", "11500", "Road", ["Custom", "10"], "2016-06-05", TEN_MILES, 4500],
  ["12th Heron Classic", "2017", "1:14", "Road", ["10 mi, as in 2016", /^1:14:00/], "2017", TEN_MILES, 4440],
  ["Heron Classic '18", "June 2018", "21:05", "Road", ["5K"], "2018-06", 5000, 1265],
  ["Valley Track Club 10K", "2018-09-02", "4310", "10K · Road", [], "2018-09-02", 10000, 2590],
  ["Valley Track Club 10K", "9/2/2018", "4310", "10K · Road", ["Save anyway"], "2018-09-02", 10000, 2590],
  ["Quay Half", "2019", "24:30", "Half marathon · Road", ["5K"], "2019", 5000, 1470],
  ["Quay Half", "3/2020", "13805", "Half marathon · Road", ["Half marathon"], "2020-03", HALF, 5885],
  ["Gorse Trail 50K", "2020-10-03", "5:40", "50 km · Trail", [/^5:40:00/], "2020-10-03", 50000, 20400],
  ["Gorse Trail 50K", "Oct 2021", "2:05:00", "50 km · Trail", ["Custom", "25 km"], "2021-10", 25000, 7500],
  ["Gorse Trail 50K", "2022", "2:31:09", "50 km · Trail", ["25 km, as in 2021"], "2022", 25000, 9069],
  ["Virtual Mill 5k", "2020", "22.41", "5K · Virtual", [], "2020", 5000, 1361],
  ["Club 800m", "7/7/2022", "2.25.32", "0.8 km · Road", [/^0:02:26/], "2022-07-07", 800, 146],
  ["Route 66 Run", "1999", "", "Road", ["10K"], "1999", 10000, null],
  ["Dune 10 Mile", "2023-02-19", "1h19.07", "10 mi · Road", [], "2023-02-19", TEN_MILES, 4747],
  ["Tarn Marathon", "Sep 2024", "35901", "Marathon · Road", [], "2024-09", MARATHON, 14341],
]

test.use({ viewport: { width: 390, height: 508 } })

test("twenty races go to the wall at keyboard height, each as it was run", async ({ app, page }) => {
  test.slow()
  await app.start()
  await app.tap("Add Bib")
  await app.pickPhoto(Array(RACES.length).fill(await smallPhoto(page)))

  for (const [index, [name, date, time, guess, answers]] of RACES.entries()) {
    if (index > 0) await app.tap("Next bib")
    await app.tap("Save")
    await app.fill({ "Race name": name, Date: date, "Finish time": time })
    await expect(app.button(`Guessed: ${guess}`)).toBeInViewport({ ratio: 1 })
    if (index === 0) {
      await app.tap("Add runner")
      await app.fill({ Name: "Noor" })
      await app.field("Name").press("Enter")
      await app.tap("Me")
    }
    await app.tap("Save")
    if (answers[0] === "Custom") {
      await page.getByRole("dialog").getByRole("button", { name: "Custom" }).tap()
      await app.fill({ "Custom distance": answers[1] })
      await app.tap("Save")
    } else {
      for (const answer of answers) await page.getByRole("dialog").getByRole("button", { name: answer, exact: true }).tap()
    }
    await page.getByRole("heading", { name, exact: true }).waitFor()
  }

  const columns = "races.name, date, datePrecision, distanceMeters, finishSeconds, courseType, runners.name AS runner"
  expect(
    await readRows(page, `SELECT ${columns} FROM races JOIN runners ON runners.id = runnerId ORDER BY races.createdAt`),
  ).toEqual(
    RACES.map(([name, , , guess, , date, distanceMeters, finishSeconds]) => ({
      name,
      date: `${date}-01-01`.slice(0, 10),
      datePrecision: { 4: "YEAR", 7: "MONTH", 10: "DAY" }[date.length],
      distanceMeters,
      finishSeconds,
      courseType: guess.split(" ").at(-1).toUpperCase(),
      runner: "Me",
    })),
  )
  expect(await readRows(page, "SELECT name FROM runners ORDER BY createdAt")).toEqual([{ name: "Me" }, { name: "Noor" }])
})
