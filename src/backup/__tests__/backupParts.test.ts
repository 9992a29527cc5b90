import * as fc from "fast-check"
import { gzipSync } from "node:zlib"
import { crc32 } from "@/utils/crc32"
import { mergeRunners } from "@/backup/mergeRunners"
import { pacedProgress } from "@/backup/progress"
import { writeZip } from "@/backup/zipWriter"
import theme from "@/theme"

test("the checksum is zlib's, at any length and offset", () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 300, size: "max" }), fc.nat(9), (whole, offset) => {
      const bytes = whole.subarray(offset)
      const gzip = gzipSync(bytes)
      expect(crc32(bytes)).toBe(gzip.readUInt32LE(gzip.length - 8))
    }),
    { numRuns: 500 },
  )
})

test("a zip's next file is loaded only after the one before it has been written", async () => {
  const events = []
  const file = (path) => ({ path, load: async () => new Uint8Array(events.push(`load ${path}`)) })
  await writeZip([file("a"), file("b")], async (bytes) => {
    await new Promise((resolve) => setTimeout(resolve, 5))
    events.push(`write ${bytes.constructor.name}`)
  })
  expect(events).toEqual(["load a", "write Uint8Array", "load b", "write Uint8Array"])
})

test("progress is reported once a tenth of a second has passed", async () => {
  const clock = jest.spyOn(Date, "now").mockReturnValue(0)
  const fractions = []
  const progress = pacedProgress((fraction) => fractions.push(fraction))
  for (let step = 1; step <= 10; step++) {
    clock.mockReturnValue(step * 40)
    await progress(step / 10)
  }
  clock.mockRestore()
  expect(fractions).toEqual([0.3, 0.6, 0.9])
})

const merged = (present, incoming) => {
  const runners = (list, side) =>
    list.map((given, index) => ({ id: side + index, name: side + index, color: "#FFA500", ...given }))
  const here = { runners: runners(present, "here"), runnerIdByRace: new Map() }
  return mergeRunners({ runners: runners(incoming, "in"), races: [] }, here, []).runners
}

test.each([
  [["Me"], ["Me"], ["Me (2)"]],
  [["me"], ["ME", "Zoë"], ["ME (2)", "Zoë"]],
  [["Me", "Me (2)"], ["Me"], ["Me (3)"]],
  [["Me"], ["Me", "Me (2)"], ["Me (3)", "Me (2)"]],
  [[], ["Ann", "ann", "Ann"], ["Ann", "ann (2)", "Ann (3)"]],
  [["🏃".repeat(40)], ["🏃".repeat(40)], [`${"🏃".repeat(36)} (2)`]],
])("beside %j, incoming runners %j are named %j", (present, incoming, wanted) => {
  const named = (names) => names.map((name) => ({ name }))
  expect(merged(named(present), named(incoming)).map(({ name }) => name)).toEqual(wanted)
})

const { Orange, Green, Pink, Blue } = theme.runnerColors

test.each([
  [[Orange], [Orange], [Green]],
  [[Orange], ["#ffa500", Green], [Pink, Green]],
  [
    [Orange, Green],
    [Green, Orange, "#123456"],
    [Pink, Blue, "#123456"],
  ],
  [[], [Orange, Orange], [Orange, Orange]],
  [Object.values(theme.runnerColors), [Pink], [Pink]],
])("beside the colours %j, incoming %j become %j", (present, incoming, wanted) => {
  const colored = (colors) => colors.map((color) => ({ color }))
  expect(merged(colored(present), colored(incoming)).map(({ color }) => color)).toEqual(wanted)
})
