/** What a typed text means, or why it can't be understood. */
export type Reading<T> = { value: T; problem?: undefined } | { value?: undefined; problem: string }

// Arabic and Persian keypads type their own digits. In both blocks the low four bits are the digit.
const EASTERN_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g
const INVISIBLE_MARKS = /[\u200B-\u200F\uFEFF]/g

/** Gives numbers, times and dates one spelling of digits, spaces and letter case. */
export const tidyTyped = (typed: string): string =>
  typed
    .normalize("NFKC")
    .replace(INVISIBLE_MARKS, "")
    .replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066B/g, ".")
    .replace(/\s+/g, " ")
    .trim()
    .toLowerCase()

const WHOLE_NUMBER = /^#?(\d+|\d{1,3}(?:[ .,'’]\d{3})+)(?:st|nd|rd|th|\.)?$/

/** A placement or a field size, with or without thousands separators. */
export const readCount = (typed: string): Reading<number> => {
  const digits = WHOLE_NUMBER.exec(tidyTyped(typed))?.[1]
  return digits ? { value: Number(digits.replace(/\D/g, "")) } : { problem: "Enter a whole number, 1 or more" }
}
