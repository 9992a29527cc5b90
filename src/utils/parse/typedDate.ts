import { closestSpellings, dateLocaleOf, type DateLocale, type DateOrder } from "@/utils/parse/dateLocale"
import { findInOwnCalendar } from "@/utils/parse/ownCalendar"
import { numbersOf, tidyTyped, wordsOf, type Reading } from "@/utils/parse/typedText"
import { dayOf, lengthOfMonth, yearOf } from "@/utils/race/days"
import { dateText, EARLIEST_YEAR, latestRaceDay, MOST_DAYS_AHEAD, type RaceDate } from "@/utils/race/raceDates"

type Parts = [year: string, month?: string, day?: string]

const splitEightDigits = (digits: string, order: DateOrder): string[] => {
  const startsWithYear = order === "YMD" || /^(19|20)\d\d(0[1-9]|1[0-2])/.test(digits)
  return startsWithYear
    ? [digits.slice(0, 4), digits.slice(4, 6), digits.slice(6)]
    : [digits.slice(0, 2), digits.slice(2, 4), digits.slice(4)]
}

const orderThreeNumbers = ([first, second, third]: string[], order: DateOrder): Parts | undefined => {
  if (first.length === 4 || (order === "YMD" && third.length < 4)) return [first, second, third]
  // A number over 12 can only be the day, whatever the locale. But "23-04-02" may start with its year.
  if (Number(first) > 12) return order === "DMY" || third.length === 4 ? [third, second, first] : undefined
  if (Number(second) > 12 || first === second) return [third, first, second]
  if (order === "YMD") return undefined
  return order === "DMY" ? [third, second, first] : [third, first, second]
}

/** Every number and word must have its place, so that a time of day or a misspelt month never turns into another date. */
const findParts = (numbers: string[], words: string[], { order, months }: DateLocale): Parts | undefined => {
  const fitting = closestSpellings(months, words)
  const year = numbers.find((number) => number.length === 4)
  const others = numbers.filter((number) => number !== year)
  if (fitting.length === 1) {
    const month = String(fitting[0])
    if (year) return others.length <= 1 ? [year, month, others[0]] : undefined
    return numbers.length === 2 && order !== "YMD" ? [numbers[1], month, numbers[0]] : undefined
  }
  // Words that fit every month, such as 年 and 月, name none.
  if (fitting.length !== 12) return undefined
  if (numbers.length === 3) return orderThreeNumbers(numbers, order)
  return year && others.join().length <= 2 ? [year, others[0]] : undefined
}

const dateOfParts = ([yearText, monthText, dayText]: Parts, lastYear: number): Reading<RaceDate> => {
  const [typedYear, month, day] = [yearText, monthText ?? 1, dayText ?? 1].map(Number)
  // Two digits mean the latest such year in which a race can lie.
  const year = yearText.length === 2 ? lastYear - ((lastYear - typedYear) % 100) : typedYear
  if (year < EARLIEST_YEAR) return { problem: `Check the year: it must be ${EARLIEST_YEAR} or later` }
  if (month < 1 || month > 12) return { problem: `There is no month ${month}` }
  const daysInMonth = lengthOfMonth(year, month)
  if (day < 1 || day > daysInMonth) return { problem: `There is no such day: that month has ${daysInMonth} days` }
  return { value: { date: dayOf(year, month, day), datePrecision: dayText ? "DAY" : monthText ? "MONTH" : "YEAR" } }
}

const findDate = (text: string, lastYear: number, locale: string | undefined): Reading<RaceDate> => {
  const dateLocale = dateLocaleOf(locale)
  const { order, pattern, hasOwnCalendar, spareWords } = dateLocale
  const numbers = /^\d{8}$/.test(text) ? splitEightDigits(text, order) : numbersOf(text)
  const words = wordsOf(text)
  const own = hasOwnCalendar ? findInOwnCalendar(numbers, words, lastYear, locale) : undefined
  if (own) return { value: own }

  const tellingWords = words.filter((word) => !spareWords.has(word))
  const parts = text.includes(":") ? undefined : findParts(numbers, tellingWords, dateLocale)
  const year = parts?.[0] ?? ""
  // Beside another calendar only a full Gregorian year is clear: Thailand's 66 is 2023.
  const isClear = hasOwnCalendar ? Number(year) >= EARLIEST_YEAR && Number(year) <= lastYear : [2, 4].includes(year.length)
  return parts && isClear
    ? dateOfParts(parts, lastYear)
    : { problem: `Enter a day as ${pattern}, or only a month or a year, such as 5/2009 or 2009` }
}

/** A race's day, month or year, from the locale's own way of writing it or from YYYY-MM-DD. */
export const readDate = (typed: string, today: string, locale?: string): Reading<RaceDate> => {
  const latest = latestRaceDay(today)
  const reading = findDate(tidyTyped(typed), yearOf(latest), locale)
  return reading.value && reading.value.date > latest
    ? { problem: `The date can be at most ${MOST_DAYS_AHEAD} days from today` }
    : reading
}

/** Such as "DD.MM.YYYY". */
export const datePattern = (locale?: string): string => dateLocaleOf(locale).pattern

/** The text that a form shows for a date: the region's spelling, unless that would be read as another date. */
export const editableDate = (raceDate: RaceDate, locale?: string): string => {
  const { date, datePrecision } = raceDate
  const text = dateText(raceDate, "numeric", locale)
  const { value } = readDate(text, date, locale)
  if (value?.date === date && value.datePrecision === datePrecision) return text
  return date.slice(0, { YEAR: 4, MONTH: 7, DAY: 10 }[datePrecision])
}
