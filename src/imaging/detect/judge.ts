import type { Clues } from "./clues"

/** One weighted sum of the clues about a side and about the whole shape. Above zero, it adds to the score by its `say`. */
export interface Rule {
  side: number[]
  whole: number[]
  bias: number
  say: number
}

/** The log odds that a quadrilateral is the bib's outline: every rule's verdict on every side, added up. */
export const judge = (rules: Rule[], { whole, sides }: Clues): number => {
  const [top, right, bottom, left] = sides
  let score = 0
  for (const rule of rules) {
    const wholeWeights = rule.whole
    const sideWeights = rule.side
    let shared = rule.bias
    for (let clue = 0, count = whole.length; clue < count; clue++) shared += wholeWeights[clue] * whole[clue]
    let a = shared
    let b = shared
    let c = shared
    let d = shared
    for (let clue = 0, count = top.length; clue < count; clue++) {
      const weight = sideWeights[clue]
      a += weight * top[clue]
      b += weight * right[clue]
      c += weight * bottom[clue]
      d += weight * left[clue]
    }
    score += rule.say * ((a > 0 ? a : 0) + (b > 0 ? b : 0) + (c > 0 ? c : 0) + (d > 0 ? d : 0))
  }
  return score
}
