import * as fc from "fast-check"
import { maxScaleOf, rescaled, withinLimits } from "@/utils/images/zoom"
import { fitInside } from "@/utils/shape/geometry"

const between = (min, max) => fc.double({ min, max, noNaN: true })
const size = fc.record({ width: between(100, 2000), height: between(100, 2000) })
const point = fc.tuple(between(0, 800), between(0, 800))
const zoom = fc.record({ scale: between(0.5, 30), x: between(-5000, 5000), y: between(-5000, 5000) })
const layout = fc.tuple(size, size).map(([stored, frame]) => {
  const fitted = fitInside(stored, { width: frame.width - 30, height: frame.height - 60 })
  const picture = { ...fitted, left: (frame.width - fitted.width) / 2, top: (frame.height - 60 - fitted.height) / 2 }
  return { picture, frame, maxScale: maxScaleOf(stored, picture) }
})

const drawnBox = ({ scale, x, y }, { picture: { left, top, width, height } }) => ({
  left: left + x - (width * (scale - 1)) / 2,
  top: top + y - (height * (scale - 1)) / 2,
  width: width * scale,
  height: height * scale,
})
const spotUnder = ([x, y], { left, top, width, height }) => [(x - left) / width, (y - top) / height]
const check = (...parts) => fc.assert(fc.property(...parts), { seed: 1 })

test("the spot between the fingers stays between them", () =>
  check(zoom, layout, between(0.5, 30), point, point, (before, given, scale, from, to) => {
    const after = rescaled(before, given, scale, from, to)
    const expected = spotUnder(from, drawnBox(before, given)).map((fraction) => expect.closeTo(fraction, 6))
    expect(spotUnder(to, drawnBox(after, given))).toEqual(expected)
  }))

test("at rest the picture covers the frame or lies whole within it, each way", () =>
  check(zoom, layout, point, (before, given, focus) => {
    const rest = withinLimits(before, given, focus)
    const { left, top, width, height } = drawnBox(rest, given)
    expect(left * (given.frame.width - left - width)).toBeGreaterThan(-1e-6)
    expect(top * (given.frame.height - top - height)).toBeGreaterThan(-1e-6)
    expect(rest.scale).toBeLessThanOrEqual(given.maxScale)
    if (before.scale <= 1) expect(rest).toEqual({ scale: 1, x: expect.closeTo(0), y: expect.closeTo(0) })
  }))
