import type { Random } from "./random"

export type Rgb = [red: number, green: number, blue: number]

export const BLACK: Rgb = [0, 0, 0]
export const WHITE: Rgb = [255, 255, 255]

export const blend = (from: Rgb, to: Rgb, fraction: number): Rgb =>
  from.map((value, i) => value + (to[i] - value) * fraction) as Rgb

const vary = (random: Random, color: Rgb, reach: number): Rgb =>
  color.map((value) => Math.min(255, Math.max(0, value + random.around(reach)))) as Rgb

const INKS: Rgb[] = [
  [200, 30, 40],
  [240, 120, 20],
  [245, 205, 30],
  [20, 130, 70],
  [140, 195, 60],
  [20, 150, 160],
  [20, 80, 180],
  [90, 170, 225],
  [20, 35, 85],
  [95, 45, 145],
  [225, 30, 130],
  [25, 25, 28],
  [120, 25, 40],
]

export const inkColor = (random: Random): Rgb => vary(random, random.pick(INKS), 30)
export const paperColor = (random: Random): Rgb => vary(random, blend(WHITE, BLACK, random.between(0.02, 0.12)), 9)
export const greyColor = (random: Random): Rgb => vary(random, blend([20, 19, 18], [235, 228, 218], random.between(0, 1)), 14)
export const woodColor = (random: Random): Rgb => vary(random, blend([65, 35, 20], [232, 190, 135], random.between(0, 1)), 16)
export const skinColor = (random: Random): Rgb => blend([95, 60, 42], [235, 190, 165], random.between(0, 1))
export const anyColor = (random: Random): Rgb => blend(inkColor(random), greyColor(random), random.between(0, 1))
export const roomColor = (random: Random): Rgb => random.pick([greyColor, greyColor, greyColor, woodColor, anyColor])(random)
export const vividColor = (random: Random): Rgb => {
  const hue = random.between(0, 6)
  const pure = [0, 4, 2].map((turn) => 255 * Math.min(1, Math.max(0, Math.abs(((hue + turn) % 6) - 3) - 1))) as Rgb
  return random.chance(0.5)
    ? inkColor(random)
    : blend(pure, random.pick([WHITE, BLACK, greyColor(random)]), random.between(0, 0.6))
}
export const clothColor = (random: Random): Rgb =>
  random.pick([vividColor, vividColor, vividColor, greyColor, paperColor, () => blend(anyColor(random), BLACK, 0.8)])(random)
