import { readFileSync } from "node:fs"
import { expect, test } from "./support/app"
import { readSharedPage } from "./support/sharedPages"

const PLAN = {
  races: [
    ...Array.from({ length: 20 }, (_, index) => ({
      date: `2022-05-${10 + index}`,
      style: "PAPER",
      bibNumber: String(index + 1),
    })),
    { date: "2019-04-02", runner: "Zoë", isFavorite: true },
    { date: "2023-04-02", runner: "Zoë", isFavorite: true },
  ],
}

const preview = (page, name) => page.getByRole("img", { name, exact: true })

const downloadsOf = (page) => {
  const downloads = []
  page.on("download", (download) => downloads.push(download))
  return downloads
}

/** Makes a method of the browser throw, until the returned function is called. */
const breakMethod = async (page, className, method, errorName) => {
  const repair = await page.evaluateHandle(
    ([owner, key, name]) => {
      const { prototype } = globalThis[owner]
      const working = prototype[key]
      prototype[key] = () => Promise.reject(new DOMException("Broken for a test", name))
      return () => void (prototype[key] = working)
    },
    [className, method, errorName],
  )
  return () => repair.evaluate((restore) => restore())
}

test("9. Multi-page share", async ({ app, page }) => {
  await app.startWith(PLAN)
  const downloads = downloadsOf(page)
  for (const name of ["Share", "Bibs to share: Current filter", "2022"]) await app.tap(name)
  await app.text("Square").tap()
  await expect(preview(page, "Me, 2022, 7 bibs, 1/3")).toBeInViewport()
  await app.tap("Previous page")
  await expect(preview(page, "Me, 2022, 6 bibs, 3/3")).toBeInViewport()
  await expect(app.text("Page 3 of 3")).toBeVisible()

  await app.tap("Share")
  await expect.poll(() => downloads.length).toBe(3)
  expect(downloads.map((download) => download.suggestedFilename())).toEqual([1, 2, 3].map((n) => `bib-wall-2022-${n}-of-3.jpg`))
  const numbers = ["", "1/3", "2/3", "3/3", "1/2", "2/2", "3/4"]
  const pages = []
  for (const download of downloads) pages.push(await readSharedPage(page, readFileSync(await download.path()), numbers))
  expect(pages).toEqual([
    { width: 1080, height: 1080, rows: [3, 3, 1], number: "1/3" },
    { width: 1080, height: 1080, rows: [3, 3, 1], number: "2/3" },
    { width: 1080, height: 1080, rows: [2, 2, 2], number: "3/3" },
  ])
})

test("a year keeps the wall's runner, and offers only their years", async ({ app, page }) => {
  await app.startWith({ races: [{ date: "2023-05-01" }, { date: "2021-05-01" }, { date: "2023-04-02", runner: "Zoë" }] })
  for (const name of ["Filters", "Zoë", "Apply", "Share", "Bibs to share: Current filter"]) await app.tap(name)
  await expect(page.getByRole("dialog").getByRole("button", { name: /^20/ })).toHaveText(["2023"])
  await app.tap("2023")
  await expect(app.button("Bibs to share: 2023")).toBeVisible()
  await expect(preview(page, "Zoë, 2023, 1 bib")).toBeVisible()
})

test("the current filter is shared, and a failed preview or share can be retried", async ({ app, page }) => {
  await app.startWith(PLAN)
  const downloads = downloadsOf(page)
  for (const name of ["Filters", "Favorites", "Apply"]) await app.tap(name)
  await expect(app.tiles).toHaveCount(2)

  const repairReading = await breakMethod(page, "Blob", "arrayBuffer", "NotReadableError")
  await app.tap("Share")
  await expect(app.text("Couldn't create image")).toBeVisible()
  await repairReading()
  await app.tap("Retry")
  await expect(preview(page, "Zoë, 2019–2023, 2 bibs")).toBeVisible()

  const repairWriting = await breakMethod(page, "FileSystemWritableFileStream", "write", "QuotaExceededError")
  await app.tap("Share")
  await expect(page.getByRole("dialog", { name: "Couldn't create image" })).toContainText("Not enough space")
  await repairWriting()
  await app.tap("Retry")
  await expect.poll(() => downloads.length).toBe(1)
  expect(await readSharedPage(page, readFileSync(await downloads[0].path()), ["1/1", ""])).toMatchObject({
    width: 1080,
    height: 1350,
    number: "",
  })
})
