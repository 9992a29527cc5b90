export type Rgb = [red: number, green: number, blue: number]

export interface Dice {
  between: (low: number, high: number) => number
  /** From minus `reach` to `reach`, most often near zero. */
  around: (reach: number) => number
  chance: (probability: number) => boolean
  pick: <T>(choices: readonly T[]) => T
  /** Calls `act` between `low` and `high` times. */
  repeat: (low: number, high: number, act: (turn: number) => void) => void
}

export const seededDice = (seed: number): Dice => {
  let count = Math.imul(seed, 0x2c1b3c6d)
  const next = (): number => {
    count = (count + 0x9e3779b9) | 0
    const once = Math.imul(count ^ (count >>> 16), 0x85ebca6b)
    const twice = Math.imul(once ^ (once >>> 13), 0xc2b2ae35)
    return ((twice ^ (twice >>> 16)) >>> 0) / 2 ** 32
  }
  return {
    between: (low, high) => low + next() * (high - low),
    around: (reach) => (next() - next()) * reach,
    chance: (probability) => next() < probability,
    pick: (choices) => choices[Math.floor(next() * choices.length)],
    repeat: (low, high, act) => {
      const turns = low + Math.floor(next() * (high - low + 1))
      for (let turn = 0; turn < turns; turn++) act(turn)
    },
  }
}

export const BLACK: Rgb = [0, 0, 0]
export const WHITE: Rgb = [255, 255, 255]

export const blend = (from: Rgb, to: Rgb, share: number): Rgb => from.map((value, i) => value + (to[i] - value) * share) as Rgb

const vary = (dice: Dice, color: Rgb, reach: number): Rgb =>
  color.map((value) => Math.min(255, Math.max(0, value + dice.around(reach)))) as Rgb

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

export const inkColor = (dice: Dice): Rgb => vary(dice, dice.pick(INKS), 30)
export const paperColor = (dice: Dice): Rgb => vary(dice, blend(WHITE, BLACK, dice.between(0.02, 0.12)), 9)
export const greyColor = (dice: Dice): Rgb => vary(dice, blend([20, 19, 18], [235, 228, 218], dice.between(0, 1)), 14)
export const woodColor = (dice: Dice): Rgb => vary(dice, blend([65, 35, 20], [232, 190, 135], dice.between(0, 1)), 16)
export const skinColor = (dice: Dice): Rgb => blend([95, 60, 42], [235, 190, 165], dice.between(0, 1))
export const anyColor = (dice: Dice): Rgb => blend(inkColor(dice), greyColor(dice), dice.between(0, 1))
export const roomColor = (dice: Dice): Rgb => dice.pick([greyColor, greyColor, greyColor, woodColor, anyColor])(dice)
