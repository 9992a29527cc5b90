import type { z } from "zod"
import { hasVisibleText, repairText } from "@/utils/race/repairText"

/** What a typed text means, or why it can't be understood. */
export type Reading<T> = { value: T; problem?: undefined } | { value?: undefined; problem: string }

/** The reading, unless the schema of the stored value refuses it. */
export const checked = <T>(reading: Reading<T>, schema: z.ZodType<T>): Reading<T> => {
  if (reading.problem) return reading
  const { error } = schema.safeParse(reading.value)
  return error ? { problem: error.issues[0].message } : reading
}

/** Free text, trimmed. Text with nothing visible counts as empty. */
export const readText = (typed: string): Reading<string> =>
  repairText(typed) === typed
    ? { value: hasVisibleText(typed) ? typed.trim() : "" }
    : { problem: "This has half of an emoji. Delete it and type it again" }

const OTHER_DIGITS = /(?![0-9])\p{Nd}/gu

// Every script's digits stand in a run from zero to nine.
const latinDigit = (digit: string): string => {
  const code = digit.codePointAt(0) ?? 0
  let zero = code
  while (/\p{Nd}/u.test(String.fromCodePoint(zero - 1))) zero--
  return String((code - zero) % 10)
}

/** Gives typed text one spelling of digits, signs, spaces and letter case, without accents or invisible marks. */
export const tidyTyped = (typed: string): string =>
  typed
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\p{Cf}\u0300-\u036F]/gu, "")
    .replace(OTHER_DIGITS, latinDigit)
    .replace(/\u066B/g, ".")
    .replace(/\u066C/g, ",")
    .replace(/[\u2010-\u2014\u2212]/g, "-")
    .replace(/[‘’′]/g, "'")
    .replace(/\s+/g, " ")
    .trim()

export const wordsOf = (tidyText: string): string[] => tidyText.match(/[\p{L}\p{M}]+/gu) ?? []

export const numbersOf = (tidyText: string): string[] => tidyText.match(/\d+/g) ?? []
