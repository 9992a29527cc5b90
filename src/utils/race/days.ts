import { dateFormat, monthNameFormat, weekdayFormat } from "@/utils/race/dateFormats"

// A day is text, YYYY-MM-DD. Where a Date is needed it is midnight UTC and is read in UTC, so no zone can move it.
const MILLISECONDS_PER_DAY = 86_400_000

export const midnightOf = (day: string): Date => new Date(`${day}T00:00:00Z`)

export const dayOf = (year: number, month: number, day: number): string =>
  `${String(year).padStart(4, "0")}-${String(month).padStart(2, "0")}-${String(day).padStart(2, "0")}`

/** The day that a wall calendar shows at that moment, where the device is. */
export const localDay = (moment: Date = new Date()): string =>
  dayOf(moment.getFullYear(), moment.getMonth() + 1, moment.getDate())

export const daysLater = (day: string, days: number): string =>
  new Date(midnightOf(day).getTime() + days * MILLISECONDS_PER_DAY).toISOString().slice(0, 10)

export const yearOf = (day: string): number => Number(day.slice(0, 4))

/** From 1 to 12. */
export const monthOf = (day: string): number => Number(day.slice(5, 7))

export const dayOfMonth = (day: string): number => Number(day.slice(8))

export const lengthOfMonth = (year: number, month: number): number => new Date(Date.UTC(year, month, 0)).getUTCDate()

/** A month's days, after the blanks that put each under its weekday. Sunday is 0. */
export const weeksOf = (year: number, month: number, firstWeekday: number): (string | null)[] => {
  const days = Array.from({ length: lengthOfMonth(year, month) }, (_, index) => dayOf(year, month, index + 1))
  return [...Array<null>((midnightOf(days[0]).getUTCDay() - firstWeekday + 7) % 7).fill(null), ...days]
}

/** "M", in the device's locale. */
export const weekdayText = (day: string): string => weekdayFormat("narrow").format(midnightOf(day))

/** "Apr", in the device's locale. */
export const monthText = (month: number): string => monthNameFormat().format(Date.UTC(2001, month - 1, 15))

/** "April 2, 2023", in the device's locale. */
export const longDayText = (day: string): string => dateFormat("DAY", "long").format(midnightOf(day))
