import { weakMapMemoize } from "@reduxjs/toolkit"
import { numbersOf, tidyTyped, wordsOf } from "@/utils/parse/typedText"
import { dateFormat, datePartFormat, weekdayFormat } from "@/utils/race/dateFormats"
import { dayOf, midnightOf } from "@/utils/race/days"
import { dateText } from "@/utils/race/raceDates"

// Its year, month and day are three different numbers in every calendar.
const SAMPLE_DAY = "2033-11-24"
const SMALL_WORDS = ["st", "nd", "rd", "th", "er", "of", "the"]
const SHORTEST_ABBREVIATION = 3
const DATE_ORDERS = ["DMY", "MDY", "YMD"] as const

export type DateOrder = (typeof DATE_ORDERS)[number]

/** The words of one way to write a value. */
export interface Spelling<T> {
  value: T
  words: string[]
}

/** How a locale writes dates. It is learnt from formatted text, because Hermes on iOS has no formatToParts. */
export interface DateLocale {
  order: DateOrder
  /** Such as "DD.MM.YYYY". */
  pattern: string
  /** Whether the device counts years otherwise, as Thai and Persian ones do. */
  hasOwnCalendar: boolean
  /** Each month from 1 to 12, in the locale's language and in English, with the words around it, such as "de" or "г". */
  months: Spelling<number>[]
  /** Words that say nothing more about a date, such as weekdays. */
  spareWords: Set<string>
}

/** The values whose spelling has all the typed words, whole or abbreviated, and the fewest others. */
export const closestSpellings = <T>(spellings: Spelling<T>[], typedWords: string[]): T[] => {
  const abbreviates = (typed: string, word: string): boolean =>
    typed.length < SHORTEST_ABBREVIATION ? word === typed : word.startsWith(typed)
  const fitting = spellings.filter(({ words }) => typedWords.every((typed) => words.some((word) => abbreviates(typed, word))))
  const untyped = fitting.map(({ words }) => words.filter((word) => !typedWords.includes(word)).length)
  const fewest = Math.min(...untyped)
  return [...new Set(fitting.filter((_, index) => untyped[index] === fewest).map(({ value }) => value))]
}

/** The number that the device's own calendar gives a day's year, or the day itself. */
export const ownNumberOf = (part: "day" | "year", day: string, locale?: string): number =>
  Number(numbersOf(tidyTyped(datePartFormat(part, locale).format(midnightOf(day))))[0])

const patternOf = (locale: string | undefined): string => {
  const [day, year] = [ownNumberOf("day", SAMPLE_DAY, locale), ownNumberOf("year", SAMPLE_DAY, locale)]
  return tidyTyped(dateFormat("DAY", "numeric", locale).format(midnightOf(SAMPLE_DAY)))
    .replace(/^\D+|[^\d.]+\.?$/g, "")
    .replace(/\d+/g, (number) => (Number(number) === day ? "DD" : Number(number) === year ? "YYYY" : "MM"))
}

const monthsIn = (locale: string | undefined, precisions: ("DAY" | "MONTH")[]): Spelling<number>[] =>
  Array.from({ length: 12 }, (_, index) => index + 1).flatMap((value) =>
    precisions.flatMap((datePrecision) =>
      (["numeric", "short", "long"] as const).map((month) => {
        const text = dateText({ date: dayOf(2001, value, 15), datePrecision }, month, locale)
        return { value, words: wordsOf(tidyTyped(text)) }
      }),
    ),
  )

const weekdaysIn = (locale: string | undefined): string[] =>
  (["short", "long"] as const).flatMap((length) =>
    Array.from({ length: 7 }, (_, day) =>
      wordsOf(tidyTyped(weekdayFormat(length, locale).format(Date.UTC(2001, 0, day)))),
    ).flat(),
  )

export const dateLocaleOf = weakMapMemoize((locale?: string): DateLocale => {
  const pattern = patternOf(locale)
  const order = DATE_ORDERS.find((option) => option === pattern.replace(/[^DMY]/g, "").replace(/(.)\1+/g, "$1"))
  const hasOwnCalendar = ownNumberOf("year", SAMPLE_DAY, locale) !== midnightOf(SAMPLE_DAY).getUTCFullYear()
  // A day in another calendar may name a month that isn't Gregorian.
  const months = [...monthsIn(locale, hasOwnCalendar ? ["MONTH"] : ["MONTH", "DAY"]), ...monthsIn("en-US", ["MONTH"])]
  const spareWords = new Set([...SMALL_WORDS, ...weekdaysIn(locale), ...weekdaysIn("en-US")])
  for (const word of months.flatMap(({ words }) => words)) spareWords.delete(word)
  return { order: order ?? "YMD", pattern: order ? pattern : "YYYY-MM-DD", hasOwnCalendar, months, spareWords }
})
