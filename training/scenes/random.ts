import { seededRandom } from "@testing/seededRandom"

export interface Random {
  between: (low: number, high: number) => number
  /** From minus `reach` to `reach`, most often near zero. */
  around: (reach: number) => number
  chance: (probability: number) => boolean
  pick: <T>(choices: readonly T[]) => T
  /** Calls `act` between `low` and `high` times. */
  repeat: (low: number, high: number, act: (turn: number) => void) => void
}

export const randomFrom = (seed: number): Random => {
  const next = seededRandom(seed)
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
