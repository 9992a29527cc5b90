import { readFileSync } from "node:fs"
import { Skia } from "@shopify/react-native-skia"
import { decodeImage, drawOffscreen, drawScaled, encodeImage, withSkia } from "@/imaging/canvas"
import { generatedContentOf, renderGeneratedBib } from "@/imaging/generatedBib"
import { shapePhoto } from "@/imaging/shapePhoto"
import { soundPhoto } from "@/services/backup/soundPhoto"
import { INSET_CORNERS, WHOLE_PHOTO } from "@/utils/shape/corners"
import { areaOf } from "@/utils/shape/geometry"
import { rectangleToCorners } from "@/utils/shape/homography"
import { fromStoredShape, storedShapeSchemas, toStoredShape } from "@/utils/shape/storedShape"
import { turnCorners } from "@/utils/shape/turns"
import { testFonts } from "@testing/fonts"
import { pixelsOf } from "@testing/pixels"
import { raceDetails } from "@testing/races"

const QUARTERS = { red: [0, 0], lime: [1, 0], blue: [1, 1], yellow: [0, 1] }
const NAMES = { "100": "red", "010": "lime", "001": "blue", "110": "yellow", "111": "white", "000": "black" }
const colorName = (pixel) =>
  NAMES[
    pixel
      .slice(0, 3)
      .map((channel) => (channel > 127 ? 1 : 0))
      .join("")
  ]

/** A card in four colours, lying between the corners on a black or transparent background. */
const photoOfCard = (corners, size, extension = "jpg") =>
  withSkia((hold) => {
    const paint = hold(Skia.Paint())
    const image = drawOffscreen(size, hold, (canvas) => {
      canvas.concat(
        rectangleToCorners(
          { width: 2, height: 2 },
          corners.map(([x, y]) => [x * size.width, y * size.height]),
        ),
      )
      for (const [color, [x, y]] of Object.entries(QUARTERS)) {
        paint.setColor(Skia.Color(color))
        canvas.drawRect(Skia.XYWHRect(x, y, 1, 1), paint)
      }
    })
    return encodeImage(image, extension)
  })

/** The colours at that distance from each corner, clockwise from the top left. */
const cornerColors = ({ bytes }, inset) =>
  WHOLE_PHOTO.map((corner) => colorName(pixelsOf(bytes).at(...corner.map((end) => Math.abs(end - inset)))))

test("corners give a rectangle whose middle is the card's true middle", () => {
  const corners = [
    [0.3, 0.2],
    [0.72, 0.25],
    [0.95, 0.85],
    [0.05, 0.8],
  ]
  const { image, thumbnail } = shapePhoto(photoOfCard(corners, { width: 1200, height: 900 }), {
    quarterTurns: 0,
    shape: { mode: "CORNERS", corners },
  })
  for (const inset of [0.015, 0.485]) expect(cornerColors(image, inset)).toEqual(["red", "lime", "blue", "yellow"])
  expect([image.extension, thumbnail.extension]).toEqual(["jpg", "jpg"])
  expect(Math.max(thumbnail.width, thumbnail.height)).toBe(400)
})

test("a turn is applied to the bib and to the original that is kept", () => {
  const { image, original } = shapePhoto(photoOfCard(WHOLE_PHOTO, { width: 400, height: 200 }), {
    quarterTurns: 1,
    shape: { mode: "CORNERS", corners: WHOLE_PHOTO },
  })
  for (const turned of [image, original]) {
    expect(turned).toMatchObject({ width: 200, height: 400 })
    expect(cornerColors(turned, 0)).toEqual(["yellow", "red", "lime", "blue"])
  }
})

test.each([
  [100, 50, 80, 40],
  [1, 1, 1, 1],
])("nothing is enlarged from a %d×%d photo", (width, height, shapedWidth, shapedHeight) => {
  const { image, thumbnail } = shapePhoto(photoOfCard(WHOLE_PHOTO, { width, height }), {
    quarterTurns: 0,
    shape: { mode: "CORNERS", corners: INSET_CORNERS },
  })
  expect([image, thumbnail]).toMatchObject(Array(2).fill({ width: shapedWidth, height: shapedHeight }))
})

test("a photo's transparent parts turn white, not black", () => {
  const { image } = shapePhoto(photoOfCard(INSET_CORNERS, { width: 200, height: 200 }, "png"), {
    quarterTurns: 0,
    shape: {
      mode: "CORNERS",
      corners: WHOLE_PHOTO,
    },
  })
  expect(cornerColors(image, 0.02)).toEqual(Array(4).fill("white"))
})

test("a trace gives a trimmed, smooth-edged PNG, and its thumbnail is transparent too", () => {
  const outline = Array.from({ length: 60 }, (_, step) => [0.5 + 0.3 * Math.cos(step / 9.55), 0.5 + 0.4 * Math.sin(step / 9.55)])
  const { image, thumbnail } = shapePhoto(photoOfCard(WHOLE_PHOTO, { width: 1000, height: 800 }), {
    quarterTurns: 0,
    shape: { mode: "TRACE", outline },
  })
  expect([image.width / 10, image.height / 10]).toEqual([expect.closeTo(60, 0), expect.closeTo(64, 0)])
  for (const png of [image, thumbnail]) {
    const { at, data } = pixelsOf(png.bytes)
    expect([at(0.05, 0.05)[3], at(0.95, 0.95)[3], at(0.5, 0.02)[3], at(0.02, 0.5)[3]]).toEqual([0, 0, 255, 255])
    expect(cornerColors(png, 0.3)).toEqual(["red", "lime", "blue", "yellow"])
    expect(data.filter((alpha, index) => index % 4 === 3 && alpha > 20 && alpha < 235).length).toBeGreaterThan(500)
  }
})

const SLANTED = [
  [0.3, 0.3],
  [0.72, 0.32],
  [0.8, 0.7],
  [0.22, 0.68],
]
const cornered = (corners, quarterTurns = 0) => ({ quarterTurns, shape: { mode: "CORNERS", corners } })
const aspectOf = ({ width, height }) => width / height
const alongEdges = [0.1, 0.3, 0.7, 0.9].flatMap((along) => [
  [along, 0],
  [1, along],
  [along, 1],
  [0, along],
])
const colorsAt = ({ bytes }, points) => {
  const { at } = pixelsOf(bytes)
  return points.map((point) => colorName(at(...point)))
}
const cardColorsAt = (points) =>
  points.map((point) => Object.keys(QUARTERS).find((name) => String(QUARTERS[name]) === String(point.map(Math.round))))

test("handles that lie a little outside the bib leave no line of table", () => {
  const loose = SLANTED.map(([x, y]) => [0.5 + (x - 0.5) * 1.025, 0.5 + (y - 0.5) * 1.03])
  const photo = photoOfCard(SLANTED, { width: 1000, height: 750 })
  const { image } = shapePhoto(photo, cornered(loose))
  expect(colorsAt(image, alongEdges)).toEqual(cardColorsAt(alongEdges))
  expect(image.width / shapePhoto(photo, cornered(SLANTED)).image.width).toBeCloseTo(1, 1)
})

test("the whole photo loses nothing", () =>
  expect(shapePhoto(photoOfCard(INSET_CORNERS, { width: 400, height: 300 }), cornered(WHOLE_PHOTO)).image).toMatchObject({
    width: 400,
    height: 300,
  }))

test("what the frame cut off is filled, and a backup's corners stay within the original", () => {
  const corners = [
    [-0.12, 0.3],
    [0.7, 0.1],
    [0.9, 0.85],
    [0.1, 1.1],
  ]
  const { image, shape, placeInFrame } = shapePhoto(photoOfCard(corners, { width: 600, height: 450 }), cornered(corners))
  const missing = [
    [0.01, 0.01],
    [0.05, 0.05],
    [0.01, 0.99],
    [0.1, 0.99],
  ]
  expect(colorsAt(image, missing)).toEqual(cardColorsAt(missing))

  const stored = toStoredShape({ shape, placeInFrame })
  expect(storedShapeSchemas.corners.parse(stored.corners)).toEqual([
    [0, 0.3],
    [0.7, 0.1],
    [0.9, 0.85],
    [0.1, 1],
  ])
  expect(fromStoredShape(stored).shape).toEqual(shape)
})

test("a bib whose original had to be shrunk keeps its size in a backup's re-cut, but a part of it isn't enlarged", async () => {
  const corners = [
    [0.05, 0.2],
    [0.95, 0.21],
    [0.96, 0.8],
    [0.04, 0.8],
  ]
  const first = shapePhoto(photoOfCard(corners, { width: 2400, height: 600 }), cornered(corners))
  const stored = { ...first.image, ...toStoredShape(first), fileName: null, originalFileName: "original.jpg" }
  const { shaped } = await soundPhoto(stored, async () => first.original.bytes)
  expect([first.image.width, shaped.width]).toEqual([2000, 2000])
  expect(shapePhoto(first.original, cornered(INSET_CORNERS), first.placeInFrame, 2000).image.width).toBeLessThanOrEqual(1600)
})

test.each([
  { mode: "CORNERS", corners: SLANTED },
  {
    mode: "TRACE",
    outline: SLANTED.map(([x, y]) => [x, 0.9 * y + 0.05]).map(([x, y]) => [0.95 * x + 0.025, y]),
    straightening: { isOn: true, corners: SLANTED },
  },
])("a bib in $mode keeps a steady size, however often it is cut again", (shape) => {
  const photo = photoOfCard(SLANTED, { width: 500, height: 400 })
  const widthFor = (wantedEdge) => shapePhoto(photo, { quarterTurns: 0, shape }, null, wantedEdge).image.width
  const saved = widthFor(0) + 20
  expect([widthFor(saved), widthFor(widthFor(saved))]).toEqual([saved, saved])
  expect(widthFor(2000)).toBeLessThanOrEqual(0.58 * 500 + 1)
})

// CanvasKit decodes at once, which phones don't, so this checks that nothing is drawn from the undecoded image.
test("a photo is decoded once for its three images", () => {
  const photo = photoOfCard(SLANTED, { width: 200, height: 150 })
  const undecoded = withSkia((hold) => {
    const pixels = decodeImage(photo.bytes, hold)
    const image = { makeNonTextureImage: jest.fn(() => pixels.makeNonTextureImage()) }
    const open = jest.spyOn(Skia.Image, "MakeImageFromEncoded").mockReturnValue(image)
    shapePhoto(photo, { ...cornered(SLANTED, 1), isBrightened: true })
    open.mockRestore()
    return image
  })
  expect(undecoded.makeNonTextureImage).toHaveBeenCalledTimes(1)
})

test("a large photo is cut before it is shrunk, and adjusting again changes neither size nor proportions", () => {
  const offCentre = [
    [0.7, 0.2],
    [0.9, 0.21],
    [0.93, 0.7],
    [0.7, 0.68],
  ]
  const first = shapePhoto(photoOfCard(offCentre, { width: 3600, height: 1200 }), cornered(offCentre))
  expect(first.original).toMatchObject({ width: 2000, height: 1200 })
  expect(first.placeInFrame.left * 3600).toBeCloseTo(1600)
  expect(first.image.width).toBeGreaterThan(600)

  const again = shapePhoto(first.original, { quarterTurns: 0, shape: first.shape }, first.placeInFrame)
  expect(again.original).toBe(first.original)
  expect(Math.abs(again.image.width - first.image.width)).toBeLessThan(4)
  expect(aspectOf(again.image) / aspectOf(first.image)).toBeCloseTo(1, 2)

  const turned = shapePhoto(first.original, cornered(turnCorners(first.shape.corners, 1), 1), first.placeInFrame)
  expect(aspectOf(turned.image) * aspectOf(first.image)).toBeCloseTo(1, 2)
  expect(turned.placeInFrame.top * 3600).toBeCloseTo(1600)
})

test("a slanted bib in a screenshot keeps its proportions", () => {
  const corners = [
    [0.17284, 0.31765],
    [0.86038, 0.33978],
    [0.91103, 0.75481],
    [0.04136, 0.70831],
  ]
  const screenshot = withSkia((hold) => {
    const photo = decodeImage(readFileSync("testing/photos/bib-01.jpg"), hold)
    const draw = (canvas) => {
      canvas.drawColor(Skia.Color("black"))
      drawScaled(canvas, photo, { width: 585, height: 780 })
    }
    return encodeImage(drawOffscreen({ width: 585, height: 1266 }, hold, draw), "jpg")
  })
  const { image } = shapePhoto(screenshot, cornered(corners.map(([x, y]) => [x, (y * 780) / 1266])))
  expect(aspectOf(image) / 1.33).toBeCloseTo(1, 1)
})

test.each([true, false])("a trace has no rim of table, and is straightened only if asked: %s", (isOn) => {
  const shape = { mode: "TRACE", outline: SLANTED, straightening: { isOn, corners: SLANTED } }
  const shaped = shapePhoto(photoOfCard(SLANTED, { width: 800, height: 600 }), { quarterTurns: 0, shape })
  const { data, width, height } = pixelsOf(shaped.image.bytes)
  let [kept, dark] = [0, 0]
  for (let byte = 0; byte < data.length; byte += 4) {
    kept += data[byte + 3] / 255
    if (data[byte + 3] > 64 && Math.max(...data.subarray(byte, byte + 3)) < 100) dark++
  }
  expect(kept / (width * height)).toBeCloseTo(isOn ? 1 : areaOf(SLANTED) / (0.58 * 0.4), 1)
  expect(dark).toBeLessThan(20)
  expect(fromStoredShape(toStoredShape(shaped)).shape).toEqual(shape)
})

test("a cut-out stays transparent, its turned original too, while a PNG without transparency is kept as a JPEG", () => {
  const choice = { quarterTurns: 1, shape: { mode: "TRACE", outline: WHOLE_PHOTO } }
  const { image, original } = shapePhoto(photoOfCard(SLANTED, { width: 300, height: 200 }, "png"), choice)
  for (const { bytes } of [image, original]) expect([0.05, 0.45].map((at) => pixelsOf(bytes).at(at, at)[3])).toEqual([0, 255])
  expect(shapePhoto(photoOfCard(WHOLE_PHOTO, { width: 300, height: 200 }, "png"), choice).original.extension).toBe("jpg")
})

describe("a generated bib", () => {
  const draw = (details, style = "PAPER") =>
    pixelsOf(renderGeneratedBib(generatedContentOf(raceDetails(details), style, "KM"), 400, testFonts()).bytes)
  const inkIn = ({ at }, [left, top, right, bottom]) => {
    let inked = 0
    for (let x = left; x < right; x += 0.0025) for (let y = top; y < bottom; y += 0.003) inked += at(x, y)[0] < 128 ? 1 : 0
    return inked
  }

  test.each([
    ["CLASSIC", "red", "white"],
    ["NIGHT", "black", "yellow"],
    ["PAPER", "white", "black"],
  ])("in %s has a %s background and %s ink", (style, ...colors) => {
    const { at } = draw({}, style)
    expect([at(0.02, 0.5), at(66 / 1600, 66 / 1200)].map(colorName)).toEqual(colors)
  })

  test.each(["W".repeat(80), "Internationaler Zürcher Silvesterlauf ".repeat(2)])(
    "keeps the name %j inside its margins",
    (name) => {
      const bib = draw({ name, bibNumber: "." })
      expect(inkIn(bib, [0.1, 0.06, 0.9, 0.29])).toBeGreaterThan(100)
      for (const margin of [
        [0, 0.08, 0.075, 0.9],
        [0.925, 0.08, 1, 0.9],
        [0.1, 0, 0.9, 0.05],
        [0.1, 0.3, 0.9, 0.45],
      ])
        expect(inkIn(bib, margin)).toBe(0)
    },
  )

  test("puts the name where a missing number would be", () =>
    expect(inkIn(draw({}), [0.1, 0.35, 0.9, 0.5])).toBeGreaterThan(2000))

  test("draws accents as themselves, not as one box", () => {
    const inks = ["Ł", "ő", "ế", "Ж", "\u{10FFFD}"].map((name) => inkIn(draw({ name }), [0.3, 0.2, 0.7, 0.6]))
    expect(new Set(inks).size).toBe(5)
  })
})
