import { listImages, readImage, readRows } from "@testing/browserStorage"
import { pngWithOrientation, SMALL_TIFF, webpWithOrientation } from "@testing/photoFormats"
import { centreOf, fingerOn } from "@testing/touch"
import { expect, test } from "./support/app"
import { drawnPhoto, fourQuarters, lookAt, nearCorners, onPhoto, ring, withExif } from "./support/photos"

const CITY_10K = { "Race name": "City 10K", Date: "2023-04-02", "Finish time": "0:48:10" }

const storedImage = async (page) => (await readRows(page, "SELECT * FROM images"))[0]

test("1. Fresh install, empty wall", async ({ app }) => {
  await app.start()
  await expect(app.text("No bibs yet")).toBeVisible()
  await expect(app.button("Add Bib")).toBeVisible()
  await expect(app.button("Import Backup")).toBeVisible()
})

test("2. First photo bib", async ({ app, page }) => {
  // The camera sees a four-coloured card that lies askew on black.
  const card = [
    [0.25, 0.2],
    [0.85, 0.15],
    [0.75, 0.8],
    [0.15, 0.85],
  ]
  await page.addInitScript((source) => {
    navigator.mediaDevices.getUserMedia = async () => {
      const canvas = Object.assign(document.createElement("canvas"), { width: 1200, height: 900 })
      const context = canvas.getContext("2d")
      const film = () => {
        context.reset()
        context.fillRect(0, 0, 1200, 900)
        context.setTransform(720, -45, -120, 585, 300, 180)
        eval(source)(context, 1, 1)
      }
      film()
      setInterval(film, 50)
      return canvas.captureStream()
    }
  }, String(fourQuarters))

  await app.start()
  await app.tap("Add Bib")
  await app.tap("Camera")
  await app.tap("Take photo")
  const at = await onPhoto(page)
  const finger = await fingerOn(page)
  await page.getByRole("img", { name: "The shaped bib" }).waitFor()
  for (const [index, corner] of card.entries()) {
    await finger.drag([await centreOf(page.getByTestId(`corner-handle-${index}`)), at(nearCorners(0.05)[index]), at(corner)])
  }
  await app.saveRace(CITY_10K)

  await app.start()
  await expect(page.getByTestId("year-header-2023").first()).toContainText("1 race")
  await expect(app.tiles).toHaveAccessibleName(/^City 10K, April 2, 2023/)
  expect(await readRows(page, "SELECT name FROM runners")).toEqual([{ name: "Me" }])
  const { fileName, thumbnailFileName } = await storedImage(page)
  for (const name of [fileName, thumbnailFileName]) {
    expect(name).toMatch(/\.jpg$/)
    const { colors } = await lookAt(page, await readImage(page, name), [...nearCorners(0.02), ...nearCorners(0.48)])
    expect(colors).toEqual(["red", "lime", "blue", "yellow", "red", "lime", "blue", "yellow"])
  }
})

test("the camera's torch can be switched, and a shot can be discarded", async ({ app, page }) => {
  await app.start()
  await app.tap("Add Bib")
  await app.tap("Camera")
  await app.tap("Turn torch on")
  await app.tap("Turn torch off")
  await app.tap("Take photo")
  await page.getByTestId("shape-photo").waitFor()
  await app.tap("Back")
  await app.tap("Discard")
  await expect(app.text("No bibs yet")).toBeVisible()
  await expect.poll(() => listImages(page)).toEqual([])
})

test("3. Traced outline", async ({ app, page }) => {
  await app.start()
  await app.tap("Add Bib")
  await app.pickPhoto(await drawnPhoto(page, { width: 1000, height: 1000 }, fourQuarters))
  await app.tap("Trace")
  const at = await onPhoto(page)
  const finger = await fingerOn(page)

  await finger.drag(ring(0.1).map(at), 1)
  await app.tap("Save")
  await expect(app.text("Outline too small")).toBeVisible()
  await app.tap("Undo")

  // In two strokes, with a stray tap between them.
  await finger.drag(ring(0.4, 0, 11).map(at), 2)
  await finger.drag([at([0.02, 0.02])])
  await finger.drag(ring(0.4, 12, 23).map(at), 2)
  await app.saveRace(CITY_10K)
  await app.tap("Back")

  const { fileName, thumbnailFileName, width } = await storedImage(page)
  expect(Math.abs(width - 800)).toBeLessThan(12)
  for (const name of [fileName, thumbnailFileName]) {
    const { colors } = await lookAt(page, await readImage(page, name), [...nearCorners(0.1), ...nearCorners(0.2)])
    expect(colors).toEqual(["clear", "clear", "clear", "clear", "red", "lime", "blue", "yellow"])
  }
  await expect(app.tiles.locator("img")).toHaveJSProperty("naturalWidth", 400)
  const { pixels, colors } = await lookAt(page, await app.tiles.locator("img").screenshot(), [
    [0.05, 0.05],
    [0.3, 0.3],
  ])
  expect([pixels[0], colors[1]]).toEqual([[0x00, 0x33, 0x66, 255], "red"])
})

test("12. Camera denied", async ({ app, page, context }) => {
  await context.clearPermissions()
  await context.grantPermissions([])
  await app.start()
  await app.tap("Add Bib")
  await app.tap("Camera")
  await expect(app.text("needs permission to use the camera", false)).toBeVisible()
  await app.tap("Open Settings")
  await expect(app.text("beside the address", false)).toBeVisible()
  await app.pickPhoto()
  await expect(page.getByTestId("corner-handle-0")).toBeVisible()
})

test("a JPEG, a WebP and a PNG come out upright and without metadata under each EXIF orientation", async ({ app, page }) => {
  const UPRIGHT = [
    "red lime blue yellow",
    "lime red yellow blue",
    "blue yellow red lime",
    "yellow blue lime red",
    "red yellow blue lime",
    "yellow red lime blue",
    "blue lime red yellow",
    "lime blue yellow red",
  ]
  await app.start()
  const size = { width: 120, height: 80 }
  const [jpeg, webp, png] = await Promise.all(
    ["jpeg", "webp", "png"].map((type) => drawnPhoto(page, { ...size, mimeType: `image/${type}` }, fourQuarters)),
  )
  const photos = UPRIGHT.flatMap((_, index) => [
    withExif(jpeg, index + 1),
    { ...webp, buffer: webpWithOrientation(webp.buffer, size, index + 1) },
    { ...png, buffer: pngWithOrientation(png.buffer, index + 1) },
  ])
  await app.tap("Add Bib")
  await app.pickPhoto(photos)
  await page.getByRole("progressbar", { name: "Preparing the other photos" }).waitFor({ state: "detached" })
  await app.saveRace(CITY_10K)

  const waiting = await readRows(page, "SELECT fileName FROM drafts ORDER BY rowid")
  const seen = []
  for (const fileName of [(await storedImage(page)).originalFileName, ...waiting.map((draft) => draft.fileName)]) {
    const image = await readImage(page, fileName)
    const { width, colors } = await lookAt(page, image, nearCorners(0.2))
    seen.push([width, colors.join(" ")])
    expect(image.toString("latin1")).not.toMatch(/Exif|GPS secret/i)
  }
  expect(seen).toEqual(UPRIGHT.flatMap((colors, index) => Array(3).fill([index < 4 ? 120 : 80, colors])))
})

for (const [what, photo, kept] of [
  ["a 50 MP JPEG", { width: 8160, height: 6120 }, { width: 2000, height: 1500 }],
  ["a WebP", { width: 300, height: 2400, mimeType: "image/webp" }, { width: 250, height: 2000 }],
  ["a PNG of 2 pixels", { width: 2, height: 1, mimeType: "image/png" }, { width: 2, height: 1 }],
]) {
  test(`${what} is kept at no more than 2000 px, and never enlarged`, async ({ app, page }) => {
    await app.start()
    await app.tap("Add Bib")
    await app.pickPhoto(await drawnPhoto(page, photo, fourQuarters))
    await app.tap("Whole photo")
    await app.saveRace(CITY_10K)
    expect(await lookAt(page, await readImage(page, (await storedImage(page)).originalFileName))).toMatchObject(kept)
  })
}

test("a file is judged by its content: a refusal names it and the cause, and the sheet stays open", async ({ app, page }) => {
  await app.start()
  await app.tap("Add Bib")
  const png = await drawnPhoto(page, { width: 200, height: 200, mimeType: "image/png" }, fourQuarters)
  const huge = Buffer.from(png.buffer)
  for (const at of [16, 20]) huge.writeUInt32BE(20_000, at)
  for (const [name, buffer, cause] of [
    ["notes.jpg", Buffer.from("Not a picture"), "This file isn't a photo"],
    ["huge.png", huge, "This photo has over 250 megapixels"],
    ["scan.tif", SMALL_TIFF, "This TIFF file can't be read here"],
    ["broken.png", png.buffer.subarray(0, 40), "This photo can't be read"],
  ]) {
    await app.chooseFile("Photo library", { name, mimeType: "image/jpeg", buffer })
    await app.text(`${name}: ${cause}`, false).tap()
  }
  await app.pickPhoto({ ...(await drawnPhoto(page, { width: 200, height: 200 }, fourQuarters)), name: "scan", mimeType: "" })
})
