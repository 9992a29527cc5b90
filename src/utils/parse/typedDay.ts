import { dayOf, daysLater, lengthOfMonth, yearOf } from "@/utils/race/days"
import { tidyTyped, type Reading } from "@/utils/parse/typedText"

const EARLIEST_DAY = "1900-01-01"
const MOST_DAYS_AHEAD = 365

type DayOrder = "DMY" | "MDY" | "YMD"

/** How a locale writes dates. */
export interface DayHabits {
  order: DayOrder
  /** Such as "DD.MM.YYYY". */
  pattern: string
  /** The twelve months in the locale's language, then in English. */
  monthNames: string[]
}

type Parts = [year: string, month: string, day: string]

const monthsIn = (locale: string | undefined): string[] => {
  const format = new Intl.DateTimeFormat(locale, { month: "long", calendar: "gregory", timeZone: "UTC" })
  return Array.from({ length: 12 }, (_, month) => tidyTyped(format.format(Date.UTC(2001, month, 15))))
}

export const dayHabitsOf = (locale?: string): DayHabits => {
  const format = new Intl.DateTimeFormat(locale, {
    day: "2-digit",
    month: "2-digit",
    year: "numeric",
    calendar: "gregory",
    timeZone: "UTC",
  })
  const pattern = tidyTyped(format.format(Date.UTC(2033, 10, 22)))
    .replace("2033", "YYYY")
    .replace("11", "MM")
    .replace("22", "DD")
  const order = pattern.indexOf("Y") < pattern.indexOf("M") ? "YMD" : pattern.indexOf("D") < pattern.indexOf("M") ? "DMY" : "MDY"
  return { order, pattern, monthNames: [...monthsIn(locale), ...monthsIn("en")] }
}

export const latestRaceDay = (today: string): string => daysLater(today, MOST_DAYS_AHEAD)

const splitEightDigits = (digits: string, order: DayOrder): string[] => {
  const startsWithYear = order === "YMD" || /^(19|20)\d\d(0[1-9]|1[0-2])/.test(digits)
  return startsWithYear
    ? [digits.slice(0, 4), digits.slice(4, 6), digits.slice(6)]
    : [digits.slice(0, 2), digits.slice(2, 4), digits.slice(4)]
}

const namedMonth = (text: string, monthNames: string[]): number | undefined => {
  const words = text.split(/[\d\s.,/-]+/).filter((word) => word.length >= 3)
  const months = new Set(
    monthNames.flatMap((name, index) => (words.some((word) => name.startsWith(word)) ? [(index % 12) + 1] : [])),
  )
  return months.size === 1 ? [...months][0] : undefined
}

const findParts = (text: string, { order, monthNames }: DayHabits): Parts | undefined => {
  const numbers = /^\d{8}$/.test(text) ? splitEightDigits(text, order) : (text.match(/\d+/g) ?? [])
  const [first, second, third] = numbers
  if (numbers.length === 2) {
    const month = namedMonth(text, monthNames)
    if (!month) return undefined
    return first.length === 4 ? [first, String(month), second] : [second, String(month), first]
  }
  if (numbers.length !== 3) return undefined
  if (first.length === 4 || (order === "YMD" && third.length < 4)) return [first, second, third]
  // A number over 12 can only be the day, whatever the locale.
  if (Number(first) > 12) return [third, second, first]
  if (Number(second) > 12 || first === second) return [third, first, second]
  if (order === "YMD") return undefined
  return order === "DMY" ? [third, second, first] : [third, first, second]
}

/** A race's day, from the device's own way of writing it or from YYYY-MM-DD. */
export const readDay = (typed: string, today: string, habits: DayHabits): Reading<string> => {
  const parts = findParts(tidyTyped(typed), habits)
  if (!parts || ![2, 4].includes(parts[0].length)) return { problem: `Enter the date as ${habits.pattern}` }

  const latest = latestRaceDay(today)
  const [typedYear, month, dayOfMonth] = parts.map(Number)
  // Two digits mean the latest such year in which a race can lie.
  const year = parts[0].length === 2 ? yearOf(latest) - ((yearOf(latest) - typedYear) % 100) : typedYear
  if (month < 1 || month > 12) return { problem: `There is no month ${month}` }
  const daysInMonth = lengthOfMonth(year, month)
  if (dayOfMonth < 1 || dayOfMonth > daysInMonth) return { problem: `There is no such day: that month has ${daysInMonth} days` }

  const value = dayOf(year, month, dayOfMonth)
  if (value < EARLIEST_DAY) return { problem: `Check the year: it must be ${yearOf(EARLIEST_DAY)} or later` }
  if (value > latest) return { problem: `The date can be at most ${MOST_DAYS_AHEAD} days from today` }
  return { value }
}
