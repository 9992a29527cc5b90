import type { Point, Size } from "@/types"
import { pointBetween } from "@/utils/shape/geometry"
import type { Random } from "@training/scenes/random"

/** A clockwise outline that fits in a sheet of this size. */
type DieCut = (random: Random, size: Size) => Point[]

const along = (steps: number, at: (fraction: number) => Point): Point[] =>
  Array.from({ length: steps + 1 }, (_, step) => at(step / steps))

const arc = ([x, y]: Point, across: number, down: number, fromQuarter: number, quarters: number): Point[] =>
  along(24 * quarters, (fraction) => {
    const angle = ((fromQuarter + quarters * fraction) * Math.PI) / 2
    return [x + across * Math.cos(angle), y + down * Math.sin(angle)]
  })

const rounded = ({ width, height }: Size, radius: number): Point[] => [
  ...arc([radius, radius], radius, radius, 2, 1),
  ...arc([width - radius, radius], radius, radius, 3, 1),
  ...arc([width - radius, height - radius], radius, radius, 0, 1),
  ...arc([radius, height - radius], radius, radius, 1, 1),
]

/** A rectangle whose sides, from the top, are cut in by a depth that changes along them. */
const indented = ({ width, height }: Size, depth: (fraction: number, side: number) => number): Point[] => [
  ...along(90, (fraction) => [width * fraction, depth(fraction, 0)]),
  ...along(90, (fraction) => [width - depth(fraction, 1), height * fraction]),
  ...along(90, (fraction) => [width * (1 - fraction), height - depth(fraction, 2)]),
  ...along(90, (fraction) => [depth(fraction, 3), height * (1 - fraction)]),
]

const withFoot = (width: number, foot: Point[]): Point[] => [[0, 0], [width, 0], ...foot]

export const DIE_CUTS = {
  square: (_, size) => indented(size, () => 0),
  rounded: (random, size) => rounded(size, random.between(8, random.pick([30, 90]))),
  oval: (_, { width, height }) => arc([width / 2, height / 2], width / 2, height / 2, 0, 4),
  shield: (random, { width, height }) => {
    const [depth, power] = [height * random.between(0.15, 0.5), random.between(1, 3)]
    return withFoot(
      width,
      along(60, (fraction) => [width * (1 - fraction), height - depth * Math.abs(2 * fraction - 1) ** power]),
    )
  },
  waisted: (random, size) => {
    const depths = [random.between(0, 30), random.between(10, 50)]
    return indented(size, (fraction, side) => depths[side % 2] * Math.sin(Math.PI * fraction))
  },
  wavy: (random, size) => {
    const [depth, waves] = [random.between(6, 22), Math.round(random.between(2, 7))]
    return indented(size, (fraction) => depth * Math.sin(Math.PI * waves * fraction) ** 2)
  },
  tagged: (random, { width, height }) => {
    const [x, y] = [width * random.between(0.3, 0.8), height * random.between(0.74, 0.9)]
    return withFoot(width, [
      [width, y],
      [x, y],
      [x, height],
      [0, height],
    ])
  },
  torn: (random, { width, height }) => {
    const [teeth, depth] = [Math.round(random.between(4, 18)), random.between(0.05, 0.2)]
    return withFoot(
      width,
      along(teeth, (fraction) => [width * (1 - fraction), height * (1 - random.between(0, Math.min(depth, 1.8 / teeth)))]),
    )
  },
  bevelled: (random, size) => {
    const corners = rounded(size, random.between(25, 120))
    return corners.filter((_, index) => index % 25 === 0 || index % 25 === 24)
  },
} satisfies Record<string, DieCut>

export type DieCutName = keyof typeof DIE_CUTS

/** Paper never lies quite flat, so its straight sides bow a little. The outline shrinks to stay on its sheet. */
export const bowed = (outline: Point[], random: Random, { width, height }: Size): Point[] => {
  const depth = random.pick([0, 2, 6])
  const [across, down, phase] = [random.between(2, 8) / height, random.between(2, 8) / width, random.between(0, 7)]
  return outline
    .flatMap((point, index) => {
      const next = outline[(index + 1) % outline.length]
      const steps = Math.ceil(Math.hypot(next[0] - point[0], next[1] - point[1]) / 12)
      return Array.from({ length: steps }, (_, step) => pointBetween(point, next, step / steps))
    })
    .map(([x, y]) => [
      x + depth * (1 - (2 * x) / width + Math.sin(across * y + phase)),
      y + depth * (1 - (2 * y) / height + Math.sin(down * x - phase)),
    ])
}
