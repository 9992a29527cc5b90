import type { RaceDetails } from "@/types"
import { dateFormat, type MonthSpelling } from "@/utils/race/dateFormats"
import { daysLater, midnightOf, yearOf } from "@/utils/race/days"

export const EARLIEST_YEAR = 1900
export const MOST_DAYS_AHEAD = 365

export type RaceDate = Pick<RaceDetails, "date" | "datePrecision">

export const latestRaceDay = (today: string): string => daysLater(today, MOST_DAYS_AHEAD)

/** The date as far as it is known. A lone year is written as the wall's headers write it. */
export const dateText = ({ date, datePrecision }: RaceDate, month: MonthSpelling, locale?: string): string =>
  datePrecision === "YEAR" ? String(yearOf(date)) : dateFormat(datePrecision, month, locale).format(midnightOf(date))

/** "Apr 2, 2023", "Apr 2023" or "2023". */
export const shortDateText = (date: RaceDate): string => dateText(date, "short")

/** "April 2, 2023", "April 2023" or "2023". */
export const longDateText = (date: RaceDate): string => dateText(date, "long")
