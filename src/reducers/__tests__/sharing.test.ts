import { Skia } from "@shopify/react-native-skia"
import { drawOffscreen, encodeImage, withSkia } from "@/imaging/canvas"
import { sharePages } from "@/reducers/sharingSlice"
import { createAppStore } from "@/store/createAppStore"
import theme from "@/theme"
import { cellsOf, planPages } from "@/utils/images/sharePages"
import { cutShort } from "@testing/backupImages"
import { pixelsOf } from "@testing/pixels"
import { startWith } from "@testing/startedApp"

const TWENTY = { count: 20, years: 1, lastYear: 2022 }

const start = async (plan, format = "SQUARE") => {
  const app = await startWith(plan)
  const pages = planPages(app.getState().bibs, app.getState().runners, format)
  const images = app.device.storage.folders.get("bibwall-1-images")
  const share = (some = pages, { signal } = new AbortController()) => app.dispatch(sharePages(some, signal))
  return { ...app, pages, images, share, cached: app.device.shareFolders.pages.files }
}

/** Checks a pixel, given as an offset from the middle of a bib's cell. */
const colorChecker = (bytes, page) => {
  const { width, height, at } = pixelsOf(bytes)
  return (index, [across, down], color) => {
    const cell = cellsOf(page)[index]
    const pixel = at((cell.left + cell.width / 2 + across) / (width - 1), (cell.top + cell.height / 2 + down) / (height - 1))
    const errors = [0, 1, 2].map((channel) => Math.abs(pixel[channel] - 255 * Skia.Color(color)[channel]))
    expect(Math.max(...errors)).toBeLessThan(20)
  }
}

test.each([
  ["SQUARE", 1080, ["bib-wall-2022-1-of-3.jpg", "bib-wall-2022-2-of-3.jpg", "bib-wall-2022-3-of-3.jpg"]],
  ["PORTRAIT", 1350, ["bib-wall-2022-1-of-2.jpg", "bib-wall-2022-2-of-2.jpg"]],
])("all %s pages reach one share sheet, after progress through each", async (format, height, names) => {
  const { device, share, subscribe, getState } = await start(TWENTY, format)
  const progress = new Set()
  subscribe(() => getState().sharing.status === "drawing" && progress.add(getState().sharing.number))
  await share()
  expect(device.shared.map((files) => files.map(({ name }) => name))).toEqual([names])
  for (const { bytes } of device.shared[0]) {
    expect(pixelsOf(bytes)).toMatchObject({ width: 1080, height })
    expect(bytes.includes("Exif")).toBe(false)
  }
  expect([...progress]).toEqual(names.map((_, index) => index + 1))
  expect(getState()).toMatchObject({ sharing: { status: "idle" }, banner: null })
})

test("the preview is the image that is shared", async () => {
  const { device, services, pages, share } = await start(TWENTY)
  await share()
  const { bytes } = await services.sharing.drawPage(pages[2], "KM", new AbortController().signal)
  expect(device.shared[0][2].bytes.equals(bytes)).toBe(true)
})

test("a photo comes from its full-size file, whole and in proportion", async () => {
  const { device, pages, images, share } = await start({ count: 1 })
  const framed = withSkia((hold) => {
    const picture = drawOffscreen({ width: 2000, height: 1000 }, hold, (canvas) => {
      canvas.clear(Skia.Color("red"))
      canvas.drawRect(Skia.XYWHRect(24, 24, 1952, 952), hold(Skia.Paint()))
    })
    return encodeImage(picture, "jpg")
  })
  images.set(pages[0].bibs[0].front.fileName, framed.bytes)
  await share()

  const expectColor = colorChecker(device.shared[0][0].bytes, pages[0])
  for (const side of [-1, 1]) {
    expectColor(0, [side * 494, side * 244], "red")
    expectColor(0, [side * 480, side * 230], "black")
    expectColor(0, [side * 508, 0], theme.colors.background)
    expectColor(0, [0, side * 258], theme.colors.background)
  }
})

test("a trace keeps its surround clear, a generated bib is drawn, and a photo that is past saving becomes a name plate", async () => {
  const races = [{ isTraced: true }, { style: "CLASSIC" }, {}, {}].map((race, index) => ({
    ...race,
    date: `2022-01-0${9 - index}`,
  }))
  const { device, pages, images, share } = await start({ races })
  const [traced, , lost, damaged] = pages[0].bibs.map(({ front }) => front)
  for (const field of ["fileName", "originalFileName"]) {
    images.delete(lost[field])
    images.set(damaged[field], cutShort(images.get(damaged[field])))
  }
  await share()

  const expectColor = colorChecker(device.shared[0][0].bytes, pages[0])
  expectColor(0, [-190, 10 - traced.height / 2], theme.colors.background)
  expectColor(1, [-235, 0], theme.bibStyles.CLASSIC.background)
  expectColor(2, [-235, 0], theme.colors.row)
  expectColor(3, [-235, 0], theme.colors.row)
})

test("a photo that is cut short is cut again from its original, and not drawn half black", async () => {
  const { device, pages, images, share } = await start({ count: 1 })
  const { fileName, originalFileName } = pages[0].bibs[0].front
  const red = withSkia((hold) =>
    encodeImage(
      drawOffscreen({ width: 800, height: 600 }, hold, (canvas) => canvas.clear(Skia.Color("red"))),
      "jpg",
    ),
  )
  images.set(fileName, cutShort(images.get(fileName))).set(originalFileName, red.bytes)
  await share()
  for (const down of [-100, 100]) colorChecker(device.shared[0][0].bytes, pages[0])(0, [0, down], "red")
})

test("a full disk shares nothing and leaves nothing, and a retry works", async () => {
  const { device, share, cached, getState } = await start(TWENTY)
  device.failAt(3, { message: "ENOSPC" })
  await share()
  expect(getState().sharing).toEqual({ status: "failed", explanation: "Not enough space" })
  expect([cached.size, device.shared.length]).toEqual([0, 0])
  await share()
  expect(device.shared).toMatchObject([{ length: 3 }])
})

test.each([1, 3])("cancelling at page %i opens no share sheet and is no error", async (number) => {
  const { device, pages, share, cached, subscribe, getState } = await start(TWENTY)
  const drawing = new AbortController()
  subscribe(() => getState().sharing.number === number && drawing.abort())
  await share(pages, drawing)
  expect(getState()).toMatchObject({ sharing: { status: "idle" }, banner: null })
  expect([cached.size, device.shared.length]).toEqual([0, 0])
})

test("old pages leave the cache at the next share and at the next start", async () => {
  const { device, pages, share, cached } = await start(TWENTY)
  await share()
  await share(pages.slice(2))
  expect([...cached.keys()]).toEqual(["bib-wall-2022-3-of-3.jpg"])
  createAppStore(device)
  expect(cached.size).toBe(0)
})
