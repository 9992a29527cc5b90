import * as fc from "fast-check"
import { daysLater } from "@/utils/race/days"
import { dayHabitsOf, readDay } from "@/utils/parse/typedDay"

const TODAY = "2027-01-06"
const read = (typed, locale = "en-US") => readDay(typed, TODAY, dayHabitsOf(locale))

test.each([
  ["2023-04-02", "en-US"],
  ["2023-04-02", "de"],
  ["2023-04-02", "th"],
  ["4/2/2023", "en-US"],
  ["2/4/2023", "en-GB"],
  ["2.4.2023", "de"],
  [" 02. 04. 2023 ", "de"],
  ["2.4.23", "de"],
  ["4/2/23", "en-US"],
  ["04022023", "en-US"],
  ["02042023", "de"],
  ["20230402", "de"],
  ["April 2, 2023", "en-US"],
  ["2nd Apr 2023", "en-US"],
  ["Sunday, 2 April 2023", "en-GB"],
  ["2 avril 2023", "fr"],
  ["2023年4月2日", "ja"],
  ["23/4/2", "ja"],
  ["٢/٤/٢٠٢٣", "ar-EG"],
])("%j in %s is 2 April 2023", (typed, locale) => expect(read(typed, locale)).toEqual({ value: "2023-04-02" }))

test.each([
  ["25/4/2023", "en-US", "2023-04-25"],
  ["4/25/2023", "de", "2023-04-25"],
  ["4/2/98", "en-US", "1998-04-02"],
  ["20112012", "de", "2012-11-20"],
  ["19102010", "de", "2010-10-19"],
  ["20101012", "de", "2010-10-12"],
])("%j in %s can only be %s", (typed, locale, value) => expect(read(typed, locale)).toEqual({ value }))

test.each([
  ["2023-02-30", "en-US", /28 days/],
  ["2023-13-01", "en-US", /no month 13/],
  ["0223-04-02", "en-US", /1900 or later/],
  ["4/2", "en-US", /MM\/DD\/YYYY/],
  ["soon", "de", /DD\.MM\.YYYY/],
  ["2/4/2023", "sv", /YYYY-MM-DD/],
  ["4/2/202", "en-US", /MM\/DD\/YYYY/],
])("%j in %s is refused", (typed, locale, cause) => expect(read(typed, locale).problem).toMatch(cause))

test("a race may lie 365 days ahead, and no more", () => {
  expect(read("2028-01-06").value).toBe("2028-01-06")
  expect(read("2028-01-07").problem).toMatch(/365 days/)
})

test.each(["en-US", "en-GB", "de", "fr", "nl", "sv", "ja", "ko", "hu", "pl"])(
  "every day, as %s writes it, reads back as itself",
  (locale) => {
    const habits = dayHabitsOf(locale)
    const format = new Intl.DateTimeFormat(locale, { timeZone: "UTC" })
    fc.assert(
      fc.property(fc.integer({ min: -25000, max: 365 }), (offset) => {
        const day = daysLater(TODAY, offset)
        expect(readDay(format.format(new Date(day)), TODAY, habits)).toEqual({ value: day })
      }),
    )
  },
)
