import { Skia } from "@shopify/react-native-skia"
import { drawOffscreen, encodeImage, withSkia } from "@/imaging/canvas"
import { generatedContentOf, renderGeneratedBib } from "@/imaging/generatedBib"
import { shapePhoto } from "@/imaging/shapePhoto"
import { INSET_CORNERS } from "@/utils/shape/corners"
import { rectangleToCorners } from "@/utils/shape/homography"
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
const WHOLE = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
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
  WHOLE.map((corner) => colorName(pixelsOf(bytes).at(...corner.map((end) => Math.abs(end - inset)))))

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
  const { image, original } = shapePhoto(photoOfCard(WHOLE, { width: 400, height: 200 }), {
    quarterTurns: 1,
    shape: { mode: "CORNERS", corners: WHOLE },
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
  const { image, thumbnail } = shapePhoto(photoOfCard(WHOLE, { width, height }), {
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
      corners: WHOLE,
    },
  })
  expect(cornerColors(image, 0.02)).toEqual(Array(4).fill("white"))
})

test("a trace gives a trimmed, smooth-edged PNG, and its thumbnail is transparent too", () => {
  const outline = Array.from({ length: 60 }, (_, step) => [0.5 + 0.3 * Math.cos(step / 9.55), 0.5 + 0.4 * Math.sin(step / 9.55)])
  const { image, thumbnail } = shapePhoto(photoOfCard(WHOLE, { width: 1000, height: 800 }), {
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
      expect(inkIn(bib, [0.1, 0.06, 0.9, 0.29])).toBeGreaterThan(1000)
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
