import { listImages, readImage, readRows } from "@testing/browserStorage"
import { centreOf, fingerOn } from "@testing/touch"
import { expect, test } from "./support/app"
import { drawnPhoto, lookAt, nearCorners, onPhoto, ring } from "./support/photos"

const BIB_01 = [
  [0.17284, 0.31765],
  [0.86038, 0.33978],
  [0.91103, 0.75481],
  [0.04136, 0.70831],
]
const blank = (context, width, height) => context.fillRect(0, 0, width, height)
const handles = (page) => Promise.all([0, 1, 2, 3].map((index) => centreOf(page.getByTestId(`corner-handle-${index}`))))

const expectHandles = (page, corners, within = 1) =>
  expect
    .poll(async () => {
      const at = await onPhoto(page)
      return Math.max(
        ...(await handles(page)).map(([x, y], index) => Math.hypot(x - at(corners[index])[0], y - at(corners[index])[1])),
      )
    })
    .toBeLessThan(within)

test.beforeEach(async ({ app }) => {
  await app.start()
  await app.tap("Add Bib")
})

test("the nearest handle follows the finger exactly, without a jump, under a magnifier that keeps clear", async ({
  app,
  page,
}) => {
  await app.pickPhoto(await drawnPhoto(page, { width: 900, height: 1200 }, blank))
  await expectHandles(page, nearCorners(0.1))
  const at = await onPhoto(page)
  const finger = await fingerOn(page)

  await finger.down(at([0.2, 0.2]))
  await expect(page.getByTestId("magnifier")).toHaveCSS("opacity", "1")
  await expectHandles(page, nearCorners(0.1))
  await finger.moveTo(at([0.3, 0.15]))
  await expectHandles(page, [[0.2, 0.05], ...nearCorners(0.1).slice(1)])
  expect((await page.getByTestId("magnifier").boundingBox()).x).toBeGreaterThan(at([0.3, 0.15])[0] + 60)

  await finger.moveTo([1, at([0, 0.2])[1]])
  await expectHandles(page, [[0, 0.1], ...nearCorners(0.1).slice(1)])
  await finger.moveTo(at([1, 1]))
  await finger.up()
  await expect(page.getByTestId("magnifier")).toHaveCSS("opacity", "0")
  const [topLeft, topRight, , bottomLeft] = await handles(page)
  expect(topLeft[0]).toBeLessThan(topRight[0] - 50)
  expect(topLeft[1]).toBeLessThan(bottomLeft[1] - 50)

  await app.tap("Undo")
  await expectHandles(page, nearCorners(0.1))
})

test("the handles find the bib, turn with the photo, and Reset brings both back", async ({ app, page }) => {
  await app.pickPhoto()
  await expectHandles(page, BIB_01, 6)
  await app.tap("Rotate")
  await expectHandles(
    page,
    [3, 0, 1, 2].map((index) => [1 - BIB_01[index][1], BIB_01[index][0]]),
    6,
  )
  await app.tap("Reset")
  await expectHandles(page, BIB_01, 6)

  await app.saveRace({ "Race name": "Northgate Trail", Date: "2023-04-02" })
  const [{ width, height }] = await readRows(page, "SELECT * FROM images")
  expect(Math.abs(width / height / 1.33 - 1)).toBeLessThan(0.03)
})

test("Adjust shape reopens the original with its corners, then its outline, as they were left", async ({ app, page }) => {
  await app.pickPhoto(await drawnPhoto(page, { width: 900, height: 1200 }, blank))
  await app.tap("Rotate")
  const finger = await fingerOn(page)
  await expect.poll(async () => (await page.getByTestId("shape-photo").boundingBox()).height).toBeLessThan(300)
  await finger.drag(
    [
      [0.1, 0.1],
      [0.3, 0.25],
    ].map(await onPhoto(page)),
  )
  await app.saveRace({ "Race name": "City 10K", Date: "2023-04-02" })
  const adjust = async () => {
    await app.tap("Replace photo")
    await app.tap("Adjust shape")
  }

  await adjust()
  await expectHandles(page, [[0.3, 0.25], ...nearCorners(0.1).slice(1)])
  await app.tap("Trace")
  await finger.drag(ring(0.4).map(await onPhoto(page)), 1)
  await app.tap("Save")
  await app.button("Edit").waitFor()
  const [traced] = await readRows(page, "SELECT * FROM images")
  expect(await lookAt(page, await readImage(page, traced.originalFileName))).toMatchObject({ width: 1200, height: 900 })

  await adjust()
  await app.tap("Save")
  await app.button("Edit").waitFor()
  expect(await readRows(page, "SELECT shapeMode, outline FROM images")).toEqual([{ shapeMode: "TRACE", outline: traced.outline }])
  await expect.poll(() => listImages(page)).toHaveLength(3)
})
