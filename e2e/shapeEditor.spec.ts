import { areaOf } from "@/utils/shape/geometry"
import { readImage, readRows } from "@testing/browserStorage"
import { centreOf, fingerOn, pinch } from "@testing/touch"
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

  await finger.moveTo(at([0.08, 0.2]))
  await expectHandles(page, [[-0.02, 0.1], ...nearCorners(0.1).slice(1)])
  await finger.moveTo(at([1, 1]))
  await finger.up()
  await expect(page.getByTestId("magnifier")).toHaveCSS("opacity", "0")
  const [topLeft, topRight, , bottomLeft] = await handles(page)
  expect(topLeft[0]).toBeLessThan(topRight[0] - 50)
  expect(topLeft[1]).toBeLessThan(bottomLeft[1] - 50)

  await app.tap("Undo")
  await expectHandles(page, nearCorners(0.1))
})

test("the handles find the bib and turn with the photo, and Reset takes back Whole photo but not the turn", async ({
  app,
  page,
}) => {
  const turned = [3, 0, 1, 2].map((index) => [1 - BIB_01[index][1], BIB_01[index][0]])
  await app.pickPhoto()
  await expectHandles(page, BIB_01, 6)
  await app.tap("Rotate")
  await expectHandles(page, turned, 6)
  await app.tap("Whole photo")
  await expectHandles(page, nearCorners(0))
  await app.tap("Reset")
  await expectHandles(page, turned, 6)
  await app.tap("Turn left")
  await expectHandles(page, BIB_01, 6)
  await app.tap("Undo")
  await app.tap("Undo")
  await expectHandles(page, nearCorners(0))
  await app.tap("Undo")
  await expectHandles(page, turned, 6)

  await app.saveRace({ "Race name": "Northgate Trail", Date: "2023-04-02" })
  const [{ width, height }] = await readRows(page, "SELECT * FROM images")
  expect(Math.abs(height / width / 1.33 - 1)).toBeLessThan(0.03)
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
    await app.tap("Adjust shape")
  }

  await adjust()
  await expectHandles(page, [[0.3, 0.25], ...nearCorners(0.1).slice(1)])
  await app.tap("Trace")
  await finger.drag(ring(0.4, 0, 15).map(await onPhoto(page)), 1)
  await app.tap("Save")
  await app.tap("Keep drawing")
  await finger.drag(ring(0.4, 15, 24).map(await onPhoto(page)), 1)
  await app.tap("Save")
  await app.button("Edit").waitFor()
  const [traced] = await readRows(page, "SELECT * FROM images")
  expect(await lookAt(page, await readImage(page, traced.originalFileName))).toMatchObject({ width: 1200, height: 900 })

  await adjust()
  await expect(app.text("Draw over a part to fix it")).toBeVisible()
  await app.tap("Save")
  await app.button("Edit").waitFor()
  expect(await readRows(page, "SELECT shapeMode, outline FROM images")).toEqual([{ shapeMode: "TRACE", outline: traced.outline }])
})

test("two fingers zoom without editing, and a drag on a side then moves that side", async ({ app, page }) => {
  await app.pickPhoto(await drawnPhoto(page, { width: 900, height: 1200 }, blank))
  await expect(page.getByRole("img", { name: "The shaped bib" })).toBeVisible()
  const photoWidth = async () => (await page.getByTestId("shape-photo").boundingBox()).width
  const [before, at] = [await photoWidth(), await onPhoto(page)]

  await pinch(
    page,
    [
      [0.4, 0.2],
      [0.6, 0.2],
    ].map(at),
    [
      [0.3, 0.2],
      [0.7, 0.2],
    ].map(at),
  )
  await expect.poll(async () => (await photoWidth()) / before).toBeGreaterThan(1.7)
  // A finger that has hold of nothing moves the zoomed photo.
  const photoLeft = async () => (await page.getByTestId("shape-photo").boundingBox()).x
  const leftBefore = await photoLeft()
  await (
    await fingerOn(page)
  ).drag(
    [
      [0.5, 0.3],
      [0.45, 0.3],
    ].map(await onPhoto(page)),
  )
  await expect.poll(photoLeft).toBeLessThan(leftBefore - 10)
  await expectHandles(page, nearCorners(0.1))
  await expect(app.button("Undo")).toBeDisabled()

  await (
    await fingerOn(page)
  ).drag(
    [
      [0.5, 0.1],
      [0.55, 0.25],
    ].map(await onPhoto(page)),
  )
  await expectHandles(page, [[0.1, 0.25], [0.9, 0.25], ...nearCorners(0.1).slice(2)])
})

test("a tap finds the bib under it", async ({ app, page }) => {
  const twoBibs = (context) => {
    context.fillStyle = "#6b5136"
    context.fillRect(0, 0, 900, 1200)
    for (const top of [120, 720]) {
      context.fillStyle = "white"
      context.fillRect(180, top, 540, 360)
      context.fillStyle = "black"
      context.font = "bold 180px sans-serif"
      context.fillText("123", 290, top + 250)
    }
  }
  await app.pickPhoto(await drawnPhoto(page, { width: 900, height: 1200 }, twoBibs))
  const [at, finger] = [await onPhoto(page), await fingerOn(page)]
  for (const top of [0.1, 0.6]) {
    await finger.drag([at([0.5, top + 0.15])])
    await expectHandles(
      page,
      [
        [0.2, top],
        [0.8, top],
        [0.8, top + 0.3],
        [0.2, top + 0.3],
      ],
      4,
    )
  }
})

test("Trace opens on the bib's outline and hangs it straight, and a short stroke redraws a stretch", async ({ app, page }) => {
  const storedImage = async () => {
    const [image] = await readRows(page, "SELECT * FROM images")
    return { ...image, outline: JSON.parse(image.outline), straightening: JSON.parse(image.straightening) }
  }
  await app.pickPhoto()
  await app.tap("Trace")
  await expect(page.getByRole("checkbox", { name: "Straighten" })).toBeChecked()
  await app.saveRace({ "Race name": "City 10K", Date: "2023-04-02" })
  const found = await storedImage()
  expect(areaOf(found.outline) / areaOf(BIB_01)).toBeCloseTo(1, 1)
  expect(found.width / found.height / 1.33).toBeCloseTo(1, 1)

  await app.tap("Adjust shape")
  await page.getByRole("checkbox", { name: "Snap" }).tap()
  await page.getByRole("checkbox", { name: "Straighten" }).tap()
  await (
    await fingerOn(page)
  ).drag(
    [
      [0.4, 0.325],
      [0.5, 0.125],
      [0.6, 0.33],
    ].map(await onPhoto(page)),
  )
  await app.tap("Save")
  await expect.poll(async () => (await storedImage()).straightening.isOn).toBe(false)
  expect(areaOf((await storedImage()).outline) - areaOf(found.outline)).toBeCloseTo(0.02, 2)
})

test("Adjust shape saves a stroke that is still being snapped when Save is tapped", async ({ app, page }) => {
  await app.pickPhoto()
  await app.tap("Trace")
  await app.saveRace({ "Race name": "City 10K", Date: "2023-04-02" })
  await app.tap("Adjust shape")
  await app.button("Enlarge the result").waitFor()
  const [finger, save] = [await fingerOn(page), await centreOf(app.button("Save"))]
  const [first, ...rest] = ring(0.15).map(await onPhoto(page))
  const session = await page.context().newCDPSession(page)

  await finger.down(first)
  for (const point of rest) await finger.moveTo(point, 1)
  await session.send("Emulation.setCPUThrottlingRate", { rate: 15 })
  await finger.up()
  await finger.drag([save])
  await session.send("Emulation.setCPUThrottlingRate", { rate: 1 })

  await app.button("Edit").waitFor()
  const [{ outline }] = await readRows(page, "SELECT outline FROM images")
  expect(areaOf(JSON.parse(outline))).toBeCloseTo(Math.PI * 0.15 ** 2, 2)
})

test("Brighten shows in the enlarged result, and Adjust shape takes it back", async ({ app, page }) => {
  const inShade = (context, width, height) => {
    context.fillStyle = "rgb(157, 186, 205)"
    context.fillRect(0, 0, width, height)
  }
  const redOf = async (bytes) => (await lookAt(page, bytes, [[0.5, 0.5]])).pixels[0][0]
  const savedRed = async () => redOf(await readImage(page, (await readRows(page, "SELECT fileName FROM images"))[0].fileName))
  const brighten = page.getByRole("switch", { name: "Brighten" })

  await app.pickPhoto(await drawnPhoto(page, { width: 400, height: 300 }, inShade))
  await expect(brighten).toBeChecked()
  await app.tap("Enlarge the result")
  const enlarged = page.getByRole("dialog", { name: "The result" })
  await expect.poll(async () => redOf(await enlarged.screenshot())).toBeGreaterThan(230)
  await app.tap("Close")
  await app.saveRace({ "Race name": "City 10K", Date: "2023-04-02" })
  expect(await savedRed()).toBeGreaterThan(230)

  await app.tap("Adjust shape")
  await brighten.tap()
  await expect(brighten).not.toBeChecked()
  await app.tap("Save")
  await app.button("Edit").waitFor()
  expect(await savedRed()).toBeLessThan(162)
})

test("a cut-out opens in Trace and stays transparent, its original too", async ({ app, page }) => {
  const disc = (context) => {
    context.fillStyle = "red"
    context.arc(300, 300, 200, 0, 7)
    context.fill()
  }
  await app.pickPhoto(await drawnPhoto(page, { width: 600, height: 600, mimeType: "image/webp" }, disc))
  await app.saveRace({ "Race name": "City 10K", Date: "2023-04-02" })
  const [{ shapeMode, width, fileName, originalFileName }] = await readRows(page, "SELECT * FROM images")
  expect([shapeMode, width / 10]).toEqual(["TRACE", expect.closeTo(40, 0)])
  for (const name of [fileName, originalFileName])
    expect(
      (
        await lookAt(page, await readImage(page, name), [
          [0.05, 0.05],
          [0.5, 0.5],
        ])
      ).colors,
    ).toEqual(["clear", "red"])
})
