import { weakMapMemoize } from "@reduxjs/toolkit"

export type MonthSpelling = "numeric" | "short" | "long"

type Options = Intl.DateTimeFormatOptions

// Formats are slow to make on phones, so each is made once, when it is first needed. No locale means the device's.
const utcFormat = (options: Options, locale?: string): Intl.DateTimeFormat =>
  new Intl.DateTimeFormat(locale, { ...options, timeZone: "UTC" })

const spansMay = (format: Intl.DateTimeFormat): boolean =>
  format.format(Date.UTC(2001, 4, 1)) === format.format(Date.UTC(2001, 4, 31))

/**
 * Stored months are Gregorian, and no Persian month is one of them. Hermes on iOS ignores the calendar option,
 * so each format is tried out, and English is the last resort.
 */
const gregorianMonthFormat = (options: Options, locale?: string): Intl.DateTimeFormat =>
  [utcFormat(options, locale), utcFormat({ ...options, calendar: "gregory" }, locale)].find(spansMay) ??
  utcFormat(options, "en-US")

/** A day comes out in the device's own calendar, such as the Thai or the Persian one. */
export const dateFormat = weakMapMemoize((precision: "DAY" | "MONTH", month: MonthSpelling, locale?: string) =>
  precision === "DAY"
    ? utcFormat({ day: "numeric", month, year: "numeric" }, locale)
    : gregorianMonthFormat({ month, year: "numeric" }, locale),
)

export const monthNameFormat = weakMapMemoize((locale?: string) => gregorianMonthFormat({ month: "short" }, locale))

export const weekdayFormat = weakMapMemoize((weekday: Options["weekday"], locale?: string) => utcFormat({ weekday }, locale))

/** One number of a date, in the device's own calendar. */
export const datePartFormat = weakMapMemoize((part: "day" | "year", locale?: string) => utcFormat({ [part]: "numeric" }, locale))
