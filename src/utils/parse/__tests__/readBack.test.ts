// Whatever the app shows for a value reads back as that value.
import * as fc from "fast-check"
import { readCount } from "@/utils/parse/typedCount"
import { editableDate, readDate } from "@/utils/parse/typedDate"
import { readDistance } from "@/utils/parse/typedDistance"
import { readDuration } from "@/utils/parse/typedDuration"
import { monthNameFormat } from "@/utils/race/dateFormats"
import { daysLater } from "@/utils/race/days"
import { editableDistance, METERS_PER } from "@/utils/race/distances"
import { durationWords } from "@/utils/race/durations"
import { dateText } from "@/utils/race/raceDates"

const TODAY = "2027-01-06"
const LOCALES =
  `en-US en-GB en-CA en-IN de de-CH fr nl sv da nb fi is et lv lt pl cs sk hu ro bg hr sr sl el tr ru uk es pt it ca eu ga cy
  he ar-EG ar-SY fa ps ur hi bn mr ne ta my th vi id ja ko zh zh-TW mn kk ky ka hy am sw
  en-u-ca-buddhist ja-u-ca-japanese zh-TW-u-ca-roc he-u-ca-hebrew ar-SA-u-ca-islamic-umalqura`.split(/\s+/)

const dates = fc
  .tuple(fc.noBias(fc.integer({ min: -20000, max: 365 })), fc.constantFrom("DAY", "DAY", "MONTH", "YEAR"))
  .map(([offset, datePrecision]) => {
    const day = daysLater(TODAY, offset)
    return { date: { DAY: day, MONTH: `${day.slice(0, 7)}-01`, YEAR: `${day.slice(0, 4)}-01-01` }[datePrecision], datePrecision }
  })

const datesReadBack = (locale) =>
  fc.assert(
    fc.property(dates, (value) => {
      for (const text of [editableDate(value, locale), dateText(value, "short", locale), dateText(value, "long", locale)]) {
        expect({ text, ...readDate(text, TODAY, locale) }).toEqual({ text, value })
      }
    }),
    { seed: 1, numRuns: 60 },
  )

test.each(LOCALES)("dates in %s", datesReadBack)

test.each(LOCALES)("distances and counts in %s", (locale) => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 99_999_999 }), fc.constantFrom("KM", "MI"), (count, unit) => {
      expect(readCount(count.toLocaleString(locale))).toEqual({ value: count })
      const meters = ((count % 300_000) / 1000) * METERS_PER[unit]
      expect(readDistance(editableDistance(meters, unit, 3, locale), unit, locale).value).toBeCloseTo(meters, 5)
    }),
    { seed: 1, numRuns: 30 },
  )
})

test("times in words", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 359999 }), (value) => {
      expect(readDuration(durationWords(value), undefined)).toEqual({ value })
    }),
    { seed: 1 },
  )
})

describe("on Hermes for iOS, which ignores the calendar option and has no formatToParts", () => {
  const { DateTimeFormat } = Intl
  beforeEach(() =>
    jest.spyOn(Intl, "DateTimeFormat").mockImplementation((locale, { calendar: _, ...options }) => ({
      format: new DateTimeFormat(locale, options).format,
    })),
  )
  afterEach(() => jest.restoreAllMocks())

  // Formats are kept by locale, so these have tags of their own.
  test.each(["th-TH", "fa-IR"])("dates in %s", datesReadBack)

  test.each([
    ["th-TH", "2/4/2023"],
    ["th-TH", "2/4/2566"],
    ["fa-IR", "2023/4/2"],
    ["fa-IR", "۱۴۰۲/۱/۱۳"],
    ["fa-IR", "2 April 2023"],
  ])("%s reads %j as 2 April 2023", (locale, typed) => expect(readDate(typed, TODAY, locale).value.date).toBe("2023-04-02"))

  test("no Persian month's name stands for a Gregorian month", () => {
    expect(monthNameFormat("fa-IR").format(Date.UTC(2009, 4, 15))).toBe("May")
    expect(dateText({ date: "2009-05-01", datePrecision: "MONTH" }, "long", "fa-IR")).toBe("May 2009")
  })
})
