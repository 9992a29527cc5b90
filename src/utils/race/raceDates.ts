import type { RaceDetails } from "@/types"
import { longDayText, shortDayText, yearOf } from "@/utils/race/days"

export type RaceDate = Pick<RaceDetails, "date" | "datePrecision">

const monthText = (date: string, month: "short" | "long"): string =>
  new Date(date).toLocaleDateString(undefined, { month, year: "numeric", calendar: "gregory", timeZone: "UTC" })

/** "Apr 2, 2023", "Apr 2023" or "2023", as far as the date is known. */
export const shortDateText = ({ date, datePrecision }: RaceDate): string =>
  datePrecision === "YEAR" ? String(yearOf(date)) : datePrecision === "MONTH" ? monthText(date, "short") : shortDayText(date)

/** "April 2, 2023", "April 2023" or "2023", as far as the date is known. */
export const longDateText = ({ date, datePrecision }: RaceDate): string =>
  datePrecision === "YEAR" ? String(yearOf(date)) : datePrecision === "MONTH" ? monthText(date, "long") : longDayText(date)
