import { readFileSync } from "node:fs"
import { Skia } from "@shopify/react-native-skia"
import * as fc from "fast-check"
import { decodeImage, drawOffscreen, drawScaled, encodeImage, withSkia } from "@/imaging/canvas"
import { makePreviewPhoto, previewShape, shapePhoto } from "@/imaging/shapePhoto"
import { INSET_CORNERS } from "@/utils/shape/corners"
import { pixelsOf } from "@testing/pixels"

const SIZE = { width: 200, height: 150 }
const WHITE = [245, 245, 245]
const BLACK = [20, 20, 20]
const LIGHTS = {
  shade: [157, 186, 205],
  dusk: [81, 98, 140],
  violet: [196, 190, 232],
  dull: [176, 176, 176],
  overcast: [196, 196, 196],
}
const PAPERS = {
  yellow: [245, 220, 40],
  "pale yellow": [245, 235, 160],
  turquoise: [64, 224, 208],
  "pale turquoise": [165, 230, 225],
  pink: [245, 185, 200],
  lilac: [205, 175, 230],
  lime: [190, 235, 90],
}
const IN_CORNERS = { mode: "CORNERS", corners: INSET_CORNERS }
const ON_PAPER = [0.15, 0.5]
const ON_CREASE = [0.8, 0.5]

/** CIELAB's lightness, chroma and hue. */
const lchOf = (color) => {
  const [r, g, b] = color.map((value) => ((value / 255 + 0.055) / 1.055) ** 2.4)
  const [x, y, z] = [
    0.4339 * r + 0.3762 * g + 0.1899 * b,
    0.2126 * r + 0.7152 * g + 0.0722 * b,
    0.0177 * r + 0.1095 * g + 0.8728 * b,
  ].map(Math.cbrt)
  const [redness, yellowness] = [500 * (x - y), 200 * (y - z)]
  return {
    lightness: 116 * y - 16,
    chroma: Math.hypot(redness, yellowness),
    hue: (Math.atan2(yellowness, redness) * 180) / Math.PI,
  }
}
const hueShift = (one, other) => Math.abs(((lchOf(one).hue - lchOf(other).hue + 540) % 360) - 180)

/** A photo in a light, which is given as the colour that white has in it. */
const photoIn = (light, draw, size = SIZE) =>
  withSkia((hold) => {
    const paint = hold(Skia.Paint())
    const gains = [...light.map((value) => value / WHITE[0]), 1]
    paint.setColorFilter(
      hold(Skia.ColorFilter.MakeMatrix(gains.flatMap((gain, row) => Object.assign(Array(5).fill(0), { [row]: gain })))),
    )
    return encodeImage(
      drawOffscreen(size, hold, (canvas) => draw(canvas, paint, hold)),
      "jpg",
    )
  })

/** A bib with a number, a crease and a patch of lettering, on a table. */
const bibIn = (light, paper, lettering = BLACK, table = [90, 60, 40]) =>
  photoIn(light, (canvas, paint) => {
    for (const [color, ...box] of [
      [table, 0, 0, 200, 150],
      [paper, 20, 15, 160, 120],
      [BLACK, 70, 50, 60, 50],
      [paper.map((value) => 0.88 * value), 140, 15, 16, 120],
      [lettering, 64, 24, 48, 8],
    ]) {
      paint.setColor(Skia.Color(`rgb(${color.map(Math.round)})`))
      canvas.drawRect(Skia.XYWHRect(...box), paint)
    }
  })

const shaped = (photo, isBrightened, shape = IN_CORNERS) => shapePhoto(photo, { quarterTurns: 0, shape, isBrightened })
const colorAt = ({ bytes }, point = ON_PAPER) =>
  pixelsOf(bytes)
    .at(...point)
    .slice(0, 3)
const beforeAndAfter = (photo) => [false, true].map((isOn) => colorAt(shaped(photo, isOn).image))

/** Measured between the 85th and the 97th percentile of lightness. */
const expectWhite = ({ bytes }) => {
  const { data } = pixelsOf(bytes)
  const pixels = []
  for (let byte = 0; byte < data.length; byte += 4 * 7)
    if (data[byte + 3] === 255) pixels.push([...data.subarray(byte, byte + 3)])
  const band = pixels
    .map((color) => ({ color, ...lchOf(color) }))
    .sort((one, other) => one.lightness - other.lightness)
    .slice(0.85 * pixels.length, 0.97 * pixels.length)
  const { lightness, chroma } = lchOf(
    [0, 1, 2].map((channel) => band.reduce((sum, { color }) => sum + color[channel], 0) / band.length),
  )
  expect(lightness).toBeGreaterThanOrEqual(88)
  expect(chroma).toBeLessThanOrEqual(6)
}

describe.each(Object.entries(LIGHTS))("white paper in %s light", (_, light) => {
  test.each([IN_CORNERS, { mode: "TRACE", outline: INSET_CORNERS }])(
    "comes out white in $mode, and keeps its crease",
    (shape) => {
      const photo = bibIn(light, WHITE)
      const { image, thumbnail, original } = shaped(photo, true, shape)
      const { copy, scene } = makePreviewPhoto(photo, null)
      for (const result of [image, thumbnail, previewShape(copy, scene, { quarterTurns: 0, shape, isBrightened: true })])
        expectWhite(result)
      expect(colorAt(image, ON_CREASE)[1] / colorAt(image)[1]).toBeCloseTo(0.88, 1)
      expect(original).toBe(photo)
    },
  )

  test("comes out white in a scene with print and shadows", () => {
    const size = { width: 300, height: 400 }
    const draw = (canvas, paint, hold) =>
      drawScaled(canvas, decodeImage(readFileSync("testing/photos/bib-01.jpg"), hold), size, paint)
    const corners = [
      [0.173, 0.318],
      [0.86, 0.34],
      [0.911, 0.755],
      [0.041, 0.708],
    ]
    expectWhite(shaped(photoIn(light, draw, size), true, { mode: "CORNERS", corners }).image)
  })
})

test("switched off, it changes nothing", () =>
  colorAt(shaped(bibIn(LIGHTS.shade, WHITE), false).image).forEach((value, channel) =>
    expect(Math.abs(value - LIGHTS.shade[channel])).toBeLessThan(3),
  ))

describe.each(Object.entries(PAPERS))("%s paper", (_, paper) => {
  test("is only lifted where the bib has no white, even beside grey or blue print", () => {
    for (const lettering of [BLACK, [130, 130, 130], [100, 120, 160]]) {
      const [before, after] = beforeAndAfter(bibIn(LIGHTS.dull, paper, lettering, WHITE))
      expect(hueShift(after, paper)).toBeLessThan(5)
      expect(lchOf(after).chroma).toBeGreaterThan(lchOf(before).chroma)
    }
  })

  test("gets its own hue back in shade where the bib has white", () =>
    expect(hueShift(beforeAndAfter(bibIn(LIGHTS.shade, paper, WHITE))[1], paper)).toBeLessThan(15))
})

test("pale blue paper stays blue beside white lettering, and passes for shade without", () => {
  const chromaWith = (lettering) => lchOf(beforeAndAfter(bibIn(LIGHTS.overcast, [200, 225, 245], lettering))[1]).chroma
  expect(chromaWith(WHITE)).toBeGreaterThan(10)
  expect(chromaWith(BLACK)).toBeLessThan(3)
})

test.each([[WHITE], [[255, 255, 255]], [[240, 238, 232]], [[245, 236, 212]], [[200, 16, 46]], [[0, 90, 190]], [[30, 30, 40]]])(
  "a well-lit bib of %j barely changes",
  (paper) => {
    const [before, after] = beforeAndAfter(bibIn(WHITE, paper))
    expect(Math.max(...after.map((value, channel) => Math.abs(value - before[channel])))).toBeLessThan(12)
  },
)

test("a scan is saved exactly as it is without", () => {
  const scan = bibIn(WHITE, [252, 252, 252])
  expect(Buffer.compare(shaped(scan, true).image.bytes, shaped(scan, false).image.bytes)).toBe(0)
})

test("no strong colour is bleached or changes its hue", () => {
  const paper = fc
    .tuple(fc.nat(245), fc.nat(245), fc.nat(245))
    .filter((color) => Math.min(...color) < 0.4 * Math.max(...color) - 20)
  fc.assert(
    fc.property(paper, fc.constantFrom(WHITE, LIGHTS.dull), (color, light) => {
      const [before, after] = beforeAndAfter(bibIn(light, color))
      expect(hueShift(after, before)).toBeLessThan(15)
      expect(lchOf(after).chroma).toBeGreaterThan(0.95 * lchOf(before).chroma)
    }),
    { numRuns: 25, seed: 5 },
  )
})

test("the part of a bib that the frame cut off is brightened with the rest", () => {
  const photo = photoIn(LIGHTS.shade, (canvas, paint) => {
    paint.setColor(Skia.Color("rgb(245, 245, 245)"))
    canvas.drawPaint(paint)
  })
  const { image } = shaped(photo, true, { mode: "CORNERS", corners: INSET_CORNERS.map(([x, y]) => [x - 0.2, y]) })
  expect(lchOf(colorAt(image, [0.03, 0.5])).lightness).toBeGreaterThan(88)
})
