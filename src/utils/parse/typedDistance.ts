import type { Unit } from "@/types"
import { readCount } from "@/utils/parse/typedCount"
import { tidyTyped, type Reading } from "@/utils/parse/typedText"
import { editableDistance, METERS_PER, MOST_METERS } from "@/utils/race/distances"

export const DISTANCE_UNIT_WORDS = "k|kms?|kilomet(?:er|re)s?|mi|miles?|miler|m|met(?:er|re)s?"

const TYPED_DISTANCE = new RegExp(`^(-?[\\d.,][\\d., ']*)(${DISTANCE_UNIT_WORDS})?$`)
const DECIMAL_NUMBER = /^-?(?:\d+(?:[.,]\d*)?|[.,]\d+)$/
const SHORTEST_SPRINT = 60

// Race listings write miles as M, and some as m.
const mayMeanMiles = (amount: number, typed: string): boolean =>
  amount > 0 && amount < (typed.includes("M") ? MOST_METERS / METERS_PER.MI : SHORTEST_SPRINT)

// "1,500" where the comma isn't the decimal sign. In km it is the same distance whether metres or a fraction were meant.
const mayBeThousands = (digits: string, locale: string | undefined): boolean =>
  /^[1-9]\d*[.,]\d{3}$/.test(digits) && !digits.includes(tidyTyped(editableDistance(1500, "KM", 1, locale))[1])

/** Metres. A unit typed after the number outranks the chosen one. */
export const readDistance = (typed: string, chosenUnit: Unit, locale?: string): Reading<number> => {
  const [, digits = "", unitWord] = TYPED_DISTANCE.exec(tidyTyped(typed)) ?? []
  const decimal = DECIMAL_NUMBER.test(digits.trim()) ? Number(digits.replace(",", ".")) : undefined
  const isMeters = unitWord === "m" || unitWord?.startsWith("met")
  // Only metres run into thousands, so only there is "1,500" a whole number.
  const amount = isMeters ? (readCount(digits).value ?? decimal) : decimal
  if (amount === undefined) return { problem: "Enter the distance as a plain number, such as 21.1" }
  if (unitWord === "m" && mayMeanMiles(amount, typed)) {
    return { problem: `Metres or miles? Enter ${amount} metres or ${amount} miles` }
  }
  if (isMeters) return { value: amount }
  const unit = unitWord ? (unitWord.startsWith("k") ? "KM" : "MI") : chosenUnit
  if (unit === "MI" && mayBeThousands(digits.trim(), locale)) {
    const inKm = editableDistance(amount * METERS_PER.KM, "KM", 3, locale)
    return { problem: `${digits.trim()} could be thousands or a fraction. Enter ${inKm}, and choose km if you mean metres` }
  }
  // Rounding to the micrometre drops floating-point noise and nothing else.
  return { value: Number((amount * METERS_PER[unit]).toFixed(6)) }
}
