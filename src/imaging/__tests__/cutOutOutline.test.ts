import { findCutOutOutline } from "@/imaging/outline/cutOutOutline"
import { runAtOnce } from "@testing/runAtOnce"

const SIZE = { width: 240, height: 180 }

const outlineWhere = (isClear) => {
  const rgba = new Uint8Array(4 * SIZE.width * SIZE.height).map((_, byte) =>
    isClear((byte >> 2) % SIZE.width, Math.floor((byte >> 2) / SIZE.width)) ? 0 : 255,
  )
  return runAtOnce(findCutOutOutline({ ...SIZE, rgba }))
}

test.each([
  ["its last column", (x) => x === 239],
  ["a column in its middle", (x) => x === 100],
  ["a row at its top", (_, y) => y === 0],
  ["a thin frame", (x, y) => x % 239 === 0 || y % 179 === 0],
  ["bars above and below", (_, y) => y < 20 || y > 160],
  ["one corner's pixel", (x, y) => x + y === 0],
])("a photo is no cut-out where only %s is transparent", (_, isClear) => expect(outlineWhere(isClear)).toBeNull())

test.each([
  ["a rectangle with a margin", (x, y) => x < 10 || x > 230 || y < 10 || y > 170],
  ["a shield that is cropped tight", (x, y) => y > 180 - Math.abs(x - 120) / 4],
  ["a tight rectangle with its corners cut", (x, y) => Math.min(x, 239 - x) + Math.min(y, 179 - y) < 8],
])("%s is a cut-out", (_, isClear) => expect(outlineWhere(isClear)).not.toBeNull())

test.each([1, 2, 5, 16, 41])("an opaque image that is %d pixels wide is no cut-out", (width) =>
  expect(
    runAtOnce(findCutOutOutline({ width, height: 1 + (width >> 1), rgba: new Uint8Array(4 * width ** 2).fill(255) })),
  ).toBeNull(),
)
