import { weakMapMemoize } from "@reduxjs/toolkit"
import { closestSpellings, ownNumberOf, type Spelling } from "@/utils/parse/dateLocale"
import { numbersOf, tidyTyped, wordsOf } from "@/utils/parse/typedText"
import { dayOf, daysLater, yearOf } from "@/utils/race/days"
import { dateText, EARLIEST_YEAR, type RaceDate } from "@/utils/race/raceDates"

// Intl writes dates in the Thai, Persian and other calendars, but can't read them.
// So the years that could be meant are written out, and the typed text is looked up among their dates.

const keyOf = (numbers: string[]): string => numbers.map(Number).join()

const ownYearsIn = weakMapMemoize((year: number, locale?: string): number[] =>
  [dayOf(year, 1, 1), dayOf(year, 7, 1), dayOf(year, 12, 31)].map((day) => ownNumberOf("year", day, locale)),
)

const datesIn = weakMapMemoize((year: number, locale?: string): (Spelling<RaceDate> & { key: string })[] => {
  const days = Array.from({ length: 366 }, (_, index) => daysLater(dayOf(year, 1, 1), index)).filter(
    (day) => yearOf(day) === year,
  )
  const dates = [
    ...days.map((date): RaceDate => ({ date, datePrecision: "DAY" })),
    ...days.filter((day) => day.endsWith("-01")).map((date): RaceDate => ({ date, datePrecision: "MONTH" })),
  ]
  const written = dates.flatMap((value) =>
    (["numeric", "short", "long"] as const).map((month) => {
      const text = tidyTyped(dateText(value, month, locale))
      return { value, words: wordsOf(text), key: keyOf(numbersOf(text)) }
    }),
  )
  // A Thai year is a Gregorian one with another number. A Persian year lies across two, so alone it names none.
  const [first, , last] = ownYearsIn(year, locale)
  return first === last
    ? [...written, { value: { date: days[0], datePrecision: "YEAR" }, words: [], key: String(first) }]
    : written
})

/** The one date that the device's own calendar writes with these numbers and words. */
export const findInOwnCalendar = (
  numbers: string[],
  words: string[],
  lastYear: number,
  locale?: string,
): RaceDate | undefined => {
  const typed = numbers.map(Number)
  // Japanese has a word for an era's first year, and no number.
  const years = Array.from({ length: lastYear - EARLIEST_YEAR + 1 }, (_, index) => EARLIEST_YEAR + index).filter((year) =>
    ownYearsIn(year, locale).some((own) => typed.includes(own) || Number.isNaN(own)),
  )
  const typedKey = keyOf(numbers)
  const spellings = years.flatMap((year) => datesIn(year, locale).filter(({ key }) => key === typedKey))
  const found = closestSpellings(spellings, words)
  return found.length === 1 ? found[0] : undefined
}
