import type { Clues } from "@/imaging/detect/clues"
import { judge, type Rule } from "@/imaging/detect/judge"
import { randomFrom, type Random } from "@testing/scenes/random"

const RULES = 20
const EPOCHS = 30
const BATCH = 8
const FIRST_RATE = 0.02
/** Small weights and noisy clues keep the rules from learning the renderer's habits. */
const DECAY = 0.0006
const CLUE_NOISE = 0.12

/** The shapes tried on one photo, each with its overlap with the true outline. */
export type Lesson = { clues: Clues; overlap: number }[]

const flatten = (rules: Rule[]): number[] => rules.flatMap(({ side, whole, bias, say }) => [...side, ...whole, bias, say])

const unflatten = (weights: number[], { sides, whole }: Clues): Rule[] =>
  Array.from({ length: RULES }, (_, index) => {
    const size = sides[0].length + whole.length + 2
    const own = weights.slice(index * size, (index + 1) * size)
    return { side: own.slice(0, sides[0].length), whole: own.slice(sides[0].length, -2), bias: own[size - 2], say: own[size - 1] }
  })

const dot = (weights: number[], clues: number[]): number => clues.reduce((sum, clue, index) => sum + clue * weights[index], 0)

const addGradient = (gradient: Rule[], rules: Rule[], { whole, sides }: Clues, error: number): void => {
  rules.forEach((rule, index) => {
    const slope = gradient[index]
    const shared = rule.bias + dot(rule.whole, whole)
    const blame = error * rule.say
    for (const side of sides) {
      const verdict = shared + dot(rule.side, side)
      if (verdict <= 0) continue
      slope.say += error * verdict
      slope.bias += blame
      for (let clue = 0; clue < side.length; clue++) slope.side[clue] += blame * side[clue]
      for (let clue = 0; clue < whole.length; clue++) slope.whole[clue] += blame * whole[clue]
    }
  })
}

const fractions = (logits: number[]): number[] => {
  const most = Math.max(...logits)
  const powers = logits.map((logit) => Math.exp(logit - most))
  const total = powers.reduce((sum, power) => sum + power, 0)
  return powers.map((power) => power / total)
}

/** The closest shape of a photo should score highest, and any shape's score should be the log odds that it is right. */
const errorsOf = (lesson: Lesson, scores: number[]): number[] => {
  const chosen = fractions(scores)
  const deserved = fractions(lesson.map(({ overlap }) => 60 * overlap))
  const hasAnswer = lesson.some(({ overlap }) => overlap > 0.85)
  return lesson.map(({ overlap }, index) => {
    const rightness = Math.min(1, Math.max(0, (overlap - 0.84) / 0.1))
    const miscalibration = 1 / (1 + Math.exp(-scores[index])) - rightness
    return (hasAnswer ? chosen[index] - deserved[index] : 0) + miscalibration * (0.05 + chosen[index])
  })
}

/** Shifts each clue by the same amount for every shape and side, as another camera or surface might. */
const disturb = (lesson: Lesson, random: Random): Clues[] => {
  const { sides, whole } = lesson[0].clues
  const [sideShifts, wholeShifts] = [sides[0], whole].map((clues) => clues.map(() => random.around(CLUE_NOISE)))
  return lesson.map(({ clues }) => ({
    whole: clues.whole.map((clue, index) => clue + wholeShifts[index]),
    sides: clues.sides.map((side) => side.map((clue, index) => clue + sideShifts[index] + random.around(CLUE_NOISE / 2))),
  }))
}

/** Gradient descent with Adam's step sizes. The same lessons always give the same rules. */
export const fitRules = (lessons: Lesson[]): Rule[] => {
  const random = randomFrom(1)
  const example = lessons[0][0].clues
  const weights = Array.from({ length: RULES * (example.sides[0].length + example.whole.length + 2) }, () => random.around(0.5))
  const momentum = weights.map(() => 0)
  const variance = weights.map(() => 1)
  const steps = Math.ceil((EPOCHS * lessons.length) / BATCH)
  for (let step = 0; step < steps; step++) {
    const rules = unflatten(weights, example)
    const gradient = unflatten(
      weights.map(() => 0),
      example,
    )
    for (let count = 0; count < BATCH; count++) {
      const lesson = random.pick(lessons)
      const clues = disturb(lesson, random)
      errorsOf(
        lesson,
        clues.map((shape) => judge(rules, shape)),
      ).forEach((error, index) => {
        if (Math.abs(error) > 0.002) addGradient(gradient, rules, clues[index], error / BATCH)
      })
    }
    flatten(gradient).forEach((slope, index) => {
      const pull = slope + DECAY * weights[index]
      momentum[index] += 0.1 * (pull - momentum[index])
      variance[index] += 0.01 * (pull * pull - variance[index])
      weights[index] -= (FIRST_RATE * (1 - step / steps) * momentum[index]) / (Math.sqrt(variance[index]) + 1e-6)
    })
  }
  return unflatten(
    weights.map((weight) => Number(weight.toFixed(3))),
    example,
  )
}
