import { tidyTyped, type Reading } from "@/utils/parse/typedText"

// India groups by twos above the first thousand.
const WHOLE_NUMBER = /^#?(\d+|\d{1,3}(?:[ .,']\d{3})+|\d\d?(?:,\d\d)+,\d{3})(?:st|nd|rd|th|\.)?$/

/** A placement or a field size, with or without thousands separators. */
export const readCount = (typed: string): Reading<number> => {
  const digits = WHOLE_NUMBER.exec(tidyTyped(typed))?.[1]
  return digits ? { value: Number(digits.replace(/\D/g, "")) } : { problem: "Enter a whole number, 1 or more" }
}

/** "58/612" and "58 of 612" give the field size too. */
export const splitPlacement = (typed: string): [placement: string, fieldSize?: string] => {
  const parts = tidyTyped(typed).split(/\/|(?:out )?of/)
  return parts.length === 2 && parts.every((part) => part.trim()) ? [parts[0], parts[1]] : [typed]
}
